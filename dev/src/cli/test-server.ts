/** Serves the product for browser tests, on free ports and a database that is dropped at exit. */
import { createTemporaryDatabase, dropDatabase, getDatabaseUrl } from '../database';
import { LOOPBACK_HOST, probePort } from '../network';
import { startApiProcess } from '../stack/api-process';
import { createJwtSecret } from '../stack/jwt-secret';
import { explainDatabaseError } from '../stack/preflight';
import { Supervisor } from '../stack/supervisor';
import { serveWebExport } from '../stack/web-export';
import { startStandIns } from '../stand-ins';
import { createTemporaryDirectory } from '../temporary-directory';

const supervisor = new Supervisor();

void supervisor.runUntilStopped(async () => {
    const databaseUrl = await createTemporaryDatabase().catch((error: unknown) => {
        throw explainDatabaseError(error, getDatabaseUrl());
    });
    supervisor.resources.add({ close: () => dropDatabase(databaseUrl) });
    const photoDirectory = supervisor.resources.add(await createTemporaryDirectory('photos'));
    const webExport = await serveWebExport(supervisor);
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

    // playwright.config.ts reads the addresses from this line.
    console.log(`Test server ready: app=${webExport.url} api=${apiUrl} stand-ins=${standIns.url}`);
});
