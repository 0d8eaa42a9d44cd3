import { createSquare } from '@leeside/core/geo';
import { setUpFixture, setUpServer } from './support/fixtures';
import {
    CENTER,
    createHunt,
    createOwner,
    createProperty,
    createSharedStand,
    createStand,
    getSnapshot,
    grantPro,
    HUNT_FIELDS,
    STAND_FIELDS,
} from './support/records';
import { startTestApi } from './support/test-api';

const OUTSIDE_LAT = CENTER.lat + 0.1;

const api = setUpServer(startTestApi);
const farm = setUpFixture(() => createSharedStand(api));

const putStand = (changes: object) =>
    farm.owner.http.put(`/stands/${farm.stand.id}`).send({ ...farm.stand, ...changes });

test('normalizes the type and winds as typed', async () => {
    const created = await createStand(farm.owner, farm.property.id, {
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
    const response = await farm.owner.http
        .post('/stands')
        .send({ ...STAND_FIELDS, propertyId: farm.property.id, ...overrides });

    expect(response.body).toEqual({
        statusCode: 400,
        message: expect.stringContaining(expectedMessage),
    });
});

test('lists only the stands of the requested property', async () => {
    await grantPro(api, farm.owner);
    const otherProperty = await createProperty(farm.owner);
    await createStand(farm.owner, otherProperty.id);

    const response = await farm.owner.http.get('/stands').query({ propertyId: farm.property.id });

    expect(response.body).toEqual([farm.stand]);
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
    await farm.owner.http
        .put(`/properties/${farm.property.id}`)
        .send({ version: 1, boundary })
        .expect(200);

    const response = await putStand({ name: 'Old fence' });

    expect(response.body).toEqual({ ...farm.stand, name: 'Old fence', version: 2 });
});

describe('removal', () => {
    const removeStand = () => farm.owner.http.delete(`/stands/${farm.stand.id}`).expect(204);

    test('deletes a stand without hunt logs', async () => {
        await removeStand();

        expect((await getSnapshot(farm.owner)).stands).toEqual([]);
    });

    test('archives a stand with hunt logs, and keeps them', async () => {
        const hunt = await createHunt(farm.owner, farm.stand.id);

        await removeStand();

        expect(await getSnapshot(farm.owner)).toMatchObject({
            stands: [{ id: farm.stand.id, version: 2, archivedAt: expect.any(String) }],
            hunts: [hunt],
        });
    });

    test('an archived stand leaves the stand list', async () => {
        await createHunt(farm.owner, farm.stand.id);
        await removeStand();

        const response = await farm.owner.http
            .get('/stands')
            .query({ propertyId: farm.property.id });

        expect(response.body).toEqual([]);
    });

    test('an archived stand cannot be edited', async () => {
        await createHunt(farm.owner, farm.stand.id);
        await removeStand();

        const response = await putStand({ version: 2, archivedAt: null });

        expect(response.status).toBe(404);
    });

    test('never deletes a hunt log that a concurrent request was told is saved', async () => {
        const logHunt = () =>
            farm.member.http.post('/hunts').send({ ...HUNT_FIELDS, standId: farm.stand.id });
        let savedCount = 0;

        for (let round = 0; round < 10; round++) {
            const [response] = await Promise.all([logHunt(), removeStand()]);
            expect([201, 404]).toContain(response.status);
            if (response.status === 201) savedCount++;
            farm.stand = await createStand(farm.owner, farm.property.id);
        }

        expect((await getSnapshot(farm.member)).hunts).toHaveLength(savedCount);
    });
});
