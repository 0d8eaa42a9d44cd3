/** Exports the release iOS and Android bundles, and fails if either contains development code. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { assertReleaseModules } from '../bundle-modules';
import { ROOT_DIRECTORY } from '../paths';

const PLATFORMS = ['ios', 'android'];

function exportBundles(outputDirectory: string): void {
    const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    const flags = [...platformFlags, '--source-maps', '--output-dir', outputDirectory];
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...flags], {
        cwd: join(ROOT_DIRECTORY, 'app'),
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
    assertReleaseModules(modulePaths);
    console.log(`${platform}: ${modulePaths.length} modules, all from the app and its libraries`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'leeside-bundles-'));
try {
    exportBundles(outputDirectory);
    for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
    rmSync(outputDirectory, { recursive: true });
}
