import {
    computeGrossScore,
    getMeanMargin,
    isReadable,
    measureRackTraits,
    RACK_TRAITS,
} from '@leeside/core/antler';

import { computeMean, type BuckTrial } from './trials';

const TARGET_COVERAGE = 0.8;

function computeLogError({ measurements, reading }: BuckTrial): number {
    return Math.log(computeGrossScore(measurements)) - reading.logScore;
}

function listErrors(trial: BuckTrial): number[] {
    const traits = measureRackTraits(trial.measurements);
    return [
        computeLogError(trial) / getMeanMargin(trial.reading),
        ...RACK_TRAITS.map((trait) => traits[trait] - trial.reading.traits[trait]),
    ];
}

function roundValue(value: number): number {
    return Number(value.toFixed(4));
}

/** Fits the app's calibration.json. The range is scaled by split conformal prediction. */
export function fitCalibration(trials: BuckTrial[]) {
    const readableTrials = trials.filter(({ reading }) => isReadable(reading));
    const requiredScales = readableTrials
        .map((trial) => {
            const error = computeLogError(trial);
            return Math.max(error / trial.reading.highMargin, -error / trial.reading.lowMargin);
        })
        .toSorted((first, second) => first - second);
    const errorRows = readableTrials.map(listErrors);
    const indexes = [...errorRows[0].keys()];
    return {
        marginScale: roundValue(
            requiredScales[Math.floor(requiredScales.length * TARGET_COVERAGE)]
        ),
        errorCovariance: indexes.map((row) =>
            indexes.map((column) =>
                roundValue(computeMean(errorRows.map((errors) => errors[row] * errors[column])))
            )
        ),
    };
}
