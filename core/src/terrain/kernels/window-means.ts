import { getClampedRowStart, type GridSize } from './grid-size';

/**
 * A summed-area table of a byte layer. It gives the mean over the square of `2 * radius + 1` cells
 * around any one cell in constant time, repeating the edge cells outward.
 */
export class WindowMeans {
    private readonly sums: Int32Array;
    private readonly width: number;
    private readonly stride: number;
    private readonly scale: number;

    constructor(
        private readonly size: GridSize,
        input: Uint8Array,
        radius: number
    ) {
        this.width = 2 * radius + 1;
        this.stride = size.columnCount + this.width;
        this.scale = 1 / this.width ** 2;
        this.sums = sumAreas(size, input, radius);
    }

    getMean(row: number, column: number): number {
        const { sums, width, stride } = this;
        return sumWindow(sums, row * stride + column, width, width * stride) * this.scale;
    }

    /** Returns the mean around every cell, rounded to bytes. */
    createLayer(): Uint8Array {
        const { sums, width, stride, scale } = this;
        const { columnCount, rowCount } = this.size;
        const southOffset = width * stride;
        const means = new Uint8Array(columnCount * rowCount);
        for (let row = 0, cell = 0; row < rowCount; row++) {
            const endCorner = row * stride + columnCount;
            for (let corner = row * stride; corner < endCorner; corner++, cell++) {
                means[cell] = sumWindow(sums, corner, width, southOffset) * scale + 0.5;
            }
        }
        return means;
    }
}

function sumWindow(
    sums: Int32Array,
    northwest: number,
    width: number,
    southOffset: number
): number {
    const southwest = northwest + southOffset;
    return (
        (sums[southwest + width] - sums[southwest] - sums[northwest + width] + sums[northwest]) | 0
    );
}

/** The table is padded by `radius` cells on each side, after a first row and column of zeros. */
function sumAreas(size: GridSize, input: Uint8Array, radius: number): Int32Array {
    const { columnCount, rowCount } = size;
    const stride = columnCount + 2 * radius + 1;
    const sums = new Int32Array(stride * (rowCount + 2 * radius + 1));
    for (let row = -radius, index = stride + 1; row < rowCount + radius; row++, index++) {
        const firstCell = getClampedRowStart(size, row);
        const lastCell = firstCell + columnCount - 1;
        let rowSum = 0;
        for (let cell = firstCell - radius; cell <= lastCell + radius; cell++, index++) {
            rowSum += input[Math.max(firstCell, Math.min(lastCell, cell))];
            sums[index] = sums[index - stride] + rowSum;
        }
    }
    return sums;
}
