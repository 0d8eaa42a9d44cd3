import type { Bounds } from '@leeside/core/geo';
import { useMemo } from 'react';
import type { MapLevel } from './levels';
import { MapSource } from './MapSource';
import type { LayerStyle, MapSourceProps } from './types';

const LAYERS: LayerStyle[] = [{ type: 'raster', paint: { 'raster-fade-duration': 0 } }];

interface ImageLayerProps {
    /** From `usePngUri`. Nothing is drawn while it is null. */
    uri: string | null;
    /** The outer edges of the image. */
    bounds: Bounds;
    level: MapLevel;
}

export function ImageLayer({ uri, bounds: { west, south, east, north }, level }: ImageLayerProps) {
    const source = useMemo((): MapSourceProps['source'] | null => {
        if (!uri) return null;
        return {
            type: 'image',
            url: uri,
            coordinates: [
                [west, north],
                [east, north],
                [east, south],
                [west, south],
            ],
        };
    }, [uri, west, south, east, north]);
    return source && <MapSource source={source} layers={LAYERS} level={level} />;
}
