import type { Property } from '@leeside/core/model';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { TAB_PRELOAD_DELAY_MS } from '../../src/navigation/TabScene';
import { buildProperty, buildSnapshot } from '../support/builders';
import { createInMemoryApi, createSharedProperty, registerDevice } from '../support/online';
import { getTab, pressButton, pressTab, renderApp } from '../support/render-app';
import { TestDevice } from '../support/test-device';

// Lists and tab bars update on timers, which would otherwise fire outside `act`.
jest.useFakeTimers();

/** Launches the app with a cached session and no connection. */
async function launchOffline(property: Property = buildProperty()): Promise<void> {
    const device = new TestDevice();
    await device.seedSession('test-token', buildSnapshot({ properties: [property] }));
    await renderApp(device);
}

test('a cached session opens Properties with no connection', async () => {
    await launchOffline();
    expect(screen.getByText('Home Farm')).toBeOnTheScreen();
});

test('units chosen in Settings apply on Properties', async () => {
    await launchOffline();
    await pressTab('Settings');
    await act(async () => fireEvent.press(screen.getByRole('radio', { name: /Metric/ })));
    await pressTab('Properties');
    expect(screen.getByText('Wisconsin · 65 ha')).toBeOnTheScreen();
});

test('signing out returns to Sign-in', async () => {
    await renderApp(await registerDevice(createInMemoryApi().handleRequest));
    await pressTab('Settings');
    await pressButton('Sign out');
    expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('the Plan tab', () => {
    const queryPlanContent = () => screen.queryByText('Add stand', { includeHiddenElements: true });

    test('is not rendered at launch', async () => {
        await launchOffline();
        expect(queryPlanContent()).toBeNull();
    });

    test('is preloaded after launch', async () => {
        await launchOffline();
        await act(() => jest.advanceTimersByTimeAsync(TAB_PRELOAD_DELAY_MS));
        expect(queryPlanContent()).not.toBeNull();
    });

    test('opens before it is preloaded', async () => {
        await launchOffline();
        await pressTab('Plan');
        expect(queryPlanContent()).toBeVisible();
    });
});

describe('Property home', () => {
    test('opens on the Map tab', async () => {
        await launchOffline();
        await pressButton(/Home Farm/);
        expect(getTab('Map')).toBeSelected();
    });

    test('switches to the Stands tab', async () => {
        await launchOffline();
        await pressButton(/Home Farm/);
        await pressTab('Stands');
        expect(screen.getByText('No stands yet')).toBeOnTheScreen();
    });

    test('"Back" returns to Properties from any tab', async () => {
        await launchOffline();
        await pressButton(/Home Farm/);
        await pressTab('Stands');
        await pressButton('Back');
        expect(screen.getByRole('heading', { name: 'Properties' })).toBeOnTheScreen();
    });

    test.each([
        ['owner', 1],
        ['member', 0],
    ] as const)('the %s role gets %i edit buttons', async (role, expectedCount) => {
        await launchOffline(buildProperty({ role }));
        await pressButton(/Home Farm/);
        expect(screen.queryAllByRole('button', { name: 'Edit property' })).toHaveLength(
            expectedCount
        );
    });

    test('reports a missing connection', async () => {
        await launchOffline();
        await pressButton(/Home Farm/);
        expect(screen.getByText('No connection')).toBeOnTheScreen();
    });

    test('reports a property that is deleted while it is open', async () => {
        const { owner, member, propertyId } = await createSharedProperty(
            createInMemoryApi().handleRequest
        );
        await renderApp(member);
        await pressButton(/Member/);
        await owner.userData.serverActions.deleteProperty(propertyId);
        await act(() => member.syncNow());
        expect(screen.getByText('This property is gone')).toBeOnTheScreen();
    });
});
