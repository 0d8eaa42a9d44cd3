import { formatCode } from '@leeside/core/validation';
import { countByStatus, sendInParallel } from './support/concurrency';
import { setUpFixture, setUpServer } from './support/fixtures';
import { createHunt, createSharedStand, getSnapshot, removeMember } from './support/records';
import { startTestApi, type TestUser } from './support/test-api';

const api = setUpServer(startTestApi);
const farm = setUpFixture(() => createSharedStand(api));

const joinProperty = (user: TestUser, code = farm.property.inviteCode) =>
    user.http.post('/properties/join').send({ code });
const resetCode = () =>
    farm.owner.http.post(`/properties/${farm.property.id}/invite/reset`).expect(200);

describe('joining', () => {
    test('returns the property with role member and no invite code', async () => {
        const response = await joinProperty(await api.registerUser());

        expect(response.body).toEqual({ ...farm.property, role: 'member', inviteCode: undefined });
    });

    test('accepts the code in lower case, with a dash and spaces', async () => {
        const typedCode = ` ${formatCode(farm.property.inviteCode!).toLowerCase()} `;

        const response = await joinProperty(await api.registerUser(), typedCode);

        expect(response.body.id).toBe(farm.property.id);
    });

    test('concurrent repeats add one membership', async () => {
        const user = await api.registerUser();

        const responses = await sendInParallel(5, () => joinProperty(user));

        expect(countByStatus(responses)).toEqual({ 200: 5 });
        const { body } = await user.http.get(`/properties/${farm.property.id}/members`);
        expect(body).toMatchObject(
            [farm.owner, farm.member, user].map(({ id }) => ({ userId: id }))
        );
    });

    test('leaves the owner as owner', async () => {
        expect((await joinProperty(farm.owner)).body).toEqual(farm.property);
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
        expect((await resetCode()).body.version).toBe(farm.property.version);
    });
});

describe('removing a member', () => {
    test("drops the property from the member's snapshot", async () => {
        await removeMember(farm.owner, farm.property.id, farm.member).expect(204);

        expect(await getSnapshot(farm.member)).toMatchObject({ properties: [], stands: [] });
    });

    test('invalidates the code that the member knows', async () => {
        await removeMember(farm.owner, farm.property.id, farm.member).expect(204);

        expect((await joinProperty(farm.member)).status).toBe(404);
    });

    test("keeps the member's hunt logs", async () => {
        const hunt = await createHunt(farm.member, farm.stand.id);

        await removeMember(farm.owner, farm.property.id, farm.member).expect(204);

        expect((await getSnapshot(farm.owner)).hunts).toEqual([hunt]);
    });
});

describe('leaving', () => {
    test('removes the membership and keeps the code', async () => {
        await removeMember(farm.member, farm.property.id, farm.member).expect(204);

        expect(await getSnapshot(farm.owner)).toMatchObject({
            properties: [farm.property],
            memberships: [{ userId: farm.owner.id }],
        });
    });

    test('is refused for the owner', async () => {
        const response = await removeMember(farm.owner, farm.property.id, farm.owner);

        expect(response.body.message).toBe('The owner can’t leave. Delete the property instead.');
    });
});
