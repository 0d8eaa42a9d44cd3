import type { ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import type { Photo } from '@leeside/core/model';
import supertest from 'supertest';
import { isResponding, probePort } from '../../dev/src/network';
import { setUpServer } from './support/fixtures';
import { waitForValue } from './support/polling';
import { lockTable, startProcess, stopProcess } from './support/processes';
import { JWT_SECRET, startTestApi, type TestUser } from './support/test-api';
import {
    BUCK_FIELDS,
    createBuckYear,
    createImage,
    createPhoto,
    uploadPhoto,
} from './support/vault';

/** Shares its database and photos with each API process, and outlives them. */
const api = setUpServer(() => startTestApi({ environment: { LOG_LEVEL: 'silent' } }));
let user: TestUser;
const children: ChildProcess[] = [];

beforeEach(async () => {
    user = await api.registerUser();
});
afterEach(() => Promise.all(children.splice(0).map((child) => stopProcess(child, 'SIGKILL'))));

async function startApiProcess(settings: Record<string, string> = {}) {
    const port = await probePort();
    const url = `http://127.0.0.1:${port}`;
    const child = startProcess('main', {
        ...api.standIns.environment,
        DATABASE_URL: api.databaseUrl,
        PHOTO_DIR: api.photoDirectory,
        JWT_SECRET,
        PORT: String(port),
        ...settings,
    });
    children.push(child);
    const waitForReadiness = (expected: boolean) =>
        waitForValue(
            () => isResponding(`${url}/health/ready`),
            (isReady) => isReady === expected
        );
    await waitForReadiness(true);
    const http = supertest.agent(url).auth(user.token, { type: 'bearer' });
    return { child, http, waitForReadiness };
}

/** Sends `request`, and returns once it is waiting to write to `tableName`. */
async function startBlockedWrite(tableName: string, request: supertest.Test) {
    const lock = await lockTable(api.databaseUrl, tableName);
    const outcome = request.then(
        ({ status }) => status,
        ({ code }: NodeJS.ErrnoException) => code
    );
    await lock.waitForWriter();
    return { lock, outcome };
}

describe('on SIGTERM, the API', () => {
    test('answers a request in flight, and then exits with status 0', async () => {
        const { child, http, waitForReadiness } = await startApiProcess({
            HTTP_SHUTDOWN_TIMEOUT_MS: '60000',
        });
        const request = http
            .post('/bucks')
            .agent(new Agent({ keepAlive: true }))
            .send(BUCK_FIELDS);
        const { lock, outcome } = await startBlockedWrite('bucks', request);

        const exit = stopProcess(child, 'SIGTERM');
        await waitForReadiness(false);
        await lock.release();
        await exit;

        expect([await outcome, child.exitCode]).toEqual([201, 0]);
    });

    test('closes the connection of a request that outlasts the shutdown timeout', async () => {
        const { child, http } = await startApiProcess({ HTTP_SHUTDOWN_TIMEOUT_MS: '0' });
        const request = http.post('/bucks').send(BUCK_FIELDS);
        const { lock, outcome } = await startBlockedWrite('bucks', request);

        child.kill('SIGTERM');

        expect(await outcome.finally(lock.release)).toBe('ECONNRESET');
    });
});

test('an upload to an API that is killed is stored once by its retry, beside earlier ones', async () => {
    const { child, http } = await startApiProcess();
    const { id: buckYearId } = await createBuckYear(user);
    const acknowledgedPhoto = await createPhoto({ ...user, http }, buckYearId);
    const fields = { id: randomUUID(), buckYearId };
    const file = await createImage().jpeg().toBuffer();
    const { lock } = await startBlockedWrite(
        'photos',
        uploadPhoto({ ...user, http }, fields, file)
    );

    await stopProcess(child, 'SIGKILL');
    await lock.release();
    await uploadPhoto(user, fields, file).expect(201);

    const photos = (await user.http.get('/photos')).body as Photo[];
    expect(photos.map(({ id }) => id)).toEqual([acknowledgedPhoto.id, fields.id]);
    for (const { id } of photos) await user.http.get(`/photos/${id}/full`).expect(200);
});

test('a write whose database connection is cut gets 503, and its retry stores it once', async () => {
    const sendWrite = () => user.http.post('/bucks').set('Idempotency-Key', 'a').send(BUCK_FIELDS);
    const { lock, outcome } = await startBlockedWrite('bucks', sendWrite());

    await lock.cutOtherConnections();
    await lock.release();

    expect(await outcome).toBe(503);
    await sendWrite().expect(201);
    expect((await user.http.get('/bucks')).body).toHaveLength(1);
});
