import { screen } from '@testing-library/react-native';
import { SettingsScreen } from '../../src/components/Settings/SettingsScreen';
import { createInMemoryApi, createSharedProperty, registerDevice } from '../support/online';
import { renderOnDevice, renderWithProviders } from '../support/render';
import { pressButton } from '../support/render-app';

test("shows the user's name and address", async () => {
    await renderWithProviders(<SettingsScreen />);
    expect(screen.getByText('Dale')).toBeOnTheScreen();
    expect(screen.getByText('dale@example.com')).toBeOnTheScreen();
});

test('checks the stored unit system', async () => {
    await renderWithProviders(<SettingsScreen />, { values: { units: 'metric' } });
    expect(screen.getByRole('radio', { name: /Metric/ })).toBeChecked();
});

test('credits the data sources', async () => {
    await renderWithProviders(<SettingsScreen />);
    await pressButton(/Data sources/);
    expect(screen.getByText(/National Weather Service/)).toBeOnTheScreen();
});

test('shows the runs that the free plan has left', async () => {
    await renderWithProviders(<SettingsScreen />, {
        snapshot: { runUsage: { month: '2026-11', runCount: 3 } },
    });
    expect(screen.getByText('2 left')).toBeOnTheScreen();
});

describe('deleting the account', () => {
    async function renderSettings(role: 'owner' | 'member') {
        const api = createInMemoryApi();
        const shared = await createSharedProperty(api.handleRequest);
        await renderOnDevice(<SettingsScreen />, shared[role]);
        return { ...shared, api };
    }

    test('names each shared property, counting a member who has just joined', async () => {
        const { api, inviteCode } = await renderSettings('owner');
        const newMember = await registerDevice(api.handleRequest);
        await newMember.userData.serverActions.joinProperty(inviteCode);
        await pressButton(/Delete account/);
        expect(screen.getByText(/Home Farm \(2 members\)/)).toBeOnTheScreen();
    });

    test('does not name a property that was only joined', async () => {
        await renderSettings('member');
        await pressButton(/Delete account/);
        expect(screen.getByText(/deleted for good/)).not.toHaveTextContent(/Home Farm/);
    });

    test('signs out once confirmed', async () => {
        const { owner } = await renderSettings('owner');
        await pressButton(/Delete account/);
        await pressButton('Delete everything');
        expect(owner.auth.getState().status).toBe('signedOut');
    });

    test('does nothing when canceled', async () => {
        const { owner } = await renderSettings('owner');
        await pressButton(/Delete account/);
        await pressButton('Keep my account');
        expect(owner.auth.getState().status).toBe('signedIn');
    });

    test('says that it needs a connection', async () => {
        await renderWithProviders(<SettingsScreen />);
        await pressButton(/Delete account/);
        expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
    });
});
