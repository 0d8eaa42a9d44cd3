import { simplify } from '@turf/simplify';
import type { LineString } from 'geojson';
import { getMetersPerDegree } from '../../geo';
import type { Position } from '../../model';
import { type Task, VERTICES_PER_STEP } from '../task';

const INITIAL_TOLERANCE_M = 0.25;

/** Simplifies in meters. A third coordinate carries the index, so kept positions stay exact. */
function simplifySlice(path: Position[], toleranceM: number): Position[] {
    if (path.length <= 2) return path;
    const scale = getMetersPerDegree(path[0][1]);
    const line: LineString = {
        type: 'LineString',
        coordinates: path.map(([lon, lat], index) => [lon * scale.lon, lat * scale.lat, index]),
    };
    simplify(line, { tolerance: toleranceM, highQuality: true, mutate: true });
    return line.coordinates.map(([, , index]) => path[index]);
}

/** Applies Douglas-Peucker to one slice at a time. The first and last positions are kept. */
export function* simplifyPath(path: Position[], toleranceM: number): Task<Position[]> {
    const simplified = [path[0]];
    for (let start = 0; start < path.length - 1; start += VERTICES_PER_STEP) {
        const slice = path.slice(start, start + VERTICES_PER_STEP + 1);
        simplified.push(...simplifySlice(slice, toleranceM).slice(1));
        yield;
    }
    return simplified;
}

/** Raises the tolerance until at most `maxCount` positions remain. A shorter path is unchanged. */
export function* thinPath(path: Position[], maxCount: number): Task<Position[]> {
    let thinned = path;
    let toleranceM = INITIAL_TOLERANCE_M;
    while (thinned.length > maxCount) {
        thinned = yield* simplifyPath(thinned, toleranceM);
        // Small increments near the limit keep as much detail as it allows.
        toleranceM *= thinned.length > 8 * maxCount ? 2 : 1.2;
        yield Math.min(1, (path.length - thinned.length) / (path.length - maxCount));
    }
    return thinned;
}
