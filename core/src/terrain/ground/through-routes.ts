import { getTieBreakKey, getNeighborOffsets, type GridSize } from '../kernels/grid-size';
import { forEachRegion } from '../kernels/regions';

/** A cell is on a through route if passing it adds at most this many steps. */
const MAX_DETOUR_STEPS = 2;

/** A narrow cell that two entrances reach. */
interface Link {
    cell: number;
    /** Identifies the two nearest entrances, in either order. */
    pairKey: number;
    /** The length of the route between them through the cell. */
    stepCount: number;
}

/**
 * Lists the cells of `narrowMask` that lie on a direct route between two entrances, where an
 * entrance is a stretch of wide ground that touches narrow ground. A dead end has one entrance, and
 * a dead-end branch of a through strip is a detour, so neither is listed. The outer two cells of
 * `narrowMask` must be zero.
 */
export function listThroughCells(
    size: GridSize,
    narrowMask: Uint8Array,
    barriers: Uint8Array
): number[] {
    const entranceMask = findEntrances(size, narrowMask, barriers);
    const links = searchFromEntrances(size, narrowMask, entranceMask);
    const minStepCounts = new Map<number, number>();
    const getMinStepCount = (pairKey: number) => minStepCounts.get(pairKey) ?? Infinity;
    for (const { pairKey, stepCount } of links) {
        if (stepCount < getMinStepCount(pairKey)) minStepCounts.set(pairKey, stepCount);
    }
    return links
        .filter(
            ({ pairKey, stepCount }) => stepCount <= getMinStepCount(pairKey) + MAX_DETOUR_STEPS
        )
        .map(({ cell }) => cell);
}

function findEntrances(size: GridSize, narrowMask: Uint8Array, barriers: Uint8Array): Uint8Array {
    const offsets = getNeighborOffsets(size);
    const entranceMask = new Uint8Array(narrowMask.length);
    for (let cell = 0; cell < narrowMask.length; cell++) {
        if (!narrowMask[cell]) continue;
        for (let direction = 0; direction < offsets.length; direction++) {
            const neighbor = cell + offsets[direction];
            if (!narrowMask[neighbor] && !barriers[neighbor]) entranceMask[neighbor] = 1;
        }
    }
    return entranceMask;
}

/** Returns each entrance's cells. The order decides between entrances equally far from a cell. */
function listEntrances(size: GridSize, entranceMask: Uint8Array): number[][] {
    const entrances: { cells: number[]; key: number }[] = [];
    forEachRegion(size, entranceMask, (region) => {
        const cells: number[] = [];
        let key = Infinity;
        for (const cell of region) {
            cells.push(cell);
            key = Math.min(key, getTieBreakKey(size, cell));
        }
        entrances.push({ cells, key });
    });
    return entrances.sort((first, second) => first.key - second.key).map(({ cells }) => cells);
}

/** Runs one breadth-first search from all entrances, in which each cell accepts two of them. */
function searchFromEntrances(
    size: GridSize,
    narrowMask: Uint8Array,
    entranceMask: Uint8Array
): Link[] {
    const offsets = getNeighborOffsets(size);
    const queue: { cell: number; entrance: number; stepCount: number }[] = [];
    listEntrances(size, entranceMask).forEach((cells, index) => {
        for (const cell of cells) queue.push({ cell, entrance: index + 1, stepCount: 0 });
    });

    const isOpen = narrowMask.slice();
    const firstEntrance = new Int32Array(narrowMask.length);
    const firstStepCounts = new Uint16Array(narrowMask.length);
    const links: Link[] = [];
    for (let head = 0; head < queue.length; head++) {
        const { cell: fromCell, entrance } = queue[head];
        const stepCount = queue[head].stepCount + 1;
        for (let direction = 0; direction < offsets.length; direction++) {
            const cell = fromCell + offsets[direction];
            if (!isOpen[cell] || firstEntrance[cell] === entrance) continue;
            if (firstEntrance[cell] === 0) {
                firstEntrance[cell] = entrance;
                firstStepCounts[cell] = stepCount;
            } else {
                isOpen[cell] = 0;
                const higher = Math.max(firstEntrance[cell], entrance);
                const pairKey = higher * higher + Math.min(firstEntrance[cell], entrance);
                links.push({ cell, pairKey, stepCount: firstStepCounts[cell] + stepCount });
            }
            queue.push({ cell, entrance, stepCount });
        }
    }
    return links;
}
