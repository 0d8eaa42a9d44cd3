import { computeGrossScore, createEstimate, isReadable } from '@leeside/core/antler';
import { refineTrial } from '../../src/antler/evaluation/summary';
import {
    computeMean,
    isBuckTrial,
    runTrials,
    type BuckTrial,
    type Trial,
} from '../../src/antler/evaluation/trials';
import { Random } from '../../src/antler/random';
import { TextureBank } from '../../src/antler/render/textures';

/** Used by neither training nor calibration. The samples are small, so the bounds are loose. */
const SEED = 4_000_000;
const PLAIN_COUNT = 40;
const OTHER_COUNT = 8;

const textures = new TextureBank(SEED);
let plainTrials: BuckTrial[];
let estimatedTrials: BuckTrial[];

function computeMeanError(trials: BuckTrial[]): number {
    return computeMean(
        trials.map(({ reading, measurements }) =>
            Math.abs(createEstimate(reading).score / computeGrossScore(measurements) - 1)
        )
    );
}

function computeMeanConfidence(trials: Trial[]): number {
    return computeMean(trials.map(({ reading }) => reading.confidence));
}

beforeAll(async () => {
    plainTrials = (await runTrials('plain', SEED, PLAIN_COUNT, textures)).filter(isBuckTrial);
    estimatedTrials = plainTrials.filter(({ reading }) => isReadable(reading));
}, 180_000);

test('most unseen renders of a buck get an estimate', () => {
    expect(estimatedTrials.length / PLAIN_COUNT).toBeGreaterThan(0.7);
});

test('estimates are close to the exact scores', () => {
    expect(computeMeanError(estimatedTrials)).toBeLessThan(0.16);
});

test('answers from a simulated hunter reduce the error', () => {
    const random = new Random(SEED);
    const refinedTrials = estimatedTrials.map((trial) => refineTrial(trial, random));
    expect(computeMeanError(refinedTrials)).toBeLessThan(computeMeanError(estimatedTrials));
});

test.each([
    'blurred',
    'dark',
    'small',
    'cut off',
    'doe',
    'other animal',
    'branches',
    'empty',
] as const)('confidence falls for the photo kind "%s"', async (kind) => {
    const trials = await runTrials(kind, SEED, OTHER_COUNT, textures);
    expect(computeMeanConfidence(trials)).toBeLessThan(computeMeanConfidence(plainTrials) * 0.75);
});
