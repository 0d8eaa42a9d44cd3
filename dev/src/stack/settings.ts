import { getDatabaseName, getDatabaseUrl, replaceDatabaseName } from '../database';
import { LOOPBACK_HOST } from '../network';
import { StartupError } from './startup-error';

export type DataMode = 'sample' | 'live';

/** The ports differ by mode because the app keeps one sign-in and cache per API address. */
const DEFAULT_PORTS = {
    sample: { PORT: 3000, STAND_IN_PORT: 3001, APP_PORT: 8081 },
    live: { PORT: 3002, STAND_IN_PORT: 3001, APP_PORT: 8082 },
};

export type PortName = keyof (typeof DEFAULT_PORTS)[DataMode];

export interface DevSettings {
    /** The address at which a browser or a phone reaches this machine. */
    host: string;
    ports: Record<PortName, number>;
    databaseUrl: string;
    sitesDirectory: string | undefined;
}

function readPort(name: PortName, mode: DataMode, environment: NodeJS.ProcessEnv): number {
    const port = Number(environment[name] || DEFAULT_PORTS[mode][name]);
    if (!Number.isInteger(port) || port < 1 || port > 65_535) {
        throw new StartupError(`${name} must be from 1 to 65535, but is "${environment[name]}".`);
    }
    return port;
}

function readDatabaseUrl(mode: DataMode, environment: NodeJS.ProcessEnv): string {
    const url = getDatabaseUrl(environment);
    if (!/^postgres(ql)?:\/\//.test(url) || !URL.canParse(url) || !getDatabaseName(url)) {
        throw new StartupError(
            'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE.'
        );
    }
    // Cached weather and runs of one mode must never be served in the other.
    return mode === 'live' ? replaceDatabaseName(url, `${getDatabaseName(url)}_live`) : url;
}

export function readDevSettings(mode: DataMode, environment = process.env): DevSettings {
    return {
        host: environment.DEV_HOST || LOOPBACK_HOST,
        ports: {
            PORT: readPort('PORT', mode, environment),
            STAND_IN_PORT: readPort('STAND_IN_PORT', mode, environment),
            APP_PORT: readPort('APP_PORT', mode, environment),
        },
        databaseUrl: readDatabaseUrl(mode, environment),
        sitesDirectory: environment.SITES_DIR || undefined,
    };
}
