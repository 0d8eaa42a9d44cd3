import { toPosition } from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { GeoJSON, Geometry } from 'geojson';
import { toBoundsArray } from '../../src/components/Map/camera';
import type { LayerStyle, MapViewport } from '../../src/components/Map/types';
import { getViewState } from './maplibre';

function createEvent(location?: LatLon) {
    return {
        nativeEvent: { lngLat: location && toPosition(location) },
        stopPropagation: () => undefined,
    };
}

/** Reports that the style has loaded. Camera moves reach `setCameraStop` only after this. */
export async function loadMap({ bounds, zoom }: MapViewport): Promise<void> {
    getViewState.mockResolvedValue({ bounds: toBoundsArray(bounds), zoom });
    await act(async () => fireEvent(screen.getByTestId('map'), 'didFinishLoadingStyle'));
}

export function pressMap(location: LatLon): void {
    fireEvent(screen.getByTestId('map'), 'press', createEvent(location));
}

export function longPressMap(location: LatLon): void {
    fireEvent(screen.getByTestId('map'), 'longPress', createEvent(location));
}

export function pressMarker(accessibilityLabel: string | RegExp): void {
    fireEvent(screen.getByLabelText(accessibilityLabel), 'press', createEvent());
}

export function dragMarker(accessibilityLabel: string | RegExp, destination: LatLon): void {
    fireEvent(screen.getByLabelText(accessibilityLabel), 'dragEnd', createEvent(destination));
}

/** Lists the geometries of every GeoJSON source, or of those with a matching layer. */
export function listDrawnGeometries(color?: string, layerType?: LayerStyle['type']): Geometry[] {
    return screen
        .queryAllByTestId('map-geojson-source')
        .filter((source) =>
            source
                .findAllByProps({ testID: 'map-layer' })
                .filter((layer) => !layerType || layer.props.type === layerType)
                .some((layer) => !color || Object.values(layer.props.paint).includes(color))
        )
        .flatMap((source) => {
            const data: GeoJSON = source.props.data;
            if (data.type === 'FeatureCollection')
                return data.features.map((item) => item.geometry);
            return data.type === 'Feature' ? data.geometry : data;
        });
}
