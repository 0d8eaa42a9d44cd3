import {
    ANSWER_THRESHOLDS,
    computeGrossScore,
    createEstimate,
    isReadable,
    JUDGMENT_ERROR_SCALES,
    measureRackTraits,
    RACK_TRAITS,
    refineReading,
    type TraitAnswers,
} from '@leeside/core/antler';

import type { Random } from '../random';
import { computeMean, type BuckTrial, type Trial } from './trials';

function formatMeanPercent(values: (number | boolean)[]): string {
    return `${(100 * computeMean(values.map(Number))).toFixed(1)}%`;
}

export function summarizeAccuracy(trials: BuckTrial[]) {
    const results = trials.map(({ measurements, reading }) => ({
        truth: computeGrossScore(measurements),
        ...createEstimate(reading),
    }));
    const meanTruth = computeMean(results.map(({ truth }) => truth));
    return {
        photos: trials.length,
        'mean error': formatMeanPercent(
            results.map(({ truth, score }) => Math.abs(score - truth) / truth)
        ),
        inches: computeMean(results.map(({ truth, score }) => Math.abs(score - truth))).toFixed(1),
        'guessing the mean': formatMeanPercent(
            results.map(({ truth }) => Math.abs(meanTruth - truth) / truth)
        ),
        'range holds': formatMeanPercent(
            results.map(({ truth, low, high }) => low <= truth && truth <= high)
        ),
        'range width': computeMean(results.map(({ low, high }) => high - low)).toFixed(1),
    };
}

export function summarizeConfidence(trials: Trial[]) {
    return {
        photos: trials.length,
        unclear: formatMeanPercent(trials.map(({ reading }) => !isReadable(reading))),
        'mean confidence': computeMean(trials.map(({ reading }) => reading.confidence)).toFixed(2),
    };
}

/** Refines a trial with the answers of a simulated hunter who errs as the refinement assumes. */
export function refineTrial(trial: BuckTrial, random: Random): BuckTrial {
    const traits = measureRackTraits(trial.measurements);
    const answers: TraitAnswers = {};
    for (const trait of RACK_TRAITS) {
        const quantile = random.drawUniform();
        const judgment =
            traits[trait] + JUDGMENT_ERROR_SCALES[trait] * Math.log(quantile / (1 - quantile));
        answers[trait] = ANSWER_THRESHOLDS[trait].filter(
            (threshold) => judgment > threshold
        ).length;
    }
    return { ...trial, reading: refineReading(trial.reading, answers) };
}
