import type { Stand } from '@leeside/core/model';
import { HOUR_MS, toTimestamp } from '@leeside/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { StandsTab } from '../../src/components/Stands/StandsTab';
import {
    buildForecast,
    buildHunt,
    buildProperty,
    buildStand,
    NOW_MS,
    PROPERTY_ID,
    STAND_ID,
} from '../support/builders';
import { type RenderOptions, renderWithProviders } from '../support/render';
import { pressButton } from '../support/render-app';

function renderTab(stands: Stand[], { snapshot, ...options }: RenderOptions = {}) {
    const [property = buildProperty()] = snapshot?.properties ?? [];
    return renderWithProviders(<StandsTab property={property} />, {
        snapshot: { properties: [property], stands, ...snapshot },
        forecasts: { [PROPERTY_ID]: buildForecast() },
        ...options,
    });
}

function getStandRow() {
    return screen.getByRole('button', { name: /Oak Saddle/ });
}

test('a row shows the score, the best hour and its wind', async () => {
    await renderTab([buildStand()]);
    expect(getStandRow()).toHaveTextContent(/83.*Today 4:00–5:00 PM.*Good wind.*NW 8 mph/);
});

test('lists the best stand first', async () => {
    await renderTab([
        buildStand({ id: 'wrong', name: 'Alder stand', goodWinds: ['SE'] }),
        buildStand({ id: 'marginal', name: 'Birch stand', goodWinds: ['W'] }),
        buildStand({ id: 'good', name: 'Cedar stand' }),
    ]);
    const names = screen.getAllByText(/^(Alder|Birch|Cedar)/).map((text) => text.props.children);
    expect(names).toEqual(['Cedar stand', 'Birch stand', 'Alder stand']);
});

test('marks a wrong wind and does not make it the top pick', async () => {
    await renderTab([buildStand({ goodWinds: ['SE'] })]);
    expect(getStandRow()).toHaveTextContent(/Wrong wind/);
    expect(screen.queryByText('Top pick')).toBeNull();
});

test("moves on to tomorrow's best hour after dark", async () => {
    const { device } = await renderTab([buildStand()]);
    act(() => device.clock.advanceBy(14 * HOUR_MS));
    expect(getStandRow()).toHaveTextContent(/Tomorrow/);
});

test('gives the time of stale weather', async () => {
    await renderTab([buildStand()], { nowMs: NOW_MS + 2 * HOUR_MS });
    expect(screen.getByText(/weather from 4:30 AM/)).toBeOnTheScreen();
});

test('says that the wind is unknown when no weather is cached', async () => {
    await renderTab([buildStand()], { forecasts: {} });
    expect(screen.getByText(/weather counts as 50/)).toBeOnTheScreen();
    expect(getStandRow()).toHaveTextContent(/Wind unknown/);
});

test('asks for a scouting run before the first one', async () => {
    await renderTab([buildStand()]);
    expect(screen.getByText(/terrain counts as 50. Run scouting/)).toBeOnTheScreen();
});

test('an archived stand has no score but still opens', async () => {
    const stand = buildStand({ archivedAt: toTimestamp(NOW_MS) });
    const { navigationActions } = await renderTab([stand], { snapshot: { hunts: [buildHunt()] } });
    fireEvent.press(getStandRow());

    expect(screen.queryByText('83')).toBeNull();
    expect(navigationActions).toMatchObject([
        { payload: { name: 'StandDetail', params: { standId: STAND_ID } } },
    ]);
});

test('the owner can add the first stand', async () => {
    const { navigationActions } = await renderTab([]);
    await pressButton('Add stand');
    expect(navigationActions).toMatchObject([{ payload: { name: 'StandEditor' } }]);
});

test('a member is told that the owner adds stands', async () => {
    await renderTab([], { snapshot: { properties: [buildProperty({ role: 'member' })] } });
    expect(screen.getByText(/once the owner adds them/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add stand' })).toBeNull();
});
