import { getBearingDifference, getCompassBearing } from '../geo';
import type { CompassPoint } from '../model';
import { HOUR_MS } from '../time';

/** The four weighted factors of the stand score: T, W, D and P. */
export interface ScoreFactors {
    terrain: number;
    weather: number;
    wind: number;
    pressure: number;
}

/** Whole percentages keep the weighted sum exact, so that a total ending in .5 always rounds up. */
export const FACTOR_WEIGHTS_PCT: Readonly<ScoreFactors> = {
    terrain: 35,
    weather: 30,
    wind: 25,
    pressure: 10,
};

/** L, subtracted from an hour that has no legal light. */
export const DARKNESS_PENALTY = 50;

export const PRESSURE_WINDOW_MS = 168 * HOUR_MS;
export const PRESSURE_PER_SIT = 15;

export type WindMatch = 'good' | 'marginal' | 'wrong' | 'unknown';

/** D for each wind match. */
export const WIND_FACTORS: Readonly<Record<WindMatch, number>> = {
    good: 100,
    marginal: 40,
    wrong: 0,
    unknown: 0,
};

const GOOD_WIND_LIMIT_DEG = 22.5;
const MARGINAL_WIND_LIMIT_DEG = 45;

/** Compares a wind direction with a stand's good winds. Both angle limits are inclusive. */
export function matchWind(
    windFromDeg: number | null,
    goodWinds: readonly CompassPoint[]
): WindMatch {
    if (windFromDeg === null) return 'unknown';
    const differenceDeg = Math.min(
        ...goodWinds.map((point) => getBearingDifference(windFromDeg, getCompassBearing(point)))
    );
    if (differenceDeg <= GOOD_WIND_LIMIT_DEG) return 'good';
    return differenceDeg <= MARGINAL_WIND_LIMIT_DEG ? 'marginal' : 'wrong';
}

export function computePressureFactor(recentSitCount: number): number {
    return Math.max(0, 100 - PRESSURE_PER_SIT * recentSitCount);
}

/** Returns round(0.35 T + 0.30 W + 0.25 D + 0.10 P) - L, clamped to [0, 100]. */
export function computeScore(factors: ScoreFactors, inLight: boolean): number {
    const weightedSum =
        FACTOR_WEIGHTS_PCT.terrain * factors.terrain +
        FACTOR_WEIGHTS_PCT.weather * factors.weather +
        FACTOR_WEIGHTS_PCT.wind * factors.wind +
        FACTOR_WEIGHTS_PCT.pressure * factors.pressure;
    const score = Math.round(weightedSum / 100) - (inLight ? 0 : DARKNESS_PENALTY);
    return Math.min(100, Math.max(0, score));
}
