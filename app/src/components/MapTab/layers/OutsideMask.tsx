import { createPolygon } from '@leeside/core/geo';
import type { Polygon } from '@leeside/core/model';
import { useMemo } from 'react';
import { usePalette } from '../../../theme';
import { type LayerStyle, ShapeLayer } from '../../Map';

const WORLD = createPolygon([
    [-180, -85],
    [180, -85],
    [180, 85],
    [-180, 85],
]);

/** Fades the ground beyond the boundary, so that the property stands out. */
export function OutsideMask({ boundary }: { boundary: Polygon }) {
    const { page } = usePalette();
    const shape = useMemo(
        () => ({ ...WORLD, coordinates: [...WORLD.coordinates, ...boundary.coordinates] }),
        [boundary]
    );
    const layers = useMemo(
        (): LayerStyle[] => [{ type: 'fill', paint: { 'fill-color': page, 'fill-opacity': 0.45 } }],
        [page]
    );
    return <ShapeLayer shape={shape} layers={layers} level="mask" />;
}
