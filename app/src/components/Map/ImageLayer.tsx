import type { Bounds } from '@leeside/core/geo';
import { useMemo } from 'react';
import type { MapLevel } from './levels';
import { MapSource } from './MapSource';
import type { LayerStyle, MapSourceProps } from './types';
import { usePngUri } from './usePngUri';

const LAYERS: LayerStyle[] = [{ type: 'raster', paint: { 'raster-fade-duration': 0 } }];

interface ImageLayerProps {
    png: Uint8Array;
    /** The outer edges of the image. */
    bounds: Bounds;
    level: MapLevel;
}

export function ImageLayer({ png, bounds: { west, south, east, north }, level }: ImageLayerProps) {
    const url = usePngUri(png);
    const source = useMemo((): MapSourceProps['source'] | null => {
        if (!url) return null;
        return {
            type: 'image',
            url,
            coordinates: [
                [west, north],
                [east, north],
                [east, south],
                [west, south],
            ],
        };
    }, [url, west, south, east, north]);
    return source && <MapSource source={source} layers={LAYERS} level={level} />;
}
