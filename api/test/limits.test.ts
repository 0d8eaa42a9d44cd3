import { randomUUID } from 'node:crypto';
import type { Entitlement } from '@leeside/core/model';
import { DAY_MS, toTimestamp } from '@leeside/core/time';
import { countByStatus, sendInParallel } from './support/concurrency';
import {
    createHunt,
    createMember,
    createOwner,
    createProperty,
    createStand,
    getSnapshot,
    PROPERTY_FIELDS,
    STAND_FIELDS,
} from './support/records';
import { startTestApi, type TestApi, type TestUser } from './support/test-api';

const issuedReceipts = new Map<string, Entitlement>();
const verifyReceipt = jest.fn(async (receipt: string) => issuedReceipts.get(receipt) ?? null);

let api: TestApi;
/** A second API on the same database, with no receipt verifier. */
let secondApi: TestApi;

beforeAll(async () => {
    const environment = { LOG_LEVEL: 'silent' };
    api = await startTestApi({ environment, receiptVerifier: { verifyReceipt } });
    secondApi = await startTestApi({
        environment: { ...environment, DATABASE_URL: api.databaseUrl },
    });
});
afterAll(async () => {
    await secondApi.stop();
    await api.stop();
});

function issueReceipt(user: TestUser, overrides: Partial<Entitlement> = {}): string {
    const receipt = randomUUID();
    issuedReceipts.set(receipt, {
        userId: user.id,
        productId: 'pro.yearly',
        originalTransactionId: `transaction-${user.id}`,
        expiresAt: toTimestamp(Date.now() + DAY_MS),
        status: 'active',
        ...overrides,
    });
    return receipt;
}

const postReceipt = (user: TestUser, receipt: string) =>
    user.http.post('/entitlements').send({ receipt });
const postStand = (user: TestUser, propertyId: string) =>
    user.http.post('/stands').send({ ...STAND_FIELDS, propertyId });

function postToBothApis(user: TestUser, path: string, body: object) {
    const clients = [api, secondApi].map((instance) => instance.createClient(user.token));
    return sendInParallel(20, (index) => clients[index % 2].post(path).send(body));
}

describe('the free plan', () => {
    test('refuses a second property, naming the limit', async () => {
        const { owner } = await createOwner(api);

        const response = await owner.http.post('/properties').send(PROPERTY_FIELDS);

        expect(response.body).toEqual({
            statusCode: 402,
            limit: 'properties',
            message: 'The free plan includes 1 property. Go Pro to add more.',
        });
    });

    test('twenty parallel creates on two APIs leave one property', async () => {
        const user = await api.registerUser();

        const responses = await postToBothApis(user, '/properties', PROPERTY_FIELDS);

        expect(countByStatus(responses)).toEqual({ 201: 1, 402: 19 });
        expect((await getSnapshot(user)).properties).toHaveLength(1);
    });

    test('twenty parallel creates on two APIs leave three stands', async () => {
        const { owner, property } = await createOwner(api);

        const responses = await postToBothApis(owner, '/stands', {
            ...STAND_FIELDS,
            propertyId: property.id,
        });

        expect(countByStatus(responses)).toEqual({ 201: 3, 402: 17 });
        expect((await getSnapshot(owner)).stands).toHaveLength(3);
    });

    test('does not count a joined property', async () => {
        const { property } = await createOwner(api);
        const member = await createMember(api, property);

        expect(await createProperty(member)).toMatchObject({ role: 'owner' });
    });

    test('does not count an archived stand', async () => {
        const { owner, property } = await createOwner(api);
        const [stand] = await sendInParallel(3, () => createStand(owner, property.id));
        await createHunt(owner, stand.id);
        await owner.http.delete(`/stands/${stand.id}`).expect(204);

        expect((await postStand(owner, property.id)).status).toBe(201);
    });
});

describe('POST /entitlements', () => {
    test('a valid receipt makes the user Pro until it expires', async () => {
        const user = await api.registerUser();
        const expiresAt = toTimestamp(Date.now() + 30 * DAY_MS);

        const response = await postReceipt(user, issueReceipt(user, { expiresAt }));

        expect(response.body).toMatchObject({ id: user.id, isPro: true, proExpiresAt: expiresAt });
    });

    test('Pro lifts the property limit', async () => {
        const { owner } = await createOwner(api);
        await postReceipt(owner, issueReceipt(owner)).expect(200);

        expect(await createProperty(owner)).toMatchObject({ role: 'owner' });
    });

    test('refuses a forged receipt', async () => {
        expect((await postReceipt(await api.registerUser(), 'forged')).status).toBe(400);
    });

    test("refuses another user's receipt", async () => {
        const receipt = issueReceipt(await api.registerUser());

        expect((await postReceipt(await api.registerUser(), receipt)).status).toBe(403);
    });

    test('a transaction that several users redeem at once goes to one of them', async () => {
        const users = await sendInParallel(4, () => api.registerUser());
        const transaction = { originalTransactionId: randomUUID() };

        const responses = await Promise.all(
            users.map((user) => postReceipt(user, issueReceipt(user, transaction)))
        );

        expect(countByStatus(responses)).toEqual({ 200: 1, 403: 3 });
    });

    test('a receipt from before a revocation does not restore Pro', async () => {
        const user = await api.registerUser();
        const receipt = issueReceipt(user);
        await postReceipt(user, issueReceipt(user, { status: 'revoked' })).expect(200);

        expect((await postReceipt(user, receipt)).body.isPro).toBe(false);
    });

    test('answers 503 when the store is unreachable', async () => {
        const user = await api.registerUser();
        verifyReceipt.mockRejectedValueOnce(new Error('timeout'));

        expect((await postReceipt(user, issueReceipt(user))).status).toBe(503);
    });

    test('an API without a verifier refuses a valid receipt', async () => {
        const user = await secondApi.registerUser();

        const response = await postReceipt(user, issueReceipt(user));

        expect(response.body).toEqual({
            statusCode: 400,
            message: 'Subscriptions are not on sale in this build.',
        });
    });
});

describe('after Pro lapses with five stands', () => {
    async function createLapsedOwner() {
        const { owner, property } = await createOwner(api);
        await postReceipt(owner, issueReceipt(owner)).expect(200);
        const stands = await sendInParallel(5, () => createStand(owner, property.id));
        await api.dataSource.query(`UPDATE entitlements SET "expiresAt" = $2 WHERE "userId" = $1`, [
            owner.id,
            new Date(),
        ]);
        return { owner, property, stands };
    }

    test('every stand stays visible', async () => {
        const { owner } = await createLapsedOwner();

        expect((await getSnapshot(owner)).stands).toHaveLength(5);
    });

    test('every stand stays editable', async () => {
        const { owner, stands } = await createLapsedOwner();

        const responses = await Promise.all(
            stands.map((stand) => owner.http.put(`/stands/${stand.id}`).send(stand))
        );

        expect(countByStatus(responses)).toEqual({ 200: 5 });
    });

    test('a new stand is refused', async () => {
        const { owner, property } = await createLapsedOwner();

        expect((await postStand(owner, property.id)).body).toMatchObject({
            statusCode: 402,
            limit: 'stands',
        });
    });
});
