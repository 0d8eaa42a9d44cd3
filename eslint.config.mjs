import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE_FILES = [
    '{core,api,app,dev}/src/**/*.{ts,tsx}',
    'api/migrations/*.ts',
    'app/*.tsx',
    'dev/app/**/*.{ts,tsx}',
];

/** Builds a config that rejects imports of the given workspaces, and of any test directory. */
function forbidWorkspaceImports(files, workspaces, extraPatterns = []) {
    const names = workspaces.join('|');
    const patterns = [
        {
            regex: `^(@leeside/|(\\.\\./)+)(${names})(/|$)`,
            message: `This workspace must not import: ${workspaces.join(', ')}.`,
        },
        { regex: '^(\\.\\./)+test/', message: 'Source must not import test code.' },
        ...extraPatterns,
    ];
    return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
    globalIgnores(['**/dist/', '**/public/', '**/.expo/', '.data/', 'test-results/']),
    js.configs.recommended,
    typescript.configs.recommended,
    {
        languageOptions: { globals: { ...globals.node } },
        rules: {
            eqeqeq: 'error',
            '@typescript-eslint/no-unused-vars': [
                'error',
                { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
            ],
        },
    },
    {
        files: SOURCE_FILES,
        extends: [typescript.configs.recommendedTypeCheckedOnly],
        languageOptions: { parserOptions: { projectService: true } },
    },
    {
        files: ['app/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
        plugins: { 'react-hooks': reactHooks },
        rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
    },
    {
        // CommonJS config files and jest.mock factories load modules with require.
        files: ['**/*.js', '**/test/**'],
        languageOptions: { globals: { ...globals.jest } },
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    forbidWorkspaceImports(
        ['core/src/**'],
        ['api', 'app', 'dev'],
        [{ regex: '^node:', message: 'core performs no I/O and also runs on the phone.' }]
    ),
    forbidWorkspaceImports(['api/src/**', 'api/migrations/**'], ['app', 'dev']),
    forbidWorkspaceImports(['app/src/**', 'app/*.tsx'], ['api', 'dev'])
);
