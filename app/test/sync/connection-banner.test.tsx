import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from '../../src/components/Common';
import { ConnectionBanner, useSignOut } from '../../src/components/Sync';
import { PROPERTY_FIELDS } from '../support/builders';
import { createInMemoryApi, registerDevice } from '../support/online';
import { renderOnDevice, renderWithProviders } from '../support/render';

function SignOutButton() {
    return <Button title="Sign out" onPress={useSignOut()} />;
}

describe('ConnectionBanner', () => {
    test('is absent while online', async () => {
        await renderOnDevice(
            <ConnectionBanner />,
            await registerDevice(createInMemoryApi().handleRequest)
        );
        expect(screen.queryByText(/./)).toBeNull();
    });

    test('counts the pending changes while offline, and opens their list', async () => {
        const { device, navigationActions } = await renderWithProviders(<ConnectionBanner />);
        await act(() => device.writes.createRecord('properties', PROPERTY_FIELDS));
        expect(screen.getByText('No connection · 1 to send')).toBeOnTheScreen();
        fireEvent.press(screen.getByRole('button', { name: 'Details' }));
        expect(navigationActions).toMatchObject([{ payload: { name: 'Changes' } }]);
    });

    test('reports a refusal', async () => {
        const device = await registerDevice(createInMemoryApi().handleRequest);
        await device.writes.createRecord('properties', PROPERTY_FIELDS);
        await device.writes.createRecord('properties', PROPERTY_FIELDS);
        await renderOnDevice(<ConnectionBanner />, device);
        expect(screen.getByText('1 change needs your decision')).toBeOnTheScreen();
    });
});

describe('useSignOut with unsent work', () => {
    test.each([
        ['Stay signed in', 'signedIn'],
        ['Sign out anyway', 'signedOut'],
    ])('"%s" leaves the session %s', async (answer, status) => {
        const { device } = await renderWithProviders(<SignOutButton />);
        await act(() => device.writes.createRecord('properties', PROPERTY_FIELDS));
        await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Sign out' })));
        expect(screen.getByText(/You have 1 unsent change\./)).toBeOnTheScreen();
        await act(async () => fireEvent.press(screen.getByRole('button', { name: answer })));
        expect(device.auth.getState().status).toBe(status);
    });
});
