import type { MapItem } from '@leeside/core/map-import';
import { useMemo } from 'react';
import { MAP_COLORS } from '../../theme/map-colors';
import { createFeatureCollection, type LayerStyle, ShapeLayer } from '../Map';

function createLayers(color: string, width: number, opacity = 1): LayerStyle[] {
    const createLine = (lineColor: string, lineWidth: number): LayerStyle => ({
        type: 'line',
        paint: { 'line-color': lineColor, 'line-width': lineWidth, 'line-opacity': opacity },
    });
    return [
        createLine(MAP_COLORS.darkCasing, width + 2),
        createLine(color, width),
        {
            type: 'circle',
            filter: ['==', ['geometry-type'], 'Point'],
            paint: {
                'circle-color': color,
                'circle-radius': 2 * width,
                'circle-opacity': opacity,
                'circle-stroke-color': MAP_COLORS.darkCasing,
                'circle-stroke-width': 1,
                'circle-stroke-opacity': opacity,
            },
        },
    ];
}

const LAYERS = {
    faint: createLayers(MAP_COLORS.lightCasing, 0.75, 0.4),
    plain: createLayers(MAP_COLORS.lightCasing, 1.5),
    selected: createLayers(MAP_COLORS.selection, 4),
};

interface ItemLayerProps {
    /** Sent to the map whenever the array's identity changes. */
    items: readonly MapItem[];
    variant: keyof typeof LAYERS;
}

/** Draws items as the file has them, without the symbol of any kind. */
export function ItemLayer({ items, variant }: ItemLayerProps) {
    const shape = useMemo(
        () => createFeatureCollection(items.map(({ geometry }) => geometry)),
        [items]
    );
    return <ShapeLayer shape={shape} layers={LAYERS[variant]} level="areas" />;
}
