import type { LatLon, Polygon } from '../model';
import { getDestination, toPosition } from './distance';
import { createPolygon } from './polygon';

export const SCENT_CONE_LENGTH_M = 300;
export const SCENT_CONE_HALF_ANGLE_DEG = 20;
const ARC_STEP_DEG = 5;

/** Builds the circular sector that extends downwind from `origin`, which is its first vertex. */
export function createScentCone(origin: LatLon, windFromDeg: number): Polygon {
    const downwindDeg = windFromDeg + 180;
    const vertices = [toPosition(origin)];
    for (
        let offsetDeg = -SCENT_CONE_HALF_ANGLE_DEG;
        offsetDeg <= SCENT_CONE_HALF_ANGLE_DEG;
        offsetDeg += ARC_STEP_DEG
    ) {
        vertices.push(
            toPosition(getDestination(origin, downwindDeg + offsetDeg, SCENT_CONE_LENGTH_M))
        );
    }
    return createPolygon(vertices);
}
