import type { GridSpec } from '../../geo';
import { completeTask } from '../../task';
import { CostGrid } from '../kernels/cost-grid';
import { createCurveTable, type Knots } from '../kernels/curve';
import { getCellDistance, getTieBreakKey, isBorderCell } from '../kernels/grid-size';
import { PathFinder, type PathQuery } from '../kernels/path-finder';
import { CellFlag, CellStatus } from '../layers';
import type { TerrainInput } from '../types';
import { type EndpointPair, getRelevance, getShare, listEndpointPairs } from './corridor-endpoints';
import type { RoutingLayers } from './habitat';
import type { Inference } from './zones';

const CORRIDOR_COUNT = 5;
const MAX_ROUNDS = 14;
const SEARCHES_PER_ROUND = 2;
/** A search stays in the ellipse of routes up to this ratio of the straight line, plus slack. */
const MAX_DETOUR_RATIO = 2;
const DETOUR_SLACK_CELLS = 30;

/** Costs are per cell of distance, and add to a base of 1. */
const EXPOSURE_COST = 3;
const SIDEHILL_COST = 6;
const FEATURELESS_COST = 0.8;
const TIE_BREAK_COST = 0.01;
// prettier-ignore
const EXPOSURE_BY_CONCEALMENT: Knots = [[0, 100], [55, 0]];
// prettier-ignore
const SIDEHILL_BY_SLOPE: Knots = [[22, 0], [48, 100]];

/** Ground this close to a route counts as the same route, and costs more in later searches. */
const ROUTE_RADIUS_CELLS = 2;
const SHARED_GROUND_COST = 4;
const MAX_SHARED_SHARE = 0.5;

/**
 * Returns the cells of up to five distinct least-cost routes from bedding to food, best first.
 * Each round searches the most promising pairs of endpoints and takes the cheapest new route.
 */
export function routeCorridors(
    input: TerrainInput,
    layers: RoutingLayers,
    inference: Inference,
    elevationM: Float32Array
): number[][] {
    const { spec } = input.grid;
    const costs = createCostGrid(spec, layers);
    const pathFinder = new PathFinder(spec, elevationM, costs);
    const isNearRoute = new Uint8Array(elevationM.length);
    const routes: number[][] = [];
    let pairs = listEndpointPairs(input, layers, inference, costs);

    for (let round = 0; round < MAX_ROUNDS && routes.length < CORRIDOR_COUNT; round++) {
        const searched = pairs.sort(comparePairs).slice(0, SEARCHES_PER_ROUND);
        for (const pair of searched.filter(({ cells }) => cells.length === 0)) {
            const path = completeTask(pathFinder.findPath(createQuery(spec, pair)));
            pair.cells = path ? trimToZones(path.cells, layers.flags) : [];
            pair.cost =
                path && pair.cells.length >= 2
                    ? path.cost / getRelevance(pair.cells, layers)
                    : Infinity;
        }
        pairs = pairs.filter(isConnected);
        const candidates = searched.filter(isConnected).sort(comparePairs);
        if (candidates.length === 0) continue;

        const accepted = candidates.find(
            ({ cells }) => getShare(cells, isNearRoute) <= MAX_SHARED_SHARE
        );
        // A repeated route is penalized too, which pushes the next search off it.
        const penalizedCells = collectNearbyCells(spec, (accepted ?? candidates[0]).cells);
        for (const cell of penalizedCells) {
            if (!(layers.flags[cell] & (CellFlag.beddingZone | CellFlag.foodZone))) {
                costs.addCost(cell, SHARED_GROUND_COST);
            }
            if (accepted) isNearRoute[cell] = 1;
        }
        if (accepted) {
            routes.push(accepted.cells);
            accepted.bedding.useCount++;
            accepted.food.useCount++;
        }
        for (const pair of pairs) {
            if (pair.cells.some((cell) => penalizedCells.has(cell))) pair.cells = [];
        }
    }
    return routes;
}

function createQuery(spec: GridSpec, { bedding, food }: EndpointPair): PathQuery {
    const straightLength = getCellDistance(spec, bedding.cellIndex, food.cellIndex);
    return {
        start: bedding.cellIndex,
        goal: food.cellIndex,
        maxLength: MAX_DETOUR_RATIO * straightLength + DETOUR_SLACK_CELLS,
    };
}

function isConnected(pair: EndpointPair): boolean {
    return pair.cost < Infinity;
}

function getPriority({ cost, bedding, food }: EndpointPair): number {
    return cost * (1 + bedding.useCount + food.useCount);
}

function comparePairs(first: EndpointPair, second: EndpointPair): number {
    return getPriority(first) - getPriority(second);
}

function createCostGrid(spec: GridSpec, layers: RoutingLayers): CostGrid {
    const { columnCount, rowCount } = spec;
    const { status, concealmentPct, slopeDeg, travelLandformStrength } = layers;
    const exposurePct = createCurveTable(EXPOSURE_BY_CONCEALMENT);
    const sidehillPct = createCurveTable(SIDEHILL_BY_SLOPE);
    const tieBreakScale = TIE_BREAK_COST / Math.hypot(columnCount, rowCount);
    return new CostGrid(spec, (cell) => {
        if (status[cell] !== CellStatus.land || isBorderCell(spec, cell)) return Infinity;
        const addedCostPct =
            EXPOSURE_COST * exposurePct[concealmentPct[cell]] +
            SIDEHILL_COST * sidehillPct[slopeDeg[cell]] +
            FEATURELESS_COST * (100 - travelLandformStrength[cell]);
        return 1 + addedCostPct / 100 + tieBreakScale * getTieBreakKey(spec, cell);
    });
}

/** Keeps the part of a path from where it last leaves drawn bedding to where it enters drawn food. */
function trimToZones(cells: number[], flags: Uint8Array): number[] {
    let startIndex = 0;
    for (let index = 0; index < cells.length; index++) {
        if (flags[cells[index]] & CellFlag.foodZone) return cells.slice(startIndex, index + 1);
        if (flags[cells[index]] & CellFlag.beddingZone) startIndex = index;
    }
    return cells.slice(startIndex);
}

function collectNearbyCells({ columnCount, rowCount }: GridSpec, cells: number[]): Set<number> {
    const nearbyCells = new Set<number>();
    for (const cell of cells) {
        for (let rows = -ROUTE_RADIUS_CELLS; rows <= ROUTE_RADIUS_CELLS; rows++) {
            for (let columns = -ROUTE_RADIUS_CELLS; columns <= ROUTE_RADIUS_CELLS; columns++) {
                const row = Math.floor(cell / columnCount) + rows;
                const column = (cell % columnCount) + columns;
                if (row >= 0 && row < rowCount && column >= 0 && column < columnCount) {
                    nearbyCells.add(row * columnCount + column);
                }
            }
        }
    }
    return nearbyCells;
}
