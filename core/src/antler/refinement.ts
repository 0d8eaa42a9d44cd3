import calibration from './data/calibration.json';
import type { RackReading } from './estimate';
import { computeSigmoid } from './sigmoid';
import { RACK_TRAITS, type RackTrait } from './traits';

/** For each trait that the hunter judged, the index of the interval between its thresholds. */
export type TraitAnswers = Partial<Record<RackTrait, number>>;

/** The limits between answers. Ears are about 16 inches tip to tip, and 6 inches long. */
export const ANSWER_THRESHOLDS: Record<RackTrait, number[]> = {
    pointsPerSide: [1.5, 2.5, 3.5, 4.5, 5.5],
    insideSpread: [12, 15, 17, 20],
    longestTine: [4.5, 7.5, 10.5],
};

/** The assumed scale of a hunter's logistic error in judging each trait. */
export const JUDGMENT_ERROR_SCALES: Record<RackTrait, number> = {
    pointsPerSide: 0.15,
    insideSpread: 0.6,
    longestTine: 0.5,
};

/** A normal belief about the model's errors: the score's, in margins, and then each trait's. */
interface Belief {
    means: number[];
    covariance: number[][];
}

const GRID_LIMIT = 8;
const GRID_STEP = 0.05;

/** Conditions one error on a likelihood by moment matching, and the others by regression on it. */
function conditionBelief(
    { means, covariance }: Belief,
    index: number,
    getLikelihood: (error: number) => number
): Belief {
    const deviation = Math.sqrt(covariance[index][index]);
    let [mass, firstMoment, secondMoment] = [0, 0, 0];
    for (let zScore = -GRID_LIMIT; zScore <= GRID_LIMIT; zScore += GRID_STEP) {
        const density =
            Math.exp(-(zScore ** 2) / 2) * getLikelihood(means[index] + zScore * deviation);
        mass += density;
        firstMoment += density * zScore;
        secondMoment += density * zScore ** 2;
    }
    const shift = firstMoment / mass;
    const varianceReduction = 1 - (secondMoment / mass - shift ** 2);
    const gains = covariance[index].map((value) => value / deviation);
    return {
        means: means.map((mean, row) => mean + gains[row] * shift),
        covariance: covariance.map((values, row) =>
            values.map((value, column) => value - gains[row] * gains[column] * varianceReduction)
        ),
    };
}

function computeAnswerLikelihood(trait: RackTrait, answer: number, value: number): number {
    const limits = [-Infinity, ...ANSWER_THRESHOLDS[trait], Infinity];
    const scale = JUDGMENT_ERROR_SCALES[trait];
    // Proportional to the difference of two logistic distributions, without the cancellation.
    return (
        computeSigmoid((value - limits[answer]) / scale) *
        computeSigmoid((limits[answer + 1] - value) / scale)
    );
}

export function getMeanMargin({ lowMargin, highMargin }: RackReading): number {
    return (lowMargin + highMargin) / 2;
}

/**
 * Updates a reading's score with what the hunter sees. An answer moves the score only as far as
 * it disagrees with the model's own reading of that trait, so nothing is counted twice.
 */
export function refineReading(reading: RackReading, answers: TraitAnswers): RackReading {
    const { errorCovariance } = calibration;
    let belief: Belief = { means: errorCovariance.map(() => 0), covariance: errorCovariance };
    for (const [traitIndex, trait] of RACK_TRAITS.entries()) {
        const answer = answers[trait];
        if (answer !== undefined) {
            belief = conditionBelief(belief, traitIndex + 1, (error) =>
                computeAnswerLikelihood(trait, answer, reading.traits[trait] + error)
            );
        }
    }
    const marginRatio = Math.sqrt(belief.covariance[0][0] / errorCovariance[0][0]);
    return {
        ...reading,
        logScore: reading.logScore + belief.means[0] * getMeanMargin(reading),
        lowMargin: reading.lowMargin * marginRatio,
        highMargin: reading.highMargin * marginRatio,
    };
}
