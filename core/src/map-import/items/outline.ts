import {
    createPolygon,
    getAcres,
    getPathLengthM,
    MAX_BOUNDARY_VERTICES,
    MAX_FEATURE_VERTICES,
    SQUARE_METERS_PER_ACRE,
    validateBoundary,
    validateFeatureGeometry,
} from '../../geo';
import type { Polygon, Position } from '../../model';
import { runSubtask, type Task, VERTICES_PER_STEP } from '../task';
import type { Enclosure, MapItem, Outline, ValidBoundary } from '../types';
import { isSamePosition } from './positions';
import { simplifyPath, thinPath } from './simplify';

/** A walk is closed if it returns this near to its start, in meters and as a share of its length. */
const MAX_CLOSING_GAP_M = 75;
const MAX_CLOSING_GAP_FRACTION = 0.05;
/** The share of a track, at its end, that may continue past the start. */
const OVERSHOOT_FRACTION = 0.15;
/** 4πA/P² is 0.79 for a square, 0.1 for a 30:1 strip, and near 0 for a walk out and back. */
const MIN_COMPACTNESS = 0.1;
/** GPS error ties small loops into a recorded outline. These tolerances remove them. */
const LOOP_TOLERANCES_M = [2, 5, 10, 20];
/** An outline with more vertices than this was recorded or surveyed, not drawn. */
const MAX_DRAWN_VERTICES = 50;

function toPolygon(ring: Position[]): Polygon {
    return { type: 'Polygon', coordinates: [ring] };
}

export function closeRing(path: Position[]): Position[] {
    return isSamePosition(path[0], path[path.length - 1]) ? path : [...path, path[0]];
}

/**
 * Returns the ring that a track encloses, cut where it passes nearest to its start, or undefined
 * for an open track. `thinnedTrack` gives the length and shape without GPS jitter.
 */
export function* findTrackRing(
    track: Position[],
    thinnedTrack: Position[]
): Task<Position[] | undefined> {
    const lengthM = getPathLengthM(thinnedTrack);
    const areaM2 = getAcres(createPolygon(thinnedTrack)) * SQUARE_METERS_PER_ACRE;
    if ((4 * Math.PI * areaM2) / lengthM ** 2 < MIN_COMPACTNESS) return undefined;

    let endIndex: number | undefined;
    let minGapM = Math.min(MAX_CLOSING_GAP_M, MAX_CLOSING_GAP_FRACTION * lengthM);
    const firstIndex = Math.floor(track.length * (1 - OVERSHOOT_FRACTION));
    for (let index = firstIndex; index < track.length; index++) {
        const gapM = getPathLengthM([track[index], track[0]]);
        if (gapM < minGapM) [endIndex, minGapM] = [index, gapM];
        if (index % VERTICES_PER_STEP === 0) yield;
    }
    return endIndex === undefined ? undefined : closeRing(track.slice(0, endIndex + 1));
}

/** Returns the first valid one of `ring` and its ever smoother forms, or the error of `ring`. */
function* fitOutline(
    ring: Position[],
    sourceRing: Position[],
    validate: (polygon: Polygon) => string | undefined
): Task<Outline> {
    const error = validate(toPolygon(ring));
    if (!error) return { polygon: toPolygon(ring), isSimplified: ring.length < sourceRing.length };
    if (sourceRing.length <= MAX_DRAWN_VERTICES) return { error };
    for (const toleranceM of LOOP_TOLERANCES_M) {
        yield;
        const polygon = toPolygon(yield* simplifyPath(ring, toleranceM));
        if (!validate(polygon)) return { polygon, isSimplified: true };
    }
    return { error };
}

/** Fits a closed ring to the rules of a zone and of a boundary. `polygon` is for display. */
export function* encloseRing(ring: Position[]): Task<{ polygon: Polygon; enclosure: Enclosure }> {
    // A ring has one more position than vertices.
    const zoneRing = yield* thinPath(ring, MAX_FEATURE_VERTICES + 1);
    const asZone = yield* fitOutline(zoneRing, ring, (polygon) =>
        validateFeatureGeometry('food', polygon)
    );
    yield;
    const boundaryRing = yield* runSubtask(thinPath(zoneRing, MAX_BOUNDARY_VERTICES + 1), 1, 1);
    const asBoundary = yield* fitOutline(boundaryRing, ring, validateBoundary);
    yield;
    const acres = getAcres(toPolygon(ring));
    return {
        polygon: toPolygon(zoneRing),
        enclosure: { acres, vertexCount: ring.length - 1, asZone, asBoundary },
    };
}

/** Returns the items whose outline is a valid boundary, largest first. */
export function listBoundaryCandidates<Item extends Pick<MapItem, 'enclosure'>>(
    items: readonly Item[]
): (Item & ValidBoundary)[] {
    return items
        .filter((item): item is Item & ValidBoundary => Boolean(item.enclosure?.asBoundary.polygon))
        .sort((first, second) => second.enclosure.acres - first.enclosure.acres);
}
