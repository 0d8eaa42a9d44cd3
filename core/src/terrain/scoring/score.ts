import { measureCellAir } from '../air/airflow';
import { type AmbientAir, resolveAmbientAir } from '../air/ambient-air';
import { measureGridAir } from '../air/measure-cache';
import { assertCellIndex } from '../cell';
import { memoizeWeakly } from '../kernels/memoize';
import { CellFlag, CellStatus } from '../layers';
import { type HourConditions, type ModelId, type TerrainAnalysis, UNSCORED } from '../types';
import {
    addFactorPoints,
    type Factor,
    getCurveTable,
    getGroundPoints,
    isAirFactor,
    isGroundFactor,
} from './factor';
import { getModel } from './models';

/** The value of every air factor in an hour without a wind forecast. */
const UNKNOWN_WIND_VALUE = 50;

function getExcludedFlags(modelId: ModelId): number {
    return modelId === 'standPlacement' ? CellFlag.sanctuary : 0;
}

export function isCellScored(
    { layers }: TerrainAnalysis,
    modelId: ModelId,
    cellIndex: number
): boolean {
    return (
        layers.status[cellIndex] === CellStatus.land &&
        !(layers.flags[cellIndex] & getExcludedFlags(modelId))
    );
}

/** Scores every cell of the grid from 0 to 100, or as `UNSCORED`. */
export function scoreLayer(
    analysis: TerrainAnalysis,
    modelId: ModelId,
    conditions: HourConditions
): Uint8Array {
    const air = resolveAmbientAir(analysis.spec, conditions);
    const model = getModel(analysis, modelId);
    const airFactors = model.filter(isAirFactor);
    const groundPoints = getGroundPoints(model, analysis.layers);
    if (!air.isWindKnown) {
        const airWeightPct = airFactors.reduce((sum, factor) => sum + factor.weightPct, 0);
        const totals = groundPoints.map((points) => points + airWeightPct * UNKNOWN_WIND_VALUE);
        return finishLayer(analysis, modelId, totals);
    }

    const totals = groundPoints.slice();
    for (const factor of airFactors) {
        addFactorPoints(totals, factor, measureGridAir(analysis, air, factor.measure));
    }
    return finishLayer(analysis, modelId, totals);
}

/** Lists the cells that any model leaves unscored, which are few on most ground. */
const listExcludableCells = memoizeWeakly(({ layers: { status, flags } }: TerrainAnalysis) => {
    const { land } = CellStatus;
    const { sanctuary } = CellFlag;
    const cells: number[] = [];
    for (let cell = 0; cell < status.length; cell++) {
        if (status[cell] !== land || flags[cell] & sanctuary) cells.push(cell);
    }
    return cells;
});

function roundScores(totals: Uint16Array): Uint8Array {
    const scores = new Uint8Array(totals.length);
    for (let cell = 0; cell < scores.length; cell++) scores[cell] = ((totals[cell] + 50) / 100) | 0;
    return scores;
}

function finishLayer(analysis: TerrainAnalysis, modelId: ModelId, totals: Uint16Array): Uint8Array {
    const scores = roundScores(totals);
    for (const cell of listExcludableCells(analysis)) {
        if (!isCellScored(analysis, modelId, cell)) scores[cell] = UNSCORED;
    }
    return scores;
}

export function getFactorValue(
    analysis: TerrainAnalysis,
    factor: Factor,
    air: AmbientAir,
    cellIndex: number
): number {
    const values = getCurveTable(factor.curve);
    if (isGroundFactor(factor)) return values[analysis.layers[factor.layer][cellIndex]];
    if (!air.isWindKnown) return UNKNOWN_WIND_VALUE;
    return values[measureCellAir(analysis, air, cellIndex, factor.measure)];
}

export function scoreCellInAir(
    analysis: TerrainAnalysis,
    modelId: ModelId,
    air: AmbientAir,
    cellIndex: number
): number {
    let total = 0;
    for (const factor of getModel(analysis, modelId)) {
        total += factor.weightPct * getFactorValue(analysis, factor, air, cellIndex);
    }
    return Math.round(total / 100);
}

/** Returns the cell's value in `scoreLayer`, or null if it is unscored, in constant time. */
export function scoreCell(
    analysis: TerrainAnalysis,
    modelId: ModelId,
    conditions: HourConditions,
    cellIndex: number
): number | null {
    assertCellIndex(analysis.spec, cellIndex);
    if (!isCellScored(analysis, modelId, cellIndex)) return null;
    return scoreCellInAir(
        analysis,
        modelId,
        resolveAmbientAir(analysis.spec, conditions),
        cellIndex
    );
}
