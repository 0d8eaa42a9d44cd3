import { CELL_SIZE_M } from '../../geo';
import { createCurveTable, smoothstep } from '../kernels/curve';
import { maxInteger } from '../kernels/integers';
import { DOWNHILL_SCALE, RESPONSE_SCALE, type WindLayers } from '../layers';
import type { TerrainAnalysis, WindField } from '../types';
import type { AmbientAir } from './ambient-air';

/** The `speed` measure counts steps of this size. */
export const SPEED_STEP_MPH = 0.25;
/** Slower air has no usable direction, and scent pools in it. */
export const STILL_AIR_MPH = 0.1;
/** The wind at stand height (6 m) as a share of the forecast's (10 m). */
const STAND_HEIGHT_SHARE = 0.88;
/** `scentRisk` is sampled at four multiples of this distance downwind. */
const SCENT_SAMPLE_STEP_CELLS = 72 / CELL_SIZE_M;
/** Flow separates from a wooded lee slope at around 20°. */
// prettier-ignore
const SEPARATION_BY_SLOPE = createCurveTable([[12, 0], [28, 100]]);
/** It also eddies in a hollow that keeps only a small percentage of the wind. */
// prettier-ignore
const EDDY_BY_EXPOSURE = createCurveTable([[20, 100], [65, 0]]);

/** Byte measures of the air over a run of consecutive cells. All but `speed` run from 0 to 100. */
export interface AirMeasures {
    speed: Uint8Array;
    /** 0 faces the wind, 100 faces away, and 50 is level, side-on or calm. */
    lee: Uint8Array;
    swirl: Uint8Array;
    /** 0 is a thermal against the wind, 100 one with it or in a calm, and 50 is none. */
    thermalSupport: Uint8Array;
    /** 100 minus the highest weighted `scentRisk` downwind. */
    scentMargin: Uint8Array;
}

export type Airflow = WindField & AirMeasures;

export function createAirflow(cellCount: number): Airflow {
    return {
        eastMph: new Float32Array(cellCount),
        northMph: new Float32Array(cellCount),
        speed: new Uint8Array(cellCount),
        lee: new Uint8Array(cellCount),
        swirl: new Uint8Array(cellCount),
        thermalSupport: new Uint8Array(cellCount),
        scentMargin: new Uint8Array(cellCount),
    };
}

/** Fills `field` with the local wind of the cells from `startCell` on. */
export function fillWindField(
    layers: WindLayers,
    air: AmbientAir,
    startCell: number,
    field: WindField
): void {
    const { responseEastEast, responseEastNorth, responseNorthNorth } = layers;
    const { downhillEast, downhillNorth, drainageStrength } = layers;
    const { eastMph, northMph } = field;
    const windEast = air.towardEast * air.windMph * STAND_HEIGHT_SHARE;
    const windNorth = air.towardNorth * air.windMph * STAND_HEIGHT_SHARE;
    const forcingEast = windEast / RESPONSE_SCALE;
    const forcingNorth = windNorth / RESPONSE_SCALE;
    const shallowFlow = air.slopeFlowMph / DOWNHILL_SCALE;
    const deepFlow = air.deepDrainageMph / DOWNHILL_SCALE / 100;
    for (let index = 0, cell = startCell; index < eastMph.length; index++, cell++) {
        const slopeFlow = shallowFlow + deepFlow * drainageStrength[cell];
        const eastNorth = responseEastNorth[cell];
        const bendEast = forcingEast * responseEastEast[cell] + forcingNorth * eastNorth;
        const bendNorth = forcingEast * eastNorth + forcingNorth * responseNorthNorth[cell];
        eastMph[index] = windEast + bendEast + slopeFlow * downhillEast[cell];
        northMph[index] = windNorth + bendNorth + slopeFlow * downhillNorth[cell];
    }
}

/**
 * Fills one measure of `airflow` for the cells from `startCell` on.
 * `fillWindField` must have filled `airflow` first.
 */
type MeasureFiller = (
    analysis: TerrainAnalysis,
    air: AmbientAir,
    startCell: number,
    airflow: Airflow
) => void;

const fillSpeed: MeasureFiller = (_analysis, _air, _startCell, { eastMph, northMph, speed }) => {
    const stepsPerMph = 1 / SPEED_STEP_MPH;
    for (let index = 0; index < speed.length; index++) {
        const mph = Math.sqrt(eastMph[index] * eastMph[index] + northMph[index] * northMph[index]);
        const stepCount = mph * stepsPerMph + 0.5;
        speed[index] = stepCount < 255 ? stepCount : 255;
    }
};

const fillLee: MeasureFiller = ({ layers }, air, startCell, { lee }) => {
    const { downhillEast, downhillNorth } = layers;
    const scale = (50 * smoothstep(0, 5, air.windMph)) / DOWNHILL_SCALE;
    const east = air.towardEast * scale;
    const north = air.towardNorth * scale;
    for (let index = 0, cell = startCell; index < lee.length; index++, cell++) {
        lee[index] = 50.5 + east * downhillEast[cell] + north * downhillNorth[cell];
    }
};

const fillSwirl: MeasureFiller = ({ layers }, air, startCell, { swirl }) => {
    const { responseEastEast, responseEastNorth, responseNorthNorth } = layers;
    const { downhillEast, downhillNorth, slopeDeg } = layers;
    const windStrength = smoothstep(2, 9, air.windMph);
    const east = air.towardEast / DOWNHILL_SCALE;
    const north = air.towardNorth / DOWNHILL_SCALE;
    const eastEast = (100 * air.towardEast * air.towardEast) / RESPONSE_SCALE;
    const eastNorth = (200 * air.towardEast * air.towardNorth) / RESPONSE_SCALE;
    const northNorth = (100 * air.towardNorth * air.towardNorth) / RESPONSE_SCALE;
    for (let index = 0, cell = startCell; index < swirl.length; index++, cell++) {
        const leeShare = east * downhillEast[cell] + north * downhillNorth[cell];
        const separation = leeShare * Math.abs(leeShare) * SEPARATION_BY_SLOPE[slopeDeg[cell]];
        const exposurePct =
            100.5 +
            eastEast * responseEastEast[cell] +
            eastNorth * responseEastNorth[cell] +
            northNorth * responseNorthNorth[cell];
        const eddy = EDDY_BY_EXPOSURE[Math.max(0, Math.min(255, exposurePct | 0))];
        swirl[index] = windStrength * (separation > eddy ? separation : eddy) + 0.5;
    }
};

const fillThermalSupport: MeasureFiller = ({ layers }, air, startCell, { thermalSupport }) => {
    const { downhillEast, downhillNorth } = layers;
    const { towardEast, towardNorth } = air;
    const scale = (50 * Math.max(-1, Math.min(1, air.groundFlowMph))) / DOWNHILL_SCALE;
    // In a calm any thermal gives the air a direction; in a wind, only one that runs with it.
    const windShare = smoothstep(0, 3, air.windMph);
    const alongScale = scale * windShare;
    const calmScale = Math.abs(scale) * (1 - windShare);
    for (let index = 0, cell = startCell; index < thermalSupport.length; index++, cell++) {
        const east = downhillEast[cell];
        const north = downhillNorth[cell];
        const calmSupport = calmScale > 0 ? calmScale * Math.sqrt(east * east + north * north) : 0;
        thermalSupport[index] =
            50.5 + alongScale * (towardEast * east + towardNorth * north) + calmSupport;
    }
};

const fillScentMargin: MeasureFiller = ({ spec, layers }, _air, startCell, airflow) => {
    const { columnCount, rowCount } = spec;
    const { scentRisk } = layers;
    const { eastMph, northMph, scentMargin } = airflow;
    let x = (startCell % columnCount) + 0.5;
    let y = Math.floor(startCell / columnCount) + 0.5;
    for (let index = 0; index < scentMargin.length; index++, x++) {
        if (x > columnCount) {
            x = 0.5;
            y++;
        }
        const east = eastMph[index];
        const north = northMph[index];
        const mph = Math.sqrt(east * east + north * north);
        const scale = mph < STILL_AIR_MPH ? 0 : SCENT_SAMPLE_STEP_CELLS / mph;
        let dx = east * scale;
        let dy = -north * scale;
        // Only in the grid's margin can the samples run off it.
        while (
            x + 4 * dx < 0 ||
            x + 4 * dx >= columnCount ||
            y + 4 * dy < 0 ||
            y + 4 * dy >= rowCount
        ) {
            dx /= 2;
            dy /= 2;
        }
        const nearRiskPct = maxInteger(
            100 * scentRisk[Math.imul(y + dy, columnCount) + ((x + dx) | 0)],
            95 * scentRisk[Math.imul(y + 2 * dy, columnCount) + ((x + 2 * dx) | 0)]
        );
        const farRiskPct = maxInteger(
            80 * scentRisk[Math.imul(y + 3 * dy, columnCount) + ((x + 3 * dx) | 0)],
            55 * scentRisk[Math.imul(y + 4 * dy, columnCount) + ((x + 4 * dx) | 0)]
        );
        scentMargin[index] = 100.5 - 0.01 * maxInteger(nearRiskPct, farRiskPct);
    }
};

export const MEASURE_FILLERS: Record<keyof AirMeasures, MeasureFiller> = {
    speed: fillSpeed,
    lee: fillLee,
    swirl: fillSwirl,
    thermalSupport: fillThermalSupport,
    scentMargin: fillScentMargin,
};

const CELL_AIRFLOW = createAirflow(1);

/** Runs the grid's code on a single cell, so that a cell and its layer cannot disagree. */
export function measureCellAir(
    analysis: TerrainAnalysis,
    air: AmbientAir,
    cellIndex: number,
    measure: keyof AirMeasures
): number {
    fillWindField(analysis.layers, air, cellIndex, CELL_AIRFLOW);
    MEASURE_FILLERS[measure](analysis, air, cellIndex, CELL_AIRFLOW);
    return CELL_AIRFLOW[measure][0];
}

export function getCellVelocity(
    layers: WindLayers,
    air: AmbientAir,
    cellIndex: number
): { eastMph: number; northMph: number } {
    fillWindField(layers, air, cellIndex, CELL_AIRFLOW);
    return { eastMph: CELL_AIRFLOW.eastMph[0], northMph: CELL_AIRFLOW.northMph[0] };
}
