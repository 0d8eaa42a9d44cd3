import type { AirMeasures } from '../air/airflow';
import { createCurveTable, type Knots } from '../kernels/curve';
import { memoizeWeakly } from '../kernels/memoize';
import { CellStatus, type TerrainLayers, type WindLayers } from '../layers';

export type FactorId =
    | 'slope'
    | 'aspect'
    | 'cover'
    | 'funnel'
    | 'wind'
    | 'swirl'
    | 'edge'
    | 'landform'
    | 'route'
    | 'food'
    | 'security'
    | 'access'
    | 'zone'
    | 'movement';

type GroundLayerName = Exclude<keyof TerrainLayers, keyof WindLayers>;
type GroundLayers = Pick<TerrainLayers, 'status'> & Partial<Pick<TerrainLayers, GroundLayerName>>;

interface FactorBase {
    id: FactorId;
    /** An integer. The weights of a model sum to 100. */
    weightPct: number;
    /** Maps the byte that the factor reads to a value from 0 to 100. */
    curve: Knots;
}

/** Reads a stored layer, so that its value is the same in every hour. */
export interface GroundFactor extends FactorBase {
    layer: GroundLayerName;
}

/** Reads a measure of the hour's air. */
export interface AirFactor extends FactorBase {
    measure: keyof AirMeasures;
}

export type Factor = GroundFactor | AirFactor;
export type Model = readonly Factor[];

export const getCurveTable = memoizeWeakly(createCurveTable);

const getPointsTable = memoizeWeakly(({ curve, weightPct }: Factor) =>
    Uint16Array.from(getCurveTable(curve), (value) => value * weightPct)
);

export function isGroundFactor(factor: Factor): factor is GroundFactor {
    return 'layer' in factor;
}

export function isAirFactor(factor: Factor): factor is AirFactor {
    return 'measure' in factor;
}

/** Adds the factor's value times `weightPct`, which is in hundredths of a point, to each total. */
export function addFactorPoints(totals: Uint16Array, factor: Factor, inputs: Uint8Array): void {
    const points = getPointsTable(factor);
    // The engine's hottest loop. Four cells per iteration take about 40% less time than one.
    let index = 0;
    for (; index + 3 < totals.length; index += 4) {
        totals[index] += points[inputs[index]];
        totals[index + 1] += points[inputs[index + 1]];
        totals[index + 2] += points[inputs[index + 2]];
        totals[index + 3] += points[inputs[index + 3]];
    }
    for (; index < totals.length; index++) totals[index] += points[inputs[index]];
}

const getPointsByModel = memoizeWeakly((layers: GroundLayers) =>
    memoizeWeakly((model: Model) => sumGroundPoints(model, layers))
);

/**
 * Returns the points of the model's ground factors for each cell, in hundredths. They are the same
 * in every hour, so they are summed once for each `layers` object. Do not modify the result.
 */
export function getGroundPoints(model: Model, layers: GroundLayers): Uint16Array {
    return getPointsByModel(layers)(model);
}

function sumGroundPoints(model: Model, layers: GroundLayers): Uint16Array {
    const totals = new Uint16Array(layers.status.length);
    for (const factor of model.filter(isGroundFactor)) {
        const inputs = layers[factor.layer];
        if (!inputs)
            throw new Error(`Factor ${factor.id} needs the missing layer ${factor.layer}.`);
        addFactorPoints(totals, factor, inputs);
    }
    return totals;
}

/** Scores land from 0 to 100 by the model's ground factors alone. Other cells are 0. */
export function scoreGround(model: Model, layers: GroundLayers): Uint8Array {
    const { status } = layers;
    const { land } = CellStatus;
    const weightPct = model
        .filter(isGroundFactor)
        .reduce((sum, factor) => sum + factor.weightPct, 0);
    const totals = getGroundPoints(model, layers);
    const scores = new Uint8Array(totals.length);
    const scale = 1 / weightPct;
    for (let cell = 0; cell < scores.length; cell++) {
        const score = (totals[cell] * scale + 0.5) | 0;
        scores[cell] = status[cell] === land ? score : 0;
    }
    return scores;
}
