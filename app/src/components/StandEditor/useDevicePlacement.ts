import { containsPoint } from '@leeside/core/geo';
import type { LatLon, Polygon } from '@leeside/core/model';
import { useRef, useState } from 'react';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';

/** On request, passes the device's location to `onPlace` if it lies inside `boundary`. */
export function useDevicePlacement(boundary: Polygon, onPlace: (location: LatLon) => void) {
    const { isDenied, requestLocation } = useDeviceLocation();
    const [isLocating, setIsLocating] = useState(false);
    const [error, setError] = useState<string>();
    const pendingRequest = useRef<Promise<LatLon | null> | null>(null);

    /** A fix can take many seconds under canopy, and must not undo a later tap on the map. */
    function cancelPlacement() {
        pendingRequest.current = null;
        setIsLocating(false);
        setError(undefined);
    }

    async function requestPlacement() {
        const request = requestLocation();
        pendingRequest.current = request;
        setIsLocating(true);
        const location = await request;
        if (pendingRequest.current !== request) return;

        cancelPlacement();
        if (!location) setError('Your location is not available. Tap the map instead.');
        else if (containsPoint(boundary, location)) onPlace(location);
        else setError('You are outside the boundary. Tap the map instead.');
    }

    return { isDenied, isLocating, error, requestPlacement, cancelPlacement };
}
