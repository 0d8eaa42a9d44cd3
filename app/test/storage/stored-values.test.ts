import { StorageWriteError } from '../../src/services/errors';
import { buildSnapshot } from '../support/builders';
import { TestDevice } from '../support/test-device';

let device: TestDevice;

beforeEach(async () => {
    device = new TestDevice();
    await device.seedSession('token', buildSnapshot());
    await device.launchApp();
});

test('the last of many rapid values survives a restart', async () => {
    await Promise.all(
        [1, 2, 3].map((count) => device.userData.values.setValue('draft', { count }))
    );
    await device.launchApp();
    expect(device.state.values).toEqual({ draft: { count: 3 } });
});

test('undefined deletes a value', async () => {
    await device.userData.values.setValue('draft', 1);
    await device.userData.values.setValue('draft', undefined);
    await device.launchApp();
    expect(device.state.values).toEqual({});
});

test('on a full disk the value is shown and the caller is told', async () => {
    device.storage.isFull = true;
    await expect(device.userData.values.setValue('draft', 1)).rejects.toThrow(StorageWriteError);
    expect(device.state.values.draft).toBe(1);
});
