import { createPolygon, createSquare } from '@leeside/core/geo';
import { setUpServer } from './support/fixtures';
import { CENTER, createOwner, createProperty, PROPERTY_FIELDS } from './support/records';
import { startTestApi } from './support/test-api';

const api = setUpServer(startTestApi);

describe('POST /properties', () => {
    test('returns the property with its derived fields and defaults', async () => {
        const { owner, property } = await createOwner(api);

        expect(property).toEqual({
            ...PROPERTY_FIELDS,
            id: expect.any(String),
            version: 1,
            ownerId: owner.id,
            role: 'owner',
            acres: expect.closeTo(160, 1),
            timeZone: 'America/Chicago',
            inviteCode: expect.stringMatching(/^[A-Z2-9]{8}$/),
            rutRegion: null,
            rutPeakDate: null,
            minutesBeforeSunrise: 30,
            minutesAfterSunset: 30,
            createdAt: expect.any(String),
            updatedAt: expect.any(String),
        });
    });

    test.each([
        [{ lat: 40.0, lon: -87.55 }, 'America/Chicago'],
        [{ lat: 40.0, lon: -87.51 }, 'America/Indiana/Indianapolis'],
    ])('resolves the time zone beside a zone border at %j', async (center, expectedTimeZone) => {
        const user = await api.registerUser();

        const property = await createProperty(user, { boundary: createSquare(center, 40) });

        expect(property.timeZone).toBe(expectedTimeZone);
    });

    test('normalizes the name and state as typed', async () => {
        const user = await api.registerUser();

        const property = await createProperty(user, { name: '  Back 40 ', state: ' wi ' });

        expect(property).toMatchObject({ name: 'Back 40', state: 'WI' });
    });

    test('stores markup, quotes and emoji in a name as text', async () => {
        const name = `<b>Pa's "80"</b>; -- $1 :id 🦌`;

        const property = await createProperty(await api.registerUser(), { name });

        expect(property.name).toBe(name);
    });

    const crossedBoundary = createPolygon([
        [-90.9, 43.6],
        [-90.89, 43.61],
        [-90.89, 43.6],
        [-90.9, 43.61],
    ]);

    test.each([
        [{ name: ' ' }, 'Enter a name.'],
        [{ name: 'x'.repeat(61) }, 'at most 60 characters'],
        [{ state: 'ZZ' }, 'Choose a US state.'],
        [{ boundary: crossedBoundary }, 'crosses itself'],
        [{ boundary: createSquare(CENTER, 0.5) }, 'at least 1 acre'],
        [{ boundary: createSquare(CENTER, 20_100) }, 'at most 20,000 acres'],
        [{ rutPeakDate: '02-30' }, 'rut peak'],
        [{ minutesAfterSunset: 12.5 }, 'whole minutes'],
    ])('refuses invalid input with its reason (%#)', async (overrides, expectedMessage) => {
        const user = await api.registerUser();

        const response = await user.http
            .post('/properties')
            .send({ ...PROPERTY_FIELDS, ...overrides });

        expect(response.body).toEqual({
            statusCode: 400,
            message: expect.stringContaining(expectedMessage),
        });
    });
});

describe('PUT /properties/:id', () => {
    test('derives the acreage and time zone of a new boundary', async () => {
        const { owner, property } = await createOwner(api);
        const boundary = createSquare({ lat: 35.05, lon: -83.45 }, 600);

        const response = await owner.http
            .put(`/properties/${property.id}`)
            .send({ version: 1, boundary });

        expect(response.body).toMatchObject({
            acres: expect.closeTo(600, 1),
            timeZone: 'America/New_York',
        });
    });

    test('stores rut settings and legal light offsets', async () => {
        const { owner, property } = await createOwner(api);
        const changes = {
            state: 'AR',
            rutRegion: 'North Arkansas',
            rutPeakDate: '11-12',
            minutesAfterSunset: 0,
        };

        const response = await owner.http
            .put(`/properties/${property.id}`)
            .send({ version: 1, ...changes });

        expect(response.body).toMatchObject({ ...changes, minutesBeforeSunrise: 30 });
    });

    test('drops the rut region when the state changes', async () => {
        const owner = await api.registerUser();
        const { body: property } = await owner.http
            .post('/properties')
            .send({ ...PROPERTY_FIELDS, state: 'AL', rutRegion: 'Southwest Alabama' });

        const response = await owner.http
            .put(`/properties/${property.id}`)
            .send({ version: 1, state: 'GA' });

        expect(response.body).toMatchObject({ state: 'GA', rutRegion: null });
    });

    test('refuses a rut region of another state', async () => {
        const { owner, property } = await createOwner(api);

        const response = await owner.http
            .put(`/properties/${property.id}`)
            .send({ version: 1, rutRegion: 'Southwest Alabama' });

        expect(response.body).toMatchObject({
            statusCode: 400,
            message: 'Choose a rut region of this property’s state.',
        });
    });

    test('clears a nullable field with null', async () => {
        const owner = await api.registerUser();
        const property = await createProperty(owner, { rutPeakDate: '11-12' });

        const response = await owner.http
            .put(`/properties/${property.id}`)
            .send({ version: 1, rutPeakDate: null });

        expect(response.body.rutPeakDate).toBeNull();
    });

    test('ignores fields that only the server sets', async () => {
        const { owner, property } = await createOwner(api);
        const otherUser = await api.registerUser();

        const response = await owner.http
            .put(`/properties/${property.id}`)
            .send({ ...property, ownerId: otherUser.id, acres: 1, inviteCode: 'AAAAAAAA' });

        expect(response.body).toEqual({ ...property, version: 2, updatedAt: expect.any(String) });
    });
});
