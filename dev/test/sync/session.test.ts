import { setUpFixture, setUpServer } from '../../../api/test/support/fixtures';
import { PROPERTY_FIELDS } from '../../../app/test/support/builders';
import { createSharedProperty, TEST_PASSWORD } from '../../../app/test/support/online';
import { unreachableTransport } from '../../../app/test/support/test-device';
import { logHunt, runOffline } from '../support/device-actions';
import { startRealApi } from '../support/real-api';

const api = setUpServer(startRealApi);
const farm = setUpFixture(() => createSharedProperty(api.transport));

test('the token is stored only in the secret store', () => {
    const { secretStorage, storage } = farm.owner;
    const { token } = JSON.parse([...secretStorage.entries.values()][0]);
    expect([...storage.entries.values()].join()).not.toContain(token);
});

describe('an expired token', () => {
    beforeEach(async () => {
        await api.expireSessions(farm.owner.userData.getUser().id);
        await logHunt(farm.owner, farm.standId);
        await farm.owner.syncNow();
    });

    test('pauses the queue without signing out', async () => {
        const { owner } = farm;
        owner.transport = jest.fn();
        await owner.syncNow();
        expect(owner.transport).not.toHaveBeenCalled();
        expect(owner.state).toMatchObject({
            sync: { connection: 'sessionExpired' },
            records: { queue: [{ status: 'pending' }] },
        });
    });

    test('signing in again sends the queue', async () => {
        const { owner } = farm;
        await owner.auth.signIn({ email: owner.userData.getUser().email, password: TEST_PASSWORD });
        await owner.syncNow();
        expect(owner.state.records.snapshot?.hunts).toHaveLength(1);
    });
});

describe('after signing out with unsent work', () => {
    let email: string;

    beforeEach(async () => {
        const { owner, standId } = farm;
        email = owner.userData.getUser().email;
        await owner.userData.values.setValue('draft', [1]);
        await runOffline(owner, () => logHunt(owner, standId));
        await owner.auth.signOut();
    });

    test('no token or cached record is left', () => {
        const { secretStorage, storage } = farm.owner;
        expect(secretStorage.entries.size).toBe(0);
        expect([...storage.entries.values()].join()).not.toContain(PROPERTY_FIELDS.name);
    });

    test('the next user sees and sends none of it', async () => {
        const { owner: device, member } = farm;
        await device.auth.signIn({
            email: member.userData.getUser().email,
            password: TEST_PASSWORD,
        });
        await device.syncNow();
        expect(device.state.records).toMatchObject({ queue: [], view: { hunts: [] } });
        expect(device.state.values).toEqual({});
    });

    test('the same user’s next sign-in sends it', async () => {
        const { owner } = farm;
        await owner.auth.signIn({ email, password: TEST_PASSWORD });
        await owner.syncNow();
        expect(owner.state.records.snapshot?.hunts).toHaveLength(1);
    });
});

describe('calls that need the server', () => {
    test('say so when it is unreachable, and change nothing', async () => {
        const { owner, propertyId } = farm;
        owner.transport = unreachableTransport;
        await expect(owner.userData.serverActions.deleteProperty(propertyId)).rejects.toThrow(
            'needs a connection'
        );
        expect(owner.getRecords('properties')).toHaveLength(1);
    });

    test('a reset code shows even if the next sync fails', async () => {
        const { owner, propertyId } = farm;
        owner.transport = (request) =>
            (request.path === '/sync' ? unreachableTransport : api.transport)(request);
        const { inviteCode } = await owner.userData.serverActions.resetInviteCode(propertyId);
        expect(inviteCode).not.toBe(farm.inviteCode);
        expect(owner.getRecords('properties')).toMatchObject([{ inviteCode }]);
    });

    test('leaving sends the queued hunt logs first', async () => {
        const { owner, member, propertyId, standId } = farm;
        await runOffline(member, () => logHunt(member, standId));
        await member.userData.serverActions.leaveProperty(propertyId);
        await owner.syncNow();
        expect(member.getRecords('properties')).toEqual([]);
        expect(owner.getRecords('hunts')).toHaveLength(1);
    });

    test('deleting a property that the server refused drops its writes', async () => {
        const { owner } = farm;
        const propertyId = await owner.writes.createRecord('properties', PROPERTY_FIELDS);
        await owner.writes.createRecord('runs', { propertyId });
        await owner.userData.serverActions.deleteProperty(propertyId);
        await owner.syncNow();
        expect(owner.state.records.queue).toEqual([]);
    });

    test('deleting the account leaves nothing on the device', async () => {
        const { owner } = farm;
        await owner.userData.values.setValue('draft', [1]);
        await owner.auth.deleteAccount();
        expect([...owner.storage.entries, ...owner.secretStorage.entries]).toEqual([]);
    });
});
