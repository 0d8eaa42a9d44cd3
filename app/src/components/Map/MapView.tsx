import { toLatLon, toPosition } from '@leeside/core/geo';
import {
    Camera,
    type CameraRef,
    type CameraStop,
    Layer,
    Map as NativeMap,
    type MapRef,
    type ViewState,
} from '@maplibre/maplibre-react-native';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { CAMERA_DURATION_MS, MAX_ZOOM, MIN_ZOOM, toBoundsArray } from './camera';
import { BACKGROUND_LAYER_ID, ROOT_STYLE } from './levels';
import type { MapViewProps } from './types';

export function MapView({
    initialBounds,
    fitPadding,
    backgroundColor,
    onPress,
    onLongPress,
    onViewportChange,
    ref,
    children,
}: MapViewProps) {
    const mapRef = useRef<MapRef>(null);
    const cameraRef = useRef<CameraRef>(null);
    const [initialViewState] = useState({
        bounds: toBoundsArray(initialBounds),
        padding: fitPadding,
    });
    const [isLoaded, setIsLoaded] = useState(false);
    // Camera methods throw until the native view exists, so a requested stop waits in state.
    const [cameraStop, setCameraStop] = useState<CameraStop | null>(null);

    useImperativeHandle(ref, () => ({
        fitBounds: (bounds, duration = CAMERA_DURATION_MS) =>
            setCameraStop({ bounds: toBoundsArray(bounds), padding: fitPadding, duration }),
        flyTo: (location, zoom) =>
            setCameraStop({
                center: toPosition(location),
                zoom,
                padding: fitPadding,
                duration: CAMERA_DURATION_MS,
            }),
    }));

    useEffect(() => {
        if (!isLoaded || !cameraStop) return;
        void cameraRef.current?.setStop({ ...cameraStop, easing: 'fly' });
    }, [isLoaded, cameraStop]);

    /** Android omits these fields when it cannot compute the visible region. */
    function reportViewport({ bounds, zoom }: Partial<ViewState>) {
        if (!bounds || zoom === undefined) return;
        const [west, south, east, north] = bounds;
        onViewportChange?.({ bounds: { west, south, east, north }, zoom });
    }

    function handleStyleLoad() {
        setIsLoaded(true);
        void mapRef.current?.getViewState().then(reportViewport);
    }

    return (
        <NativeMap
            ref={mapRef}
            mapStyle={ROOT_STYLE}
            // A SurfaceView ignores rounded corners and screen transitions.
            androidView="texture"
            touchRotate={false}
            touchPitch={false}
            compass={false}
            logo={false}
            attribution={false}
            onPress={(event) => onPress?.(toLatLon(event.nativeEvent.lngLat))}
            onLongPress={(event) => onLongPress?.(toLatLon(event.nativeEvent.lngLat))}
            onRegionDidChange={(event) => reportViewport(event.nativeEvent)}
            onDidFinishLoadingStyle={handleStyleLoad}
        >
            <Camera
                ref={cameraRef}
                initialViewState={initialViewState}
                minZoom={MIN_ZOOM}
                maxZoom={MAX_ZOOM}
            />
            <Layer
                id={BACKGROUND_LAYER_ID}
                type="background"
                paint={{ 'background-color': backgroundColor, 'background-opacity': 1 }}
            />
            {children}
        </NativeMap>
    );
}
