import { CELL_SIZE_M, type GridSpec } from '../../geo';
import type { FeatureKind } from '../../model';
import type { CostGrid } from '../kernels/cost-grid';
import { getCellDistance, getTieBreakKey } from '../kernels/grid-size';
import { findSpacedPeaks } from '../kernels/peaks';
import { forEachCellInShape } from '../kernels/rasterize';
import { WindowMeans } from '../kernels/window-means';
import { CellFlag } from '../layers';
import type { TerrainFeature, TerrainInput } from '../types';
import type { RoutingLayers } from './habitat';
import { BEDDING_KINDS, getBoundarySideM, type Inference } from './zones';

const MAX_INFERRED_ENDPOINTS = 28;
const TIE_BREAK_WEIGHT = 1e-9;
const PATCH_RADIUS_CELLS = 2;
/** Ground across the line is ranked at this share of its likelihood. */
const OUTSIDE_SHARE = 0.7;
/** A pair's cost is estimated from this many points on its straight line until it is searched. */
const ESTIMATE_SAMPLE_COUNT = 8;
/** A path goes around costly ground, so the estimate counts no point for more than this. */
const MAX_ESTIMATED_COST = 4;
/** Inferred bedding often touches food, so endpoints are kept apart, more so on large ground. */
const MIN_SEPARATION_M = 200;
const MAX_SEPARATION_M = 600;

interface Endpoint {
    cellIndex: number;
    /** The number of accepted corridors that begin or end here. */
    useCount: number;
}

export interface EndpointPair {
    bedding: Endpoint;
    food: Endpoint;
    /** The latest path cost, or an estimate, divided by the pair's relevance to the property. */
    cost: number;
    /** The latest route. Empty until it is searched, and again once a cost along it has risen. */
    cells: number[];
}

export function getShare(cells: number[], mask: Uint8Array): number {
    return cells.reduce((count, cell) => count + mask[cell], 0) / cells.length;
}

/** A route on the neighbor's ground has a fifth of the relevance of one that can be hunted. */
export function getRelevance(cells: number[], { insideBoundary }: RoutingLayers): number {
    return 0.2 + 0.8 * getShare(cells, insideBoundary);
}

/** Pairs each bedding endpoint with each food endpoint. */
export function listEndpointPairs(
    { grid: { spec }, boundary, features }: TerrainInput,
    layers: RoutingLayers,
    { isBeddingInferred, isFoodInferred }: Inference,
    costs: CostGrid
): EndpointPair[] {
    const spacingM = Math.min(
        MAX_SEPARATION_M,
        Math.max(MIN_SEPARATION_M, getBoundarySideM(boundary) / 4)
    );
    const beddingEndpoints = isBeddingInferred
        ? listInferredEndpoints(spec, layers, CellFlag.bedding, layers.beddingLikelihood, spacingM)
        : listZoneEndpoints(spec, features, BEDDING_KINDS, costs);
    const foodEndpoints = isFoodInferred
        ? listInferredEndpoints(spec, layers, CellFlag.food, layers.foodLikelihood, spacingM)
        : listZoneEndpoints(spec, features, ['food'], costs);
    const minDistance = isBeddingInferred || isFoodInferred ? spacingM / CELL_SIZE_M : 1;

    const pairs: EndpointPair[] = [];
    for (const bedding of beddingEndpoints) {
        for (const food of foodEndpoints) {
            const distance = getCellDistance(spec, bedding.cellIndex, food.cellIndex);
            if (distance < minDistance) continue;
            const line = sampleLine(spec, bedding.cellIndex, food.cellIndex);
            let lineCost = 0;
            for (const cell of line) lineCost += Math.min(costs.getCost(cell), MAX_ESTIMATED_COST);
            const cost = (distance * lineCost) / line.length / getRelevance(line, layers);
            pairs.push({ bedding, food, cost, cells: [] });
        }
    }
    return pairs;
}

function sampleLine({ columnCount }: GridSpec, start: number, end: number): number[] {
    const rows = Math.floor(end / columnCount) - Math.floor(start / columnCount);
    const columns = (end % columnCount) - (start % columnCount);
    const cells: number[] = [];
    for (let sample = 0; sample < ESTIMATE_SAMPLE_COUNT; sample++) {
        const share = sample / (ESTIMATE_SAMPLE_COUNT - 1);
        cells.push(start + Math.round(rows * share) * columnCount + Math.round(columns * share));
    }
    return cells;
}

/** Returns the passable cell nearest to the middle of each zone of the given kinds. */
function listZoneEndpoints(
    spec: GridSpec,
    features: readonly TerrainFeature[],
    kinds: readonly FeatureKind[],
    costs: CostGrid
): Endpoint[] {
    return features
        .filter(({ kind }) => kinds.includes(kind))
        .flatMap(({ geometry }) => {
            const cells: number[] = [];
            forEachCellInShape(spec, geometry, (cell) => {
                if (costs.getCost(cell) < Infinity) cells.push(cell);
            });
            return cells.length > 0
                ? [{ cellIndex: findCentralCell(spec, cells), useCount: 0 }]
                : [];
        });
}

function findCentralCell(spec: GridSpec, cells: number[]): number {
    const { columnCount } = spec;
    const getRow = (cell: number) => Math.floor(cell / columnCount);
    const meanRow = cells.reduce((sum, cell) => sum + getRow(cell), 0) / cells.length;
    const meanColumn = cells.reduce((sum, cell) => sum + (cell % columnCount), 0) / cells.length;
    const getSquaredOffset = (cell: number) =>
        (getRow(cell) - meanRow) ** 2 +
        ((cell % columnCount) - meanColumn) ** 2 +
        TIE_BREAK_WEIGHT * getTieBreakKey(spec, cell);
    return cells.reduce((best, cell) =>
        getSquaredOffset(cell) < getSquaredOffset(best) ? cell : best
    );
}

/** Returns the centers of the best patches among the cells that have `flag`. */
function listInferredEndpoints(
    spec: GridSpec,
    layers: RoutingLayers,
    flag: number,
    likelihood: Uint8Array,
    spacingM: number
): Endpoint[] {
    const quality = ratePatches(spec, layers, flag, likelihood);
    const peaks = findSpacedPeaks(spec, quality, spacingM / CELL_SIZE_M, MAX_INFERRED_ENDPOINTS);
    return peaks.map((cellIndex) => ({ cellIndex, useCount: 0 }));
}

function ratePatches(
    spec: GridSpec,
    { flags, insideBoundary }: RoutingLayers,
    flag: number,
    likelihood: Uint8Array
): Float32Array {
    const { columnCount, rowCount } = spec;
    const patches = new WindowMeans(spec, likelihood, PATCH_RADIUS_CELLS);
    const quality = new Float32Array(likelihood.length);
    for (let row = 0, cell = 0; row < rowCount; row++) {
        for (let column = 0; column < columnCount; column++, cell++) {
            if (!(flags[cell] & flag)) continue;
            const share = insideBoundary[cell] ? 1 : OUTSIDE_SHARE;
            quality[cell] = share * patches.getMean(row, column);
        }
    }
    return quality;
}
