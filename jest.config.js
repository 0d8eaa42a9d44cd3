const { availableParallelism } = require('node:os');

/** Each API test file holds database connections, and PostgreSQL allows 100 by default. */
const MAX_WORKER_COUNT = 3;

const TYPESCRIPT_OPTIONS = {
    target: 'ES2022',
    module: 'CommonJS',
    moduleResolution: 'Bundler',
    rootDir: __dirname,
    allowJs: true,
    strict: true,
    isolatedModules: true,
    experimentalDecorators: true,
    emitDecoratorMetadata: true,
    useDefineForClassFields: false,
};

/** Tests load the workspaces' TypeScript sources, so they never run against a stale build. */
const WORKSPACE_SOURCES = {
    '^@leeside/core/(.*)$': `${__dirname}/core/src/$1/index.ts`,
    '^@leeside/api/(.*)$': `${__dirname}/api/src/$1`,
};

const UNTRANSPILED_APP_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    '@rneui',
    '@maplibre',
    'react-redux',
    '@reduxjs',
    'immer',
    'flatqueue',
    'd3-',
    'internmap',
    'standard-navigation',
];

/** The tests of code that differs on Android. All of the app's tests run as iOS. */
const ANDROID_TEST_PATHS = [
    'components/{Common,MapTab,NativeMap,Reminders,SitEditor}',
    'navigation/*',
    'services/*',
    'storage/*',
    'tiles/*',
    'vault/{TapeSheet,ZoomablePhoto}',
];

/** Global lookups are slow in Jest's sandbox, and the terrain engine calls Math in every loop. */
const sandboxInjectedGlobals = ['Math'];

function createNodeProject(workspace) {
    return {
        displayName: workspace,
        sandboxInjectedGlobals,
        rootDir: workspace,
        testEnvironment: 'node',
        testMatch: ['<rootDir>/test/**/*.test.ts'],
        moduleNameMapper: {
            // A worker thread loads its file outside Jest, so it needs the compiled one.
            '^\\./engine\\.worker$': `${__dirname}/api/dist/src/run/engine.worker.js`,
            ...WORKSPACE_SOURCES,
        },
        transform: { '\\.[jt]s$': ['ts-jest', { tsconfig: TYPESCRIPT_OPTIONS }] },
        // These packages are published only as ES modules.
        transformIgnorePatterns: ['/node_modules/(?!(.*/)?(quick-lru|flatqueue)/)', '/dist/'],
    };
}

function createAppProject(platform, testPaths) {
    return {
        displayName: platform,
        sandboxInjectedGlobals,
        rootDir: 'app',
        preset: `jest-expo/${platform}`,
        testMatch: testPaths.map((testPath) => `<rootDir>/test/${testPath}.test.{ts,tsx}`),
        moduleNameMapper: WORKSPACE_SOURCES,
        setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
        transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_APP_PACKAGES.join('|')}))`],
    };
}

module.exports = {
    testTimeout: 60_000,
    // The default leaves one core idle, which on two cores runs every file in series.
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    projects: [
        ...['core', 'api', 'dev'].map(createNodeProject),
        createAppProject('ios', ['**/*']),
        createAppProject('android', ANDROID_TEST_PATHS),
    ],
};
