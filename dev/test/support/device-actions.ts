import { HUNT_FIELDS } from '../../../api/test/support/records';
import { listRefusedWrites } from '../../../app/src/services/sync/queued-write';
import { unreachableTransport, type TestDevice } from '../../../app/test/support/test-device';

export function logHunt(device: TestDevice, standId: string): Promise<string> {
    return device.writes.createRecord('hunts', { ...HUNT_FIELDS, standId });
}

export function listRefusals(device: TestDevice) {
    return listRefusedWrites(device.state.records.queue);
}

/** Runs `task` with the server unreachable, then reconnects without syncing. */
export async function runOffline<T>(device: TestDevice, task: () => Promise<T>): Promise<T> {
    const { transport } = device;
    device.transport = unreachableTransport;
    const result = await task();
    await device.syncNow();
    device.transport = transport;
    return result;
}
