import type { Property } from '@leeside/core/model';
import { formatCode } from '@leeside/core/validation';
import { countByStatus, sendInParallel } from './support/concurrency';
import {
    createHunt,
    createMember,
    createOwner,
    createStand,
    getSnapshot,
    removeMember,
} from './support/records';
import { startTestApi, type TestApi, type TestUser } from './support/test-api';

let api: TestApi;
let owner: TestUser;
let property: Property;

beforeAll(async () => {
    api = await startTestApi();
});
afterAll(() => api.stop());
beforeEach(async () => {
    ({ owner, property } = await createOwner(api));
});

const joinProperty = (user: TestUser, code = property.inviteCode) =>
    user.http.post('/properties/join').send({ code });
const resetCode = () => owner.http.post(`/properties/${property.id}/invite/reset`).expect(200);

describe('joining', () => {
    test('returns the property with role member and no invite code', async () => {
        const response = await joinProperty(await api.registerUser());

        expect(response.body).toEqual({ ...property, role: 'member', inviteCode: undefined });
    });

    test('accepts the code in lower case, with a dash and spaces', async () => {
        const typedCode = ` ${formatCode(property.inviteCode!).toLowerCase()} `;

        const response = await joinProperty(await api.registerUser(), typedCode);

        expect(response.body.id).toBe(property.id);
    });

    test('concurrent repeats add one membership', async () => {
        const user = await api.registerUser();

        const responses = await sendInParallel(5, () => joinProperty(user));

        expect(countByStatus(responses)).toEqual({ 200: 5 });
        expect((await owner.http.get(`/properties/${property.id}/members`)).body).toHaveLength(2);
    });

    test('leaves the owner as owner', async () => {
        expect((await joinProperty(owner)).body).toEqual(property);
    });
});

describe('resetting the code', () => {
    test('invalidates the old code', async () => {
        await resetCode();

        expect((await joinProperty(await api.registerUser())).status).toBe(404);
    });

    test('returns a code that works', async () => {
        const { body } = await resetCode();

        expect((await joinProperty(await api.registerUser(), body.inviteCode)).status).toBe(200);
    });

    test('keeps the version', async () => {
        expect((await resetCode()).body.version).toBe(property.version);
    });
});

describe('removing a member', () => {
    test("drops the property from the member's snapshot", async () => {
        const member = await createMember(api, property);
        await createStand(owner, property.id);

        await removeMember(owner, property.id, member).expect(204);

        expect(await getSnapshot(member)).toMatchObject({ properties: [], stands: [] });
    });

    test('invalidates the code that the member knows', async () => {
        const member = await createMember(api, property);

        await removeMember(owner, property.id, member).expect(204);

        expect((await joinProperty(member)).status).toBe(404);
    });

    test("keeps the member's hunt logs", async () => {
        const member = await createMember(api, property);
        const hunt = await createHunt(member, (await createStand(owner, property.id)).id);

        await removeMember(owner, property.id, member).expect(204);

        expect((await getSnapshot(owner)).hunts).toEqual([hunt]);
    });
});

describe('leaving', () => {
    test('removes the membership and keeps the code', async () => {
        const member = await createMember(api, property);

        await removeMember(member, property.id, member).expect(204);

        expect(await getSnapshot(owner)).toMatchObject({
            properties: [property],
            memberships: [{ userId: owner.id }],
        });
    });

    test('is refused for the owner', async () => {
        const response = await removeMember(owner, property.id, owner);

        expect(response.body.message).toBe('The owner can’t leave. Delete the property instead.');
    });
});
