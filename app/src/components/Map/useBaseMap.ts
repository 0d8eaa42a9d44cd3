import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useUserData } from '../../hooks/useUserData';
import { usePalette } from '../../theme';
import type { LayerStyle } from './types';

export type BaseMapName = 'topo' | 'satellite';

function readTileLayer(style: StyleSpecification) {
    const layer = style.layers.find((candidate) => candidate.type === 'raster');
    const source = layer && style.sources[layer.source];
    if (source?.type !== 'raster') return undefined;
    const layers: LayerStyle[] = [{ type: 'raster', paint: layer?.paint ?? {} }];
    return { source, layers };
}

/**
 * Returns the tile source and paint of one of the API's styles. The last copy is kept on the
 * device, so that stored tiles can be drawn without a connection.
 */
export function useBaseMap(name: BaseMapName) {
    const { scheme } = usePalette();
    const { callApi } = useUserData();
    const isOnline = useSyncStatus().connection === 'online';
    const [style, setStyle] = useStoredValue<StyleSpecification>(`map-style.${name}.${scheme}`);
    const path = `/map/styles/${name}${scheme === 'dark' ? '?theme=dark' : ''}`;

    const storeStyle = useEffectEvent(async (fetchedStyle: StyleSpecification) => {
        if (JSON.stringify(fetchedStyle) !== JSON.stringify(style)) await setStyle(fetchedStyle);
    });

    useEffect(() => {
        if (!isOnline) return undefined;
        let isCurrent = true;
        callApi<StyleSpecification>({ method: 'GET', path })
            .then(({ body }) => (isCurrent ? storeStyle(body) : undefined))
            // The stored style stays in use, and the next reconnection retries.
            .catch(() => undefined);
        return () => {
            isCurrent = false;
        };
    }, [callApi, path, isOnline]);

    return useMemo(() => style && readTileLayer(style), [style]);
}
