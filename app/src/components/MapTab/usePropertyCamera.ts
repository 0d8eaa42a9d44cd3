import { type Bounds, getBounds } from '@leeside/core/geo';
import type { Polygon } from '@leeside/core/model';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { MapHandle, MapViewport } from '../Map';

/** Below this share of the view's width and height, the property is too small to read. */
const MIN_FRAMED_FRACTION = 0.25;
/** The camera's margin absorbs this much growth of the card, in points. */
const CARD_GROWTH_TOLERANCE = 8;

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

type PropertyCamera = ReturnType<typeof usePropertyCamera>;

/**
 * Fits the property again, without animation, when `coveredHeight` grows over it. It leaves the
 * camera alone while a shape is selected, and once the user has moved away from the whole property.
 */
export function useCardClearance(
    camera: Pick<PropertyCamera, 'mapRef' | 'bounds' | 'isPropertyFramed'>,
    coveredHeight: number,
    hasSelection: boolean
): void {
    const clearedHeightRef = useRef(coveredHeight);
    const handleHeightChange = useEffectEvent((height: number) => {
        if (hasSelection || height <= clearedHeightRef.current + CARD_GROWTH_TOLERANCE) return;
        clearedHeightRef.current = height;
        if (camera.isPropertyFramed) camera.mapRef.current?.fitBounds(camera.bounds, 0);
    });
    useEffect(() => handleHeightChange(coveredHeight), [coveredHeight]);
}
