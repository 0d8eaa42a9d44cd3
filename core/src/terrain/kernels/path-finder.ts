import FlatQueue from 'flatqueue';
import { CELL_SIZE_M } from '../../geo';
import type { CostGrid } from './cost-grid';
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
 * An A* search over a grid, one search at a time. The grid's border must be impassable. Costs may
 * change between searches.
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
        private readonly costs: CostGrid
    ) {
        this.offsets = getNeighborOffsets(size);
        this.pathCosts = new Float64Array(elevationM.length);
        this.arrivalDirections = new Uint8Array(elevationM.length);
        this.reachedIds = new Uint16Array(elevationM.length);
        this.settledIds = new Uint16Array(elevationM.length);
    }

    /** Yields regularly, so that a caller can spread a long search over several frames. */
    *findPath(query: PathQuery): Generator<void, CostPath | null> {
        this.searchId++;
        this.queue.clear();
        this.queue.push(query.start, 0);
        this.pathCosts[query.start] = 0;
        while (this.advanceSearch(query)) yield;
        return this.settledIds[query.goal] === this.searchId ? this.tracePath(query) : null;
    }

    /** Settles the next few cells, and returns false once the search has ended. */
    private advanceSearch({ start, goal, maxLength = Infinity, maxCost = Infinity }: PathQuery) {
        const { queue, pathCosts, settledIds, searchId, size } = this;
        for (let count = 0; count < CELLS_PER_YIELD; count++) {
            const cell = queue.pop();
            if (cell === undefined) return false;
            if (settledIds[cell] === searchId) continue;
            const remainingLength = getCellDistance(size, cell, goal);
            if (pathCosts[cell] + remainingLength >= maxCost) return false;
            settledIds[cell] = searchId;
            if (cell === goal) return false;
            if (getCellDistance(size, start, cell) + remainingLength <= maxLength) {
                this.relaxNeighbors(cell, goal);
            }
        }
        return true;
    }

    private relaxNeighbors(cell: number, goal: number): void {
        const { offsets, pathCosts, reachedIds, settledIds, elevationM, searchId } = this;
        const { columnCount } = this.size;
        const goalRows = Math.floor(cell / columnCount) - Math.floor(goal / columnCount);
        const goalColumns = (cell % columnCount) - (goal % columnCount);
        const cellCost = this.costs.getCost(cell);

        for (let direction = 0; direction < offsets.length; direction++) {
            const next = cell + offsets[direction];
            if (settledIds[next] === searchId) continue;
            const nextCost = this.costs.getCost(next);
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
            this.costs.getCost(cell + NEIGHBOR_COLUMNS[direction]) === Infinity &&
            this.costs.getCost(cell + NEIGHBOR_ROWS[direction] * this.size.columnCount) === Infinity
        );
    }

    private tracePath({ start, goal }: PathQuery): CostPath {
        const cells = [goal];
        for (let cell = goal; cell !== start;) {
            cell -= this.offsets[this.arrivalDirections[cell]];
            cells.push(cell);
        }
        return { cells: cells.reverse(), cost: this.pathCosts[goal] };
    }
}
