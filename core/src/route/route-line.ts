import { CELL_SIZE_M, getCellCenter, getPathLengthM, toPosition } from '../geo';
import type { Position } from '../model';
import type { CostGrid } from '../terrain/kernels/cost-grid';
import { forEachCellOnLine } from '../terrain/kernels/rasterize';
import type { Endpoint } from './endpoints';
import { getTrailPosition, listVerticesBetween } from './trails';
import type { WalkGround } from './walk-ground';

/** A longer shortcut could undo a detour that the search made to avoid a climb. */
const MAX_SHORTCUT_WAYPOINTS = 10;
const SHORTCUT_COST_TOLERANCE = 1.03;
/** A trail that takes longer between two adjacent cells is a loop, which the route cuts. */
const MAX_TRAIL_STEP_M = 4 * CELL_SIZE_M;

interface Waypoint {
    position: Position;
    /** True on a trail, which the line must follow exactly. */
    isFixed: boolean;
}

/** Turns a path of cells into a line that lies on its trails and runs straight between them. */
export function traceRouteLine(
    ground: WalkGround,
    costs: CostGrid,
    [start, goal]: [Endpoint, Endpoint],
    cells: number[]
): Position[] {
    const waypoints = [
        { position: toPosition(start.location), isFixed: true },
        ...listWaypoints(ground, cells),
        { position: toPosition(goal.location), isFixed: true },
    ];
    const line = [waypoints[0].position];
    for (let index = 0; index < waypoints.length - 1;) {
        index = findShortcutEnd(ground, costs, waypoints, index);
        line.push(waypoints[index].position);
    }
    return line;
}

function listWaypoints({ analysis, trailPointByCell }: WalkGround, cells: number[]): Waypoint[] {
    return cells.flatMap((cell, index) => {
        const point = trailPointByCell.get(cell);
        if (!point) {
            return { position: toPosition(getCellCenter(analysis.spec, cell)), isFixed: false };
        }
        // The trail point of an end cell can lie behind the truck or beyond the stand.
        const isEndCell = index === 0 || index === cells.length - 1;
        const waypoint = { position: getTrailPosition(point), isFixed: !isEndCell };
        const nextPoint = trailPointByCell.get(cells[index + 1]);
        if (!nextPoint) return waypoint;

        const bends = listVerticesBetween(point, nextPoint);
        const stepM = getPathLengthM([waypoint.position, ...bends, getTrailPosition(nextPoint)]);
        if (stepM > MAX_TRAIL_STEP_M) return waypoint;
        return [waypoint, ...bends.map((position) => ({ position, isFixed: true }))];
    });
}

/** Returns the farthest waypoint that a straight line reaches at no more cost than the path. */
function findShortcutEnd(
    ground: WalkGround,
    costs: CostGrid,
    waypoints: Waypoint[],
    startIndex: number
): number {
    const getLineCost = (fromIndex: number, toIndex: number) =>
        measureLineCost(ground, costs, [
            waypoints[fromIndex].position,
            waypoints[toIndex].position,
        ]);
    const lastIndex = Math.min(startIndex + MAX_SHORTCUT_WAYPOINTS, waypoints.length - 1);
    let endIndex = startIndex + 1;
    let pathCost = getLineCost(startIndex, endIndex);
    for (let index = endIndex + 1; index <= lastIndex && !waypoints[index - 1].isFixed; index++) {
        pathCost += getLineCost(index - 1, index);
        if (!Number.isFinite(pathCost)) break;
        if (getLineCost(startIndex, index) <= pathCost * SHORTCUT_COST_TOLERANCE) endIndex = index;
    }
    return endIndex;
}

function measureLineCost(
    ground: WalkGround,
    costs: CostGrid,
    segment: [Position, Position]
): number {
    let meanCost = 0;
    forEachCellOnLine(ground.analysis.spec, segment, (cell, startShare, endShare) => {
        meanCost += costs.getCost(cell) * (endShare - startShare);
    });
    return meanCost * getPathLengthM(segment);
}
