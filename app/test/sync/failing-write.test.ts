import type { Transport } from '../../src/services/http.service';
import { MAX_BLOCKING_ERROR_COUNT } from '../../src/services/sync/write-queue';
import {
    buildProperty,
    buildSnapshot,
    buildStand,
    PROPERTY_ID,
    STAND_ID,
} from '../support/builders';
import { TestDevice } from '../support/test-device';

/** Answers every stand request with `status`, and accepts the property's update. */
function createTransport(status: number): Transport {
    return async ({ path }) =>
        path.startsWith('/stands')
            ? { status, body: { statusCode: status, message: 'Failed.' } }
            : { status: 200, body: buildProperty({ version: 2 }) };
}

/** Queues two writes to a stand and one to its property, and returns their final statuses. */
async function sendRepeatedly(status: number, attemptCount: number): Promise<string[]> {
    const device = new TestDevice();
    const snapshot = buildSnapshot({ properties: [buildProperty()], stands: [buildStand()] });
    await device.seedSession('test-token', snapshot);
    await device.launchApp();
    await device.writes.updateRecord('stands', STAND_ID, { name: 'Bench' });
    await device.writes.deleteRecord('stands', STAND_ID);
    await device.writes.updateRecord('properties', PROPERTY_ID, { name: 'Back forty' });
    await device.syncNow();

    device.transport = createTransport(status);
    for (let attempt = 0; attempt < attemptCount; attempt++) {
        await expect(device.userData.writeQueue.sendPendingWrites()).rejects.toThrow('Failed.');
    }
    return device.state.records.queue.map((write) => write.status);
}

test('a write that keeps getting 500 blocks only its dependents', async () => {
    const statuses = await sendRepeatedly(500, MAX_BLOCKING_ERROR_COUNT);
    expect(statuses).toEqual(['pending', 'pending', 'accepted']);
});

test.each([
    [500, MAX_BLOCKING_ERROR_COUNT - 1],
    [503, MAX_BLOCKING_ERROR_COUNT],
])('the queue keeps its order when status %d is returned %d times', async (status, count) => {
    expect(await sendRepeatedly(status, count)).toEqual(['pending', 'pending', 'pending']);
});
