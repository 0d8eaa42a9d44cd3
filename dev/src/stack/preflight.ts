import { getDatabaseName } from '../database';
import { loadSites, type Site } from '../ground/site-ground';
import { LOOPBACK_HOST, probePort } from '../network';
import type { DevSettings, PortName } from './settings';
import { StartupError } from './startup-error';

/** PostgreSQL's error codes for an unknown role, a wrong password and a missing privilege. */
const ROLE_ERROR_CODES = ['28000', '28P01', '42501'];
const DATABASE_URL_EXAMPLE = 'DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/leeside';

async function checkPort(name: PortName, port: number, host: string): Promise<void> {
    try {
        await probePort(port, host);
    } catch (error) {
        const { code, message } = error as NodeJS.ErrnoException;
        throw new StartupError(
            code === 'EADDRINUSE'
                ? `Port ${port} is in use. Stop the program using it, or set ${name} to a free port.`
                : `Cannot listen on ${host}:${port} (${message}). Check DEV_HOST and ${name}.`
        );
    }
}

export async function checkPorts({ host, ports }: DevSettings, names: PortName[]): Promise<void> {
    if (new Set(names.map((name) => ports[name])).size < names.length) {
        throw new StartupError(`Set ${names.join(', ')} to different ports.`);
    }
    for (const name of names) {
        for (const address of new Set([LOOPBACK_HOST, host])) {
            await checkPort(name, ports[name], address);
        }
    }
}

/** Turns a failure to create the database at `databaseUrl` into advice. It omits the password. */
export function explainDatabaseError(error: unknown, databaseUrl: string): StartupError {
    const { code = '', message } = error as NodeJS.ErrnoException;
    const { host } = new URL(databaseUrl);
    // pg reports a missing password itself, with no error code.
    if (ROLE_ERROR_CODES.includes(code) || message.startsWith('SASL')) {
        return new StartupError(
            `PostgreSQL at ${host} refused to set up "${getDatabaseName(databaseUrl)}": ${message}\n` +
                `Name a role that may create databases: ${DATABASE_URL_EXAMPLE}`
        );
    }
    return new StartupError(
        `Cannot reach PostgreSQL at ${host}: ${message || code}\n` +
            `Start PostgreSQL, or name another server: ${DATABASE_URL_EXAMPLE}`
    );
}

export async function loadConfiguredSites({ sitesDirectory }: DevSettings): Promise<Site[]> {
    if (!sitesDirectory) return [];
    const sites = await loadSites(sitesDirectory).catch((error: Error) => {
        throw new StartupError(`Cannot read SITES_DIR "${sitesDirectory}": ${error.message}`);
    });
    if (sites.length === 0) {
        throw new StartupError(
            `SITES_DIR "${sitesDirectory}" has no subdirectory with a cover.tif.`
        );
    }
    return sites;
}
