import type { AntlerMeasurements, RackMeasurements } from '@leeside/core/model';
import { setUpServer } from '../support/fixtures';
import { getSnapshot } from '../support/records';
import { startTestApi, type TestUser } from '../support/test-api';
import { createBuck, createBuckYear, createPhoto, createVaultRecords } from '../support/vault';

const ESTIMATE = { estScore: 131.5, estLow: 120, estHigh: 144, confidence: 0.7 };
const ANTLER: AntlerMeasurements = {
    beamLength: 22.375,
    tineLengths: [4, 9.125, 7],
    circumferences: [4.5, 4, 4, 3.25],
};
const RACK: RackMeasurements = { insideSpread: 17.5, left: ANTLER, right: ANTLER };

const api = setUpServer(() => startTestApi({ environment: { RUN_CONCURRENCY: '0' } }));
let user: TestUser;

beforeAll(async () => {
    user = await api.registerUser();
});

test('stores an estimate and a tape sheet exactly', async () => {
    const { id } = await createBuckYear(user, { ...ESTIMATE, measurements: RACK });

    const { body } = await user.http.get(`/buck-years/${id}`);

    expect(body).toMatchObject({ ...ESTIMATE, measurements: RACK, version: 1 });
});

test('keeps both records when two phones add the same year', async () => {
    const { id: buckId } = await createBuck(user);
    await createBuckYear(user, { buckId, year: 2024, ...ESTIMATE });
    await createBuckYear(user, { buckId, year: 2024, measurements: RACK });

    const { body } = await user.http.get('/buck-years').query({ buckId });

    expect(body).toMatchObject([ESTIMATE, { measurements: RACK }]);
});

test('lists the path of an added photo without changing the version', async () => {
    const { id } = await createBuckYear(user);
    const photo = await createPhoto(user, id);

    const { body } = await user.http.get(`/buck-years/${id}`);

    expect(body).toMatchObject({ photoPaths: [photo.path], version: 1 });
});

test('clears an estimate that is set to null', async () => {
    const { id } = await createBuckYear(user, ESTIMATE);
    const changes = { estScore: null, estLow: null, estHigh: null, confidence: null };

    const { body } = await user.http.put(`/buck-years/${id}`).send({ ...changes, version: 1 });

    expect(body).toMatchObject({ ...changes, version: 2 });
});

test('checks an edited score against the stored range', async () => {
    const { id } = await createBuckYear(user, ESTIMATE);

    const { body } = await user.http.put(`/buck-years/${id}`).send({ estScore: 90, version: 1 });

    expect(body).toEqual({ statusCode: 400, message: expect.stringContaining('inside its range') });
});

test.each([
    ['a year as text', { year: '2025' }],
    ['a fractional year', { year: 2025.5 }],
    ['a null year', { year: null }],
    ['a year beyond the integer column', { year: 3e9 }],
    ['a negative score', { estScore: -1 }],
    ['half a range', { estScore: 130, estLow: 120 }],
    ['a confidence above 1', { confidence: 70 }],
    ['a tape sheet as text', { measurements: '150' }],
    ['a missing antler', { measurements: { ...RACK, left: null } }],
    ['an impossible beam', { measurements: { ...RACK, left: { ...ANTLER, beamLength: 224 } } }],
    ['one circumference', { measurements: { ...RACK, left: { ...ANTLER, circumferences: [4] } } }],
    ['an unknown measure', { measurements: { ...RACK, left: { ...ANTLER, note: '\u0000' } } }],
])('refuses %s', async (_description, fields) => {
    const { id: buckId } = await createBuck(user);

    const { body } = await user.http.post('/buck-years').send({ buckId, year: 2025, ...fields });

    expect(body).toEqual({ statusCode: 400, message: expect.any(String) });
});

test("refuses to move a year to another user's buck", async () => {
    const { id } = await createBuckYear(user);
    const { id: buckId } = await createBuck(await api.registerUser());

    const response = await user.http.put(`/buck-years/${id}`).send({ buckId, version: 1 });

    expect(response.status).toBe(403);
});

test("the snapshot holds the user's own Vault and nobody else's", async () => {
    const owner = await api.registerUser();
    const ids = await createVaultRecords(owner);
    await createVaultRecords(user);

    expect(await getSnapshot(owner)).toMatchObject({
        bucks: [{ id: ids.bucks }],
        buckYears: [{ id: ids['buck-years'] }],
        photos: [{ id: ids.photos }],
    });
});
