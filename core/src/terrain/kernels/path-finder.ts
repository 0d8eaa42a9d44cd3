import FlatQueue from 'flatqueue';
import { CELL_SIZE_M } from '../../geo';
import {
    getCellDistance,
    getNeighborOffsets,
    type GridSize,
    NEIGHBOR_COLUMNS,
    NEIGHBOR_ROWS,
} from './grid-size';

/** Added cost per squared grade along the step: climbing at 20° costs about 2 more. */
const CLIMB_COST = 15;
const CLIMB_COST_PER_SQUARE_METER = CLIMB_COST / CELL_SIZE_M ** 2;
const CELLS_PER_YIELD = 64;

export interface CostPath {
    cells: number[];
    cost: number;
}

export interface PathQuery {
    start: number;
    goal: number;
    /** Confines the search to the ellipse of routes up to this many cells long. */
    maxLength?: number;
    /** The search fails as soon as no path can cost less. */
    maxCost?: number;
}

function getLength(columns: number, rows: number): number {
    return Math.sqrt(columns * columns + rows * rows);
}

/**
 * An A* search over a grid, one search at a time. `getCellCost` returns at least 1 per cell of
 * distance, and Infinity where impassable, which must include the grid's border. Costs may change
 * between searches.
 */
export class PathFinder {
    private readonly offsets: Int32Array;
    private readonly pathCosts: Float64Array;
    private readonly arrivalDirections: Uint8Array;
    // Stamping cells with the search's id avoids clearing the arrays between searches.
    private readonly reachedIds: Uint16Array;
    private readonly settledIds: Uint16Array;
    private readonly queue = new FlatQueue<number>();
    private searchId = 0;

    constructor(
        private readonly size: GridSize,
        private readonly elevationM: Float32Array,
        private readonly getCellCost: (cell: number) => number
    ) {
        this.offsets = getNeighborOffsets(size);
        this.pathCosts = new Float64Array(elevationM.length);
        this.arrivalDirections = new Uint8Array(elevationM.length);
        this.reachedIds = new Uint16Array(elevationM.length);
        this.settledIds = new Uint16Array(elevationM.length);
    }

    /** Yields regularly, so that a caller can spread a long search over several frames. */
    *findPath(query: PathQuery): Generator<void, CostPath | null> {
        const { start, goal, maxLength = Infinity, maxCost = Infinity } = query;
        const { queue, pathCosts, settledIds, size } = this;
        const searchId = ++this.searchId;
        let settledCount = 0;
        queue.clear();
        queue.push(start, 0);
        pathCosts[start] = 0;
        for (let cell = queue.pop(); cell !== undefined; cell = queue.pop()) {
            if (settledIds[cell] === searchId) continue;
            settledIds[cell] = searchId;
            const remainingLength = getCellDistance(size, cell, goal);
            if (pathCosts[cell] + remainingLength >= maxCost) return null;
            if (cell === goal) return this.tracePath(start, goal);
            if (getCellDistance(size, start, cell) + remainingLength > maxLength) continue;
            this.relaxNeighbors(cell, goal);
            if (++settledCount % CELLS_PER_YIELD === 0) yield;
        }
        return null;
    }

    private relaxNeighbors(cell: number, goal: number): void {
        const { offsets, pathCosts, reachedIds, settledIds, elevationM, searchId } = this;
        const { columnCount } = this.size;
        const goalRows = Math.floor(cell / columnCount) - Math.floor(goal / columnCount);
        const goalColumns = (cell % columnCount) - (goal % columnCount);
        const cellCost = this.getCellCost(cell);

        for (let direction = 0; direction < offsets.length; direction++) {
            const next = cell + offsets[direction];
            if (settledIds[next] === searchId) continue;
            const nextCost = this.getCellCost(next);
            if (nextCost === Infinity) continue;
            const isDiagonal = direction >= 4;
            const stepLength = isDiagonal ? Math.SQRT2 : 1;
            const riseM = elevationM[next] - elevationM[cell];
            const cost =
                pathCosts[cell] +
                (stepLength * (cellCost + nextCost)) / 2 +
                (CLIMB_COST_PER_SQUARE_METER * riseM * riseM) / stepLength;
            if (reachedIds[next] === searchId && cost >= pathCosts[next]) continue;
            if (isDiagonal && this.crossesBarrier(cell, direction)) continue;
            reachedIds[next] = searchId;
            pathCosts[next] = cost;
            this.arrivalDirections[next] = direction;
            const remainingLength = getLength(
                goalColumns + NEIGHBOR_COLUMNS[direction],
                goalRows + NEIGHBOR_ROWS[direction]
            );
            this.queue.push(next, cost + remainingLength);
        }
    }

    /** True when a diagonal step passes between two impassable cells that touch at a corner. */
    private crossesBarrier(cell: number, direction: number): boolean {
        return (
            this.getCellCost(cell + NEIGHBOR_COLUMNS[direction]) === Infinity &&
            this.getCellCost(cell + NEIGHBOR_ROWS[direction] * this.size.columnCount) === Infinity
        );
    }

    private tracePath(start: number, goal: number): CostPath {
        const cells = [goal];
        for (let cell = goal; cell !== start;) {
            cell -= this.offsets[this.arrivalDirections[cell]];
            cells.push(cell);
        }
        return { cells: cells.reverse(), cost: this.pathCosts[goal] };
    }
}
