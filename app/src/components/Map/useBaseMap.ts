import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { useMemo } from 'react';
import { useStoredValue } from '../../hooks/useStoredValue';
import { findRasterLayer, getStyleKey } from '../../services/tiles/map-style';
import { usePalette } from '../../theme';
import type { LayerStyle } from './types';
import { useBaseMapChoice } from './useBaseMapChoice';

/** Returns the tile source and paint of the chosen base map, from the style stored by OfflineMaps. */
export function useBaseMap() {
    const { scheme } = usePalette();
    const { baseMap } = useBaseMapChoice();
    const [style] = useStoredValue<StyleSpecification>(getStyleKey(baseMap, scheme));
    return useMemo(() => {
        const raster = findRasterLayer(style);
        if (!raster) return undefined;
        const layers: LayerStyle[] = [{ type: 'raster', paint: raster.layer.paint ?? {} }];
        return { source: raster.source, layers };
    }, [style]);
}
