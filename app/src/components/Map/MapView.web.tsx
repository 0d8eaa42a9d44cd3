import 'maplibre-gl/dist/maplibre-gl.css';
import { toPosition } from '@leeside/core/geo';
import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { CAMERA_DURATION_MS, MAX_ZOOM, MIN_ZOOM, toBoundsArray } from './camera';
import { BACKGROUND_LAYER_ID, ROOT_STYLE } from './levels';
import type { LatLon } from '@leeside/core/model';
import type { MapViewProps } from './types';
import { addPressListeners, PRESS_TOLERANCE } from './web/gestures';
import { redirectTileRequest } from './web/stored-tiles';
import { type WebMap, WebMapContext } from './web/WebMapContext';

// scripts/copy-map-worker.mjs puts this file in the public directory.
setWorkerUrl('/maplibre-gl-worker.mjs');

const CONTAINER_STYLE = { flex: 1 };

function fitCanvasToContainer(map: MapLibreMap): void {
    const { clientWidth, clientHeight } = map.getContainer();
    const canvas = map.getCanvas();
    if (clientWidth !== canvas.clientWidth || clientHeight !== canvas.clientHeight) map.resize();
}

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
    const containerRef = useRef<HTMLDivElement>(null);
    const mapRef = useRef<MapLibreMap>(null);
    const [initialCamera] = useState({
        bounds: toBoundsArray(initialBounds),
        fitBoundsOptions: { padding: fitPadding, duration: 0 },
    });
    const [loadedMap, setLoadedMap] = useState<WebMap | null>(null);

    useImperativeHandle(ref, () => ({
        fitBounds(bounds, durationMs = CAMERA_DURATION_MS) {
            // A map that was just uncovered has not yet observed its new size.
            mapRef.current?.resize().fitBounds(toBoundsArray(bounds), {
                padding: fitPadding,
                duration: durationMs,
            });
        },
        flyTo(location, zoom) {
            const { top, right, bottom, left } = fitPadding;
            mapRef.current?.flyTo({
                center: toPosition(location),
                zoom: zoom ?? mapRef.current.getZoom(),
                offset: [(left - right) / 2, (top - bottom) / 2],
                duration: CAMERA_DURATION_MS,
            });
        },
    }));

    const handlePress = useEffectEvent((location: LatLon) => onPress?.(location));
    const handleLongPress = useEffectEvent((location: LatLon) => {
        onLongPress?.(location);
        return onLongPress !== undefined;
    });
    const reportViewport = useEffectEvent((map: MapLibreMap) => {
        const [[west, south], [east, north]] = map.getBounds().toArray();
        onViewportChange?.({ bounds: { west, south, east, north }, zoom: map.getZoom() });
    });

    useEffect(() => {
        if (!containerRef.current) return undefined;
        // A covered screen has no size, so its camera is fitted when it is first shown.
        const isCovered = containerRef.current.clientWidth === 0;
        const map = new MapLibreMap({
            ...(!isCovered && initialCamera),
            container: containerRef.current,
            style: ROOT_STYLE,
            minZoom: MIN_ZOOM,
            maxZoom: MAX_ZOOM,
            maxPitch: 0,
            dragRotate: false,
            touchPitch: false,
            renderWorldCopies: false,
            attributionControl: false,
            trackResize: false,
            clickTolerance: PRESS_TOLERANCE,
            transformRequest: redirectTileRequest,
        });
        if (isCovered) {
            const { bounds, fitBoundsOptions } = initialCamera;
            void map.once('resize', () => map.fitBounds(bounds, fitBoundsOptions));
        }
        map.touchZoomRotate.disableRotation();
        map.keyboard.disableRotation();
        mapRef.current = map;

        const webMap: WebMap = { map, pressHandlers: new Map(), isRemoved: false };
        const removePressListeners = addPressListeners(webMap, {
            onPress: (location) => handlePress(location),
            onLongPress: (location) => handleLongPress(location),
        });
        // `trackResize` would redraw the map at a default size whenever it is covered.
        const resizeObserver = new ResizeObserver(() => fitCanvasToContainer(map));
        resizeObserver.observe(containerRef.current);
        map.on('moveend', () => reportViewport(map));
        map.on('style.load', () => {
            setLoadedMap(webMap);
            reportViewport(map);
        });
        map.on('error', (event) => {
            // A tile that cannot be fetched is normal without a signal.
            if (!('tile' in event)) console.error(event.error);
        });

        return () => {
            removePressListeners();
            resizeObserver.disconnect();
            webMap.isRemoved = true;
            mapRef.current = null;
            map.remove();
        };
    }, [initialCamera]);

    useEffect(() => {
        if (!loadedMap || loadedMap.isRemoved) return;
        loadedMap.map.setPaintProperty(BACKGROUND_LAYER_ID, 'background-color', backgroundColor);
        loadedMap.map.setPaintProperty(BACKGROUND_LAYER_ID, 'background-opacity', 1);
    }, [loadedMap, backgroundColor]);

    return (
        <>
            <div ref={containerRef} style={CONTAINER_STYLE} />
            {loadedMap && <WebMapContext value={loadedMap}>{children}</WebMapContext>}
        </>
    );
}
