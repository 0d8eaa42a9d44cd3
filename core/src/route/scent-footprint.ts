import {
    CELL_SIZE_M,
    getBearingDifference,
    RADIANS_PER_DEGREE,
    SCENT_CONE_HALF_ANGLE_DEG,
    SCENT_CONE_LENGTH_M,
} from '../geo';
import type { GridSize } from '../terrain/kernels/grid-size';

export const FOOTPRINT_RADIUS_CELLS = SCENT_CONE_LENGTH_M / CELL_SIZE_M;
/** Wider than the drawn cone, because a route follows the very edge of what it avoids. */
const HALF_ANGLE_DEG = SCENT_CONE_HALF_ANGLE_DEG + 7;
/** The reach of scent in air that has no dependable direction. */
const CIRCLE_RADIUS_CELLS = 4;
/** Scent at the far end of a footprint counts for this share of scent at its origin. */
const FAR_END_WEIGHT = 0.6;

/** The cells that scent from one cell reaches, nearest first. */
export interface ScentFootprint {
    /** Offsets of the cell index. */
    offsets: number[];
    /** These sum to 1. */
    weights: number[];
}

function createFootprint(
    { columnCount }: GridSize,
    radiusCells: number,
    includesBearing: (bearingDeg: number) => boolean
): ScentFootprint {
    const cells: { offset: number; weight: number }[] = [];
    for (let rows = -radiusCells; rows <= radiusCells; rows++) {
        for (let columns = -radiusCells; columns <= radiusCells; columns++) {
            const radiusShare = Math.sqrt(columns * columns + rows * rows) / radiusCells;
            if (radiusShare === 0 || radiusShare > 1) continue;
            if (!includesBearing(Math.atan2(columns, -rows) / RADIANS_PER_DEGREE)) continue;
            const weight = 1 - (1 - FAR_END_WEIGHT) * radiusShare;
            cells.push({ offset: rows * columnCount + columns, weight });
        }
    }
    cells.sort((first, second) => second.weight - first.weight);
    const totalWeight = cells.reduce((sum, { weight }) => sum + weight, 0);
    return {
        offsets: cells.map(({ offset }) => offset),
        weights: cells.map(({ weight }) => weight / totalWeight),
    };
}

export function createConeFootprint(size: GridSize, windFromDeg: number): ScentFootprint {
    return createFootprint(
        size,
        FOOTPRINT_RADIUS_CELLS,
        (bearingDeg) => getBearingDifference(bearingDeg, windFromDeg + 180) <= HALF_ANGLE_DEG
    );
}

export function createCircleFootprint(size: GridSize): ScentFootprint {
    return createFootprint(size, CIRCLE_RADIUS_CELLS, () => true);
}
