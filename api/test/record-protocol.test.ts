import { randomUUID } from 'node:crypto';
import { COLLECTIONS } from './support/collections';
import { countByStatus, sendInParallel } from './support/concurrency';
import { setUpServer } from './support/fixtures';
import { startTestApi, type TestUser } from './support/test-api';

const api = setUpServer(startTestApi);

describe.each(COLLECTIONS)('$path', ({ path, createFields, textField }) => {
    let user: TestUser;
    let fields: Record<string, unknown>;
    let id: string;

    beforeEach(async () => {
        user = await api.registerUser();
        fields = await createFields(user);
        id = randomUUID();
    });

    const postRecord = (overrides = {}) =>
        user.http.post(path).send({ ...fields, id, ...overrides });
    const putText = (version: number, text: string) =>
        user.http.put(`${path}/${id}`).send({ version, [textField]: text });
    const deleteRecord = () => user.http.delete(`${path}/${id}`);
    const listRecords = async () => (await user.http.get(path).expect(200)).body;

    describe('create', () => {
        test('stores the record under the client-made id at version 1', async () => {
            await postRecord().expect(201);

            const response = await user.http.get(`${path}/${id}`);

            expect(response.body).toMatchObject({ ...fields, id, version: 1 });
        });

        test('a repeat changes nothing and returns the record', async () => {
            const original = await postRecord().expect(201);

            const repeat = await postRecord({ [textField]: 'Other' }).expect(201);

            expect(repeat.body).toEqual(original.body);
        });

        test('concurrent repeats store one record', async () => {
            const responses = await sendInParallel(12, () => postRecord());

            expect(countByStatus(responses)).toEqual({ 201: 12 });
            expect(await listRecords()).toHaveLength(1);
        });

        test('a repeat after deletion gets 404 and leaves the record deleted', async () => {
            await postRecord().expect(201);
            await deleteRecord().expect(204);

            await postRecord().expect(404);

            expect(await listRecords()).toEqual([]);
        });

        test("an id in use by another user's record does not reveal that record", async () => {
            await postRecord().expect(201);
            const stranger = await api.registerUser();
            const strangerFields = await createFields(stranger);

            const response = await stranger.http.post(path).send({ ...strangerFields, id });

            expect(response.body).toEqual({ statusCode: 403, message: expect.any(String) });
        });
    });

    describe('update', () => {
        test('increments the version and keeps omitted fields', async () => {
            await postRecord().expect(201);

            const response = await putText(1, 'Edited');

            expect(response.body).toMatchObject({ ...fields, [textField]: 'Edited', version: 2 });
        });

        test('accepts a whole record, and ignores its id', async () => {
            const { body: record } = await postRecord().expect(201);

            const response = await user.http
                .put(`${path}/${id}`)
                .send({ ...record, id: randomUUID(), syncState: 'pending' });

            expect(response.body).toMatchObject({ ...fields, id, version: 2 });
        });

        test('a stale version gets 409 with the current record', async () => {
            await postRecord().expect(201);
            const { body: current } = await putText(1, 'First').expect(200);

            const response = await putText(1, 'Second');

            expect(response.body).toEqual({
                statusCode: 409,
                message: expect.any(String),
                current,
            });
        });

        test('a missing version gets 400', async () => {
            await postRecord().expect(201);

            const response = await user.http.put(`${path}/${id}`).send({ [textField]: 'Edited' });

            expect(response.status).toBe(400);
        });

        test('one of several concurrent edits of a version succeeds', async () => {
            await postRecord().expect(201);

            const responses = await sendInParallel(8, (index) => putText(1, `Edit ${index}`));

            expect(countByStatus(responses)).toEqual({ 200: 1, 409: 7 });
        });
    });

    describe('Idempotency-Key', () => {
        const KEY_HEADER = { 'Idempotency-Key': 'write-1' };

        test('concurrent creates without an id store one record', async () => {
            const responses = await sendInParallel(8, () =>
                postRecord({ id: undefined }).set(KEY_HEADER)
            );

            expect(countByStatus(responses)).toEqual({ 201: 8 });
            expect(await listRecords()).toHaveLength(1);
        });

        test('concurrent retries of an edit apply it once', async () => {
            await postRecord().expect(201);

            const responses = await sendInParallel(8, () => putText(1, 'Edited').set(KEY_HEADER));

            expect(countByStatus(responses)).toEqual({ 200: 8 });
            expect(await listRecords()).toMatchObject([{ version: 2 }]);
        });

        test('a retry after a later edit gets the original response and changes nothing', async () => {
            await postRecord().expect(201);
            const original = await putText(1, 'First').set(KEY_HEADER).expect(200);
            const later = await putText(2, 'Second').expect(200);

            const retry = await putText(1, 'First').set(KEY_HEADER);

            expect(retry.body).toEqual(original.body);
            expect(await listRecords()).toEqual([later.body]);
        });

        test('a retried delete succeeds', async () => {
            await postRecord().expect(201);
            await deleteRecord().set(KEY_HEADER).expect(204);

            const retry = await deleteRecord().set(KEY_HEADER);

            expect(retry.status).toBe(204);
        });

        test('a retried create of a deleted record gets 404', async () => {
            await postRecord().set(KEY_HEADER).expect(201);
            await deleteRecord().expect(204);

            const retry = await postRecord().set(KEY_HEADER);

            expect(retry.status).toBe(404);
        });

        test('a refused write does not consume its key', async () => {
            await postRecord().expect(201);
            await putText(7, 'Edited').set(KEY_HEADER).expect(409);

            const response = await putText(1, 'Edited').set(KEY_HEADER);

            expect(response.body).toMatchObject({ [textField]: 'Edited', version: 2 });
        });

        test('a key reused for a different request gets 400', async () => {
            await postRecord().set(KEY_HEADER).expect(201);

            const response = await putText(1, 'Edited').set(KEY_HEADER);

            expect(response.status).toBe(400);
        });
    });
});
