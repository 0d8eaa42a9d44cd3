import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { LocateButton, MapCanvas, ShapeLayer, StandMarker } from '../../src/components/Map';
import { BITMAP_REFRESH_DELAY_MS } from '../../src/components/Map/MapMarker';
import { buildProperty, PROPERTY_CENTER } from '../support/builders';
import { buildPermission, getForegroundPermissionsAsync } from '../support/location';
import { refreshAnnotation } from '../support/maplibre';
import { pressMarker } from '../support/maplibre-actions';
import { renderWithProviders } from '../support/render';
import { pressButton } from '../support/render-app';

jest.useFakeTimers();

describe('MapMarker', () => {
    afterEach(() => jest.restoreAllMocks());

    it('has a title for VoiceOver', async () => {
        jest.replaceProperty(Platform, 'OS', 'ios');
        await renderWithProviders(<StandMarker location={PROPERTY_CENTER} name="Saddle" />);

        expect(screen.getByTestId('map-marker')).toHaveProp('title', 'Stand: Saddle');
    });

    it('replaces the annotation that a press has selected on iOS', async () => {
        jest.replaceProperty(Platform, 'OS', 'ios');
        await renderWithProviders(<StandMarker location={PROPERTY_CENTER} />);
        const pressedAnnotation = screen.getByTestId('map-marker');

        pressMarker('Stand');

        expect(screen.getByTestId('map-marker') === pressedAnnotation).toBe(false);
    });

    it('refreshes its Android bitmap once after consecutive renders', async () => {
        jest.replaceProperty(Platform, 'OS', 'android');
        refreshAnnotation.mockClear();
        await renderWithProviders(<StandMarker location={PROPERTY_CENTER} onDragEnd={jest.fn()} />);

        screen.rerender(<StandMarker location={PROPERTY_CENTER} onDragEnd={jest.fn()} />);
        act(() => jest.advanceTimersByTime(BITMAP_REFRESH_DELAY_MS));

        expect(refreshAnnotation).toHaveBeenCalledTimes(1);
    });
});

test.each([
    ['is replaced when a paint property is omitted', {}, false],
    ['is kept when a paint value changes', { 'line-opacity': 1 }, true],
])('a native layer %s', async (_name, nextPaint, isKept) => {
    const { boundary } = buildProperty();
    await renderWithProviders(
        <ShapeLayer shape={boundary} layers={[{ type: 'line', paint: { 'line-opacity': 0.5 } }]} />
    );
    const firstLayer = screen.getByTestId('map-layer');

    screen.rerender(<ShapeLayer shape={boundary} layers={[{ type: 'line', paint: nextPaint }]} />);

    expect(screen.getByTestId('map-layer') === firstLayer).toBe(isKept);
});

test('a region change without bounds is not reported', async () => {
    const onViewportChange = jest.fn();
    const bounds = { west: -91, south: 43, east: -90, north: 44 };
    await renderWithProviders(
        <MapCanvas initialBounds={bounds} onViewportChange={onViewportChange} />
    );

    fireEvent(screen.getByTestId('map'), 'regionDidChange', { nativeEvent: { zoom: 3 } });

    expect(onViewportChange).not.toHaveBeenCalled();
});

describe('LocateButton without a fix', () => {
    async function pressLocateButton(permissionStatus: string) {
        getForegroundPermissionsAsync.mockResolvedValue(buildPermission(permissionStatus));
        const requestLocation = jest.fn().mockResolvedValueOnce(null);
        requestLocation.mockResolvedValue(PROPERTY_CENTER);
        const device = { location: null, isDenied: false, requestLocation };
        const onLocated = jest.fn();
        await renderWithProviders(
            <LocateButton device={device} onLocated={onLocated} onUnavailable={jest.fn()} />
        );
        await pressButton('My location');
        return onLocated;
    }

    it('offers to try again', async () => {
        const onLocated = await pressLocateButton('granted');
        await pressButton('Try again');
        expect(onLocated).toHaveBeenCalledWith(PROPERTY_CENTER);
    });

    it('offers nothing when permission was denied', async () => {
        await pressLocateButton('denied');
        expect(screen.queryByText('No location yet')).toBeNull();
    });
});
