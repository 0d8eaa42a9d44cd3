import { defineConfig } from '@playwright/test';
import { findChromium, SKIP_GL_DRAWING_FLAG } from './dev/src/chromium';
import { TEST_SERVER_READY_PATTERN, USES_DEV_SERVER } from './test/support/urls';

function createLaunchOptions(...flags: string[]) {
    return { executablePath: findChromium(), args: ['--disable-quic', ...flags] };
}

export default defineConfig({
    testDir: 'test',
    fullyParallel: true,
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    // Most tests use the real clock, so one can straddle the turn of an hour.
    retries: process.env.CI ? 1 : 0,
    // Generous, because Chromium renders the map in software on machines with no GPU.
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    build: { external: ['**/dist/**'] },
    use: {
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        // Differs from the test properties' zone, which exposes any use of the device's zone.
        timezoneId: 'America/Los_Angeles',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
    },
    projects: [
        { name: 'pixels', grep: /@pixels/, use: { launchOptions: createLaunchOptions() } },
        {
            name: 'elements',
            grepInvert: /@pixels/,
            use: { launchOptions: createLaunchOptions(SKIP_GL_DRAWING_FLAG) },
        },
    ],
    webServer: USES_DEV_SERVER
        ? undefined
        : {
              command: 'npx tsc -b dev 1>&2 && node dev/dist/cli/test-server.js',
              wait: { stdout: TEST_SERVER_READY_PATTERN },
              timeout: 600_000,
              gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
          },
});
