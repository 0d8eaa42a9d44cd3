import { MINUTE_MS } from '@leeside/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DisplayableError } from '../../src/services/errors';
import { createTestBilling } from '../support/billing';
import { PROPERTY_CENTER, PROPERTY_FIELDS, STAND_FIELDS } from '../support/builders';
import { longPressMap } from '../support/maplibre-actions';
import { createInMemoryApi, registerDevice } from '../support/online';
import { pressButton, pressTab, renderApp } from '../support/render-app';
import { unreachableTransport } from '../support/test-device';

// Lists update on timers, which would otherwise fire outside `act`.
jest.useFakeTimers();

/** Sets up a free user who owns one property. */
async function createOwner() {
    const api = createInMemoryApi();
    const device = await registerDevice(api.handleRequest);
    const propertyId = await device.writes.createRecord('properties', PROPERTY_FIELDS);
    await device.syncNow();
    const billing = createTestBilling(api, device.userData.getUser().id);
    return {
        api,
        device,
        billing,
        propertyId,
        renderOwnerApp: () => renderApp(device, () => billing),
    };
}

async function openPaywall() {
    const owner = await createOwner();
    await owner.renderOwnerApp();
    await pressButton('New property');
    return owner;
}

function queryPropertyEditor() {
    return screen.queryByRole('button', { name: 'Enter coordinates' });
}

test('names the limit that was reached', async () => {
    await openPaywall();
    expect(screen.getByText(/The free plan includes 1 property/)).toBeOnTheScreen();
});

test('without billing, says that subscriptions are not on sale', async () => {
    await renderApp((await createOwner()).device);
    await pressButton('New property');
    expect(screen.getByText('Subscriptions are not on sale in this build.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('offers to load the prices again after the store fails', async () => {
    const { billing, renderOwnerApp } = await createOwner();
    billing.getProducts.mockRejectedValueOnce(new Error('Store unavailable'));
    await renderOwnerApp();
    await pressButton('New property');
    await pressButton('Try again');
    expect(screen.getByRole('radio', { name: 'Yearly, $30' })).toBeChecked();
});

test('going back leaves the action undone', async () => {
    await openPaywall();
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Properties' })).toBeOnTheScreen();
});

describe('a purchase', () => {
    test('buys the chosen product', async () => {
        const { billing } = await openPaywall();
        fireEvent.press(screen.getByRole('radio', { name: 'Monthly, $6' }));
        await pressButton('Subscribe');
        expect(billing.purchase.mock.calls).toEqual([['monthly']]);
    });

    test('resumes the blocked action', async () => {
        await openPaywall();
        await pressButton('Subscribe');
        expect(queryPropertyEditor()).toBeOnTheScreen();
    });

    test('starts one run after a double tap', async () => {
        const { device, propertyId, renderOwnerApp } = await createOwner();
        const { transport } = device;
        // The in-memory API never finishes a run, so the used runs are reported instead.
        device.transport = async (request) => {
            const response = await transport(request);
            const runUsage = { month: '2026-11', runCount: 5 };
            return request.path === '/sync'
                ? { ...response, body: { ...(response.body as object), runUsage } }
                : response;
        };
        const createRecord = jest.spyOn(device.writes, 'createRecord');
        await renderOwnerApp();
        await pressButton(/Home Farm/);
        const runButton = screen.getByRole('button', { name: 'Run scouting' });
        await act(async () => {
            fireEvent.press(runButton);
            fireEvent.press(runButton);
        });
        await pressButton('Subscribe');
        expect(createRecord.mock.calls).toEqual([['runs', { propertyId }]]);
    });

    test('saves the stand that was typed before the limit was reached', async () => {
        const { device, propertyId, renderOwnerApp } = await createOwner();
        await renderOwnerApp();
        await pressButton(/Home Farm/);
        longPressMap(PROPERTY_CENTER);
        await pressButton('Place a stand here');
        await act(async () => {
            fireEvent.changeText(screen.getByLabelText('Name'), 'Fourth Oak');
            fireEvent.press(screen.getByRole('checkbox', { name: 'NW' }));
            const newStand = {
                collection: 'stands',
                fields: { ...STAND_FIELDS, propertyId },
            } as const;
            await device.writes.createRecords([newStand, newStand, newStand]);
        });
        await pressButton('Save stand');

        await pressButton('Subscribe');

        const stand = device.getRecords('stands').find(({ name }) => name === 'Fourth Oak');
        expect(stand).toMatchObject({ goodWinds: ['NW'], ...PROPERTY_CENTER });
        expect(stand?.syncState).toBeUndefined();
    });

    test('from Settings is confirmed, and changes the plan card', async () => {
        await (await createOwner()).renderOwnerApp();
        await pressTab('Settings');
        await pressButton('Go Pro');
        await pressButton('Subscribe');
        await pressButton('Done');
        expect(screen.getByText(/^Paid through Nov \d+, 2027$/)).toBeOnTheScreen();
    });

    test("that is refused shows the store's reason", async () => {
        const { billing } = await openPaywall();
        billing.purchase.mockRejectedValue(new DisplayableError('Your card was declined.'));
        await pressButton('Subscribe');
        expect(screen.getByRole('alert')).toHaveTextContent('Your card was declined.');
    });

    test('that is canceled shows no error', async () => {
        const { billing } = await openPaywall();
        billing.purchase.mockResolvedValue(null);
        await pressButton('Subscribe');
        expect(screen.queryByRole('alert')).toBeNull();
        expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
    });

    test('takes no payment while the server is unreachable', async () => {
        const { device, billing } = await openPaywall();
        device.transport = unreachableTransport;
        await pressButton('Subscribe');
        expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
        expect(billing.purchase).not.toHaveBeenCalled();
    });

    test("whose receipt is refused shows the server's reason", async () => {
        const { billing } = await openPaywall();
        const expiresAt = '2030-01-01T00:00:00.000Z';
        billing.purchase.mockResolvedValue({ productId: 'yearly', expiresAt, receipt: 'unknown' });
        await pressButton('Subscribe');
        expect(screen.getByRole('alert')).toHaveTextContent(/could not be verified/);
    });
});

describe('a receipt that does not reach the server', () => {
    async function subscribeWithLostReceipt() {
        const { api, device } = await openPaywall();
        device.transport = (request) =>
            request.path === '/entitlements'
                ? unreachableTransport(request)
                : api.handleRequest(request);
        await pressButton('Subscribe');
        device.transport = api.handleRequest;
        return device;
    }

    test('does not lead to a second payment', async () => {
        await subscribeWithLostReceipt();
        expect(screen.getByText(/Your purchase went through/)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
    });

    test('is sent again on request', async () => {
        await subscribeWithLostReceipt();
        await pressButton('Try now');
        expect(queryPropertyEditor()).toBeOnTheScreen();
    });

    test('is sent again within a minute', async () => {
        const device = await subscribeWithLostReceipt();
        await act(async () => device.clock.advanceBy(MINUTE_MS));
        expect(queryPropertyEditor()).toBeOnTheScreen();
    });
});

describe('restoring', () => {
    test('submits an earlier purchase', async () => {
        const { billing } = await openPaywall();
        await billing.purchase('yearly');
        await pressButton('Restore purchase');
        expect(queryPropertyEditor()).toBeOnTheScreen();
    });

    test('says when there is nothing to restore', async () => {
        await openPaywall();
        await pressButton('Restore purchase');
        expect(screen.getByRole('alert')).toHaveTextContent(/no active subscription/);
    });
});

describe('at launch', () => {
    test("the store's entitlement reaches the server", async () => {
        const { device, billing, renderOwnerApp } = await createOwner();
        await billing.purchase('yearly');
        await renderOwnerApp();
        expect(device.userData.getUser().isPro).toBe(true);
    });

    test('an entitlement that the server has is not sent again', async () => {
        const { device, billing, renderOwnerApp } = await createOwner();
        const { serverActions } = device.userData;
        await serverActions.submitReceipt((await billing.purchase('yearly'))!.receipt);
        const submitReceipt = jest.spyOn(serverActions, 'submitReceipt');
        await renderOwnerApp();
        expect(billing.currentEntitlement).toHaveBeenCalled();
        expect(submitReceipt).not.toHaveBeenCalled();
    });
});
