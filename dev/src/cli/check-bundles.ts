/** Exports the production iOS and Android bundles, and fails if either contains a stand-in. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const APP_DIRECTORY = resolve(__dirname, '../../../app');
/** Source maps list each module by its path from the repository root. */
const ROOT_COMPONENT_PATH = '/app/App.tsx';
const FORBIDDEN_PATH = /^\/(dev|api|test|(app|core)\/test)\//;

function exportBundles(outputDirectory: string): void {
    const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    const flags = [...platformFlags, '--source-maps', '--output-dir', outputDirectory];
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...flags], {
        cwd: APP_DIRECTORY,
        env: {
            EXPO_PUBLIC_API_URL: 'https://api.example.com',
            ...process.env,
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
        },
        stdio: ['ignore', 'ignore', 'inherit'],
    });
}

function listBundledModules(outputDirectory: string, platform: string): string[] {
    const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
    return readdirSync(bundleDirectory)
        .filter((fileName) => fileName.endsWith('.map'))
        .flatMap((fileName) => {
            const sourceMap = readFileSync(join(bundleDirectory, fileName), 'utf8');
            return (JSON.parse(sourceMap) as { sources: string[] }).sources;
        });
}

function checkBundle(outputDirectory: string, platform: string): void {
    const modulePaths = listBundledModules(outputDirectory, platform);
    if (!modulePaths.includes(ROOT_COMPONENT_PATH)) {
        throw new Error(`The ${platform} source map does not list ${ROOT_COMPONENT_PATH}`);
    }
    const forbiddenPaths = modulePaths.filter((path) => FORBIDDEN_PATH.test(path));
    if (forbiddenPaths.length > 0) {
        throw new Error(`The ${platform} bundle contains ${forbiddenPaths.join(', ')}`);
    }
    console.log(
        `${platform}: ${modulePaths.length} modules, none from dev/, api/ or a test directory`
    );
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'leeside-bundles-'));
try {
    exportBundles(outputDirectory);
    for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
    rmSync(outputDirectory, { recursive: true });
}
