import type { Snapshot } from '@leeside/core/model';
import { HOUR_MS } from '@leeside/core/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { OfflineMapsScreen } from '../../src/components/OfflineMaps/OfflineMapsScreen';
import { OfflineMapsProvider } from '../../src/providers/OfflineMapsProvider';
import {
    buildForecast,
    buildProperty,
    buildSnapshot,
    buildUser,
    NOW_MS,
    PROPERTY_ID,
} from '../support/builders';
import { DONE_RUN, RIDGE_ANALYSIS } from '../support/map-fixtures';
import { createStyleTransport } from '../support/map-styles';
import { offlinePacks } from '../support/offline-manager';
import { type RenderOptions, renderWithProviders } from '../support/render';
import { unreachableTransport } from '../support/test-device';

/** Longer than the screen's polling interval. */
const NEXT_POLL = { timeout: 10_000 };

function renderScreen(overrides: Partial<Snapshot> = {}, options: RenderOptions = {}) {
    const snapshot = buildSnapshot({
        properties: [buildProperty()],
        runs: [DONE_RUN],
        ...overrides,
    });
    return renderWithProviders(
        <OfflineMapsProvider>
            <OfflineMapsScreen />
        </OfflineMapsProvider>,
        {
            snapshot,
            forecasts: { [PROPERTY_ID]: buildForecast() },
            analyses: { [PROPERTY_ID]: RIDGE_ANALYSIS },
            transport: createStyleTransport(() => snapshot),
            ...options,
        }
    );
}

async function setPackProgress(percentage: number): Promise<void> {
    await waitFor(() => expect(offlinePacks).toHaveLength(1));
    offlinePacks[0].setProgress(percentage);
}

beforeEach(() => {
    offlinePacks.length = 0;
});

it('shows the progress of a download that starts by itself', async () => {
    await renderScreen();

    await setPackProgress(40);

    expect(await screen.findByText('40% saved', {}, NEXT_POLL)).toBeOnTheScreen();
    expect(screen.getByText('Saving for no signal…')).toBeOnTheScreen();
});

it('reports ready, with the size, once the map, scouting and weather are stored', async () => {
    await renderScreen();

    await setPackProgress(100);

    expect(await screen.findByText('Ready for no signal', {}, NEXT_POLL)).toBeOnTheScreen();
    expect(screen.getByText('2 MB')).toBeOnTheScreen();
});

it('says that the rest of a partial map needs signal', async () => {
    const { device } = await renderScreen();
    await setPackProgress(40);

    device.transport = unreachableTransport;
    await act(() => device.syncNow());

    const status = await screen.findByText('40% saved. Needs signal.', {}, NEXT_POLL);
    expect(status).toBeOnTheScreen();
});

it('lists the satellite map for Pro', async () => {
    await renderScreen({ user: buildUser({ isPro: true }) });

    expect(await screen.findByText('Satellite map')).toBeOnTheScreen();
});

it('asks for a run on an unscouted property', async () => {
    await renderScreen({ runs: [] }, { analyses: {} });

    expect(await screen.findByText('Run scouting on the map first')).toBeOnTheScreen();
});

it('does not count a forecast that has ended', async () => {
    await renderScreen({}, { nowMs: NOW_MS + 30 * 24 * HOUR_MS });

    expect(await screen.findByText(/^Ran out on/)).toBeOnTheScreen();
});

it('keeps the packs when the app closes', async () => {
    const { unmount } = await renderScreen();
    await setPackProgress(100);

    await act(async () => unmount());

    expect(offlinePacks).toHaveLength(1);
});

it('deletes the packs when the user signs out', async () => {
    const { device } = await renderScreen();
    await setPackProgress(100);

    await act(() => device.auth.signOut());

    await waitFor(() => expect(offlinePacks).toEqual([]));
});
