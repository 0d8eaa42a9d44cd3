import path from 'node:path';
import { isResponding, LOOPBACK_HOST } from '../network';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../paths';
import { waitUntil } from '../wait-until';
import type { ChildOptions, Supervisor } from './supervisor';

const EXPO_ENVIRONMENT = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Otherwise Expo downloads a DevTools binary and advertises itself on the network.
    EXPO_UNSTABLE_HEADLESS: '1',
    // Otherwise Expo edits dev/tsconfig.json, which belongs to the Node code.
    EXPO_NO_TYPESCRIPT_SETUP: '1',
};

function createExpoCommand(args: string[], environment: NodeJS.ProcessEnv): ChildOptions {
    return {
        name: `expo ${args[0]}`,
        scriptPath: require.resolve('expo/bin/cli'),
        args,
        cwd: DEV_DIRECTORY,
        env: { ...EXPO_ENVIRONMENT, ...process.env, ...environment },
    };
}

function copyMapWorker(supervisor: Supervisor): Promise<void> {
    return supervisor.runTask({
        name: 'Copying the map worker',
        scriptPath: path.join(ROOT_DIRECTORY, 'app/scripts/copy-map-worker.mjs'),
        args: [DEV_DIRECTORY],
        env: process.env,
    });
}

/** Starts Expo's development server, for browsers and for development builds. */
export async function startExpoProcess(
    supervisor: Supervisor,
    { host, port, apiUrl }: { host: string; port: number; apiUrl: string }
): Promise<void> {
    await copyMapWorker(supervisor);
    const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
    supervisor.startService(
        createExpoCommand(['start', '--dev-client', hostFlag, '--port', String(port)], {
            EXPO_PUBLIC_API_URL: apiUrl,
            REACT_NATIVE_PACKAGER_HOSTNAME: host,
        })
    );
    const isReady = () => isResponding(`http://${LOOPBACK_HOST}:${port}/status`);
    await waitUntil('Expo is ready', isReady, supervisor.signal);
}

export interface ExportOptions {
    isMinified: boolean;
}

export async function exportWebApp(
    supervisor: Supervisor,
    outputDirectory: string,
    apiUrl: string,
    { isMinified }: ExportOptions
): Promise<void> {
    await copyMapWorker(supervisor);
    const args = ['export', '--platform', 'web', '--output-dir', outputDirectory];
    if (!isMinified) args.push('--no-minify');
    await supervisor.runTask(createExpoCommand(args, { EXPO_PUBLIC_API_URL: apiUrl }));
}
