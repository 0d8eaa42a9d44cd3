import { setUpFixture, setUpServer } from '../../../api/test/support/fixtures';
import { PROPERTY_CENTER, STAND_FIELDS, TRAIL_FIELDS } from '../../../app/test/support/builders';
import { createSharedProperty } from '../../../app/test/support/online';
import { listRefusals, logHunt, runOffline } from '../support/device-actions';
import { startRealApi } from '../support/real-api';

const api = setUpServer(startRealApi);
const farm = setUpFixture(() => createSharedProperty(api.transport));

function createStand(overrides = {}): Promise<string> {
    const fields = { ...STAND_FIELDS, propertyId: farm.propertyId, ...overrides };
    return farm.owner.writes.createRecord('stands', fields);
}

test('consecutive offline edits of one record do not conflict', async () => {
    const { owner, standId } = farm;
    await runOffline(owner, async () => {
        for (const name of ['A', 'B', 'C'])
            await owner.writes.updateRecord('stands', standId, { name });
    });
    await owner.syncNow();
    expect(owner.state.records.snapshot?.stands).toMatchObject([{ name: 'C', version: 4 }]);
});

describe('409', () => {
    beforeEach(async () => {
        const { owner, member, trailId } = farm;
        await owner.writes.updateRecord('features', trailId, { name: 'Theirs' });
        await owner.syncNow();
        await runOffline(member, async () => {
            await member.writes.updateRecord('features', trailId, { name: 'Draft' });
            await member.writes.updateRecord('features', trailId, { name: 'Mine' });
        });
        await member.syncNow();
    });

    test('keeps both copies across a restart', async () => {
        const { member } = farm;
        await member.launchApp();
        expect(member.getRecords('features')).toMatchObject([
            { name: 'Mine', syncState: 'refused' },
        ]);
        expect(listRefusals(member)).toMatchObject([{ refusal: { current: { name: 'Theirs' } } }]);
    });

    test.each([
        ['retryWrite', 'Mine'],
        ['discardWrite', 'Theirs'],
    ] as const)('%s ends with the name %s', async (resolution, name) => {
        const { member } = farm;
        await member.writes[resolution](listRefusals(member)[0].id);
        await member.syncNow();
        expect(member.state.records).toMatchObject({
            queue: [],
            snapshot: { features: [{ name }] },
        });
    });
});

describe('402', () => {
    beforeEach(async () => {
        const { owner, standId } = farm;
        await createStand();
        await createStand();
        await logHunt(owner, await createStand({ name: 'Fourth' }));
        await logHunt(owner, standId);
        await owner.syncNow();
    });

    test('parks the dependent write and sends the unrelated one', () => {
        expect(farm.owner.state.records).toMatchObject({
            queue: [{ refusal: { statusCode: 402 } }, { collection: 'hunts', status: 'pending' }],
            snapshot: { hunts: [{ standId: farm.standId }] },
        });
    });

    test('a purchase sends the parked writes', async () => {
        const { userData } = farm.owner;
        await userData.serverActions.submitReceipt(api.issueReceipt(userData.getUser().id));
        await farm.owner.syncNow();
        expect(farm.owner.state.records.snapshot?.stands).toHaveLength(4);
        expect(farm.owner.state.records.snapshot?.hunts).toHaveLength(2);
    });

    test('discarding the create drops its dependent write', async () => {
        const { owner } = farm;
        await owner.writes.discardWrite(listRefusals(owner)[0].id);
        expect(owner.state.records.queue).toEqual([]);
    });
});

describe('400', () => {
    let standId: string;

    beforeEach(async () => {
        standId = await createStand({ lat: PROPERTY_CENTER.lat + 1 });
        await farm.owner.syncNow();
    });

    test('an edit that corrects the record sends it again', async () => {
        const { owner } = farm;
        await owner.writes.updateRecord('stands', standId, PROPERTY_CENTER);
        await owner.syncNow();
        expect(owner.state.records.snapshot?.stands[1]).toMatchObject({
            id: standId,
            ...PROPERTY_CENTER,
        });
    });

    test('deleting the record clears the refusal', async () => {
        await farm.owner.writes.deleteRecord('stands', standId);
        expect(farm.owner.state.records.queue).toEqual([]);
    });
});

describe('403', () => {
    test('a refused delete shows the record again', async () => {
        const { member, standId } = farm;
        await member.writes.deleteRecord('stands', standId);
        await member.syncNow();
        expect(member.getRecords('stands')).toMatchObject([{ id: standId, syncState: 'refused' }]);
    });

    test('a removed member loses the property and keeps the refused hunt log', async () => {
        const { owner, member, propertyId, standId } = farm;
        await runOffline(member, () => logHunt(member, standId));
        await owner.userData.serverActions.removeMember(propertyId, member.userData.getUser().id);
        await member.syncNow();
        expect(member.state.records.view).toMatchObject({ properties: [], stands: [], hunts: [] });
        expect(listRefusals(member)).toMatchObject([
            { collection: 'hunts', refusal: { statusCode: 403 } },
        ]);
    });

    test('an edit behind a create whose replay was refused is not lost', async () => {
        const { owner, member, propertyId } = farm;
        member.transport = (request) =>
            api.transport(request).then(() => Promise.reject(new Error('Lost response')));
        const trailId = await member.writes.createRecord('features', {
            ...TRAIL_FIELDS,
            propertyId,
        });
        await member.writes.updateRecord('features', trailId, { name: 'Renamed' });
        await member.syncNow();
        member.transport = api.transport;
        await owner.userData.serverActions.removeMember(propertyId, member.userData.getUser().id);
        await member.syncNow();
        await member.userData.serverActions.joinProperty(
            owner.getRecords('properties')[0].inviteCode ?? ''
        );
        await member.writes.retryWrite(listRefusals(member)[0].id);
        await member.syncNow();
        expect(member.state.records.snapshot?.features[1]).toMatchObject({
            id: trailId,
            name: 'Renamed',
        });
    });
});

describe('404', () => {
    test('a replayed create does not bring back a deleted record', async () => {
        const { owner, member, standId } = farm;
        member.transport = (request) =>
            api.transport(request).then(() => Promise.reject(new Error('Lost response')));
        const huntId = await logHunt(member, standId);
        await member.syncNow();
        await owner.syncNow();
        await owner.writes.deleteRecord('hunts', huntId);
        await owner.syncNow();
        member.transport = api.transport;
        await member.syncNow();
        expect(member.state.records.snapshot?.hunts).toEqual([]);
    });

    test('an edit of a deleted record can be restored whole, under a new id', async () => {
        const { owner, member, trailId } = farm;
        await owner.writes.deleteRecord('features', trailId);
        await owner.syncNow();
        await member.writes.updateRecord('features', trailId, { name: 'Mine' });
        await member.syncNow();
        await member.writes.restoreRecord(listRefusals(member)[0].id);
        await member.syncNow();
        expect(member.state.records.snapshot?.features).toMatchObject([
            { ...TRAIL_FIELDS, name: 'Mine' },
        ]);
    });

    test('deleting a record that is already deleted succeeds', async () => {
        const { owner, member, trailId } = farm;
        await owner.writes.deleteRecord('features', trailId);
        await owner.syncNow();
        await member.writes.deleteRecord('features', trailId);
        await member.syncNow();
        expect(member.state.records.queue).toEqual([]);
    });
});
