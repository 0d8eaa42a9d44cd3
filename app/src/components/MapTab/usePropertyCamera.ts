import { type Bounds, getBounds } from '@leeside/core/geo';
import type { Polygon } from '@leeside/core/model';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import type { MapHandle, MapViewport } from '../Map';

/** Below this share of the view's width and height, the property is too small to read. */
const MIN_FRAMED_FRACTION = 0.25;

function isFramed(bounds: Bounds, view: Bounds): boolean {
    const isInside =
        bounds.west >= view.west &&
        bounds.east <= view.east &&
        bounds.south >= view.south &&
        bounds.north <= view.north;
    const fraction = Math.max(
        (bounds.east - bounds.west) / (view.east - view.west),
        (bounds.north - bounds.south) / (view.north - view.south)
    );
    return isInside && fraction >= MIN_FRAMED_FRACTION;
}

/** Tracks the map's viewport, and fits the camera again when the boundary's extent changes. */
export function usePropertyCamera(boundary: Polygon) {
    const mapRef = useRef<MapHandle>(null);
    const [viewport, setViewport] = useState<MapViewport | null>(null);
    // By value, because every sync delivers a new `boundary` object.
    const { west, south, east, north } = getBounds(boundary.coordinates[0]);
    const bounds = useMemo(() => ({ west, south, east, north }), [west, south, east, north]);
    const fittedBoundsRef = useRef(bounds);

    // A covered map has no size to fit to, so this waits for the editor to close.
    useFocusEffect(
        useCallback(() => {
            if (fittedBoundsRef.current !== bounds) mapRef.current?.fitBounds(bounds);
            fittedBoundsRef.current = bounds;
        }, [bounds])
    );

    const isPropertyFramed = viewport === null || isFramed(bounds, viewport.bounds);
    return { mapRef, bounds, viewport, setViewport, isPropertyFramed };
}
