import { toPosition } from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';
import { useMemo } from 'react';
import { MAP_COLORS } from '../../theme/map-colors';
import { ShapeLayer } from './ShapeLayer';
import type { LayerStyle } from './types';

const LAYERS: LayerStyle[] = [
    {
        type: 'circle',
        paint: {
            'circle-radius': 18,
            'circle-color': MAP_COLORS.deviceLocation,
            'circle-opacity': 0.2,
        },
    },
    {
        type: 'circle',
        paint: {
            'circle-radius': 7,
            'circle-color': MAP_COLORS.deviceLocation,
            'circle-stroke-width': 3,
            'circle-stroke-color': MAP_COLORS.lightCasing,
        },
    },
];

export function DeviceLocationLayer({ location }: { location: LatLon }) {
    const shape = useMemo(
        () => ({ type: 'Point' as const, coordinates: toPosition(location) }),
        [location]
    );
    return <ShapeLayer shape={shape} layers={LAYERS} level="points" />;
}
