import { getCellCount, type GridSpec, normalizeBearing, RADIANS_PER_DEGREE } from '../geo';
import { computeGradient, getSlopeDeg } from './ground/relief';
import { fillGaps } from './kernels/gap-fill';
import { memoizeWeakly } from './kernels/memoize';
import { CellStatus } from './layers';
import type { TerrainAnalysis, TerrainCell } from './types';

const getGradient = memoizeWeakly(({ spec, elevationM }: TerrainAnalysis) =>
    computeGradient(spec, fillGaps(spec, elevationM))
);

export function assertCellIndex(spec: GridSpec, cellIndex: number): void {
    const cellCount = getCellCount(spec);
    if (!Number.isInteger(cellIndex) || cellIndex < 0 || cellIndex >= cellCount) {
        throw new RangeError(`cellIndex ${cellIndex} is outside the grid of ${cellCount} cells.`);
    }
}

/** Returns the bearing that the vector (`east`, `north`) points away from. */
export function getOppositeBearing(east: number, north: number): number {
    return normalizeBearing(Math.atan2(-east, -north) / RADIANS_PER_DEGREE);
}

/** Returns the record of one cell, or null for water and gaps. */
export function getTerrainCell(analysis: TerrainAnalysis, cellIndex: number): TerrainCell | null {
    const { spec, layers } = analysis;
    assertCellIndex(spec, cellIndex);
    if (layers.status[cellIndex] !== CellStatus.land) return null;
    const { gradeEast, gradeNorth } = getGradient(analysis);
    const slopeDeg = getSlopeDeg(gradeEast[cellIndex], gradeNorth[cellIndex]);
    return {
        row: Math.floor(cellIndex / spec.columnCount),
        col: cellIndex % spec.columnCount,
        elevM: analysis.elevationM[cellIndex],
        slopeDeg,
        aspectDeg:
            slopeDeg === 0 ? 0 : getOppositeBearing(gradeEast[cellIndex], gradeNorth[cellIndex]),
        coverPct: layers.coverPct[cellIndex],
    };
}
