import { getBearingDifference, toPosition } from '@leeside/core/geo';
import type { Stand } from '@leeside/core/model';
import type { FeatureCollection } from 'geojson';
import { useCallback, useMemo } from 'react';
import { MAP_COLORS } from '../../../theme/map-colors';
import { type LayerStyle, ShapeLayer, StandMarker } from '../../Map';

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

interface StandLayerProps {
    /** Each is drawn as a dot, all from one source. */
    stands: readonly Stand[];
    /** These also get a pin with their name. */
    pinnedStands: readonly Stand[];
    /** Names go on the upwind side, clear of the scent cones. */
    windFromDeg: number | null;
    onPress: (standId: string) => void;
}

export function StandLayer({ stands, pinnedStands, windFromDeg, onPress }: StandLayerProps) {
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
    const handleDotPress = useCallback(
        ({ standId }: Record<string, unknown>) => onPress(String(standId)),
        [onPress]
    );

    const isNortherly = windFromDeg !== null && getBearingDifference(windFromDeg, 0) < 90;

    return (
        <>
            <ShapeLayer shape={shape} layers={LAYERS} level="points" onPress={handleDotPress} />
            {pinnedStands.map((stand) => (
                <StandMarker
                    key={stand.id}
                    location={stand}
                    name={stand.name}
                    namePosition={isNortherly ? 'above' : 'below'}
                    onPress={() => onPress(stand.id)}
                />
            ))}
        </>
    );
}
