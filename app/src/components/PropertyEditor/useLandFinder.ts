import type { LatLon } from '@leeside/core/model';
import { type RefObject, useState } from 'react';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import type { MapHandle } from '../Map';

/** Fits about a square mile with room around it on a phone. */
const LAND_ZOOM = 13;

/** Moves the map to the user's land, from the device location or from typed coordinates. */
export function useLandFinder(mapRef: RefObject<MapHandle | null>) {
    const { location, isDenied, requestLocation } = useDeviceLocation();
    const [status, setStatus] = useState<'idle' | 'locating' | 'failed'>('idle');

    function showLocation(target: LatLon) {
        setStatus('idle');
        mapRef.current?.flyTo(target, LAND_ZOOM);
    }

    async function showDeviceLocation() {
        setStatus('locating');
        const deviceLocation = await requestLocation();
        if (deviceLocation) showLocation(deviceLocation);
        else setStatus('failed');
    }

    return { deviceLocation: location, isDenied, status, showLocation, showDeviceLocation };
}
