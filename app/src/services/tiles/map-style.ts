import { isProActive } from '@leeside/core/limits';
import type { User } from '@leeside/core/model';
import type { StyleSpecification } from '@maplibre/maplibre-react-native';

export type BaseMapName = 'topo' | 'satellite';

export const MAP_THEMES = ['light', 'dark'] as const;
export type MapTheme = (typeof MAP_THEMES)[number];

/** Lists the base maps that the plan of `user` includes. */
export function listBaseMaps(user: User, nowMs: number): BaseMapName[] {
    return isProActive(user, nowMs) ? ['topo', 'satellite'] : ['topo'];
}

export function getStylePath(baseMap: BaseMapName, theme: MapTheme): string {
    return `/map/styles/${baseMap}?theme=${theme}`;
}

/** Returns the key of the stored value that holds the last copy of a style. */
export function getStyleKey(baseMap: BaseMapName, theme: MapTheme): string {
    return `map-style.${baseMap}.${theme}`;
}

/** Returns the first raster layer of `style` with its source, or undefined if it has none. */
export function findRasterLayer(style: StyleSpecification | undefined) {
    const layer = style?.layers.find((candidate) => candidate.type === 'raster');
    const source = layer && style?.sources[layer.source];
    return layer && source?.type === 'raster' ? { layer, source } : undefined;
}
