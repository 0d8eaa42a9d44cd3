import { RetentionService } from '../src/retention/retention.service';
import { sendInParallel } from './support/concurrency';
import { setUpServer } from './support/fixtures';
import {
    createFeature,
    createHunt,
    createMember,
    createOwner,
    createProperty,
    createStand,
    getSnapshot,
    grantPro,
    HUNT_FIELDS,
} from './support/records';
import { startTestApi } from './support/test-api';

const api = setUpServer(() => startTestApi({ environment: { RUN_CONCURRENCY: '0' } }));

/** Searches every table but `tombstones`, so a table added later is covered too. */
async function listTablesContaining(ids: string[]): Promise<string[]> {
    const tables = await api.dataSource.query<{ name: string }[]>(
        `SELECT tablename AS name FROM pg_tables
         WHERE schemaname = 'public' AND tablename <> 'tombstones'`
    );
    const matchingNames: string[] = [];
    for (const { name } of tables) {
        const rows = await api.dataSource.query<unknown[]>(
            `SELECT FROM "${name}" AS item WHERE item::text ~ $1`,
            [ids.join('|')]
        );
        if (rows.length > 0) matchingNames.push(name);
    }
    return matchingNames;
}

async function createSharedProperty() {
    const { owner, property } = await createOwner(api);
    const member = await createMember(api, property);
    const stand = await createStand(owner, property.id);
    const hunt = await createHunt(member, stand.id);
    const feature = await createFeature(member, property.id);
    await member.http
        .put(`/hunts/${hunt.id}`)
        .set('Idempotency-Key', 'edit')
        .send(hunt)
        .expect(200);
    await member.http
        .post(`/properties/${property.id}/runs`)
        .set('Idempotency-Key', 'run')
        .expect(201);
    return { owner, member, property, stand, hunt, feature };
}

describe('deleting a property', () => {
    test('leaves no row that refers to it or its stands', async () => {
        const { owner, property, stand } = await createSharedProperty();
        const ids = [property.id, stand.id];
        expect(await listTablesContaining(ids)).toContain('idempotency_keys');

        await owner.http.delete(`/properties/${property.id}`).expect(204);

        expect(await listTablesContaining(ids)).toEqual([]);
    });

    test('keeps its records from being created again elsewhere', async () => {
        const { owner, property, stand } = await createSharedProperty();
        await owner.http.delete(`/properties/${property.id}`).expect(204);
        const { id: propertyId } = await createProperty(owner);

        const response = await owner.http.post('/stands').send({ ...stand, propertyId });

        expect(response.status).toBe(404);
    });
});

describe('DELETE /account', () => {
    test('leaves no row that refers to an owner or their property', async () => {
        const { owner, property, stand } = await createSharedProperty();
        await grantPro(api, owner);

        await owner.http.delete('/account').expect(204);

        expect(await listTablesContaining([owner.id, owner.email, property.id, stand.id])).toEqual(
            []
        );
    });

    test("removes a member's hunt logs and keeps their trails", async () => {
        const { owner, member, feature } = await createSharedProperty();

        await member.http.delete('/account').expect(204);

        expect(await getSnapshot(owner)).toMatchObject({
            memberships: [{ userId: owner.id }],
            hunts: [],
            features: [{ ...feature, userId: null }],
        });
    });

    test('invalidates the token', async () => {
        const user = await api.registerUser();

        await user.http.delete('/account').expect(204);

        expect((await user.http.get('/sync')).status).toBe(401);
    });

    test("a member's concurrent writes get no server error", async () => {
        const { owner, member, stand } = await createSharedProperty();

        const [responses] = await Promise.all([
            sendInParallel(8, () =>
                member.http.post('/hunts').send({ ...HUNT_FIELDS, standId: stand.id })
            ),
            owner.http.delete('/account').expect(204),
        ]);

        expect(responses.filter(({ status }) => status >= 500)).toHaveLength(0);
    });
});

describe('retention', () => {
    test.each([
        ['199 days', 200],
        ['201 days', 409],
    ])('an edit retried after %s gets %i', async (age, expectedStatus) => {
        const { member, hunt } = await createSharedProperty();
        await api.dataSource.query(
            `UPDATE idempotency_keys SET "createdAt" = now() - $1::interval`,
            [age]
        );
        await api.app.get(RetentionService).deleteExpiredRows();

        const response = await member.http
            .put(`/hunts/${hunt.id}`)
            .set('Idempotency-Key', 'edit')
            .send(hunt);

        expect(response.status).toBe(expectedStatus);
    });
});
