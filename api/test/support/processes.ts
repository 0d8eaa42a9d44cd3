import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { Client } from 'pg';
import { waitForValue } from './polling';

/** Starts a compiled production entry point with no settings but `settings`. */
export function startProcess(entryPoint: 'main' | 'worker', settings: Record<string, string>) {
    const scriptPath = join(__dirname, `../../dist/src/${entryPoint}.js`);
    const env = { PGPASSWORD: process.env.PGPASSWORD, LOG_LEVEL: 'silent', ...settings };
    return spawn(process.execPath, [scriptPath], { env, stdio: 'inherit' });
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
    if (child.kill(signal)) await once(child, 'exit');
}

/** Holds back every write to a table, which pauses a transaction at a known statement. */
export async function lockTable(databaseUrl: string, tableName: string) {
    const client = new Client({ connectionString: databaseUrl });
    await client.connect();
    await client.query(`BEGIN; LOCK TABLE ${tableName} IN EXCLUSIVE MODE`);
    const listWaiters = () =>
        client.query(
            `SELECT FROM pg_locks
             WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`
        );
    return {
        waitForWriter: () => waitForValue(listWaiters, ({ rows }) => rows.length > 0),
        cutOtherConnections: () =>
            client.query(
                `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
                 WHERE datname = current_database() AND usename = current_user
                   AND pid <> pg_backend_pid()`
            ),
        release: () => client.end(),
    };
}
