import { createSquare, getDestination, toPosition } from '@leeside/core/geo';
import type { Feature } from '@leeside/core/model';
import { HOUR_MS } from '@leeside/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { WalkInScreen } from '../../src/components/WalkIn/WalkInScreen';
import { MAP_COLORS } from '../../src/theme/map-colors';
import {
    buildFeature,
    buildForecast,
    buildProperty,
    buildStand,
    NOW_MS,
    PROPERTY_CENTER,
    PROPERTY_ID,
    STAND_ID,
} from '../support/builders';
import { DONE_RUN, RIDGE_ANALYSIS } from '../support/map-fixtures';
import { listDrawnGeometries } from '../support/maplibre-actions';
import { type RenderOptions, renderWithProviders } from '../support/render';

jest.mock('../../src/services/location.service');

/** 6:00 to 9:00 AM. `NOW_MS` is 4:30 AM. */
const INTERVAL = { startMs: NOW_MS + 1.5 * HOUR_MS, endMs: NOW_MS + 4.5 * HOUR_MS };
const PLANNING = { timeout: 10_000 };
const PARKING = buildFeature({
    kind: 'parking',
    name: 'North Gate',
    geometry: createSquare(getDestination(PROPERTY_CENTER, 0, 380), 0.2),
});

function renderWalkIn(features: Feature[], options: RenderOptions = {}) {
    return renderWithProviders(
        <WalkInScreen route={{ params: { standId: STAND_ID, interval: INTERVAL } }} />,
        {
            forecasts: { [PROPERTY_ID]: buildForecast() },
            analyses: { [PROPERTY_ID]: RIDGE_ANALYSIS },
            ...options,
            snapshot: {
                properties: [buildProperty()],
                stands: [buildStand()],
                runs: [DONE_RUN],
                features,
                ...options.snapshot,
            },
        }
    );
}

function findText(text: string | RegExp) {
    return screen.findByText(text, {}, PLANNING);
}

function getDrawnRoute() {
    return listDrawnGeometries(MAP_COLORS.route)[0].coordinates;
}

it('leads with the time to leave the truck', async () => {
    await renderWalkIn([PARKING]);

    expect(await findText(/^Leave truck by 5:\d\d AM$/)).toBeOnTheScreen();
    expect(screen.getByText('Park at North Gate · Settled by 6:00 AM')).toBeOnTheScreen();
});

it('draws the way in up to the stand', async () => {
    await renderWalkIn([PARKING]);
    await findText(/^Leave truck by/);

    expect(getDrawnRoute().at(-1)).toEqual(toPosition(PROPERTY_CENTER));
});

it('switches to the way out', async () => {
    await renderWalkIn([PARKING]);
    await findText(/^Leave truck by/);

    await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Way out' })));

    expect(screen.getByText('Walk out at 9:00 AM')).toBeOnTheScreen();
    expect(getDrawnRoute()[0]).toEqual(toPosition(PROPERTY_CENTER));
});

it('tells a hunter who is late to leave now', async () => {
    await renderWalkIn([PARKING], { nowMs: INTERVAL.startMs });

    expect(await findText('Leave the truck now')).toBeOnTheScreen();
});

it('opens on the way out late in the sit', async () => {
    await renderWalkIn([PARKING], { nowMs: INTERVAL.endMs - HOUR_MS });

    expect(await findText('Walk out at 9:00 AM')).toBeOnTheScreen();
});

it('explains and marks a risky stretch', async () => {
    await renderWalkIn([PARKING, buildFeature({ kind: 'food', name: 'Clover' })]);

    expect(await findText(/^You cross Clover for \d+ yd\.$/)).toBeOnTheScreen();
    expect(listDrawnGeometries(MAP_COLORS.routeRisk)[0].coordinates).not.toEqual([]);
});

it('offers to draw parking when there is none', async () => {
    const { navigationActions } = await renderWalkIn([]);

    fireEvent.press(await findText('Draw parking'));

    expect(navigationActions).toMatchObject([
        {
            payload: {
                name: 'FeatureEditor',
                params: { propertyId: PROPERTY_ID, kind: 'parking' },
            },
        },
    ]);
});

describe('a stand outside the boundary', () => {
    const stands = [buildStand(getDestination(PROPERTY_CENTER, 90, 2000))];

    it('can be moved by the owner', async () => {
        const { navigationActions } = await renderWalkIn([PARKING], { snapshot: { stands } });

        fireEvent.press(await findText('Move the stand'));

        expect(navigationActions).toMatchObject([
            { payload: { name: 'StandEditor', params: { standId: STAND_ID } } },
        ]);
    });

    it('sends a member to the owner', async () => {
        const properties = [buildProperty({ role: 'member' })];
        await renderWalkIn([PARKING], { snapshot: { stands, properties } });

        expect(await findText(/Ask the owner to move it/)).toBeOnTheScreen();
        expect(screen.queryByText('Move the stand')).toBeNull();
    });
});

it('asks for a scouting run before the first one', async () => {
    await renderWalkIn([PARKING], { analyses: {}, snapshot: { runs: [] } });

    expect(await findText('Scout this ground first')).toBeOnTheScreen();
});

it('says when the stand has been removed', async () => {
    await renderWalkIn([PARKING], { snapshot: { stands: [] } });

    expect(screen.getByText('This stand is gone')).toBeOnTheScreen();
});
