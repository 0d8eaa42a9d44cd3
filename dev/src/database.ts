import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * Returns `DATABASE_URL`, or else the `leeside` database on a local server. As with psql, the
 * default role is `PGUSER` or the operating system user, and `PGPASSWORD` supplies a password.
 */
export function getDatabaseUrl(environment: NodeJS.ProcessEnv = process.env): string {
    if (environment.DATABASE_URL) return environment.DATABASE_URL;
    const role = environment.PGUSER ?? userInfo().username;
    return `postgres://${encodeURIComponent(role)}@127.0.0.1:5432/leeside`;
}

export function getDatabaseName(databaseUrl: string): string {
    return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
    const url = new URL(databaseUrl);
    url.pathname = encodeURIComponent(databaseName);
    return url.href;
}

async function withMaintenanceClient(
    databaseUrl: string,
    callback: (client: Client) => Promise<unknown>
): Promise<void> {
    const client = new Client({
        connectionString: replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    try {
        await client.connect();
        await callback(client);
    } finally {
        await client.end();
    }
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function createDatabase(databaseUrl: string): Promise<void> {
    const name = getDatabaseName(databaseUrl);
    await withMaintenanceClient(databaseUrl, async (client) => {
        const matches = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
        if (matches.rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
    });
}

/** Returns the URL of a database on the configured server that does not exist yet. */
export function generateTemporaryDatabaseUrl(): string {
    return replaceDatabaseName(getDatabaseUrl(), `leeside_test_${randomBytes(6).toString('hex')}`);
}

/** Creates an empty database, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
    const databaseUrl = generateTemporaryDatabaseUrl();
    await createDatabase(databaseUrl);
    return databaseUrl;
}

/** Drops the database that `databaseUrl` names, terminating its open connections. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
    const identifier = escapeIdentifier(getDatabaseName(databaseUrl));
    await withMaintenanceClient(databaseUrl, (client) =>
        client.query(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`)
    );
}
