import type { LatLon } from '@leeside/core/model';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

export type LocationPermission = `${Location.PermissionStatus}`;

const WATCH_OPTIONS = { accuracy: Location.Accuracy.High, distanceInterval: 5, timeInterval: 1000 };
/** expo-location has no timeout of its own, and a GPS fix can fail to arrive under canopy. */
const FIX_TIMEOUT_MS = 20_000;
/** A fix from a cell tower, or with precise location off, can be wrong by kilometers. */
const MAX_FIX_ERROR_M = 200;

let wasDeniedSinceLaunch = false;

/** Reads the permission without prompting. */
export async function getLocationPermission(): Promise<LocationPermission> {
    const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
    // Android also reports `denied` after an "Only this time" grant has expired.
    const canPrompt = canAskAgain && !wasDeniedSinceLaunch && Platform.OS === 'android';
    return canPrompt && status === Location.PermissionStatus.DENIED ? 'undetermined' : status;
}

export async function requestLocationPermission(): Promise<LocationPermission> {
    const { status, granted } = await Location.requestForegroundPermissionsAsync();
    wasDeniedSinceLaunch = !granted;
    return status;
}

function toPreciseLocation({ coords }: Location.LocationObject): LatLon | null {
    if ((coords.accuracy ?? 0) > MAX_FIX_ERROR_M) return null;
    return { lat: coords.latitude, lon: coords.longitude };
}

/** Resolves to null when location services are off or no precise fix arrives in time. */
export function getCurrentLocation(): Promise<LatLon | null> {
    return new Promise((resolve) => {
        const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
        void Location.getCurrentPositionAsync({ accuracy: WATCH_OPTIONS.accuracy })
            .then((position) => resolve(toPreciseLocation(position)))
            .catch(() => resolve(null))
            .finally(() => clearTimeout(timer));
    });
}

/** Reports each fix, or null for an imprecise one. Returns a function that stops the updates. */
export function watchLocation(onChange: (location: LatLon | null) => void): () => void {
    const subscription = Location.watchPositionAsync(
        { ...WATCH_OPTIONS, mayShowUserSettingsDialog: false },
        (position) => onChange(toPreciseLocation(position))
        // The watch rejects while location services are off; the map then shows no position.
    ).catch(() => null);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
}
