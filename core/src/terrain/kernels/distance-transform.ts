import { CELL_SIZE_M } from '../../geo';
import { DISTANCE_STEP_M } from '../layers';
import type { GridSize } from './grid-size';

const STEPS_PER_CELL = CELL_SIZE_M / DISTANCE_STEP_M;
const MAX_STEPS = 255;
const MAX_CELLS = Math.ceil(MAX_STEPS / STEPS_PER_CELL);

/**
 * Returns a distance layer: the exact Euclidean distance to the nearest cell of `flags` that has a
 * bit of `bitMask` set. Uses the linear-time lower envelope of parabolas.
 */
export function computeDistanceLayer(
    size: GridSize,
    flags: Uint8Array,
    bitMask: number
): Uint8Array {
    const { columnCount } = size;
    const rowDistances = computeRowDistances(size, flags, bitMask);
    const output = new Uint8Array(flags.length).fill(MAX_STEPS);
    const envelopeColumns = new Int32Array(columnCount);
    const envelopeHeights = new Float64Array(columnCount);
    const envelopeStarts = new Float64Array(columnCount);

    for (let rowStart = 0; rowStart < flags.length; rowStart += columnCount) {
        let last = -1;
        for (let column = 0; column < columnCount; column++) {
            const rows = rowDistances[rowStart + column];
            if (rows >= MAX_CELLS) continue;
            const height = rows * rows + column * column;
            let start = -Infinity;
            for (; last >= 0; last--) {
                start = (height - envelopeHeights[last]) / (2 * (column - envelopeColumns[last]));
                if (start > envelopeStarts[last]) break;
            }
            last++;
            envelopeColumns[last] = column;
            envelopeHeights[last] = height;
            envelopeStarts[last] = start;
        }
        if (last < 0) continue;
        for (let column = 0, index = 0; column < columnCount; column++) {
            while (index < last && envelopeStarts[index + 1] < column) index++;
            const columns = column - envelopeColumns[index];
            const rows = rowDistances[rowStart + envelopeColumns[index]];
            const steps = Math.sqrt(columns * columns + rows * rows) * STEPS_PER_CELL;
            if (steps < MAX_STEPS) output[rowStart + column] = steps + 0.5;
        }
    }
    return output;
}

/** Returns the number of rows to the nearest source in the same column, up to `MAX_CELLS`. */
function computeRowDistances(
    { columnCount }: GridSize,
    flags: Uint8Array,
    bitMask: number
): Uint8Array {
    const distances = new Uint8Array(flags.length);
    for (let cell = 0; cell < flags.length; cell++) {
        if (flags[cell] & bitMask) continue;
        const viaNorth = cell < columnCount ? MAX_CELLS : distances[cell - columnCount] + 1;
        distances[cell] = viaNorth < MAX_CELLS ? viaNorth : MAX_CELLS;
    }
    for (let cell = flags.length - columnCount - 1; cell >= 0; cell--) {
        const viaSouth = distances[cell + columnCount] + 1;
        if (viaSouth < distances[cell]) distances[cell] = viaSouth;
    }
    return distances;
}
