import type { LatLon } from '@leeside/core/model';
import * as Location from 'expo-location';

export type LocationPermission = `${Location.PermissionStatus}`;

const WATCH_OPTIONS = { accuracy: Location.Accuracy.High, distanceInterval: 5, timeInterval: 1000 };
/** expo-location has no timeout of its own, and a GPS fix can fail to arrive under canopy. */
const FIX_TIMEOUT_MS = 20_000;

/** Reads the permission without prompting. */
export async function getLocationPermission(): Promise<LocationPermission> {
    return (await Location.getForegroundPermissionsAsync()).status;
}

export async function requestLocationPermission(): Promise<LocationPermission> {
    return (await Location.requestForegroundPermissionsAsync()).status;
}

function toLatLon({ coords }: Location.LocationObject): LatLon {
    return { lat: coords.latitude, lon: coords.longitude };
}

/** Resolves to null when location services are off or no fix arrives within the timeout. */
export function getCurrentLocation(): Promise<LatLon | null> {
    return new Promise((resolve) => {
        const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
        void Location.getCurrentPositionAsync({ accuracy: WATCH_OPTIONS.accuracy })
            .then((position) => resolve(toLatLon(position)))
            .catch(() => resolve(null))
            .finally(() => clearTimeout(timer));
    });
}

/** Calls `onChange` as the device moves, and returns a function that stops the updates. */
export function watchLocation(onChange: (location: LatLon) => void): () => void {
    const subscription = Location.watchPositionAsync(
        { ...WATCH_OPTIONS, mayShowUserSettingsDialog: false },
        (position) => onChange(toLatLon(position))
        // The watch rejects while location services are off; the map then shows no position.
    ).catch(() => null);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
}
