import { HuntService } from '../src/hunt/hunt.service';
import { createClaim } from './support/claims';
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
    removeMember,
} from './support/records';
import { startRun } from './support/scouting';
import { startTestApi, type TestUser } from './support/test-api';
import { createVaultRecords } from './support/vault';

const api = setUpServer(() => startTestApi({ environment: { RUN_CONCURRENCY: '0' } }));

afterEach(() => jest.restoreAllMocks());

async function createPopulatedProperty(owner: TestUser) {
    const property = await createProperty(owner);
    const stand = await createStand(owner, property.id);
    const hunt = await createHunt(owner, stand.id);
    const feature = await createFeature(owner, property.id);
    return { property, stand, hunt, feature };
}

/** Creates at least one record of every kind, and a member who wrote a trail. */
async function createEveryRecord(owner: TestUser) {
    const records = await createPopulatedProperty(owner);
    const member = await createMember(api, records.property);
    await createFeature(member, records.property.id);
    return {
        ...records,
        owner,
        member,
        claim: await createClaim(owner, records.stand.id),
        run: await startRun(owner, records.property.id),
        vaultIds: await createVaultRecords(owner),
    };
}

async function countQueries(user: TestUser, path: string): Promise<number> {
    const logQuery = jest.spyOn(api.dataSource.logger, 'logQuery').mockClear();
    await user.http.get(path).expect(200);
    // The run worker's periodic check for inactive runs can overlap the request.
    return logQuery.mock.calls.filter(([query]) => !query.includes('lastActiveAt')).length;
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

describe('with five records of every kind instead of one', () => {
    let smallAccount: TestUser;
    let largeAccount: TestUser;

    beforeAll(async () => {
        smallAccount = await api.registerUser();
        await createEveryRecord(smallAccount);
        largeAccount = await api.registerUser();
        await grantPro(api, largeAccount);
        for (let index = 0; index < 5; index++) await createEveryRecord(largeAccount);
    });

    test.each([
        '/sync',
        '/properties',
        '/stands',
        '/hunts',
        '/features',
        '/claims',
        '/bucks',
        '/buck-years',
        '/photos',
    ])('GET %s makes the same number of queries', async (path) => {
        const expectedCount = await countQueries(smallAccount, path);

        expect(expectedCount).toBeGreaterThan(0);
        expect(await countQueries(largeAccount, path)).toBe(expectedCount);
    });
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

describe('a conditional request', () => {
    type Records = Awaited<ReturnType<typeof createEveryRecord>>;
    type Change = (records: Records) => PromiseLike<unknown>;

    const editRecord = (user: TestUser, path: string, changes: object) =>
        user.http
            .put(path)
            .send({ version: 1, ...changes })
            .expect(200);

    async function getStatusAfter(applyChange: Change, reader: 'owner' | 'member' = 'owner') {
        const records = await createEveryRecord(await api.registerUser());
        await grantPro(api, records.owner);
        const { http } = records[reader];
        const { headers } = await http.get('/sync');
        await applyChange(records);
        return (await http.get('/sync').set('If-None-Match', headers.etag)).status;
    }

    test.each<[string, Change]>([
        [
            'a code reset',
            ({ owner, property }) => owner.http.post(`/properties/${property.id}/invite/reset`),
        ],
        ['a new member', ({ property }) => createMember(api, property)],
        ['a new stand', ({ owner, property }) => createStand(owner, property.id)],
        [
            'an edited sit',
            ({ owner, hunt }) => editRecord(owner, `/hunts/${hunt.id}`, { deerSeen: 9 }),
        ],
        ['a deleted trail', ({ owner, feature }) => owner.http.delete(`/features/${feature.id}`)],
        ['a released claim', ({ owner, claim }) => owner.http.delete(`/claims/${claim.id}`)],
        ['a started run', () => api.dataSource.query(`UPDATE runs SET status = 'running'`)],
        ['a refund', () => api.dataSource.query('DELETE FROM run_charges')],
        [
            'an edited buck',
            ({ owner, vaultIds }) => editRecord(owner, `/bucks/${vaultIds.bucks}`, { name: 'Ten' }),
        ],
        [
            'an edited buck year',
            ({ owner, vaultIds }) =>
                editRecord(owner, `/buck-years/${vaultIds['buck-years']}`, { year: 2020 }),
        ],
        [
            'a deleted photo',
            ({ owner, vaultIds }) => owner.http.delete(`/photos/${vaultIds.photos}`),
        ],
    ])('gets 200 after %s', async (_, applyChange) => {
        expect(await getStatusAfter(applyChange)).toBe(200);
    });

    test('gets 200 for a member who was removed', async () => {
        const applyRemoval: Change = ({ owner, property, member }) =>
            removeMember(owner, property.id, member);

        expect(await getStatusAfter(applyRemoval, 'member')).toBe(200);
    });

    test('gets 200 once Pro has expired, which changes no row', async () => {
        const user = await api.registerUser();
        await grantPro(api, user);
        const expiryMs = Date.parse((await getSnapshot(user)).user.proExpiresAt ?? '');
        const clock = jest.spyOn(Date, 'now').mockReturnValue(expiryMs - 1);
        const { headers } = await user.http.get('/sync');

        clock.mockReturnValue(expiryMs);

        expect((await user.http.get('/sync').set('If-None-Match', headers.etag)).status).toBe(200);
    });

    test("gets 304 after changes to another user's records", async () => {
        expect(await getStatusAfter(async () => createEveryRecord(await api.registerUser()))).toBe(
            304
        );
    });
});

test('is compressed and kept out of HTTP caches', async () => {
    const owner = await api.registerUser();
    await createPopulatedProperty(owner);

    const { headers } = await owner.http.get('/sync').set('Accept-Encoding', 'gzip');

    expect(headers).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': 'no-store' });
});
