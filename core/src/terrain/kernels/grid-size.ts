export interface GridSize {
    columnCount: number;
    rowCount: number;
}

/** Returns the index offsets of the four side neighbors, then of the four diagonal neighbors. */
export function getNeighborOffsets({ columnCount }: GridSize): Int32Array {
    const [north, south] = [-columnCount, columnCount];
    return Int32Array.of(-1, 1, north, south, north - 1, north + 1, south - 1, south + 1);
}

/** Returns the straight distance between two cells, in cells. */
export function getCellDistance({ columnCount }: GridSize, first: number, second: number): number {
    const columns = (first % columnCount) - (second % columnCount);
    const rows = Math.floor(first / columnCount) - Math.floor(second / columnCount);
    return Math.sqrt(columns * columns + rows * rows);
}

/** Zeroes the outer `width` cells of `mask`, so that neighbor lookups need no bounds checks. */
export function clearBorder({ columnCount }: GridSize, mask: Uint8Array, width: number): void {
    mask.fill(0, 0, width * columnCount).fill(0, mask.length - width * columnCount);
    for (let rowStart = columnCount; rowStart < mask.length; rowStart += columnCount) {
        mask.fill(0, rowStart - width, rowStart + width);
    }
}
