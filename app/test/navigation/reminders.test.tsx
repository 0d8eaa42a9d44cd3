import { act, screen } from '@testing-library/react-native';
import {
    buildClaim,
    buildProperty,
    buildSnapshot,
    buildStand,
    STAND_ID,
} from '../support/builders';
import {
    notificationCenter,
    resetNotificationCenter,
    tapNotification,
} from '../support/notifications';
import { renderApp } from '../support/render-app';
import { TestDevice } from '../support/test-device';

// Lists and tab bars update on timers, which would otherwise fire outside `act`.
jest.useFakeTimers();

const REQUEST = { content: { data: { standId: STAND_ID } }, trigger: null };

async function launchApp(): Promise<TestDevice> {
    const device = new TestDevice();
    const records = {
        properties: [buildProperty()],
        stands: [buildStand()],
        claims: [buildClaim()],
    };
    await device.seedSession('test-token', buildSnapshot(records));
    await renderApp(device);
    return device;
}

beforeEach(() => resetNotificationCenter({ status: 'granted' }));

test('a tapped reminder opens its stand', async () => {
    await launchApp();
    await act(async () => tapNotification(REQUEST));
    expect(screen.getByRole('heading', { name: 'Oak Saddle' })).toBeOnTheScreen();
});

test('a tap that launched the app opens its stand', async () => {
    tapNotification(REQUEST);
    await launchApp();
    expect(screen.getByRole('heading', { name: 'Oak Saddle' })).toBeOnTheScreen();
});

test('signing out cancels every reminder', async () => {
    const device = await launchApp();
    expect(notificationCenter.pending.size).toBe(1);

    await act(() => device.auth.signOut());

    expect(notificationCenter.pending.size).toBe(0);
});
