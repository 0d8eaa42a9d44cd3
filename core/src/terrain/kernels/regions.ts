import { getNeighborOffsets, type GridSize } from './grid-size';

/**
 * Calls `visit` with the cells of each 4-connected region of ones. The border of `mask`
 * must be zero. The array passed to `visit` is valid only during that call.
 */
export function forEachRegion(
    size: GridSize,
    mask: Uint8Array,
    visit: (cells: Int32Array) => void
): void {
    const offsets = getNeighborOffsets(size);
    const unvisited = mask.slice();
    const queue = new Int32Array(mask.length);
    for (let seed = unvisited.indexOf(1); seed >= 0; seed = unvisited.indexOf(1, seed)) {
        unvisited[seed] = 0;
        queue[0] = seed;
        let cellCount = 1;
        for (let head = 0; head < cellCount; head++) {
            for (let direction = 0; direction < 4; direction++) {
                const neighbor = queue[head] + offsets[direction];
                if (!unvisited[neighbor]) continue;
                unvisited[neighbor] = 0;
                queue[cellCount++] = neighbor;
            }
        }
        visit(queue.subarray(0, cellCount));
    }
}

/**
 * Zeroes each connected region of fewer than `minCellCount` cells, and returns their cells. The
 * border must be zero. A large region is never traversed: a cell that joins an earlier surviving
 * cell survives too.
 */
export function removeSmallRegions(
    size: GridSize,
    mask: Uint8Array,
    connectivity: 4 | 8,
    minCellCount: number
): number[] {
    const { columnCount } = size;
    const offsets = getNeighborOffsets(size).slice(0, connectivity);
    const removedCells: number[] = [];
    for (let seed = 0; seed < mask.length; seed++) {
        if (!mask[seed] || mask[seed - 1] || mask[seed - columnCount]) continue;
        for (const cell of listSmallRegion(mask, offsets, seed, minCellCount)) {
            mask[cell] = 0;
            removedCells.push(cell);
        }
    }
    return removedCells;
}

/** Returns the region of `seed`, or nothing if it has `minCellCount` cells or an earlier cell. */
function listSmallRegion(
    mask: Uint8Array,
    offsets: Int32Array,
    seed: number,
    minCellCount: number
): number[] {
    const cells = [seed];
    for (let head = 0; head < cells.length; head++) {
        for (let direction = 0; direction < offsets.length; direction++) {
            const neighbor = cells[head] + offsets[direction];
            if (!mask[neighbor] || cells.includes(neighbor)) continue;
            cells.push(neighbor);
            if (neighbor < seed || cells.length >= minCellCount) return [];
        }
    }
    return cells;
}
