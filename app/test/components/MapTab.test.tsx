import {
    createScentCone,
    getBounds,
    getDestination,
    toPosition,
    expandBounds,
} from '@leeside/core/geo';
import { HOUR_MS, toTimestamp } from '@leeside/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { MAP_COLORS } from '../../src/theme/map-colors';
import {
    buildForecast,
    buildProperty,
    buildStand,
    NOW_MS,
    PROPERTY_CENTER,
    PROPERTY_ID,
    STAND_ID,
} from '../support/builders';
import { mockedLocationService, PROPERTY_VIEWPORT, renderMapTab } from '../support/map-fixtures';
import { setCameraStop } from '../support/maplibre';
import { listDrawnGeometries, loadMap, pressMarker } from '../support/maplibre-actions';
import { pressButton } from '../support/render-app';

/** North in the current hour, and east from the next hour on. */
const VEERING_FORECASTS = {
    [PROPERTY_ID]: buildForecast({}, (hourMs) => ({ windFromDeg: hourMs > NOW_MS ? 90 : 0 })),
};

function listDrawnCones() {
    return listDrawnGeometries(MAP_COLORS.scentCone, 'fill');
}

beforeEach(() => {
    setCameraStop.mockClear();
});

describe('wind', () => {
    it('draws the cone downwind for the current hour', async () => {
        await renderMapTab({}, { forecasts: VEERING_FORECASTS });

        expect(screen.getByText('N 8 mph')).toBeOnTheScreen();
        expect(listDrawnCones()).toEqual([createScentCone(PROPERTY_CENTER, 0)]);
    });

    it('redraws the cone for the next hour', async () => {
        await renderMapTab({}, { forecasts: VEERING_FORECASTS });

        fireEvent.press(screen.getByRole('button', { name: 'Next hour' }));

        expect(screen.getByText('Today at 5 AM')).toBeOnTheScreen();
        expect(listDrawnCones()).toEqual([createScentCone(PROPERTY_CENTER, 90)]);
    });

    it('keeps the hour of the slider while the clock advances', async () => {
        const { device } = await renderMapTab();
        fireEvent(screen.getByLabelText('Forecast hour'), 'valueChange', 27);

        await act(async () => device.clock.advanceBy(2 * HOUR_MS));

        expect(screen.getByText('Tomorrow at 7 AM')).toBeOnTheScreen();
    });

    it('moves the hour on a tap that misses the native slider', async () => {
        await renderMapTab();
        const track = screen.getByTestId('hour-track');
        const { maximumValue } = screen.getByLabelText('Forecast hour').props;
        const touch = { nativeEvent: { pageX: 27, pageY: 0, locationX: 27 } };

        fireEvent(track, 'layout', { nativeEvent: { layout: { width: maximumValue } } });
        fireEvent(track, 'responderGrant', touch);
        fireEvent(track, 'responderRelease', touch);

        expect(screen.getByText('Tomorrow at 7 AM')).toBeOnTheScreen();
    });

    it('draws no cone without a forecast', async () => {
        await renderMapTab({}, { forecasts: {} });

        expect(screen.getByText('Wind unknown')).toBeOnTheScreen();
        expect(listDrawnCones()).toEqual([]);
    });

    it('says when a stale forecast was fetched', async () => {
        const forecast = buildForecast({ fetchedAt: toTimestamp(NOW_MS - 3 * HOUR_MS) });
        await renderMapTab({}, { forecasts: { [PROPERTY_ID]: forecast } });

        expect(screen.getByText(/weather from 1:30 AM/)).toBeOnTheScreen();
    });
});

describe('stands', () => {
    const standRow = Array.from({ length: 200 }, (_, index) =>
        buildStand({
            id: `stand-${index}`,
            name: `Stand ${index}`,
            ...getDestination(PROPERTY_CENTER, 90, index * 100),
        })
    );

    function createViewport(radiusM: number, zoom: number) {
        return { bounds: expandBounds(getBounds([toPosition(PROPERTY_CENTER)]), radiusM), zoom };
    }

    it('opens Stand detail from a pin', async () => {
        const { navigationActions } = await renderMapTab();

        pressMarker('Stand: Oak Saddle');

        expect(navigationActions).toMatchObject([
            { payload: { name: 'StandDetail', params: { standId: STAND_ID } } },
        ]);
    });

    it.each([
        [0, 'above'],
        [180, 'below'],
    ])('puts the name upwind of the pin in a wind from %i°', async (windFromDeg, position) => {
        const forecast = buildForecast({}, () => ({ windFromDeg }));
        await renderMapTab({}, { forecasts: { [PROPERTY_ID]: forecast } });

        const [, offsetY] = screen.getByTestId('map-marker').props.offset;
        expect(offsetY < 0 ? 'above' : 'below').toBe(position);
    });

    it('draws 200 stands from one source, with no pins', async () => {
        await renderMapTab({ stands: standRow });
        await loadMap(createViewport(20_000, 9));

        expect(listDrawnGeometries(MAP_COLORS.stand, 'circle')).toHaveLength(200);
        expect(screen.queryAllByLabelText(/^Stand: /)).toHaveLength(0);
    });

    it('pins the stands in view once the map is zoomed in', async () => {
        await renderMapTab({ stands: standRow });
        await loadMap(createViewport(250, 16));

        expect(screen.getAllByLabelText(/^Stand: /)).toHaveLength(3);
    });

    it('omits a pin that would overlap another', async () => {
        await renderMapTab({ stands: standRow.slice(0, 2) });
        await loadMap(createViewport(2000, 12));

        expect(screen.getAllByLabelText(/^Stand: /)).toHaveLength(1);
    });

    it('opens the Stand editor for the owner', async () => {
        const { navigationActions } = await renderMapTab();

        await pressButton('Add a stand');

        expect(navigationActions).toMatchObject([
            { payload: { name: 'StandEditor', params: { propertyId: PROPERTY_ID } } },
        ]);
    });

    it('offers a member no way to add a stand', async () => {
        await renderMapTab({ properties: [buildProperty({ role: 'member' })] });

        expect(screen.queryByRole('button', { name: 'Add a stand' })).toBeNull();
    });
});

describe('camera', () => {
    it('flies to my location once it is granted', async () => {
        const position = getDestination(PROPERTY_CENTER, 0, 5000);
        mockedLocationService.requestLocationPermission.mockResolvedValue('granted');
        mockedLocationService.getCurrentLocation.mockResolvedValue(position);
        await renderMapTab();
        await loadMap(PROPERTY_VIEWPORT);

        await act(async () => fireEvent.press(screen.getByRole('button', { name: 'My location' })));

        expect(setCameraStop).toHaveBeenCalledWith(
            expect.objectContaining({ center: toPosition(position) })
        );
    });

    it('hides my location when it is denied', async () => {
        mockedLocationService.getLocationPermission.mockResolvedValue('denied');
        await renderMapTab();

        expect(screen.queryByRole('button', { name: 'My location' })).toBeNull();
    });

    it('centers on the boundary when the prompt is declined', async () => {
        const { west, south, east, north } = PROPERTY_VIEWPORT.bounds;
        mockedLocationService.requestLocationPermission.mockResolvedValue('denied');
        await renderMapTab();
        await loadMap(PROPERTY_VIEWPORT);
        setCameraStop.mockClear();

        await act(async () => fireEvent.press(screen.getByRole('button', { name: 'My location' })));

        expect(setCameraStop).toHaveBeenCalledWith(
            expect.objectContaining({ bounds: [west, south, east, north] })
        );
    });

    it('returns to a property that is out of view', async () => {
        const { west, south, east, north } = PROPERTY_VIEWPORT.bounds;
        await renderMapTab();
        await loadMap({ bounds: { west: -80, south: 30, east: -79, north: 31 }, zoom: 9 });

        fireEvent.press(screen.getByRole('button', { name: 'Show the whole property' }));

        expect(setCameraStop).toHaveBeenCalledWith(
            expect.objectContaining({ bounds: [west, south, east, north] })
        );
    });
});
