import { getNeighborOffsets, type GridSize } from './grid-size';

/**
 * Calls `visit` with the cells of each connected region of nonzero cells. The border of `mask` must
 * be zero. The array passed to `visit` is valid only during that call.
 */
export function forEachRegion(
    size: GridSize,
    mask: Uint8Array,
    connectivity: 4 | 8,
    visit: (cells: Int32Array) => void
): void {
    const offsets = getNeighborOffsets(size);
    const unvisited = mask.slice();
    const queue = new Int32Array(mask.length);
    for (let seed = 0; seed < mask.length; seed++) {
        if (!unvisited[seed]) continue;
        unvisited[seed] = 0;
        queue[0] = seed;
        let cellCount = 1;
        for (let head = 0; head < cellCount; head++) {
            for (let direction = 0; direction < connectivity; direction++) {
                const neighbor = queue[head] + offsets[direction];
                if (!unvisited[neighbor]) continue;
                unvisited[neighbor] = 0;
                queue[cellCount++] = neighbor;
            }
        }
        visit(queue.subarray(0, cellCount));
    }
}

/** Zeroes each connected region of fewer than `minCellCount` cells. The border must be zero. */
export function removeSmallRegions(
    size: GridSize,
    mask: Uint8Array,
    connectivity: 4 | 8,
    minCellCount: number
): void {
    forEachRegion(size, mask, connectivity, (cells) => {
        if (cells.length < minCellCount) for (const cell of cells) mask[cell] = 0;
    });
}
