import { getCellDistance, getNeighborOffsets, getTieBreakKey, type GridSize } from './grid-size';

/** Returns up to `maxCount` positive local maxima, highest first, `spacingCells` or more apart. */
export function findSpacedPeaks(
    size: GridSize,
    values: Float32Array,
    spacingCells: number,
    maxCount: number
): number[] {
    const { columnCount, rowCount } = size;
    const offsets = getNeighborOffsets(size);
    const maxima: number[] = [];
    for (let row = 1; row < rowCount - 1; row++) {
        for (let cell = row * columnCount + 1; cell < (row + 1) * columnCount - 1; cell++) {
            if (!(values[cell] > 0)) continue;
            let isMaximum = true;
            for (let direction = 0; isMaximum && direction < offsets.length; direction++) {
                isMaximum = values[cell] >= values[cell + offsets[direction]];
            }
            if (isMaximum) maxima.push(cell);
        }
    }
    maxima.sort(
        (first, second) =>
            values[second] - values[first] ||
            getTieBreakKey(size, first) - getTieBreakKey(size, second) ||
            first - second
    );

    const peaks: number[] = [];
    for (const cell of maxima) {
        if (peaks.length === maxCount) break;
        if (peaks.every((peak) => getCellDistance(size, peak, cell) >= spacingCells)) {
            peaks.push(cell);
        }
    }
    return peaks;
}
