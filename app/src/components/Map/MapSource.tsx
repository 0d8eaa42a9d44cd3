import { GeoJSONSource, ImageSource, Layer, RasterSource } from '@maplibre/maplibre-react-native';
import { memo } from 'react';
import { getAnchorLayerId } from './levels';
import type { MapSourceProps } from './types';

/** Memoized because `GeoJSONSource` serializes its data on every render. */
export const MapSource = memo(function MapSource({
    source,
    layers,
    level,
    onPress,
}: MapSourceProps) {
    // A native layer keeps a style property that is omitted later, so it has to be replaced.
    const layersKey = layers
        .map(({ type, paint, layout }) => [type, ...Object.keys({ ...paint, ...layout })])
        .join();
    const children = layers.map((layer, index) => (
        <Layer key={`${index}-${layersKey}`} {...layer} beforeId={getAnchorLayerId(level)} />
    ));

    switch (source.type) {
        case 'geojson':
            return (
                <GeoJSONSource
                    data={source.data}
                    onPress={
                        onPress &&
                        ((event) => {
                            event.stopPropagation();
                            onPress(event.nativeEvent.features[0].properties ?? {});
                        })
                    }
                >
                    {children}
                </GeoJSONSource>
            );
        case 'image':
            return (
                <ImageSource url={source.url} coordinates={source.coordinates}>
                    {children}
                </ImageSource>
            );
        case 'raster':
            return (
                <RasterSource
                    tiles={source.tiles}
                    tileSize={source.tileSize}
                    minzoom={source.minzoom}
                    maxzoom={source.maxzoom}
                >
                    {children}
                </RasterSource>
            );
    }
});
