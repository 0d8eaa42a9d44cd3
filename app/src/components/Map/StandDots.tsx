import { toPosition } from '@leeside/core/geo';
import type { Stand } from '@leeside/core/model';
import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';
import { MAP_COLORS } from '../../theme/map-colors';
import { ShapeLayer } from './ShapeLayer';
import type { LayerStyle } from './types';

const LAYERS: LayerStyle[] = [
    {
        type: 'circle',
        paint: {
            'circle-radius': ['interpolate', ['linear'], ['zoom'], 11, 3.5, 14, 7],
            'circle-color': MAP_COLORS.stand,
            'circle-stroke-width': 1.5,
            'circle-stroke-color': MAP_COLORS.lightCasing,
        },
    },
];

interface StandDotsProps {
    stands: readonly Pick<Stand, 'id' | 'lat' | 'lon'>[];
    onPress?: (standId: string) => void;
}

/** Draws any number of stands as dots, from one source. */
export function StandDots({ stands, onPress }: StandDotsProps) {
    const shape = useMemo(
        (): FeatureCollection => ({
            type: 'FeatureCollection',
            features: stands.map((stand) => ({
                type: 'Feature',
                properties: { standId: stand.id },
                geometry: { type: 'Point', coordinates: toPosition(stand) },
            })),
        }),
        [stands]
    );
    const handlePress = useMemo(
        () => onPress && (({ standId }: Record<string, unknown>) => onPress(String(standId))),
        [onPress]
    );
    return <ShapeLayer shape={shape} layers={LAYERS} level="points" onPress={handlePress} />;
}
