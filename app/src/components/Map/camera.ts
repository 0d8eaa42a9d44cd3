import { type Bounds, getBoundsCenter, getMetersPerDegree } from '@leeside/core/geo';
import type { MapViewport } from './types';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 18;
export const CAMERA_DURATION_MS = 600;
/** The width of the whole world at zoom 0, in points. */
const WORLD_SIZE = 512;

export function toBoundsArray(bounds: Bounds): [number, number, number, number] {
    return [bounds.west, bounds.south, bounds.east, bounds.north];
}

/** Returns the ground distance that one screen point covers at the center of `viewport`. */
export function getMetersPerPoint({ bounds, zoom }: MapViewport): number {
    const degreesPerPoint = 360 / (WORLD_SIZE * 2 ** zoom);
    return degreesPerPoint * getMetersPerDegree(getBoundsCenter(bounds).lat).lon;
}
