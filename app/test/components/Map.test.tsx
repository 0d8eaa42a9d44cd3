import { getDestination, toPosition } from '@leeside/core/geo';
import { MINUTE_MS, toTimestamp } from '@leeside/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { createRef, type ComponentProps } from 'react';
import {
    BaseMapButton,
    BoundaryLayer,
    ImageLayer,
    MapCanvas,
    type MapHandle,
    StandMarker,
    usePngUri,
} from '../../src/components/Map';
import { buildProperty, buildUser, NOW_MS, PROPERTY_CENTER } from '../support/builders';
import { buildMapStyle, getTileUrl } from '../support/map-styles';
import { setCameraStop } from '../support/maplibre';
import { dragMarker, listDrawnGeometries, loadMap } from '../support/maplibre-actions';
import { renderWithProviders } from '../support/render';

jest.mock('expo-crypto', () => require('node:crypto'));

const BOUNDS = { west: -90.81, south: 43.59, east: -90.79, north: 43.61 };

function TestMap(props: Partial<ComponentProps<typeof MapCanvas>>) {
    return <MapCanvas initialBounds={BOUNDS} {...props} />;
}

beforeEach(() => setCameraStop.mockClear());

describe('the base map', () => {
    const storedStyles = {
        'map-style.topo.light': buildMapStyle('topo'),
        'map-style.satellite.light': buildMapStyle('satellite'),
    };

    function renderMap(user = buildUser()) {
        return renderWithProviders(
            <>
                <TestMap />
                <BaseMapButton />
            </>,
            { snapshot: { user }, values: storedStyles }
        );
    }

    async function pressSatelliteButton() {
        const button = screen.getByRole('button', { name: 'Show the satellite map' });
        await act(async () => fireEvent.press(button));
    }

    const getDrawnTileUrl = () => screen.getByTestId('map-raster-source').props.tiles[0];

    it('draws and credits the stored topo style while the server is unreachable', async () => {
        await renderMap();

        expect(getDrawnTileUrl()).toBe(getTileUrl('topo'));
        expect(screen.getByText('Synthetic topo')).toBeOnTheScreen();
    });

    it('switches to satellite for a Pro user', async () => {
        await renderMap(buildUser({ isPro: true }));

        await pressSatelliteButton();

        expect(getDrawnTileUrl()).toBe(getTileUrl('satellite'));
    });

    it('opens the Paywall for a free user, and stays on topo', async () => {
        const { navigationActions } = await renderMap();

        await pressSatelliteButton();

        expect(navigationActions).toMatchObject([
            { payload: { name: 'Paywall', params: { limit: 'satellite' } } },
        ]);
        expect(getDrawnTileUrl()).toBe(getTileUrl('topo'));
    });

    it('returns to topo when Pro expires', async () => {
        const proExpiresAt = toTimestamp(NOW_MS + MINUTE_MS);
        const { device } = await renderMap(buildUser({ isPro: true, proExpiresAt }));
        await pressSatelliteButton();
        expect(getDrawnTileUrl()).toBe(getTileUrl('satellite'));

        act(() => device.clock.advanceBy(MINUTE_MS));

        expect(getDrawnTileUrl()).toBe(getTileUrl('topo'));
    });
});

describe('MapCanvas', () => {
    it('draws overlays on an inline style when no style was ever fetched', async () => {
        const { boundary } = buildProperty();
        await renderWithProviders(
            <TestMap>
                <BoundaryLayer boundary={boundary} />
            </TestMap>
        );

        expect(screen.getByTestId('map').props.mapStyle.sources).toEqual({});
        expect(listDrawnGeometries()).toEqual([boundary]);
    });

    it('defers a camera move until the map has loaded', async () => {
        const ref = createRef<MapHandle>();
        await renderWithProviders(<TestMap ref={ref} />);

        act(() => ref.current?.flyTo(PROPERTY_CENTER, 15));
        expect(setCameraStop).not.toHaveBeenCalled();

        await loadMap({ bounds: BOUNDS, zoom: 13 });
        expect(setCameraStop).toHaveBeenCalledWith(
            expect.objectContaining({ center: toPosition(PROPERTY_CENTER), zoom: 15 })
        );
    });
});

describe('a draggable marker', () => {
    const destination = getDestination(PROPERTY_CENTER, 90, 100);

    function createMap(location = PROPERTY_CENTER, onDragEnd = jest.fn()) {
        return (
            <TestMap>
                <StandMarker location={location} onDragEnd={onDragEnd} />
            </TestMap>
        );
    }

    it('reports where it was dropped', async () => {
        const onDragEnd = jest.fn();
        await renderWithProviders(createMap(PROPERTY_CENTER, onDragEnd));

        dragMarker('Stand', destination);

        expect(onDragEnd).toHaveBeenCalledWith(destination);
    });

    it('ignores location changes during a drag', async () => {
        await renderWithProviders(createMap());

        fireEvent(screen.getByLabelText('Stand'), 'dragStart');
        screen.rerender(createMap(destination));

        expect(screen.getByTestId('map-marker')).toHaveProp('lngLat', toPosition(PROPERTY_CENTER));
    });
});

describe('ImageLayer', () => {
    function PngLayer({ png }: { png: Uint8Array }) {
        return <ImageLayer uri={usePngUri(png)} bounds={BOUNDS} level="scores" />;
    }

    function createMap(png: Uint8Array) {
        return (
            <TestMap>
                <PngLayer png={png} />
            </TestMap>
        );
    }

    const getImageFile = () => new File(screen.getByTestId('map-image-source').props.url);

    it('hands the image to the map as a file', async () => {
        await renderWithProviders(createMap(Uint8Array.of(1, 2, 3)));

        expect(getImageFile().uri).toMatch(/^file:/);
        expect([...getImageFile().bytesSync()]).toEqual([1, 2, 3]);
    });

    it('deletes the previous file when the image changes', async () => {
        await renderWithProviders(createMap(Uint8Array.of(1)));
        const previousFile = getImageFile();

        screen.rerender(createMap(Uint8Array.of(2)));

        expect(previousFile.exists).toBe(false);
        expect([...getImageFile().bytesSync()]).toEqual([2]);
    });
});
