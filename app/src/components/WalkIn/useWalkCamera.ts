import { expandBounds, getBounds, getDistanceM } from '@leeside/core/geo';
import type { Position } from '@leeside/core/model';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { MapHandle, MapViewport } from '../Map';

/** Leaves room for the names under the pins, and shows the ground that the route goes around. */
const MARGIN_SHARE = 0.1;
const MIN_MARGIN_M = 50;

/** Frames `positions` again whenever their extent, or the height that the card covers, changes. */
export function useWalkCamera(positions: Position[], coveredHeight: number) {
    const mapRef = useRef<MapHandle>(null);
    const [viewport, setViewport] = useState<MapViewport | null>(null);
    const isFocused = useIsFocused();
    const { west, south, east, north } = getBounds(positions);
    const bounds = useMemo(() => {
        const diagonalM = getDistanceM({ lat: south, lon: west }, { lat: north, lon: east });
        const marginM = Math.max(MIN_MARGIN_M, MARGIN_SHARE * diagonalM);
        return expandBounds({ west, south, east, north }, marginM);
    }, [west, south, east, north]);

    // A covered map has no size to fit to, so this waits for the screen to have focus.
    useEffect(() => {
        if (isFocused) mapRef.current?.fitBounds(bounds);
    }, [bounds, coveredHeight, isFocused]);

    return { mapRef, bounds, viewport, setViewport };
}
