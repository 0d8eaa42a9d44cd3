import { randomBytes, randomUUID } from 'node:crypto';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { hashSync } from 'bcrypt';
import supertest from 'supertest';
import { DataSource } from 'typeorm';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/src/database';
import { ResourceStack } from '../../../dev/src/resource-stack';
import { type StandIns, startStandIns } from '../../../dev/src/stand-ins';
import { createTemporaryDirectory } from '../../../dev/src/temporary-directory';
import type { AppOptions } from '../../src/app.module';
import { SessionService } from '../../src/auth/session.service';
import { createApp } from '../../src/create-app';
import { UserService } from '../../src/user/user.service';

export const TEST_PASSWORD = 'correct horse battery';
/** Hashed once at bcrypt's lowest cost, because the tests create hundreds of users. */
const TEST_PASSWORD_HASH = hashSync(TEST_PASSWORD, 4);
export const JWT_SECRET = randomBytes(32).toString('hex');

export type HttpClient = ReturnType<typeof supertest.agent>;

export interface TestUser {
    id: string;
    email: string;
    token: string;
    /** Sends this user's token with every request. */
    http: HttpClient;
}

export interface TestApi {
    app: NestExpressApplication;
    url: string;
    databaseUrl: string;
    photoDirectory: string;
    dataSource: DataSource;
    /** Serves each outside service that `environment` does not name. */
    standIns: StandIns;
    /** Sends no token. */
    http: HttpClient;
    createClient(token: string): HttpClient;
    registerUser(displayName?: string): Promise<TestUser>;
    stop(): Promise<void>;
}

/**
 * Starts the real API on a loopback port. It gets a database of its own, which `stop` drops,
 * unless `environment.DATABASE_URL` names one to share.
 */
export async function startTestApi(options: Partial<AppOptions> = {}): Promise<TestApi> {
    const sharedDatabaseUrl = options.environment?.DATABASE_URL;
    const databaseUrl = sharedDatabaseUrl ?? (await createTemporaryDatabase());
    const resources = new ResourceStack();
    if (sharedDatabaseUrl === undefined) resources.add({ close: () => dropDatabase(databaseUrl) });
    const standIns = resources.add(await startStandIns());
    const photoDirectory = resources.add(await createTemporaryDirectory('photos'));
    const closeAndRethrow = async (error: unknown) => {
        await resources.close();
        throw error;
    };
    const environment = {
        ...standIns.environment,
        DATABASE_URL: databaseUrl,
        PHOTO_DIR: photoDirectory.path,
        JWT_SECRET,
        LOG_LEVEL: 'error',
        ...options.environment,
    };
    const app = await createApp({ ...options, environment }).catch(closeAndRethrow);
    resources.add(app);
    await app.listen(0, '127.0.0.1').catch(closeAndRethrow);
    const url = await app.getUrl();
    const http = supertest.agent(url);
    const createClient = (token: string) => supertest.agent(url).auth(token, { type: 'bearer' });

    return {
        app,
        url,
        databaseUrl,
        photoDirectory: environment.PHOTO_DIR,
        dataSource: app.get(DataSource),
        standIns,
        http,
        createClient,
        async registerUser(displayName = 'Sam') {
            const email = `${randomUUID()}@example.com`;
            const { manager } = app.get(DataSource);
            const fields = { email, displayName, passwordHash: TEST_PASSWORD_HASH };
            const id = await app.get(UserService).createUser(manager, fields);
            const { token } = await app.get(SessionService).startSession(manager, id);
            return { id, email, token, http: createClient(token) };
        },
        stop: () => resources.close(),
    };
}
