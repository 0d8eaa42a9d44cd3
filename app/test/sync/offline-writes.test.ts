import { createSquare } from '@leeside/core/geo';
import { StorageReadError } from '../../src/services/errors';
import {
    buildBuck,
    buildBuckYear,
    buildProperty,
    buildSnapshot,
    buildStand,
    BUCK_ID,
    HUNT_FIELDS,
    PROPERTY_CENTER,
    PROPERTY_FIELDS,
    PROPERTY_ID,
    STAND_FIELDS,
    STAND_ID,
} from '../support/builders';
import { TestDevice } from '../support/test-device';

const buckYear = buildBuckYear();
const newPhoto = {
    collection: 'photos',
    fields: { buckYearId: buckYear.id },
    file: Uint8Array.of(1, 2, 3),
} as const;

let device: TestDevice;

function logHunt(standId = STAND_ID): Promise<string> {
    return device.writes.createRecord('hunts', { ...HUNT_FIELDS, standId });
}

beforeEach(async () => {
    device = new TestDevice();
    await device.seedSession(
        'token',
        buildSnapshot({
            properties: [buildProperty()],
            stands: [buildStand()],
            bucks: [buildBuck()],
            buckYears: [buckYear],
        })
    );
    await device.launchApp();
});

describe('the view', () => {
    test('derives the acres and time zone of a queued property', async () => {
        await device.writes.createRecord('properties', PROPERTY_FIELDS);
        expect(device.getRecords('properties')[1]).toMatchObject({
            acres: expect.closeTo(160, 0),
            timeZone: 'America/Chicago',
            syncState: 'pending',
        });
    });

    test('derives the acres of a queued boundary edit', async () => {
        const boundary = createSquare(PROPERTY_CENTER, 40);
        await device.writes.updateRecord('properties', PROPERTY_ID, { boundary });
        expect(device.getRecords('properties')[0].acres).toBeCloseTo(40, 0);
    });

    test('drops a deleted stand that has no hunt logs', async () => {
        await device.writes.deleteRecord('stands', STAND_ID);
        expect(device.getRecords('stands')).toEqual([]);
    });

    test('archives a deleted stand that has hunt logs', async () => {
        await logHunt();
        await device.writes.deleteRecord('stands', STAND_ID);
        expect(device.getRecords('stands')[0].archivedAt).not.toBeNull();
        expect(device.getRecords('hunts')).toHaveLength(1);
    });

    test('drops the children of a deleted record', async () => {
        await device.writes.deleteRecord('bucks', BUCK_ID);
        expect(device.getRecords('buckYears')).toEqual([]);
    });

    test('counts a queued run toward the monthly usage', async () => {
        await device.writes.createRecord('runs', { propertyId: PROPERTY_ID });
        expect(device.state.records.view?.runUsage.runCount).toBe(1);
    });

    test('keeps the identity of a pending record across later writes', async () => {
        await logHunt();
        const [hunt] = device.getRecords('hunts');
        await logHunt();
        expect(device.getRecords('hunts')[0]).toBe(hunt);
    });

    test('leaves the cached snapshot unchanged', async () => {
        await device.writes.updateRecord('stands', STAND_ID, { name: 'Bench' });
        expect(device.state.records.snapshot?.stands).toEqual([buildStand()]);
    });
});

describe('the queue', () => {
    test('survives a restart, with a hunt log on a stand that is itself queued', async () => {
        const standId = await device.writes.createRecord('stands', {
            ...STAND_FIELDS,
            propertyId: PROPERTY_ID,
        });
        await logHunt(standId);
        await device.launchApp();
        expect(device.getRecords('hunts')).toMatchObject([{ standId, syncState: 'pending' }]);
    });

    test('keeps concurrent writes in call order', async () => {
        const ids = await Promise.all(Array.from({ length: 10 }, () => logHunt()));
        await device.launchApp();
        expect(device.getRecords('hunts').map((hunt) => hunt.id)).toEqual(ids);
    });

    test('takes no update that changes nothing', async () => {
        await device.writes.updateRecord('stands', STAND_ID, STAND_FIELDS);
        expect(device.state.records.queue).toEqual([]);
    });

    test('is not overwritten when it cannot be read', async () => {
        const key = `leeside.${device.userData.getUser().id}.queue.writes`;
        device.storage.entries.set(key, '{"version":99}');
        await expect(logHunt()).rejects.toThrow(StorageReadError);
        expect(device.storage.entries.get(key)).toBe('{"version":99}');
    });
});

describe('a full disk', () => {
    test('rejects a write with a clear message', async () => {
        device.storage.isFull = true;
        await expect(logHunt()).rejects.toThrow('out of space');
        expect(device.getRecords('hunts')).toEqual([]);
    });

    test('leaves the earlier writes whole', async () => {
        const huntId = await logHunt();
        device.storage.isFull = true;
        await logHunt().catch(() => undefined);
        await device.launchApp();
        expect(device.getRecords('hunts')).toMatchObject([{ id: huntId }]);
    });

    test('queues no part of a batch, and keeps none of its files', async () => {
        jest.spyOn(device.storage.keyValues, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
        await expect(device.writes.createRecords([newPhoto, newPhoto])).rejects.toThrow();
        expect(device.getRecords('photos')).toEqual([]);
        expect(device.storage.fileContents.size).toBe(0);
    });
});

describe('an upload', () => {
    test('is sent as a form after a restart', async () => {
        const [id] = await device.writes.createRecords([newPhoto]);
        await device.launchApp();
        const append = jest.spyOn(FormData.prototype, 'append');
        await device.syncNow();
        expect(Object.fromEntries(append.mock.calls)).toEqual({
            id,
            buckYearId: buckYear.id,
            file: expect.objectContaining({ size: 3, type: 'image/jpeg' }),
        });
    });

    test('has its file deleted once the server has it', async () => {
        const [id] = await device.writes.createRecords([newPhoto]);
        expect(device.storage.fileContents.size).toBe(1);
        device.transport = async ({ path }) => ({
            status: 200,
            body: path === '/sync' ? buildSnapshot() : { id },
        });
        await device.syncNow();
        expect(device.storage.fileContents.size).toBe(0);
    });
});
