import type { GeoJSON } from 'geojson';
import { useMemo } from 'react';
import type { MapLevel } from './levels';
import { MapSource } from './MapSource';
import type { MapSourceProps } from './types';

interface ShapeLayerProps extends Pick<MapSourceProps, 'layers' | 'onPress'> {
    /** Sent to the map whenever its identity changes, so memoize large shapes. */
    shape: GeoJSON;
    level?: MapLevel;
}

/** Draws any number of GeoJSON features as one source. */
export function ShapeLayer({ shape, layers, level = 'lines', onPress }: ShapeLayerProps) {
    const source = useMemo(() => ({ type: 'geojson' as const, data: shape }), [shape]);
    return <MapSource source={source} layers={layers} level={level} onPress={onPress} />;
}
