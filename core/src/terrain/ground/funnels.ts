import { CELL_SIZE_M } from '../../geo';
import { smoothstep } from '../kernels/curve';
import { clearBorder, getNeighborOffsets, type GridSize } from '../kernels/grid-size';
import { removeSmallRegions } from '../kernels/regions';
import { MIN_COVER_PCT } from '../land-class';
import { Barrier, CellStatus, type TerrainLayers } from '../layers';
import { listThroughCells } from './through-routes';

/** A passage narrower than this is a funnel. */
const FUNNEL_WIDTH_M = 100;
/** Deer go around slopes from this angle up. */
const BARRIER_SLOPE_DEG = 35;
/** A passage must be clearly easier than that, or every steep face would be full of funnels. */
const MAX_PASSAGE_SLOPE_DEG = 26;
/** The funnel strength fades from 100 at `FUNNEL_WIDTH_M` to 0 at this width. */
const MAX_PASSAGE_WIDTH_M = 145;
/** About 2 acres. Deer walk around a smaller barrier, and a smaller area is no destination. */
const MIN_REGION_CELLS = 9;
/** The share of a funnel's strength that the cells beside it receive. */
const NEIGHBOR_SHARE = 0.5;
const STRIDES_M = [1, 1, Math.SQRT2, Math.SQRT2].map((cells) => cells * CELL_SIZE_M);
const MAX_STRIDE_COUNTS = STRIDES_M.map((strideM) => Math.floor(MAX_PASSAGE_WIDTH_M / strideM) + 1);

type FunnelInput = Pick<TerrainLayers, 'status' | 'slopeDeg' | 'concealmentPct'>;
type FunnelLayers = Pick<TerrainLayers, 'passageWidthM' | 'passageBarrier' | 'funnelStrength'>;

export function computeFunnels(size: GridSize, layers: FunnelInput): FunnelLayers {
    const cellCount = layers.status.length;
    const offsets = getNeighborOffsets(size);
    const passageWidthM = new Uint8Array(cellCount);
    const passageBarrier = new Uint8Array(cellCount);
    const funnelStrength = new Uint8Array(cellCount);

    // Water and cliffs also pinch open ground, which the second pass treats as a barrier itself.
    for (const barriers of findBarriers(size, layers)) {
        const spans = measureSpans(size, barriers);
        const narrowMask = findNarrowGround(size, barriers, spans.widthM);
        for (const cell of listThroughCells(size, narrowMask, barriers)) {
            const widthM = spans.widthM[cell];
            if (widthM === 0 || layers.slopeDeg[cell] > MAX_PASSAGE_SLOPE_DEG) continue;
            passageWidthM[cell] = widthM;
            passageBarrier[cell] = spans.barrier[cell];
            const strength = 100 * smoothstep(MAX_PASSAGE_WIDTH_M, FUNNEL_WIDTH_M, widthM);
            funnelStrength[cell] = Math.max(funnelStrength[cell], strength);
            for (const offset of offsets) {
                const neighbor = cell + offset;
                funnelStrength[neighbor] = Math.max(
                    funnelStrength[neighbor],
                    strength * NEIGHBOR_SHARE
                );
            }
        }
    }
    return { passageWidthM, passageBarrier, funnelStrength };
}

export function isFunnel(layers: Pick<TerrainLayers, 'passageWidthM'>, cellIndex: number): boolean {
    const widthM = layers.passageWidthM[cellIndex];
    return widthM > 0 && widthM < FUNNEL_WIDTH_M;
}

/** Returns two `Barrier` layers: water and steep ground, then those and open ground. */
function findBarriers(size: GridSize, layers: FunnelInput): Uint8Array[] {
    const { status, slopeDeg, concealmentPct } = layers;
    const { water } = CellStatus;
    const hardBarriers = new Uint8Array(status.length);
    const allBarriers = new Uint8Array(status.length);
    for (let cell = 0; cell < status.length; cell++) {
        if (status[cell] === water) hardBarriers[cell] = allBarriers[cell] = Barrier.water;
        else if (slopeDeg[cell] >= BARRIER_SLOPE_DEG) {
            hardBarriers[cell] = allBarriers[cell] = Barrier.steepGround;
        } else if (concealmentPct[cell] < MIN_COVER_PCT) allBarriers[cell] = Barrier.openGround;
    }
    clearBorder(size, hardBarriers, 1);
    clearBorder(size, allBarriers, 1);
    removeThinOpenings(size, allBarriers);
    removeSmallRegions(size, hardBarriers, 8, MIN_REGION_CELLS);
    removeSmallRegions(size, allBarriers, 8, MIN_REGION_CELLS);
    return [hardBarriers, allBarriers];
}

/** Deer cross a lane anywhere, so open ground is a barrier only as part of a 2 x 2 block. */
function removeThinOpenings({ columnCount }: GridSize, barriers: Uint8Array): void {
    const { openGround } = Barrier;
    for (let cell = 0; cell < barriers.length; cell++) {
        if (barriers[cell] !== openGround) continue;
        const north = cell - columnCount;
        const south = cell + columnCount;
        const west = barriers[cell - 1];
        const east = barriers[cell + 1];
        const isInBlock =
            (barriers[north] && ((west && barriers[north - 1]) || (east && barriers[north + 1]))) ||
            (barriers[south] && ((west && barriers[south - 1]) || (east && barriers[south + 1])));
        if (!isInBlock) barriers[cell] = Barrier.none;
    }
}

/**
 * Finds, for each passable cell, the shortest span from barrier to barrier along the grid's axes
 * and diagonals. `widthM` is 0 where every span exceeds `MAX_PASSAGE_WIDTH_M`.
 */
function measureSpans({ columnCount }: GridSize, barriers: Uint8Array) {
    const widthM = new Uint8Array(barriers.length);
    const barrier = new Uint8Array(barriers.length);
    const strides = Int32Array.of(1, columnCount, columnCount + 1, columnCount - 1);
    for (let start = 0; start < barriers.length; start++) {
        if (!barriers[start]) continue;
        for (let direction = 0; direction < strides.length; direction++) {
            const stride = strides[direction];
            if (barriers[start + stride]) continue;
            const maxOffset = MAX_STRIDE_COUNTS[direction] * stride;
            const lastCell = Math.min(start + maxOffset, barriers.length - 1);
            let end = start + 2 * stride;
            while (end <= lastCell && !barriers[end]) end += stride;
            if (end > lastCell) continue;

            const spanM = Math.round(((end - start) / stride - 1) * STRIDES_M[direction]);
            const spanBarrier = Math.max(barriers[start], barriers[end]);
            for (let cell = start + stride; cell < end; cell += stride) {
                if (widthM[cell] !== 0 && widthM[cell] <= spanM) continue;
                widthM[cell] = spanM;
                barrier[cell] = spanBarrier;
            }
        }
    }
    return { widthM, barrier };
}

/** Marks passable ground outside the wide areas, which includes the junctions of strips. */
function findNarrowGround(size: GridSize, barriers: Uint8Array, widthM: Uint8Array): Uint8Array {
    const wideMask = new Uint8Array(barriers.length);
    for (let cell = 0; cell < wideMask.length; cell++) {
        if (!barriers[cell] && !widthM[cell]) wideMask[cell] = 1;
    }
    clearBorder(size, wideMask, 1);

    const narrowMask = widthM.slice();
    for (const cell of removeSmallRegions(size, wideMask, 4, MIN_REGION_CELLS))
        narrowMask[cell] = 1;
    // A strip that runs off the grid is assumed to lead somewhere.
    clearBorder(size, narrowMask, 2);
    return narrowMask;
}
