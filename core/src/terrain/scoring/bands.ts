import { COMPASS_POINTS } from '../../model';
import { createTypicalAir } from '../air/ambient-air';
import { memoizeWeakly } from '../kernels/memoize';
import type { ModelId, TerrainAnalysis } from '../types';
import { isCellScored, scoreCellInAir } from './score';

const BAND_QUANTILES = [0.5, 0.7, 0.83, 0.92, 0.97];
/** The best of poor ground is still poor, so each band also has an absolute minimum. */
const BAND_FLOORS = [45, 52, 58, 64, 70];
const BAND_CEILINGS = [84, 88, 92, 95, 98];
const MAX_SAMPLES_PER_AXIS = 50;

const getBandCache = memoizeWeakly((_analysis: TerrainAnalysis) => new Map<ModelId, number[]>());

/**
 * Returns five ascending score minimums that single out the property's better ground. Scores are
 * absolute, so fixed bands would color all of a good forest alike. The bands hold for every hour.
 */
export function getScoreBands(analysis: TerrainAnalysis, modelId: ModelId): readonly number[] {
    const cache = getBandCache(analysis);
    const bands = cache.get(modelId) ?? computeBands(sampleScores(analysis, modelId));
    cache.set(modelId, bands);
    return bands;
}

/** Scores a lattice of cells, each in the next of the 16 winds, and sorts the scores. */
function sampleScores(analysis: TerrainAnalysis, modelId: ModelId): number[] {
    const { columnCount, rowCount } = analysis.spec;
    const stride = Math.ceil(Math.sqrt(columnCount * rowCount) / MAX_SAMPLES_PER_AXIS);
    const airs = COMPASS_POINTS.map(createTypicalAir);
    const scores: number[] = [];
    for (let row = 0; row < rowCount; row += stride) {
        for (let cell = row * columnCount; cell < (row + 1) * columnCount; cell += stride) {
            if (!isCellScored(analysis, modelId, cell)) continue;
            scores.push(scoreCellInAir(analysis, modelId, airs[scores.length % airs.length], cell));
        }
    }
    return scores.sort((first, second) => first - second);
}

function computeBands(sortedScores: number[]): number[] {
    const bands: number[] = [];
    BAND_QUANTILES.forEach((quantile, index) => {
        const score = sortedScores.at(Math.floor(quantile * sortedScores.length)) ?? 0;
        const minimum = Math.max(score, BAND_FLOORS[index], (bands.at(-1) ?? 0) + 2);
        bands.push(Math.min(minimum, BAND_CEILINGS[index]));
    });
    return bands;
}
