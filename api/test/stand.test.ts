import { createSquare } from '@leeside/core/geo';
import type { Property, Stand } from '@leeside/core/model';
import {
    CENTER,
    createHunt,
    createMember,
    createOwner,
    createProperty,
    createStand,
    getSnapshot,
    grantPro,
    HUNT_FIELDS,
    STAND_FIELDS,
} from './support/records';
import { startTestApi, type TestApi, type TestUser } from './support/test-api';

const OUTSIDE_LAT = CENTER.lat + 0.1;

let api: TestApi;
let owner: TestUser;
let property: Property;
let stand: Stand;

beforeAll(async () => {
    api = await startTestApi();
});
afterAll(() => api.stop());
beforeEach(async () => {
    ({ owner, property } = await createOwner(api));
    stand = await createStand(owner, property.id);
});

const putStand = (changes: object) =>
    owner.http.put(`/stands/${stand.id}`).send({ ...stand, ...changes });

test('normalizes the type and winds as typed', async () => {
    const created = await createStand(owner, property.id, {
        type: 'Hang on ',
        goodWinds: ['nw', ' N'],
    });

    expect(created).toMatchObject({ type: 'hang-on', goodWinds: ['NW', 'N'] });
});

test.each([
    [{ lat: OUTSIDE_LAT }, 'inside the boundary'],
    [{ lat: '43.6' }, 'latitude'],
    [{ goodWinds: [] }, 'at least one good wind'],
    [{ goodWinds: ['NORTH'] }, '16 compass points'],
    [{ type: 'tower' }, 'Choose a stand type'],
])('refuses %j with its reason', async (overrides, expectedMessage) => {
    const response = await owner.http
        .post('/stands')
        .send({ ...STAND_FIELDS, propertyId: property.id, ...overrides });

    expect(response.body).toEqual({
        statusCode: 400,
        message: expect.stringContaining(expectedMessage),
    });
});

test('lists only the stands of the requested property', async () => {
    await grantPro(api, owner);
    const otherProperty = await createProperty(owner);
    await createStand(owner, otherProperty.id);

    const response = await owner.http.get('/stands').query({ propertyId: property.id });

    expect(response.body).toEqual([stand]);
});

test('refuses a move outside the boundary', async () => {
    const response = await putStand({ lat: OUTSIDE_LAT });

    expect(response.body.message).toBe('Place the stand inside the boundary.');
});

test('refuses a move to another property', async () => {
    const { property: otherProperty } = await createOwner(api);

    const response = await putStand({ propertyId: otherProperty.id });

    expect(response.status).toBe(400);
});

test('a stand that a boundary edit leaves outside is kept and stays editable', async () => {
    const boundary = createSquare({ ...CENTER, lat: OUTSIDE_LAT }, 40);
    await owner.http.put(`/properties/${property.id}`).send({ version: 1, boundary }).expect(200);

    const response = await putStand({ name: 'Old fence' });

    expect(response.body).toEqual({ ...stand, name: 'Old fence', version: 2 });
});

describe('removal', () => {
    const removeStand = () => owner.http.delete(`/stands/${stand.id}`).expect(204);

    test('deletes a stand without hunt logs', async () => {
        await removeStand();

        expect((await getSnapshot(owner)).stands).toEqual([]);
    });

    test('archives a stand with hunt logs, and keeps them', async () => {
        const hunt = await createHunt(owner, stand.id);

        await removeStand();

        expect(await getSnapshot(owner)).toMatchObject({
            stands: [{ id: stand.id, version: 2, archivedAt: expect.any(String) }],
            hunts: [hunt],
        });
    });

    test('an archived stand leaves the stand list', async () => {
        await createHunt(owner, stand.id);
        await removeStand();

        const response = await owner.http.get('/stands').query({ propertyId: property.id });

        expect(response.body).toEqual([]);
    });

    test('an archived stand cannot be edited', async () => {
        await createHunt(owner, stand.id);
        await removeStand();

        const response = await putStand({ version: 2, archivedAt: null });

        expect(response.status).toBe(404);
    });

    test('never deletes a hunt log that a concurrent request was told is saved', async () => {
        const member = await createMember(api, property);
        const logHunt = () =>
            member.http.post('/hunts').send({ ...HUNT_FIELDS, standId: stand.id });
        let savedCount = 0;

        for (let round = 0; round < 10; round++) {
            const [response] = await Promise.all([logHunt(), removeStand()]);
            expect([201, 404]).toContain(response.status);
            if (response.status === 201) savedCount++;
            stand = await createStand(owner, property.id);
        }

        expect((await getSnapshot(member)).hunts).toHaveLength(savedCount);
    });
});
