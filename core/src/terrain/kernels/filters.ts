import { getClampedRowStart, type GridSize } from './grid-size';
import { maxInteger } from './integers';
import { WindowMeans } from './window-means';

/**
 * Returns the mean over a square of `2 * radius + 1` cells, repeating the edge cells outward.
 * Running sums make the cost independent of `radius`.
 */
export function applyMeanFilter(size: GridSize, input: Float32Array, radius: number): Float32Array {
    const { columnCount, rowCount } = size;
    const lastColumn = columnCount - 1;
    const scale = 1 / (2 * radius + 1) ** 2;
    const output = new Float32Array(input.length);
    const columnSums = new Float64Array(columnCount);

    for (let row = -radius - 1; row < radius; row++) {
        const rowStart = getClampedRowStart(size, row);
        for (let column = 0; column < columnCount; column++) {
            columnSums[column] += input[rowStart + column];
        }
    }
    for (let row = 0; row < rowCount; row++) {
        const addedStart = getClampedRowStart(size, row + radius);
        const removedStart = getClampedRowStart(size, row - radius - 1);
        for (let column = 0; column < columnCount; column++) {
            columnSums[column] += input[addedStart + column] - input[removedStart + column];
        }
        let sum = (radius + 1) * columnSums[0];
        for (let column = 0; column < radius; column++) {
            sum += columnSums[Math.min(column, lastColumn)];
        }
        const rowStart = row * columnCount;
        for (let column = 0; column < columnCount; column++) {
            const added = column + radius < lastColumn ? column + radius : lastColumn;
            const removed = column > radius ? column - radius - 1 : 0;
            sum += columnSums[added] - columnSums[removed];
            output[rowStart + column] = sum * scale;
        }
    }
    return output;
}

/** `applyMeanFilter` for a byte layer, rounded to bytes. */
export function applyByteMeanFilter(size: GridSize, input: Uint8Array, radius: number): Uint8Array {
    return new WindowMeans(size, input, radius).createLayer();
}

/** Returns the maximum over each 3 x 3 neighborhood. Border cells keep their value. */
export function applyMaxFilter({ columnCount, rowCount }: GridSize, input: Uint8Array): Uint8Array {
    const output = input.slice();
    for (let row = 1; row < rowCount - 1; row++) {
        let westMax = 0;
        let centerMax = 0;
        for (let column = 0, cell = row * columnCount; column < columnCount; column++, cell++) {
            const outerMax = maxInteger(input[cell - columnCount], input[cell + columnCount]);
            const eastMax = maxInteger(input[cell], outerMax);
            if (column >= 2) output[cell - 1] = maxInteger(maxInteger(westMax, centerMax), eastMax);
            westMax = centerMax;
            centerMax = eastMax;
        }
    }
    return output;
}

/** Keeps each peak of `input` at full height and fades it out over the next two cells. */
export function spreadPeaks(size: GridSize, input: Uint8Array): Uint8Array {
    return applyByteMeanFilter(size, applyMaxFilter(size, input), 1);
}
