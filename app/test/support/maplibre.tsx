/**
 * Stands in for @maplibre/maplibre-react-native. Each component renders a View that keeps its
 * props, so that tests can read what the map was given and fire its events.
 */
import { type PropsWithChildren, type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';

export { OfflineManager, TransformRequestManager } from './offline-manager';

export const setCameraStop = jest.fn(() => Promise.resolve());
export const getViewState = jest.fn();
export const refreshAnnotation = jest.fn();

function createComponent(testID: string, methods: object = {}) {
    return function MapComponent({ ref, ...props }: PropsWithChildren<{ ref?: Ref<object> }>) {
        useImperativeHandle(ref, () => methods);
        return <View testID={testID} {...props} />;
    };
}

const NativeMap = createComponent('map', { getViewState });
export { NativeMap as Map };
export const Camera = createComponent('map-camera', { setStop: setCameraStop });
export const GeoJSONSource = createComponent('map-geojson-source');
export const ImageSource = createComponent('map-image-source');
export const RasterSource = createComponent('map-raster-source');
export const Layer = createComponent('map-layer');
export const Marker = createComponent('map-marker');
export const ViewAnnotation = createComponent('map-marker', { refresh: refreshAnnotation });
