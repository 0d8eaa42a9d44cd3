import type { FeatureKind } from '@leeside/core/model';
import { FEATURE_COLORS, MAP_COLORS } from '../../theme/map-colors';
import type { LayerStyle } from '../Map';

interface Stroke {
    color: string;
    width: number;
    /** The lengths of a dash and of a gap, in points. A dash of length 0 is a round dot. */
    dash?: [number, number];
}

interface FeatureSymbol {
    fillOpacity?: number;
    /** From bottom to top. */
    strokes: Stroke[];
}

const CASING = MAP_COLORS.darkCasing;

/** Each kind has its own line pattern, so that it can be told apart without color. */
export const FEATURE_SYMBOLS: Record<FeatureKind, FeatureSymbol> = {
    // Dashed, as on a topo sheet.
    trail: {
        strokes: [
            { color: FEATURE_COLORS.trail, width: 4 },
            { color: MAP_COLORS.featureInk, width: 2, dash: [6, 3] },
        ],
    },
    // Solid.
    food: {
        fillOpacity: 0.3,
        strokes: [
            { color: CASING, width: 4 },
            { color: FEATURE_COLORS.food, width: 2.5 },
        ],
    },
    // Dotted.
    bedding: {
        fillOpacity: 0.3,
        strokes: [
            { color: FEATURE_COLORS.bedding, width: 4.5 },
            { color: MAP_COLORS.featureInk, width: 3, dash: [0, 6] },
        ],
    },
    // Ticked, like a fence.
    sanctuary: {
        fillOpacity: 0.25,
        strokes: [
            { color: MAP_COLORS.sanctuaryFence, width: 10, dash: [2, 6] },
            { color: MAP_COLORS.sanctuaryFence, width: 3.5 },
            { color: FEATURE_COLORS.sanctuary, width: 1.5 },
        ],
    },
    // Paved: a nearly opaque fill inside a hairline.
    parking: { fillOpacity: 0.8, strokes: [{ color: CASING, width: 1.5 }] },
};

export function getLineCap({ dash }: Stroke): 'butt' | 'round' {
    return dash && dash[0] > 0 ? 'butt' : 'round';
}

function createLineLayer(stroke: Stroke): LayerStyle {
    const { color, width, dash } = stroke;
    return {
        type: 'line',
        layout: { 'line-join': 'round', 'line-cap': getLineCap(stroke) },
        paint: {
            'line-color': color,
            'line-width': width,
            // MapLibre measures dashes in line widths.
            ...(dash && { 'line-dasharray': dash.map((length) => length / width) }),
        },
    };
}

export function createFeatureLayers(kind: FeatureKind): LayerStyle[] {
    const { fillOpacity, strokes } = FEATURE_SYMBOLS[kind];
    const lineLayers = strokes.map(createLineLayer);
    if (fillOpacity === undefined) return lineLayers;
    const fillPaint = { 'fill-color': FEATURE_COLORS[kind], 'fill-opacity': fillOpacity };
    return [{ type: 'fill', paint: fillPaint }, ...lineLayers];
}
