import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useNow } from '../../src/hooks/useNow';
import { useStands } from '../../src/hooks/useStands';
import {
    buildHunt,
    buildProperty,
    buildStand,
    NOW_MS,
    PROPERTY_ID,
    STAND_ID,
} from '../support/builders';
import { renderWithProviders } from '../support/render';

const snapshot = { properties: [buildProperty()], stands: [buildStand()] };

function StandList({ onRender }: { onRender?: () => void }) {
    onRender?.();
    return useStands(PROPERTY_ID).map((stand) => (
        <Text key={stand.id}>{`${stand.name}: ${stand.syncState ?? 'synced'}`}</Text>
    ));
}

function CurrentTime() {
    return <Text>{useNow()}</Text>;
}

test('renders cached records while the server is unreachable', async () => {
    await renderWithProviders(<StandList />, { snapshot });
    expect(screen.getByText('Oak Saddle: synced')).toBeOnTheScreen();
});

test('renders cached records while a request hangs', async () => {
    await renderWithProviders(<StandList />, { snapshot, transport: () => new Promise(() => {}) });
    expect(screen.getByText('Oak Saddle: synced')).toBeOnTheScreen();
});

test('renders a queued update as pending', async () => {
    const { device } = await renderWithProviders(<StandList />, { snapshot });
    await act(() => device.userData.writes.updateRecord('stands', STAND_ID, { name: 'Bench' }));
    expect(screen.getByText('Bench: pending')).toBeOnTheScreen();
});

test('does not render a list again when another collection changes', async () => {
    const onRender = jest.fn();
    const { device } = await renderWithProviders(<StandList onRender={onRender} />, { snapshot });
    onRender.mockClear();
    const { standId, start, end, deerSeen } = buildHunt();
    await act(() =>
        device.userData.writes.createRecord('hunts', { standId, start, end, deerSeen })
    );
    expect(onRender).not.toHaveBeenCalled();
});

test('useNow advances each minute', async () => {
    const { device } = await renderWithProviders(<CurrentTime />);
    await act(async () => device.clock.advanceBy(60_000));
    await act(async () => device.clock.advanceBy(60_000));
    expect(screen.getByText(String(NOW_MS + 120_000))).toBeOnTheScreen();
});
