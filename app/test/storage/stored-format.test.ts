import { selectRecords } from '../../src/store/selectors';
import { TestDevice } from '../support/test-device';

// Format version 1, as released. Later releases must open it, so these literals never change.
const USER =
    '{"id":"u1","email":"a@example.com","displayName":"A","createdAt":"2026-09-01T00:00:00.000Z","isPro":false,"proExpiresAt":null}';
const SESSION_ENTRY = ['leeside.session.v1.http_api.test', `{"token":"t","user":${USER}}`] as const;
const ENTRIES = {
    'leeside.u1.cache.records.snapshot': `{"version":1,"data":{"user":${USER},
        "bucks":[{"id":"b1","version":1,"userId":"u1","name":"Old","source":"camera"}]}}`,
    'leeside.u1.queue.writes': '{"version":1,"fileName":"writes.f1.json"}',
    'leeside.u1.values.units': '{"version":1,"data":"metric"}',
};
const QUEUE_FILE = `{"version":1,"data":[{
    "id":"w1","collection":"bucks","operation":"update","fields":{"name":"New"},
    "record":{"id":"b1","version":2,"userId":"u1","name":"New","source":"camera"},
    "queuedAt":"2026-11-01T00:00:00.000Z","status":"pending"}]}`;

async function launchWithVersion1Data(): Promise<TestDevice> {
    const device = new TestDevice();
    device.secretStorage.entries.set(...SESSION_ENTRY);
    for (const [key, entry] of Object.entries(ENTRIES)) device.storage.entries.set(key, entry);
    device.storage.fileContents.set('leeside.u1.queue.writes.f1.json', Buffer.from(QUEUE_FILE));
    await device.launchApp();
    return device;
}

test('opens a version 1 snapshot and queue', async () => {
    const { userData } = await launchWithVersion1Data();
    expect(selectRecords(userData.store.getState(), 'bucks')).toMatchObject([
        { id: 'b1', name: 'New', syncState: 'pending' },
    ]);
});

test('opens version 1 values', async () => {
    const { userData } = await launchWithVersion1Data();
    expect(userData.store.getState().values).toEqual({ units: 'metric' });
});

test('sends a version 1 write', async () => {
    const device = await launchWithVersion1Data();
    device.transport = jest.fn().mockRejectedValue(new Error('Network Error'));
    await device.userData.engine.syncNow();
    expect(device.transport).toHaveBeenCalledWith({
        method: 'PUT',
        path: '/bucks/b1',
        body: { name: 'New', version: 1 },
        headers: { Authorization: 'Bearer t', 'Idempotency-Key': 'w1' },
    });
});
