import { useMemo } from 'react';
import { MAP_COLORS } from '../../../theme/map-colors';
import { createFeatureCollection, type LayerStyle, ShapeLayer } from '../../Map';
import type { StandScent } from '../stand-scent';

const LAYERS: LayerStyle[] = [
    { type: 'fill', paint: { 'fill-color': MAP_COLORS.scentPlumeFill, 'fill-opacity': 0.4 } },
    {
        type: 'line',
        paint: { 'line-color': MAP_COLORS.lightCasing, 'line-width': 2, 'line-opacity': 0.7 },
    },
    {
        type: 'line',
        paint: { 'line-color': MAP_COLORS.scentPlume, 'line-width': 2, 'line-dasharray': [2, 1.5] },
    },
];

export function PlumeLayer({ scents }: { scents: StandScent[] }) {
    const shape = useMemo(
        () => createFeatureCollection(scents.map(({ plume }) => plume.polygon)),
        [scents]
    );
    return <ShapeLayer shape={shape} layers={LAYERS} level="areas" />;
}
