import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request, type Server, type ServerResponse } from 'node:http';
import { PhotoDirectory } from '../../src/photo-file/photo-directory';
import { PhotoFileService } from '../../src/photo-file/photo-file.service';
import { countByStatus, sendInParallel } from '../support/concurrency';
import { setUpServer } from '../support/fixtures';
import { startTestApi, type TestUser } from '../support/test-api';
import {
    createBuckYear,
    createImage,
    createVaultRecords,
    listPhotoFiles,
    uploadPhoto,
} from '../support/vault';

const FILES_PER_PHOTO = 2;
const ENVIRONMENT = { RUN_CONCURRENCY: '0', LOG_LEVEL: 'silent' };

const api = setUpServer(() => startTestApi({ environment: ENVIRONMENT }));
let user: TestUser;
let file: Buffer;
let fields: { id: string; buckYearId: string };
let earlierFiles: string[];

beforeAll(async () => {
    file = await createImage().jpeg().toBuffer();
});
beforeEach(async () => {
    user = await api.registerUser();
    fields = { id: randomUUID(), buckYearId: (await createBuckYear(user)).id };
    earlierFiles = await listPhotoFiles(api);
});
afterEach(() => jest.restoreAllMocks());

async function listNewFiles(): Promise<string[]> {
    return (await listPhotoFiles(api)).filter((path) => !earlierFiles.includes(path));
}

/** Starts and stops a second API process on the same database and directory. */
async function restartApi(): Promise<void> {
    const restartedApi = await startTestApi({
        environment: {
            ...ENVIRONMENT,
            DATABASE_URL: api.databaseUrl,
            PHOTO_DIR: api.photoDirectory,
        },
    });
    await restartedApi.stop();
}

/** Sends all but the end of a multipart body, then drops the connection. */
async function sendPartialUpload(): Promise<void> {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', new Blob([new Uint8Array(file)]));
    const encodedForm = new Response(form);
    const body = Buffer.from(await encodedForm.arrayBuffer());
    const upload = request(`${api.url}/photos`, {
        method: 'POST',
        headers: {
            Authorization: `Bearer ${user.token}`,
            'Content-Type': encodedForm.headers.get('Content-Type') ?? '',
            'Content-Length': body.length,
        },
    });
    upload.on('error', () => undefined).write(body.subarray(0, -100));
    const [, response] = await once(api.app.getHttpServer() as Server, 'request');
    // A whole request in between lets the upload pass its own authentication.
    await user.http.get('/account').expect(200);
    upload.destroy();
    await once(response as ServerResponse, 'close');
}

describe('deletion', () => {
    test.each(['photos', 'buck-years', 'bucks'] as const)(
        'DELETE /%s/:id deletes the files',
        async (collection) => {
            const ids = await createVaultRecords(user);
            expect(await listNewFiles()).toHaveLength(FILES_PER_PHOTO);

            await user.http.delete(`/${collection}/${ids[collection]}`).expect(204);

            expect(await listNewFiles()).toEqual([]);
        }
    );

    test("DELETE /account deletes that user's files only", async () => {
        await createVaultRecords(await api.registerUser());
        const otherUserFiles = await listNewFiles();
        await createVaultRecords(user);

        await user.http.delete('/account').expect(204);

        expect(await listNewFiles()).toEqual(otherUserFiles);
    });

    test('a restart deletes the files of a delete that committed just before a crash', async () => {
        await createVaultRecords(user);
        await api.dataSource.query('DELETE FROM users WHERE id = $1', [user.id]);
        expect(await listNewFiles()).toHaveLength(FILES_PER_PHOTO);

        await restartApi();

        expect(await listNewFiles()).toEqual([]);
    });

    test('a file that could not be deleted is deleted by the next attempt', async () => {
        const ids = await createVaultRecords(user);
        jest.spyOn(api.app.get(PhotoDirectory), 'deleteImages').mockRejectedValueOnce(
            new Error('EIO')
        );
        await user.http.delete(`/bucks/${ids.bucks}`).expect(204);

        await api.app.get(PhotoFileService).deleteDueFiles();

        expect(await listNewFiles()).toEqual([]);
    });
});

describe('an upload', () => {
    test('that is repeated concurrently stores one photo', async () => {
        const responses = await sendInParallel(6, () => uploadPhoto(user, fields, file));

        expect(countByStatus(responses)).toEqual({ 201: 6 });
        expect(await listNewFiles()).toHaveLength(FILES_PER_PHOTO);
        await user.http.get(`/photos/${fields.id}/full`).expect(200);
    });

    test('that is replayed after its deletion stays deleted', async () => {
        const sendUpload = () => uploadPhoto(user, fields, file).set('Idempotency-Key', 'upload');
        await sendUpload().expect(201);
        await user.http.delete(`/photos/${fields.id}`).expect(204);

        await sendUpload().expect(404);

        expect(await listNewFiles()).toEqual([]);
    });

    test('that is cut off leaves nothing, and its retry succeeds', async () => {
        await sendPartialUpload();
        await user.http.get(`/photos/${fields.id}`).expect(404);

        await uploadPhoto(user, fields, file).expect(201);

        expect(await listNewFiles()).toHaveLength(FILES_PER_PHOTO);
    });

    test('to a full disk gets a retryable error and no record', async () => {
        jest.spyOn(api.app.get(PhotoDirectory), 'writeImages').mockRejectedValueOnce(
            new Error('ENOSPC')
        );

        await uploadPhoto(user, fields, file).expect(500);

        expect((await user.http.get('/photos')).body).toEqual([]);
    });

    test('that crashes before its record loses its files once they expire', async () => {
        const service = api.app.get(PhotoFileService);
        // The callback never settles, as in a process that was killed at that point.
        await new Promise((onFilesWritten) => {
            void service.storeFiles(
                { full: file, thumbnail: file },
                () => new Promise(onFilesWritten)
            );
        });
        await service.deleteDueFiles();
        expect(await listNewFiles()).toHaveLength(FILES_PER_PHOTO);

        await api.dataSource.query(
            `UPDATE photo_file_deletions SET "dueAt" = "dueAt" - interval '1 hour'`
        );
        await service.deleteDueFiles();

        expect(await listNewFiles()).toEqual([]);
    });
});
