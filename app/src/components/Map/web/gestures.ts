import type { LatLon } from '@leeside/core/model';
import type { LngLat, MapMouseEvent } from 'maplibre-gl';
import type { WebMap } from './WebMapContext';

const LONG_PRESS_DELAY_MS = 500;
/** How far a pointer can drift, in points, and still count as a press. */
export const PRESS_TOLERANCE = 8;
/** Half of the 44-point hitbox that the native map uses for features. */
const HIT_RADIUS = 22;

interface PressListeners {
    /** Returns whether it handled the long press, in which case the release is not a press. */
    onLongPress: (location: LatLon) => boolean;
    onPress: (location: LatLon) => void;
}

export function fromLngLat({ lat, lng }: LngLat): LatLon {
    return { lat, lon: lng };
}

/** Calls the handler of the topmost pressable feature, and returns whether there was one. */
function pressFeature({ map, pressHandlers }: WebMap, { point }: MapMouseEvent): boolean {
    if (pressHandlers.size === 0) return false;
    const feature = map
        .queryRenderedFeatures(
            [
                [point.x - HIT_RADIUS, point.y - HIT_RADIUS],
                [point.x + HIT_RADIUS, point.y + HIT_RADIUS],
            ],
            { layers: [...pressHandlers.keys()] }
        )
        .at(0);
    if (feature) pressHandlers.get(feature.layer.id)?.(feature.properties);
    return feature !== undefined;
}

/** Adds press and long-press detection for touch and mouse, and returns its cleanup function. */
export function addPressListeners(webMap: WebMap, listeners: PressListeners): () => void {
    const { map } = webMap;
    const canvas = map.getCanvas();
    let timerId: number | undefined;
    let start = { x: 0, y: 0 };
    let wasLongPress = false;

    const cancelLongPress = () => window.clearTimeout(timerId);

    canvas.addEventListener('pointerdown', (event) => {
        cancelLongPress();
        wasLongPress = false;
        if (!event.isPrimary || event.button !== 0) return;
        start = { x: event.offsetX, y: event.offsetY };
        timerId = window.setTimeout(() => {
            wasLongPress = listeners.onLongPress(fromLngLat(map.unproject([start.x, start.y])));
        }, LONG_PRESS_DELAY_MS);
    });
    canvas.addEventListener('pointermove', (event) => {
        const drift = Math.hypot(event.offsetX - start.x, event.offsetY - start.y);
        if (drift > PRESS_TOLERANCE) cancelLongPress();
    });
    for (const eventName of ['pointerup', 'pointercancel', 'pointerleave']) {
        canvas.addEventListener(eventName, cancelLongPress);
    }
    // Lifting the finger would otherwise click whatever the long press opened under it.
    canvas.addEventListener('touchend', (event) => {
        if (wasLongPress && event.cancelable) event.preventDefault();
    });
    canvas.addEventListener('contextmenu', (event) => event.preventDefault());

    map.on('click', (event) => {
        const isOnMarker = event.originalEvent.target !== canvas;
        if (wasLongPress || isOnMarker || pressFeature(webMap, event)) return;
        listeners.onPress(fromLngLat(event.lngLat));
    });

    return cancelLongPress;
}
