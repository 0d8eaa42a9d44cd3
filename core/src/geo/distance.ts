import type { LatLon, Position } from '../model';
import { normalizeBearing, RADIANS_PER_DEGREE } from './bearing';

const WGS84_RADIUS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;

export interface OffsetM {
    eastM: number;
    northM: number;
}

export function toLatLon([lon, lat]: Position): LatLon {
    return { lat, lon };
}

export function toPosition({ lat, lon }: LatLon): Position {
    return [lon, lat];
}

/**
 * Returns the length of one degree on the WGS 84 ellipsoid at latitude `lat`. The functions below
 * treat the ground as a plane at this scale, which is accurate over tens of kilometers.
 */
export function getMetersPerDegree(lat: number): LatLon {
    const latRadians = lat * RADIANS_PER_DEGREE;
    const curvature = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(latRadians) ** 2;
    const normalRadiusM = WGS84_RADIUS_M / Math.sqrt(curvature);
    const meridianRadiusM = (normalRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED)) / curvature;
    return {
        lat: meridianRadiusM * RADIANS_PER_DEGREE,
        lon: normalRadiusM * Math.cos(latRadians) * RADIANS_PER_DEGREE,
    };
}

export function getOffsetM(from: LatLon, to: LatLon): OffsetM {
    const scale = getMetersPerDegree((from.lat + to.lat) / 2);
    return { eastM: (to.lon - from.lon) * scale.lon, northM: (to.lat - from.lat) * scale.lat };
}

export function getDistanceM(from: LatLon, to: LatLon): number {
    const { eastM, northM } = getOffsetM(from, to);
    return Math.hypot(eastM, northM);
}

export function getBearing(from: LatLon, to: LatLon): number {
    const { eastM, northM } = getOffsetM(from, to);
    return normalizeBearing(Math.atan2(eastM, northM) / RADIANS_PER_DEGREE);
}

export function getDestination(from: LatLon, bearingDeg: number, distanceM: number): LatLon {
    const scale = getMetersPerDegree(from.lat);
    const bearingRadians = bearingDeg * RADIANS_PER_DEGREE;
    return {
        lat: from.lat + (distanceM * Math.cos(bearingRadians)) / scale.lat,
        lon: from.lon + (distanceM * Math.sin(bearingRadians)) / scale.lon,
    };
}

export function getPathLengthM(path: Position[]): number {
    let lengthM = 0;
    for (let index = 1; index < path.length; index++) {
        lengthM += getDistanceM(toLatLon(path[index - 1]), toLatLon(path[index]));
    }
    return lengthM;
}
