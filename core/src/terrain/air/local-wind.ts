import { getCellCount } from '../../geo';
import { assertCellIndex, getOppositeBearing } from '../cell';
import { CellStatus, DOWNHILL_SCALE } from '../layers';
import type { HourConditions, LocalWind, TerrainAnalysis, WindField, WindResponse } from '../types';
import { fillWindField, getCellVelocity, measureCellAir } from './airflow';
import { type AmbientAir, resolveAmbientAir } from './ambient-air';

/** The `swirl` measure from which a cell is marked as swirling. */
export const MIN_SWIRL = 50;
const MIN_THERMAL_MPH = 0.3;

/** Returns the wind at stand height in every cell. With an unknown wind it is slope flow alone. */
export function computeWindField(
    { spec, layers }: WindResponse,
    conditions: HourConditions
): WindField {
    const cellCount = getCellCount(spec);
    const field = { eastMph: new Float32Array(cellCount), northMph: new Float32Array(cellCount) };
    fillWindField(layers, resolveAmbientAir(spec, conditions), 0, field);
    return field;
}

export function computeLocalWind(
    analysis: TerrainAnalysis,
    air: AmbientAir,
    cellIndex: number
): LocalWind {
    const { layers } = analysis;
    const { eastMph, northMph } = getCellVelocity(layers, air, cellIndex);
    const mph = Math.hypot(eastMph, northMph);
    const slopeShare =
        Math.hypot(layers.downhillEast[cellIndex], layers.downhillNorth[cellIndex]) /
        DOWNHILL_SCALE;
    const hasThermal = Math.abs(air.groundFlowMph) * slopeShare >= MIN_THERMAL_MPH;
    const thermalDirection = air.heating > 0 ? 'uphill' : 'downhill';
    return {
        fromDeg:
            mph > 0
                ? getOppositeBearing(eastMph, northMph)
                : getOppositeBearing(air.towardEast, air.towardNorth),
        mph,
        isSwirling: measureCellAir(analysis, air, cellIndex, 'swirl') >= MIN_SWIRL,
        thermal: hasThermal ? thermalDirection : 'none',
    };
}

/** Returns null when the hour's wind is unknown or the cell has no elevation. */
export function getLocalWind(
    analysis: TerrainAnalysis,
    conditions: HourConditions,
    cellIndex: number
): LocalWind | null {
    assertCellIndex(analysis.spec, cellIndex);
    const air = resolveAmbientAir(analysis.spec, conditions);
    const hasElevation = analysis.layers.status[cellIndex] !== CellStatus.elevationGap;
    return air.isWindKnown && hasElevation ? computeLocalWind(analysis, air, cellIndex) : null;
}
