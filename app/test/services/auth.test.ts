import { getSessionKey } from '../../src/services/auth.service';
import { API_URL, TestDevice } from '../support/test-device';

test('a stored session that does not parse starts the app signed out', async () => {
    const device = new TestDevice();
    device.secretStorage.entries.set(getSessionKey(API_URL), '{"token":');

    await device.launchApp();

    expect(device.auth.getState().status).toBe('signedOut');
});
