import { kinks } from '@turf/kinks';
import type { FeatureKind, LineString, Polygon, Position } from '../model';
import { getPathLengthM } from './distance';
import { createGridSpec, getCellCount } from './grid';
import { getAcres, getVertices } from './polygon';

export const MAX_BOUNDARY_VERTICES = 200;
export const MAX_FEATURE_VERTICES = 500;
const MIN_BOUNDARY_ACRES = 1;
export const MAX_BOUNDARY_ACRES = 20_000;
export const MAX_GRID_CELLS = 1_000_000;
/** Web Mercator maps end at this latitude. */
const MAX_LATITUDE = 85;

export function isPosition(value: unknown): value is Position {
    if (!Array.isArray(value) || value.length !== 2 || !value.every(Number.isFinite)) return false;
    const [lon, lat] = value as Position;
    return Math.abs(lon) <= 180 && Math.abs(lat) <= MAX_LATITUDE;
}

function isPositionList(value: unknown): value is Position[] {
    return Array.isArray(value) && value.every(isPosition);
}

function readCoordinates(value: unknown, expectedType: string): unknown {
    const { type, coordinates } = (value ?? {}) as Record<string, unknown>;
    return type === expectedType ? coordinates : undefined;
}

function isPolygon(value: unknown): value is Polygon {
    const rings = readCoordinates(value, 'Polygon');
    return Array.isArray(rings) && rings.length === 1 && isPositionList(rings[0]);
}

function isLineString(value: unknown): value is LineString {
    return isPositionList(readCoordinates(value, 'LineString'));
}

function validateRing(polygon: Polygon, maxVertexCount: number): string | undefined {
    const ring = polygon.coordinates[0];
    const vertices = getVertices(polygon);
    if (vertices.length < 3) return 'Mark at least 3 corners.';
    if (vertices.length > maxVertexCount) return `Use at most ${maxVertexCount} corners.`;
    if (String(ring[0]) !== String(ring.at(-1))) return 'The outline must end where it starts.';
    if (new Set(vertices.map(String)).size < vertices.length) {
        return 'Two corners are on the same spot. Move or remove one.';
    }
    if (kinks(polygon).features.length > 0) {
        return 'The outline crosses itself. Move a corner to untangle it.';
    }
    return undefined;
}

/** Returns display text for the first rule that `value` breaks, or undefined if it is valid. */
export function validateBoundary(value: unknown): string | undefined {
    if (!isPolygon(value)) {
        return 'The boundary must be one polygon with no holes, in degrees of longitude and latitude.';
    }
    const ringError = validateRing(value, MAX_BOUNDARY_VERTICES);
    if (ringError) return ringError;
    const acres = getAcres(value);
    if (acres < MIN_BOUNDARY_ACRES) return 'A property must cover at least 1 acre (0.4 ha).';
    if (acres > MAX_BOUNDARY_ACRES) return 'A property can cover at most 20,000 acres (8,093 ha).';
    if (getCellCount(createGridSpec(value)) > MAX_GRID_CELLS) {
        return 'This boundary stretches too far to scout. Split it into shorter properties.';
    }
    return undefined;
}

function validateTrail(value: unknown): string | undefined {
    if (!isLineString(value))
        return 'A trail must be a line, in degrees of longitude and latitude.';
    if (value.coordinates.length > MAX_FEATURE_VERTICES) {
        return `Use at most ${MAX_FEATURE_VERTICES} points.`;
    }
    return getPathLengthM(value.coordinates) > 0 ? undefined : 'Mark at least 2 points.';
}

function validateZone(value: unknown): string | undefined {
    if (!isPolygon(value)) {
        return 'A zone must be one polygon with no holes, in degrees of longitude and latitude.';
    }
    const ringError = validateRing(value, MAX_FEATURE_VERTICES);
    if (ringError) return ringError;
    return getAcres(value) > 0.0001 ? undefined : 'The corners are in a line. Spread them out.';
}

/** Returns display text for the first rule that `value` breaks, or undefined if it is valid. */
export function validateFeatureGeometry(kind: FeatureKind, value: unknown): string | undefined {
    return kind === 'trail' ? validateTrail(value) : validateZone(value);
}
