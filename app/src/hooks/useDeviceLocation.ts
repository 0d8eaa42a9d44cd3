import type { LatLon } from '@leeside/core/model';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import {
    getCurrentLocation,
    getLocationPermission,
    type LocationPermission,
    requestLocationPermission,
    watchLocation,
} from '../services/location.service';

export interface DeviceLocation {
    /** The latest position, updated while the screen has focus and permission is granted. */
    location: LatLon | null;
    /** When true, screens hide "my location". */
    isDenied: boolean;
    /** Prompts for permission if needed. Resolves to null when denied or when there is no fix. */
    requestLocation: () => Promise<LatLon | null>;
}

/** Tracks the device position. Only `requestLocation` prompts, so the question comes in context. */
export function useDeviceLocation(): DeviceLocation {
    const [permission, setPermission] = useState<LocationPermission>('undetermined');
    const [location, setLocation] = useState<LatLon | null>(null);

    useFocusEffect(
        useCallback(() => {
            const refreshPermission = () => void getLocationPermission().then(setPermission);
            refreshPermission();
            // The user can change the permission in system settings while the app is suspended.
            const subscription = AppState.addEventListener('change', refreshPermission);
            return () => subscription.remove();
        }, [])
    );

    useFocusEffect(
        useCallback(
            () => (permission === 'granted' ? watchLocation(setLocation) : undefined),
            [permission]
        )
    );

    const requestLocation = useCallback(async () => {
        const nextPermission = await requestLocationPermission();
        setPermission(nextPermission);
        const nextLocation = nextPermission === 'granted' ? await getCurrentLocation() : null;
        setLocation(nextLocation);
        return nextLocation;
    }, []);

    return {
        location: permission === 'granted' ? location : null,
        isDenied: permission === 'denied',
        requestLocation,
    };
}
