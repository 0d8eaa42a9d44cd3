import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { MAX_UPLOAD_BYTES } from '../../src/photo/upload.interceptor';
import { setUpServer } from '../support/fixtures';
import { startTestApi, type TestUser } from '../support/test-api';
import { setRemainingAttempts } from '../support/throttles';
import { createBuckYear, createImage, createPhoto, uploadPhoto } from '../support/vault';

const api = setUpServer(() => startTestApi({ environment: { RUN_CONCURRENCY: '0' } }));
let user: TestUser;
let buckYearId: string;

beforeAll(async () => {
    user = await api.registerUser();
    buckYearId = (await createBuckYear(user)).id;
});

async function readStoredMetadata(file: Buffer, size = 'full') {
    const { id } = await createPhoto(user, buckYearId, file);
    const { body } = await user.http
        .get(`/photos/${id}/${size}`)
        .expect('Content-Type', 'image/jpeg');
    return sharp(body as Buffer).metadata();
}

async function getRefusal(file: Buffer): Promise<unknown> {
    return (await uploadPhoto(user, { buckYearId }, file)).body;
}

describe('a stored photo', () => {
    test('is turned upright', async () => {
        const file = await createImage(64, 48).withMetadata({ orientation: 6 }).jpeg().toBuffer();

        expect(await readStoredMetadata(file)).toMatchObject({ width: 48, height: 64 });
    });

    test.each(['full', 'thumbnail'])('has no GPS or other EXIF tags at size %s', async (size) => {
        const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '43/1 36/1 0/1' };
        const file = await createImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();
        expect((await sharp(file).metadata()).exif).toBeDefined();

        expect((await readStoredMetadata(file, size)).exif).toBeUndefined();
    });

    test.each([
        ['full', { width: 2048, height: 1024 }],
        ['thumbnail', { width: 640, height: 320 }],
    ])('is scaled down to size %s', async (size, expectedSize) => {
        const file = await createImage(3000, 1500).jpeg().toBuffer();

        expect(await readStoredMetadata(file, size)).toMatchObject(expectedSize);
    });

    test.each(['png', 'webp'] as const)('is converted from %s to JPEG', async (format) => {
        const file = await createImage().toFormat(format).toBuffer();

        expect(await readStoredMetadata(file)).toMatchObject({ format: 'jpeg', width: 64 });
    });

    test('is kept out of HTTP caches', async () => {
        const { path } = await createPhoto(user, buckYearId);

        expect((await user.http.get(path).expect(200)).headers['cache-control']).toBe('no-store');
    });

    test('moves to another year', async () => {
        const { id, path } = await createPhoto(user, buckYearId);
        const { id: otherYearId } = await createBuckYear(user);

        await user.http
            .put(`/photos/${id}`)
            .send({ buckYearId: otherYearId, version: 1 })
            .expect(200);

        expect((await user.http.get(`/buck-years/${otherYearId}`)).body.photoPaths).toEqual([path]);
    });

    test("does not move to another user's year", async () => {
        const { id } = await createPhoto(user, buckYearId);
        const otherYear = await createBuckYear(await api.registerUser());

        const response = await user.http
            .put(`/photos/${id}`)
            .send({ buckYearId: otherYear.id, version: 1 });

        expect(response.status).toBe(403);
    });

    test('ignores a filePath in an edit', async () => {
        const { id, path } = await createPhoto(user, buckYearId);

        await user.http.put(`/photos/${id}`).send({ filePath: 'other', version: 1 }).expect(200);

        expect((await user.http.get(path)).status).toBe(200);
    });
});

describe('an upload is refused', () => {
    test.each([
        ['text', 'Not a deer'],
        ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
        ['empty', ''],
    ])('when the file is %s', async (_description, text) => {
        expect(await getRefusal(Buffer.from(text))).toEqual({
            statusCode: 400,
            message: expect.stringContaining('not a photo'),
        });
    });

    test('when the JPEG is truncated', async () => {
        const raw = { width: 200, height: 200, channels: 3 } as const;
        const file = await sharp(randomBytes(200 * 200 * 3), { raw })
            .jpeg()
            .toBuffer();

        expect(await getRefusal(file.subarray(0, file.length / 2))).toEqual({
            statusCode: 400,
            message: expect.stringContaining('damaged'),
        });
    });

    test('when the file is over the byte limit', async () => {
        expect(await getRefusal(Buffer.alloc(MAX_UPLOAD_BYTES + 1))).toEqual({
            statusCode: 413,
            message: 'That photo is too large. The limit is 20 MB.',
        });
    });

    test('when a small file declares billions of pixels', async () => {
        const file = await createImage().jpeg().toBuffer();
        const frameHeaderOffset = file.indexOf('ffc0', 0, 'hex');
        file.writeUInt16BE(60_000, frameHeaderOffset + 5);
        file.writeUInt16BE(60_000, frameHeaderOffset + 7);

        expect(await getRefusal(file)).toEqual({
            statusCode: 413,
            message: 'That photo is too large. The limit is 64 megapixels.',
        });
    });

    test("when the year is another user's", async () => {
        const stranger = await api.registerUser();
        const file = await createImage().jpeg().toBuffer();

        expect((await uploadPhoto(stranger, { buckYearId }, file)).status).toBe(403);
    });

    test('when the year id is malformed', async () => {
        const file = await createImage().jpeg().toBuffer();

        expect((await uploadPhoto(user, { buckYearId: '2025' }, file)).status).toBe(400);
    });
});

describe('an account that has used up its uploads', () => {
    beforeEach(async () => {
        await createPhoto(user, buckYearId);
        await setRemainingAttempts(api.dataSource, 'photoUploadByUser', 0);
    });
    afterEach(() => api.dataSource.query('DELETE FROM throttles'));

    test('is told how long to wait, before its file is decoded', async () => {
        expect(await getRefusal(randomBytes(2 * 1024 * 1024))).toEqual({
            statusCode: 429,
            message: 'Too many tries. Wait 5 minutes and try again.',
        });
    });

    test('does not hold back another account', async () => {
        const otherUser = await api.registerUser();
        const { id } = await createBuckYear(otherUser);

        expect(await createPhoto(otherUser, id)).toMatchObject({ buckYearId: id });
    });
});
