import { createCurveTable, scaleKnots } from '../kernels/curve';
import { computeDistanceLayer } from '../kernels/distance-transform';
import { applyByteMeanFilter } from '../kernels/filters';
import { fillGaps } from '../kernels/gap-fill';
import { getNeighborOffsets, type GridSize } from '../kernels/grid-size';
import { WindowMeans } from '../kernels/window-means';
import { createTraitTable, isDeveloped, MIN_COVER_PCT, OPEN_WATER_CLASS } from '../land-class';
import { CellFlag, CellStatus, DISTANCE_STEP_M, NO_DATA, type TerrainLayers } from '../layers';
import type { TerrainGrid } from '../types';

const NEARBY_RADIUS_CELLS = 3;
/** A straight edge stops short of 100, which is left for inside corners. */
// prettier-ignore
const EDGE_STRENGTH_KNOTS = scaleKnots(DISTANCE_STEP_M, [[0, 85], [200, 0]]);
/** Cover fills half the neighborhood of a straight edge, and three quarters of a square corner. */
const MIN_CORNER_COVER_SHARE = 0.63;
const MAX_CORNER_COVER_SHARE = 0.8;
/** The change of that share over two cells. It is near zero in a lane or a small gap. */
const MIN_CORNER_SHARE_CHANGE = 0.18;

type CoverLayers = Pick<
    TerrainLayers,
    | 'status'
    | 'landClass'
    | 'coverPct'
    | 'concealmentPct'
    | 'nearbyConcealmentPct'
    | 'edgeDistance'
    | 'edgeStrength'
>;

/** Computes the cover layers, and sets `CellFlag.insideCorner` in `flags`. */
export function computeCover(grid: TerrainGrid, flags: Uint8Array): CoverLayers {
    const { spec } = grid;
    const landClass = grid.landClass ?? new Uint8Array(flags.length).fill(NO_DATA);
    const coverPct = fillCanopyGaps(spec, grid.canopyPct);
    const { concealmentPct, coverMask } = computeConcealment(coverPct, landClass);
    const edgeMask = findEdges(spec, coverMask, landClass);
    const edgeDistance = computeDistanceLayer(spec, edgeMask, 1);
    flagInsideCorners(spec, coverMask, edgeMask, flags);
    return {
        status: computeStatus(grid, landClass),
        landClass,
        coverPct,
        concealmentPct,
        nearbyConcealmentPct: applyByteMeanFilter(spec, concealmentPct, NEARBY_RADIUS_CELLS),
        edgeDistance,
        edgeStrength: computeEdgeStrength(edgeDistance, flags),
    };
}

function computeStatus({ elevationM, canopyPct }: TerrainGrid, landClass: Uint8Array): Uint8Array {
    const status = new Uint8Array(landClass.length);
    for (let cell = 0; cell < status.length; cell++) {
        if (landClass[cell] === OPEN_WATER_CLASS) status[cell] = CellStatus.water;
        else if (Number.isNaN(elevationM[cell])) status[cell] = CellStatus.elevationGap;
        else if (canopyPct[cell] === NO_DATA) status[cell] = CellStatus.coverGap;
    }
    return status;
}

function fillCanopyGaps(size: GridSize, canopyPct: Uint8Array): Uint8Array {
    if (!canopyPct.includes(NO_DATA)) return canopyPct;
    const values = new Float32Array(canopyPct).map((value) => (value === NO_DATA ? NaN : value));
    return new Uint8Array(fillGaps(size, values));
}

function computeConcealment(coverPct: Uint8Array, landClass: Uint8Array) {
    const classConcealment = createTraitTable('concealmentPct', 0);
    const concealmentPct = new Uint8Array(coverPct.length);
    const coverMask = new Uint8Array(coverPct.length);
    for (let cell = 0; cell < coverPct.length; cell++) {
        concealmentPct[cell] = Math.max(coverPct[cell], classConcealment[landClass[cell]]);
        coverMask[cell] = concealmentPct[cell] >= MIN_COVER_PCT ? 1 : 0;
    }
    return { concealmentPct, coverMask };
}

/** Marks the cells on both sides of each line between cover and open ground, except roadsides. */
function findEdges(size: GridSize, coverMask: Uint8Array, landClass: Uint8Array): Uint8Array {
    const { columnCount, rowCount } = size;
    const edgeMask = new Uint8Array(coverMask.length);
    for (let row = 0, cell = 0; row < rowCount; row++) {
        for (let column = 0; column < columnCount; column++, cell++) {
            const west = column > 0 ? cell - 1 : cell;
            const north = row > 0 ? cell - columnCount : cell;
            if (coverMask[cell] !== coverMask[west]) markEdge(edgeMask, landClass, cell, west);
            if (coverMask[cell] !== coverMask[north]) markEdge(edgeMask, landClass, cell, north);
        }
    }
    return edgeMask;
}

function markEdge(
    edgeMask: Uint8Array,
    landClass: Uint8Array,
    first: number,
    second: number
): void {
    if (isDeveloped(landClass[first]) || isDeveloped(landClass[second])) return;
    edgeMask[first] = edgeMask[second] = 1;
}

/** An inside corner is the tip of an opening that cover wraps, with the cells that touch it. */
function flagInsideCorners(
    size: GridSize,
    coverMask: Uint8Array,
    edgeMask: Uint8Array,
    flags: Uint8Array
): void {
    const { columnCount, rowCount } = size;
    const offsets = getNeighborOffsets(size);
    const shares = new WindowMeans(size, coverMask, NEARBY_RADIUS_CELLS);
    for (let row = 1; row < rowCount - 1; row++) {
        for (let column = 1; column < columnCount - 1; column++) {
            const cell = row * columnCount + column;
            if (!edgeMask[cell] || coverMask[cell]) continue;
            const share = shares.getMean(row, column);
            if (share < MIN_CORNER_COVER_SHARE || share > MAX_CORNER_COVER_SHARE) continue;
            const eastChange = shares.getMean(row, column + 1) - shares.getMean(row, column - 1);
            const northChange = shares.getMean(row - 1, column) - shares.getMean(row + 1, column);
            const change = Math.sqrt(eastChange * eastChange + northChange * northChange);
            if (change < MIN_CORNER_SHARE_CHANGE) continue;
            flags[cell] |= CellFlag.insideCorner;
            for (const offset of offsets) flags[cell + offset] |= CellFlag.insideCorner;
        }
    }
}

function computeEdgeStrength(edgeDistance: Uint8Array, flags: Uint8Array): Uint8Array {
    const strengthByDistance = createCurveTable(EDGE_STRENGTH_KNOTS);
    const edgeStrength = new Uint8Array(flags.length);
    for (let cell = 0; cell < flags.length; cell++) {
        edgeStrength[cell] =
            flags[cell] & CellFlag.insideCorner ? 100 : strengthByDistance[edgeDistance[cell]];
    }
    return edgeStrength;
}
