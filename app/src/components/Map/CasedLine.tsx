import type { GeoJSON } from 'geojson';
import { useMemo } from 'react';
import { MAP_COLORS } from '../../theme/map-colors';
import type { MapLevel } from './levels';
import { ShapeLayer } from './ShapeLayer';
import type { LayerStyle, MapSourceProps } from './types';

const CASING_WIDTH = 1;
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

interface CasedLineProps extends Pick<MapSourceProps, 'onPress'> {
    /** Lines, or polygons to outline. */
    shape: GeoJSON;
    color: string;
    casingColor?: string;
    width?: number;
    isDashed?: boolean;
    level?: MapLevel;
}

export function CasedLine({
    color,
    casingColor = MAP_COLORS.darkCasing,
    width = 4,
    isDashed = false,
    ...shapeProps
}: CasedLineProps) {
    const layers = useMemo(
        (): LayerStyle[] => [
            {
                type: 'line',
                layout: ROUND_LINE,
                paint: { 'line-color': casingColor, 'line-width': width + 2 * CASING_WIDTH },
            },
            {
                type: 'line',
                layout: ROUND_LINE,
                paint: {
                    'line-color': color,
                    'line-width': width,
                    ...(isDashed && { 'line-dasharray': [1.5, 2] }),
                },
            },
        ],
        [color, casingColor, width, isDashed]
    );
    return <ShapeLayer {...shapeProps} layers={layers} />;
}
