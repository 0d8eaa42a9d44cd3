import type {
    CircleLayerSpecification,
    FillLayerSpecification,
    ImageSourceSpecification,
    LineLayerSpecification,
    RasterLayerSpecification,
    RasterSourceSpecification,
} from '@maplibre/maplibre-react-native';
import type { Bounds } from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';
import type { GeoJSON } from 'geojson';
import type { ReactElement, ReactNode, Ref } from 'react';
import type { MapLevel } from './levels';

export interface MapPadding {
    top: number;
    right: number;
    bottom: number;
    left: number;
}

export interface MapViewport {
    bounds: Bounds;
    zoom: number;
}

export interface MapHandle {
    fitBounds(bounds: Bounds, durationMs?: number): void;
    /** Keeps the current zoom when `zoom` is omitted. */
    flyTo(location: LatLon, zoom?: number): void;
}

export interface MapViewProps {
    /** Read on mount only. Move the camera afterwards through `ref`. */
    initialBounds: Bounds;
    /** The space kept clear around fitted bounds, in points. */
    fitPadding: MapPadding;
    backgroundColor: string;
    onPress?: (location: LatLon) => void;
    onLongPress?: (location: LatLon) => void;
    /** Called once the map has loaded, and whenever the camera comes to rest. */
    onViewportChange?: (viewport: MapViewport) => void;
    ref?: Ref<MapHandle>;
    children?: ReactNode;
}

type WithoutIds<Layer> = Layer extends unknown ? Omit<Layer, 'id' | 'source'> : never;

/** A MapLibre style layer without its `id` and `source`, which are generated. */
export type LayerStyle = WithoutIds<
    | FillLayerSpecification
    | LineLayerSpecification
    | CircleLayerSpecification
    | RasterLayerSpecification
>;

export interface MapSourceProps {
    /** GeoJSON and image sources update in place. Change the `key` to replace a raster source. */
    source:
        | { type: 'geojson'; data: GeoJSON }
        | (ImageSourceSpecification & { url: string })
        | RasterSourceSpecification;
    /** From bottom to top. */
    layers: LayerStyle[];
    level: MapLevel;
    /** Receives the properties of the tapped GeoJSON feature, in place of the map's `onPress`. */
    onPress?: (properties: Record<string, unknown>) => void;
}

export interface MapMarkerProps {
    /** The marker's view is centered on this point. */
    location: LatLon;
    /** Shifts the view down by this many points. */
    offsetY?: number;
    accessibilityLabel: string;
    onPress?: () => void;
    /** For previews only: iOS may report no movement until the drag ends. */
    onDrag?: (location: LatLon) => void;
    /** Makes the marker draggable. On iOS a drag starts with a short hold. */
    onDragEnd?: (location: LatLon) => void;
    children: ReactElement;
}
