import { setTimeout } from 'node:timers/promises';
import type { Snapshot } from '@leeside/core/model';
import { setUpServer } from '../../../api/test/support/fixtures';
import { PROPERTY_FIELDS } from '../../../app/test/support/builders';
import { registerDevice } from '../../../app/test/support/online';
import { startRealApi } from '../support/real-api';
import { getLabel, Ledger } from './simulation/ledger';
import { SeededRandom } from './simulation/random';
import { SimulatedUser } from './simulation/simulated-user';

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const WRITE_COUNT = 1000;
const SECOND_PURCHASE_WRITE_NUMBER = 300;
const MAX_DRAIN_ROUNDS = 200;
const SIMULATION_TIMEOUT_MS = 600_000;

const ledger = new Ledger();
const random = new SeededRandom(SEED);
const api = setUpServer(startRealApi);
let users: SimulatedUser[];
let serverSnapshots: Snapshot[];

/** Each user owns one property and is a member of the other's. */
async function createUsers(): Promise<SimulatedUser[]> {
    const devices = [
        await registerDevice(api.transport, 'Ann'),
        await registerDevice(api.transport, 'Bob'),
    ];
    for (const [owner, member] of [devices, [...devices].reverse()]) {
        await owner.writes.createRecord('properties', PROPERTY_FIELDS);
        await owner.syncNow();
        await member.userData.serverActions.joinProperty(
            owner.getRecords('properties').at(-1)?.inviteCode ?? ''
        );
        await member.syncNow();
    }
    return devices.map((device) => new SimulatedUser(device, api, random, ledger));
}

async function saveRandomWrite(writeNumber: number): Promise<void> {
    let isSaved = false;
    while (!isSaved) {
        const user = random.pickItem(users) ?? users[0];
        isSaved = await user.makeRandomWrite(writeNumber);
        await user.triggerRandomEvent();
    }
}

async function drainQueues(): Promise<void> {
    const isBusy = ({ device }: SimulatedUser) => device.state.records.queue.length > 0;
    for (const { network } of users) network.hasFaults = false;
    for (let round = 0; round < MAX_DRAIN_ROUNDS; round++) {
        for (const user of users) {
            await user.network.settleDevice();
            await user.resolveRefusals();
        }
        const [{ count }] = await api.dataSource.query(
            `SELECT count(*)::int FROM runs WHERE "finishedAt" IS NULL`
        );
        if (count === 0 && !users.some(isBusy)) break;
        await setTimeout(100);
    }
    for (const { device } of users) await device.syncNow();
}

function listServerRecords() {
    const [{ stands, hunts, features }] = serverSnapshots;
    return [...stands.filter((stand) => stand.archivedAt === null), ...hunts, ...features];
}

beforeAll(async () => {
    users = await createUsers();
    await users[0].buyPro();
    for (let writeNumber = 1; writeNumber <= WRITE_COUNT; writeNumber++) {
        await saveRandomWrite(writeNumber);
        if (writeNumber === SECOND_PURCHASE_WRITE_NUMBER) await users[1].buyPro();
    }
    await drainQueues();
    const responses = users.map(({ device }) =>
        device.userData.callApi<Snapshot>({ method: 'GET', path: '/sync' })
    );
    serverSnapshots = (await Promise.all(responses)).map((response) => response.body);
    if (process.env.SIMULATION_SEED) console.table(ledger.counts);
}, SIMULATION_TIMEOUT_MS);

test.each([
    'dropped request',
    'lost response',
    'late request',
    'crash before the response',
    'restart',
    'status 400',
    'status 401',
    'status 402',
    'status 403',
    'status 404',
    'status 409',
])('the simulation includes: %s', (event) => {
    expect(ledger.counts[event]).toBeGreaterThan(0);
});

test('both queues end empty', () => {
    expect(users.map(({ device }) => device.state.records.queue)).toEqual([[], []]);
});

test('both users see what the server has', () => {
    expect(users.map(({ device }) => device.state.records.view)).toEqual(serverSnapshots);
});

test('the server has exactly the records that were saved and not deleted', () => {
    expect(
        listServerRecords()
            .map(({ id }) => id)
            .sort()
    ).toEqual(ledger.listLiveIds().sort());
});

test('no saved change is lost', () => {
    expect(ledger.listLostLabels()).toEqual([]);
});

test('no change is applied twice', () => {
    expect(ledger.listDoubledLabels()).toEqual([]);
});

test('each record has one version per applied change, and the last of them', () => {
    for (const record of listServerRecords()) {
        const labels = ledger.appliedLabels.get(record.id) ?? [];
        expect([record.version, getLabel(record)]).toEqual([labels.length, labels.at(-1)]);
    }
});

test('no change conflicts with one from the same device', () => {
    expect(ledger.selfConflicts).toEqual([]);
});

test('each run is started exactly once', async () => {
    const runs: { id: string }[] = await api.dataSource.query('SELECT id FROM runs');
    expect(runs.map(({ id }) => id).sort()).toEqual([...ledger.runIds].sort());
});
