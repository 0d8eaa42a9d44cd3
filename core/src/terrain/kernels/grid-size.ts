export interface GridSize {
    columnCount: number;
    rowCount: number;
}

/** The steps to the four side neighbors, then to the four diagonal neighbors. */
export const NEIGHBOR_COLUMNS = Int32Array.of(-1, 1, 0, 0, -1, 1, -1, 1);
export const NEIGHBOR_ROWS = Int32Array.of(0, 0, -1, 1, -1, -1, 1, 1);

/** Returns the same eight steps as offsets of the cell index. */
export function getNeighborOffsets({ columnCount }: GridSize): Int32Array {
    return NEIGHBOR_ROWS.map((rows, index) => rows * columnCount + NEIGHBOR_COLUMNS[index]);
}

/** Returns the straight distance between two cells, in cells. */
export function getCellDistance({ columnCount }: GridSize, first: number, second: number): number {
    const columns = (first % columnCount) - (second % columnCount);
    const rows = Math.floor(first / columnCount) - Math.floor(second / columnCount);
    return Math.sqrt(columns * columns + rows * rows);
}

/**
 * Returns roughly the distance from the grid's center, in cells. Unlike the cell index it favors no
 * compass direction. A term in the sine of four times the bearing separates mirror-image cells.
 */
export function getTieBreakKey({ columnCount, rowCount }: GridSize, cell: number): number {
    const row = Math.floor(cell / columnCount);
    const x = cell - row * columnCount - (columnCount - 1) / 2;
    const y = row - (rowCount - 1) / 2;
    const squaredRadius = x * x + y * y;
    return (
        Math.sqrt(squaredRadius) + (x * y * (x * x - y * y)) / (1 + squaredRadius * squaredRadius)
    );
}

/** Returns the first cell of `row`, or of the nearest row on the grid. */
export function getClampedRowStart({ columnCount, rowCount }: GridSize, row: number): number {
    return Math.max(0, Math.min(rowCount - 1, row)) * columnCount;
}

export function isBorderCell({ columnCount, rowCount }: GridSize, cell: number): boolean {
    const column = cell % columnCount;
    const isInnerRow = cell >= columnCount && cell < (rowCount - 1) * columnCount;
    return !isInnerRow || column === 0 || column === columnCount - 1;
}

/** Zeroes the outer `width` cells of `mask`, so that neighbor lookups need no bounds checks. */
export function clearBorder({ columnCount }: GridSize, mask: Uint8Array, width: number): void {
    mask.fill(0, 0, width * columnCount).fill(0, mask.length - width * columnCount);
    for (let rowStart = columnCount; rowStart < mask.length; rowStart += columnCount) {
        mask.fill(0, rowStart - width, rowStart + width);
    }
}
