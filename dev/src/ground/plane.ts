import { RADIANS_PER_DEGREE } from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';

/** Scales Mercator so that one unit is one meter at 42° north. */
const PLANE_RADIUS_M = 6_378_137 * Math.cos(42 * RADIANS_PER_DEGREE);
export const PLANE_SIZE_M = 2 * Math.PI * PLANE_RADIUS_M;

/** A position on the seamless, north-up plane on which ground is generated. */
export interface PlanePoint {
    x: number;
    y: number;
}

export function toPlanePoint({ lat, lon }: LatLon): PlanePoint {
    return {
        x: PLANE_RADIUS_M * lon * RADIANS_PER_DEGREE,
        y: PLANE_RADIUS_M * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
    };
}

export function fromPlanePoint({ x, y }: PlanePoint): LatLon {
    return {
        lat: Math.atan(Math.sinh(y / PLANE_RADIUS_M)) / RADIANS_PER_DEGREE,
        lon: x / PLANE_RADIUS_M / RADIANS_PER_DEGREE,
    };
}
