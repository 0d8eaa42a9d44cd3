import { CELL_SIZE_M } from '../../geo';
import { DISTANCE_STEP_M } from '../layers';
import type { GridSize } from './grid-size';
import { minInteger } from './integers';

const SIDE_STEPS = CELL_SIZE_M / DISTANCE_STEP_M;
const DIAGONAL_STEPS = Math.round(Math.SQRT2 * SIDE_STEPS);
const MAX_STEPS = 255;

/**
 * Returns a distance layer: the distance to the nearest cell of `flags` that has a bit of `bitMask`
 * set. It is the 3-4 chamfer distance, which is within 6% of the straight line.
 */
export function computeDistanceLayer(
    size: GridSize,
    flags: Uint8Array,
    bitMask: number
): Uint8Array {
    const distances = new Uint8Array(flags.length).fill(MAX_STEPS);
    for (let cell = 0; cell < flags.length; cell++) {
        if (flags[cell] & bitMask) distances[cell] = 0;
    }
    sweepGrid(size, distances, 1);
    sweepGrid(size, distances, -1);
    return distances;
}

/** Relaxes each cell from the four neighbors that precede it, in ascending or descending order. */
function sweepGrid(
    { columnCount, rowCount }: GridSize,
    distances: Uint8Array,
    direction: 1 | -1
): void {
    let cell = direction > 0 ? 0 : distances.length - 1;
    for (let row = 0; row < rowCount; row++) {
        // The first row reads itself as its previous row, which offers no shorter path.
        const rowOffset = row === 0 ? 0 : direction * columnCount;
        let distance = MAX_STEPS;
        let behind = MAX_STEPS;
        let across = distances[cell - rowOffset];
        for (let column = 1; column <= columnCount; column++, cell += direction) {
            const ahead =
                column < columnCount ? distances[cell - rowOffset + direction] : MAX_STEPS;
            const viaSide = minInteger(distance, across) + SIDE_STEPS;
            const viaDiagonal = minInteger(behind, ahead) + DIAGONAL_STEPS;
            distance = minInteger(minInteger(distances[cell], viaDiagonal), viaSide);
            distances[cell] = distance;
            behind = across;
            across = ahead;
        }
    }
}
