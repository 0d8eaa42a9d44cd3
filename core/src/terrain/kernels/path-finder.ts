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
/** The search stays in the ellipse of routes up to this ratio of the straight line, plus slack. */
const MAX_DETOUR_RATIO = 2;
const DETOUR_SLACK_CELLS = 30;

export interface CostPath {
    cells: number[];
    cost: number;
}

export type PathFinder = (start: number, goal: number) => CostPath | null;

function getLength(columns: number, rows: number): number {
    return Math.sqrt(columns * columns + rows * rows);
}

/**
 * Creates an A* search over `cellCosts`, which may change between searches. A cost is at least 1
 * per cell of distance, and Infinity where impassable, which must include the grid's border.
 */
export function createPathFinder(
    size: GridSize,
    cellCosts: Float32Array,
    elevationM: Float32Array
): PathFinder {
    const { columnCount } = size;
    const offsets = getNeighborOffsets(size);
    const pathCosts = new Float64Array(cellCosts.length);
    const arrivalDirections = new Uint8Array(cellCosts.length);
    // Stamping cells with the search's id avoids clearing the arrays between searches.
    const reachedIds = new Uint16Array(cellCosts.length);
    const settledIds = new Uint16Array(cellCosts.length);
    const queue = new FlatQueue<number>();
    let lastSearchId = 0;

    function tracePath(start: number, goal: number): CostPath {
        const cells = [goal];
        for (let cell = goal; cell !== start;) {
            cell -= offsets[arrivalDirections[cell]];
            cells.push(cell);
        }
        return { cells: cells.reverse(), cost: pathCosts[goal] };
    }

    return (start, goal) => {
        const searchId = ++lastSearchId;
        const maxLength =
            MAX_DETOUR_RATIO * getCellDistance(size, start, goal) + DETOUR_SLACK_CELLS;
        queue.clear();
        queue.push(start, 0);
        pathCosts[start] = 0;
        for (let cell = queue.pop(); cell !== undefined; cell = queue.pop()) {
            if (cell === goal) return tracePath(start, goal);
            if (settledIds[cell] === searchId) continue;
            settledIds[cell] = searchId;
            const row = Math.floor(cell / columnCount);
            const goalRows = row - Math.floor(goal / columnCount);
            const goalColumns = cell - row * columnCount - (goal % columnCount);
            const minLength = getCellDistance(size, start, cell) + getLength(goalColumns, goalRows);
            if (minLength > maxLength) continue;

            for (let direction = 0; direction < offsets.length; direction++) {
                const next = cell + offsets[direction];
                if (settledIds[next] === searchId || cellCosts[next] === Infinity) continue;
                const stepLength = direction < 4 ? 1 : Math.SQRT2;
                const riseM = elevationM[next] - elevationM[cell];
                const cost =
                    pathCosts[cell] +
                    (stepLength * (cellCosts[cell] + cellCosts[next])) / 2 +
                    (CLIMB_COST_PER_SQUARE_METER * riseM * riseM) / stepLength;
                if (reachedIds[next] === searchId && cost >= pathCosts[next]) continue;
                reachedIds[next] = searchId;
                pathCosts[next] = cost;
                arrivalDirections[next] = direction;
                const remainingLength = getLength(
                    goalColumns + NEIGHBOR_COLUMNS[direction],
                    goalRows + NEIGHBOR_ROWS[direction]
                );
                queue.push(next, cost + remainingLength);
            }
        }
        return null;
    };
}
