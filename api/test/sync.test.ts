import { HuntService } from '../src/hunt/hunt.service';
import {
    createFeature,
    createHunt,
    createMember,
    createOwner,
    createProperty,
    createStand,
    getSnapshot,
    grantPro,
} from './support/records';
import { startTestApi, type TestApi, type TestUser } from './support/test-api';

let api: TestApi;

beforeAll(async () => {
    api = await startTestApi({ environment: { RUN_CONCURRENCY: '0' } });
});
afterAll(() => api.stop());
afterEach(() => jest.restoreAllMocks());

async function createPopulatedProperty(owner: TestUser) {
    const property = await createProperty(owner);
    const stand = await createStand(owner, property.id);
    const hunt = await createHunt(owner, stand.id);
    const feature = await createFeature(owner, property.id);
    return { property, stand, hunt, feature };
}

async function countSnapshotQueries(user: TestUser): Promise<number> {
    const logQuery = jest.spyOn(api.dataSource.logger, 'logQuery').mockClear();
    await getSnapshot(user);
    return logQuery.mock.calls.length;
}

test('returns every record of a joined property, without its invite code', async () => {
    const owner = await api.registerUser('Olive');
    const { property, stand, hunt, feature } = await createPopulatedProperty(owner);
    const member = await createMember(api, property);
    const membership = { propertyId: property.id, joinedAt: expect.any(String) };

    expect(await getSnapshot(member)).toEqual({
        user: expect.objectContaining({ id: member.id, isPro: false }),
        runUsage: { month: expect.stringMatching(/^\d{4}-\d\d$/), runCount: 0 },
        properties: [{ ...property, role: 'member', inviteCode: undefined }],
        memberships: [
            { ...membership, userId: owner.id, displayName: 'Olive', role: 'owner' },
            { ...membership, userId: member.id, displayName: 'Mel', role: 'member' },
        ],
        stands: [stand],
        hunts: [hunt],
        features: [feature],
        claims: [],
        runs: [],
        bucks: [],
        buckYears: [],
        photos: [],
    });
});

test("returns nothing of another user's property", async () => {
    await createPopulatedProperty(await api.registerUser());

    const snapshot = await getSnapshot(await api.registerUser());

    expect(snapshot).toMatchObject({
        properties: [],
        memberships: [],
        stands: [],
        hunts: [],
        features: [],
    });
});

test('uses the same number of queries for five properties as for one', async () => {
    const owner = await api.registerUser();
    await grantPro(api, owner);
    await createPopulatedProperty(owner);
    const baseQueryCount = await countSnapshotQueries(owner);

    for (let index = 0; index < 4; index++) await createPopulatedProperty(owner);

    expect(baseQueryCount).toBeGreaterThan(0);
    expect(await countSnapshotQueries(owner)).toBe(baseQueryCount);
});

test('does not see a deletion that commits between its queries', async () => {
    const owner = await api.registerUser();
    const { property } = await createPopulatedProperty(owner);
    const expectedSnapshot = await getSnapshot(owner);
    const huntService = api.app.get(HuntService);
    const listByStands = huntService.listByStands.bind(huntService);
    jest.spyOn(huntService, 'listByStands').mockImplementationOnce(async (...parameters) => {
        await owner.http.delete(`/properties/${property.id}`).expect(204);
        return listByStands(...parameters);
    });

    expect(await getSnapshot(owner)).toEqual(expectedSnapshot);
});

test('answers 304 to the conditional request that fetch sends', async () => {
    const { owner } = await createOwner(api);
    const { headers } = await owner.http.get('/sync');

    const response = await owner.http
        .get('/sync')
        .set({ 'If-None-Match': headers.etag, 'Cache-Control': 'no-cache' });

    expect(response.status).toBe(304);
});

test('answers 200 to a conditional request after a change', async () => {
    const { owner, property } = await createOwner(api);
    const { headers } = await owner.http.get('/sync');
    await createStand(owner, property.id);

    const response = await owner.http.get('/sync').set('If-None-Match', headers.etag);

    expect(response.status).toBe(200);
});

test('is compressed and kept out of HTTP caches', async () => {
    const owner = await api.registerUser();
    await createPopulatedProperty(owner);

    const { headers } = await owner.http.get('/sync').set('Accept-Encoding', 'gzip');

    expect(headers).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': 'no-store' });
});
