import type { StyleSpecification } from '@maplibre/maplibre-react-native';

/** The stacking order of layers, from bottom to top. Markers are above all of them. */
const MAP_LEVELS = [
    'relief',
    'tiles',
    'scores',
    'mask',
    'selection',
    'areas',
    'flow',
    'lines',
    'cones',
    'points',
] as const;
export type MapLevel = (typeof MAP_LEVELS)[number];

export const BACKGROUND_LAYER_ID = 'background';

/** Returns the id of the hidden layer below which the layers of `level` are inserted. */
export function getAnchorLayerId(level: MapLevel): string {
    return `anchor-${level}`;
}

/**
 * Every map starts from this inline style and adds its tiles as one more source. MapLibre draws
 * nothing until its style has loaded, so a style URL would make the overlays wait for the network.
 */
export const ROOT_STYLE = {
    version: 8,
    sources: {},
    layers: [
        { id: BACKGROUND_LAYER_ID, type: 'background', paint: { 'background-opacity': 0 } },
        ...MAP_LEVELS.map((level) => ({
            id: getAnchorLayerId(level),
            type: 'background' as const,
            layout: { visibility: 'none' as const },
        })),
    ],
} satisfies StyleSpecification;
