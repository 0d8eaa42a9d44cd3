import { screen } from '@testing-library/react-native';
import { SettingsScreen } from '../../src/components/Settings/SettingsScreen';
import { renderWithProviders } from '../support/render';
import { pressButton } from '../support/render-app';

test("shows the user's name and address", async () => {
    await renderWithProviders(<SettingsScreen />);
    expect(screen.getByText('Dale')).toBeOnTheScreen();
    expect(screen.getByText('dale@example.com')).toBeOnTheScreen();
});

test('checks the stored unit system', async () => {
    await renderWithProviders(<SettingsScreen />, { values: { units: 'metric' } });
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Metric/);
});

test('credits the data sources', async () => {
    await renderWithProviders(<SettingsScreen />);
    await pressButton(/Data sources/);
    expect(screen.getByText(/National Weather Service/)).toBeOnTheScreen();
});
