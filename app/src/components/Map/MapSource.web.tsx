import type { GeoJSONSource, ImageSource } from 'maplibre-gl';
import { useEffect, useEffectEvent, useId, useRef } from 'react';
import { getAnchorLayerId } from './levels';
import type { MapSourceProps } from './types';
import { useWebMap } from './web/WebMapContext';

export function MapSource({ source, layers, level, onPress }: MapSourceProps) {
    const webMap = useWebMap();
    const { map, pressHandlers } = webMap;
    const sourceId = useId();
    const appliedSourceRef = useRef(source);
    // Compared by value, so that a caller's inline array does not rebuild the layers.
    const layersKey = JSON.stringify(layers);
    const isPressable = onPress !== undefined;

    const getCurrentProps = useEffectEvent(() => ({ source, layers, onPress }));

    useEffect(() => {
        if (webMap.isRemoved) return undefined;
        const current = getCurrentProps();
        map.addSource(sourceId, current.source);
        appliedSourceRef.current = current.source;
        const layerIds = current.layers.map((layer, index) => {
            const id = `${sourceId}-${index}`;
            map.addLayer({ ...layer, id, source: sourceId }, getAnchorLayerId(level));
            if (isPressable) {
                pressHandlers.set(id, (properties) => getCurrentProps().onPress?.(properties));
            }
            return id;
        });

        return () => {
            if (webMap.isRemoved) return;
            for (const id of layerIds) {
                pressHandlers.delete(id);
                map.removeLayer(id);
            }
            map.removeSource(sourceId);
        };
    }, [webMap, map, pressHandlers, sourceId, layersKey, level, isPressable]);

    useEffect(() => {
        if (webMap.isRemoved || appliedSourceRef.current === source) return;
        appliedSourceRef.current = source;
        if (source.type === 'geojson') {
            void map.getSource<GeoJSONSource>(sourceId)?.setData(source.data);
        } else if (source.type === 'image') {
            map.getSource<ImageSource>(sourceId)?.updateImage(source);
        }
    }, [webMap, map, sourceId, source]);

    return null;
}
