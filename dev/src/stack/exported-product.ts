import { createTemporaryDatabase, dropDatabase, getDatabaseUrl } from '../database';
import { LOOPBACK_HOST, probePort } from '../network';
import { startStandIns } from '../stand-ins';
import { createTemporaryDirectory } from '../temporary-directory';
import { startApiProcess } from './api-process';
import type { ExportOptions } from './expo-process';
import { createJwtSecret } from './jwt-secret';
import { explainDatabaseError } from './preflight';
import type { Supervisor } from './supervisor';
import { serveWebExport } from './web-export';

export interface ProductUrls {
    app: string;
    api: string;
    standIns: string;
}

/** Starts the web export, the API and the stand-ins on free ports and a temporary database. */
export async function startExportedProduct(
    supervisor: Supervisor,
    exportOptions: ExportOptions
): Promise<ProductUrls> {
    const databaseUrl = await createTemporaryDatabase().catch((error: unknown) => {
        throw explainDatabaseError(error, getDatabaseUrl());
    });
    supervisor.resources.add({ close: () => dropDatabase(databaseUrl) });
    const photoDirectory = supervisor.resources.add(await createTemporaryDirectory('photos'));
    const webExport = await serveWebExport(supervisor, exportOptions);
    const standIns = supervisor.resources.add(await startStandIns({ repeatsOneTile: true }));
    const apiUrl = await startApiProcess(supervisor, {
        host: LOOPBACK_HOST,
        port: await probePort(),
        environment: {
            ...standIns.environment,
            DATABASE_URL: databaseUrl,
            PHOTO_DIR: photoDirectory.path,
            JWT_SECRET: createJwtSecret(),
            CORS_ORIGINS: webExport.url,
            LOG_LEVEL: 'error',
            UPSTREAM_RETRY_DELAY_MS: '10',
        },
    });
    await webExport.setApiUrl(apiUrl);
    return { app: webExport.url, api: apiUrl, standIns: standIns.url };
}
