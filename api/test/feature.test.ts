import { createSquare } from '@leeside/core/geo';
import type { Feature, Property } from '@leeside/core/model';
import { countByStatus, sendInParallel } from './support/concurrency';
import { setUpServer } from './support/fixtures';
import {
    CENTER,
    createFeature,
    createMember,
    createOwner,
    createProperty,
    TRAIL_FIELDS,
} from './support/records';
import { startTestApi, type TestUser } from './support/test-api';

const ZONE = createSquare(CENTER, 2);

const api = setUpServer(startTestApi);
let owner: TestUser;
let property: Property;

beforeEach(async () => {
    ({ owner, property } = await createOwner(api));
});

function putFeature(user: TestUser, { id, version }: Feature, changes: object) {
    return user.http.put(`/features/${id}`).send({ version, ...changes });
}

test.each(['food', 'bedding', 'sanctuary', 'parking'])('stores a %s zone', async (kind) => {
    const zone = await createFeature(owner, property.id, { kind, geometry: ZONE });

    expect(zone).toMatchObject({ kind, geometry: ZONE, userId: owner.id });
});

test('refuses a trail that is a polygon', async () => {
    const response = await owner.http
        .post('/features')
        .send({ ...TRAIL_FIELDS, propertyId: property.id, geometry: ZONE });

    expect(response.body.message).toContain('A trail must be a line');
});

test('checks an edited kind against the stored geometry', async () => {
    const trail = await createFeature(owner, property.id);

    const response = await putFeature(owner, trail, { kind: 'food' });

    expect(response.body.message).toContain('A zone must be one polygon');
});

test('stores only the type and coordinates of a geometry', async () => {
    const geometry = { ...TRAIL_FIELDS.geometry, note: 'extra' };

    const trail = await createFeature(owner, property.id, { geometry });

    expect(trail.geometry).toEqual(TRAIL_FIELDS.geometry);
});

test('one of two users who edit the same version at once succeeds', async () => {
    const member = await createMember(api, property);
    const trail = await createFeature(member, property.id);

    const responses = await sendInParallel(10, (index) =>
        putFeature(index % 2 === 0 ? owner : member, trail, { name: `Edit ${index}` })
    );

    expect(countByStatus(responses)).toEqual({ 200: 1, 409: 9 });
});

describe('moving to another property', () => {
    let member: TestUser;
    let memberProperty: Property;

    beforeEach(async () => {
        member = await createMember(api, property);
        memberProperty = await createProperty(member, {
            boundary: createSquare({ lat: 35.05, lon: -83.45 }, 80),
        });
    });

    test('lists the trail on its new property, however far away that is', async () => {
        const trail = await createFeature(member, property.id);
        const propertyId = memberProperty.id;

        await putFeature(member, trail, { propertyId }).expect(200);

        const response = await member.http.get('/features').query({ propertyId });
        expect(response.body).toEqual([{ ...trail, propertyId, version: 2 }]);
    });

    test('requires access to the destination', async () => {
        const trail = await createFeature(owner, property.id);

        const response = await putFeature(owner, trail, { propertyId: memberProperty.id });

        expect(response.status).toBe(403);
    });

    test('requires permission to edit the trail at its source', async () => {
        const trail = await createFeature(owner, property.id);

        const response = await putFeature(member, trail, { propertyId: memberProperty.id });

        expect(response.status).toBe(403);
    });

    test('concurrent moves in opposite directions both succeed', async () => {
        await owner.http
            .post('/properties/join')
            .send({ code: memberProperty.inviteCode })
            .expect(200);
        const ownerTrail = await createFeature(owner, property.id);
        const memberTrail = await createFeature(member, memberProperty.id);

        const responses = await Promise.all([
            putFeature(owner, ownerTrail, { propertyId: memberProperty.id }),
            putFeature(member, memberTrail, { propertyId: property.id }),
        ]);

        expect(countByStatus(responses)).toEqual({ 200: 2 });
    });
});

describe('a property with 2,000 trails and zones', () => {
    let lastTrail: Feature;

    beforeEach(async () => {
        await api.dataSource.query(
            `INSERT INTO features (id, version, "propertyId", kind, name, geometry)
             SELECT gen_random_uuid(), 1, $1, 'food', 'Plot', $2 FROM generate_series(1, 1999)`,
            [property.id, ZONE]
        );
        lastTrail = await createFeature(owner, property.id);
    });

    test('refuses another', async () => {
        const fields = { ...TRAIL_FIELDS, propertyId: property.id };

        expect((await owner.http.post('/features').send(fields)).body).toEqual({
            statusCode: 413,
            message: 'A property can hold 2,000 trails and zones. Delete some first.',
        });
    });

    test('refuses one that is moved to it', async () => {
        const member = await createMember(api, property);
        const trail = await createFeature(member, (await createProperty(member)).id);

        expect((await putFeature(member, trail, { propertyId: property.id })).status).toBe(413);
    });

    test('accepts an edit of one', async () => {
        expect((await putFeature(owner, lastTrail, { ...lastTrail, name: 'Lane' })).status).toBe(
            200
        );
    });
});
