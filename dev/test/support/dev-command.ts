import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { generateTemporaryDatabaseUrl } from '../../src/database';
import { startHttpServer } from '../../src/network';
import { DEV_DIRECTORY } from '../../src/paths';
import { waitUntil } from '../../src/wait-until';

export const PORT_NAMES = ['PORT', 'STAND_IN_PORT', 'APP_PORT'];

export function occupyPort() {
    return startHttpServer((_, response) => response.end());
}

/** Returns settings with free ports and a database that does not exist yet. */
export async function createDevEnvironment(): Promise<Record<string, string>> {
    const servers = await Promise.all(PORT_NAMES.map(occupyPort));
    await Promise.all(servers.map((server) => server.close()));
    return {
        ...Object.fromEntries(PORT_NAMES.map((name, index) => [name, `${servers[index].port}`])),
        DATABASE_URL: generateTemporaryDatabaseUrl(),
        DEV_HOST: '',
        SITES_DIR: '',
    };
}

/** Starts the built entry point of `npm run dev`. */
export function startDevCommand(environment: Record<string, string>) {
    const child = spawn(process.execPath, [path.join(DEV_DIRECTORY, 'dist/cli/dev.js')], {
        env: { ...process.env, NODE_ENV: 'development', ...environment },
    });
    let output = '';
    child.stdout.on('data', (chunk) => (output += chunk));
    child.stderr.on('data', (chunk) => (output += chunk));

    return {
        /** Its children share its pipes, so this resolves only when all of them have exited too. */
        finished: once(child, 'close').then(([exitCode]) => ({ exitCode, output })),
        sendSignal: (signal: NodeJS.Signals) => child.kill(signal),
        async waitUntilReady(): Promise<string> {
            await waitUntil('the command is ready', () => {
                if (child.exitCode !== null) throw new Error(`The command exited:\n${output}`);
                return output.includes('Leeside is ready');
            });
            return output;
        },
    };
}
