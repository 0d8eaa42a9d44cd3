import { COMPASS_POINTS, type CompassPoint } from '../model';

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const COMPASS_STEP_DEG = 360 / COMPASS_POINTS.length;

/** Wraps an angle into [0, 360). */
export function normalizeBearing(bearingDeg: number): number {
    return ((bearingDeg % 360) + 360) % 360;
}

/** Returns the smaller angle between two bearings, in [0, 180]. */
export function getBearingDifference(firstDeg: number, secondDeg: number): number {
    const difference = normalizeBearing(firstDeg - secondDeg);
    return Math.min(difference, 360 - difference);
}

export function getCompassBearing(point: CompassPoint): number {
    return COMPASS_POINTS.indexOf(point) * COMPASS_STEP_DEG;
}

export function getNearestCompassPoint(bearingDeg: number): CompassPoint {
    const index = Math.round(normalizeBearing(bearingDeg) / COMPASS_STEP_DEG);
    return COMPASS_POINTS[index % COMPASS_POINTS.length];
}
