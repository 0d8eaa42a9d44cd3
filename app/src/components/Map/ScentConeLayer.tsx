import { createScentCone } from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';
import { useMemo } from 'react';
import { MAP_COLORS } from '../../theme/map-colors';
import { createFeatureCollection } from './geojson';
import { ShapeLayer } from './ShapeLayer';
import type { LayerStyle } from './types';

/** Farther out, a cone is so small that its outline would fill it. */
const MIN_OUTLINE_ZOOM = 12;

const LAYERS: LayerStyle[] = [
    {
        type: 'fill',
        paint: {
            'fill-color': MAP_COLORS.scentCone,
            'fill-opacity': ['step', ['zoom'], 0.55, MIN_OUTLINE_ZOOM, 0.3],
        },
    },
    {
        type: 'line',
        minzoom: MIN_OUTLINE_ZOOM,
        layout: { 'line-join': 'round' },
        paint: { 'line-color': MAP_COLORS.lightCasing, 'line-width': 3.5, 'line-opacity': 0.7 },
    },
    {
        type: 'line',
        minzoom: MIN_OUTLINE_ZOOM,
        layout: { 'line-join': 'round' },
        paint: { 'line-color': MAP_COLORS.scentCone, 'line-width': 2 },
    },
];

interface ScentConeLayerProps {
    origins: readonly LatLon[];
    /** No cone is drawn when the wind is unknown. */
    windFromDeg: number | null;
}

export function ScentConeLayer({ origins, windFromDeg }: ScentConeLayerProps) {
    const shape = useMemo(() => {
        const cones =
            windFromDeg === null
                ? []
                : origins.map((origin) => createScentCone(origin, windFromDeg));
        return createFeatureCollection(cones);
    }, [origins, windFromDeg]);
    return <ShapeLayer shape={shape} layers={LAYERS} level="cones" />;
}
