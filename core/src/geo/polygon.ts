import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { centerOfMass } from '@turf/center-of-mass';
import type { LatLon, LineString, Polygon, Position } from '../model';
import { getMetersPerDegree, toPosition } from './distance';

export const SQUARE_METERS_PER_ACRE = 4046.8564224;

export interface Bounds {
    west: number;
    south: number;
    east: number;
    north: number;
}

/** Builds a Polygon from an open ring of at least one vertex. */
export function createPolygon(vertices: Position[]): Polygon {
    return { type: 'Polygon', coordinates: [[...vertices, vertices[0]]] };
}

export function createRectangle({ west, south, east, north }: Bounds): Polygon {
    return createPolygon([
        [west, south],
        [east, south],
        [east, north],
        [west, north],
    ]);
}

/** Builds a north-aligned square of `acres` around `center`. */
export function createSquare(center: LatLon, acres: number): Polygon {
    const halfSideM = Math.sqrt(acres * SQUARE_METERS_PER_ACRE) / 2;
    return createRectangle(expandBounds(getBounds([toPosition(center)]), halfSideM));
}

/** Returns the vertices of a line, or of a polygon without its closing position. */
export function getVertices(geometry: Polygon | LineString): Position[] {
    return geometry.type === 'Polygon'
        ? geometry.coordinates[0].slice(0, -1)
        : geometry.coordinates;
}

export function getBounds(positions: Position[]): Bounds {
    const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
    for (const [lon, lat] of positions) {
        bounds.west = Math.min(bounds.west, lon);
        bounds.south = Math.min(bounds.south, lat);
        bounds.east = Math.max(bounds.east, lon);
        bounds.north = Math.max(bounds.north, lat);
    }
    return bounds;
}

export function getBoundsCenter({ west, south, east, north }: Bounds): LatLon {
    return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Bounds that only touch count as intersecting. */
export function intersectsBounds(first: Bounds, second: Bounds): boolean {
    return (
        first.west <= second.east &&
        first.east >= second.west &&
        first.south <= second.north &&
        first.north >= second.south
    );
}

export function expandBounds(bounds: Bounds, marginM: number): Bounds {
    const scale = getMetersPerDegree(getBoundsCenter(bounds).lat);
    return {
        west: bounds.west - marginM / scale.lon,
        south: bounds.south - marginM / scale.lat,
        east: bounds.east + marginM / scale.lon,
        north: bounds.north + marginM / scale.lat,
    };
}

/** Returns the area by the shoelace formula, at the ellipsoid's scale for the polygon's center. */
export function getAcres(polygon: Polygon): number {
    const ring = polygon.coordinates[0];
    const center = getBoundsCenter(getBounds(ring));
    const scale = getMetersPerDegree(center.lat);
    let squareDegrees = 0;
    for (let index = 1; index < ring.length; index++) {
        const [startLon, startLat] = ring[index - 1];
        const [endLon, endLat] = ring[index];
        squareDegrees += (endLon - startLon) * ((startLat + endLat) / 2 - center.lat);
    }
    return (Math.abs(squareDegrees) * scale.lat * scale.lon) / SQUARE_METERS_PER_ACRE;
}

export function getCentroid(polygon: Polygon): LatLon {
    const [lon, lat] = centerOfMass(polygon).geometry.coordinates;
    return { lat, lon };
}

/** A point on the edge counts as inside. */
export function containsPoint(polygon: Polygon, point: LatLon): boolean {
    return booleanPointInPolygon(toPosition(point), polygon);
}
