import path from 'node:path';
import { createDatabase, getDatabaseName } from '../database';
import { LOOPBACK_HOST } from '../network';
import { DATA_DIRECTORY } from '../paths';
import { startApiProcess } from './api-process';
import { startExpoProcess } from './expo-process';
import { loadJwtSecret } from './jwt-secret';
import { explainDatabaseError } from './preflight';
import type { DevSettings } from './settings';
import type { Supervisor } from './supervisor';

/** Starts the API and the app. `serviceEnvironment` selects the API's outside services. */
export async function startProduct(
    supervisor: Supervisor,
    { host, ports, databaseUrl }: DevSettings,
    serviceEnvironment: Record<string, string>
): Promise<{ apiUrl: string; appUrl: string }> {
    await createDatabase(databaseUrl).catch((error: unknown) => {
        throw explainDatabaseError(error, databaseUrl);
    });
    const getAppUrl = (hostName: string) => `http://${hostName}:${ports.APP_PORT}`;
    const apiUrl = await startApiProcess(supervisor, {
        host,
        port: ports.PORT,
        environment: {
            ...serviceEnvironment,
            DATABASE_URL: databaseUrl,
            PHOTO_DIR: path.join(DATA_DIRECTORY, `photos-${getDatabaseName(databaseUrl)}`),
            JWT_SECRET: loadJwtSecret(),
            STORE_STAND_IN_FILE: path.join(
                DATA_DIRECTORY,
                `store-${getDatabaseName(databaseUrl)}.json`
            ),
            CORS_ORIGINS: ['localhost', LOOPBACK_HOST, host].map(getAppUrl).join(','),
        },
    });
    await startExpoProcess(supervisor, { host, port: ports.APP_PORT, apiUrl });
    return { apiUrl, appUrl: getAppUrl(host === LOOPBACK_HOST ? 'localhost' : host) };
}
