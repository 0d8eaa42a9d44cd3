import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { computeGrossScore, isReadable } from '@leeside/core/antler';

import { fitCalibration } from '../antler/evaluation/calibration';
import { PHOTO_KINDS } from '../antler/evaluation/photos';
import { refineTrial, summarizeAccuracy, summarizeConfidence } from '../antler/evaluation/summary';
import { isBuckTrial, runTrials, type BuckTrial } from '../antler/evaluation/trials';
import { Random } from '../antler/random';
import { ROOT_DIRECTORY } from '../paths';
import { runCommand } from '../run-command';

/** Training uses seeds below 2,000,000, so these scenes and their textures are unseen. */
const CALIBRATION_SEED = 2_000_000;
const TEST_SEED = 3_000_000;
const PLAIN_PHOTO_COUNT = 1000;
const OTHER_PHOTO_COUNT = 100;
const CALIBRATION_PATH = path.join(ROOT_DIRECTORY, 'core/src/antler/data/calibration.json');

const GROUPS: Record<string, (trial: BuckTrial) => boolean> = {
    front: ({ spec }) => spec.view === 'front',
    quartering: ({ spec }) => spec.view === 'quartering',
    side: ({ spec }) => spec.view === 'side',
    away: ({ spec }) => spec.view === 'away',
    daylight: ({ spec }) => !spec.isInfrared,
    infrared: ({ spec }) => spec.isInfrared,
    'under 70 in': ({ measurements }) => computeGrossScore(measurements) < 70,
    'over 160 in': ({ measurements }) => computeGrossScore(measurements) > 160,
};

async function writeCalibration(): Promise<void> {
    const trials = await runTrials('plain', CALIBRATION_SEED, PLAIN_PHOTO_COUNT);
    await writeFile(
        CALIBRATION_PATH,
        `${JSON.stringify(fitCalibration(trials.filter(isBuckTrial)))}\n`
    );
    console.log(`Wrote ${CALIBRATION_PATH}`);
}

async function printEvaluation(): Promise<void> {
    const trials = (await runTrials('plain', TEST_SEED, PLAIN_PHOTO_COUNT)).filter(isBuckTrial);
    const estimated = trials.filter(({ reading }) => isReadable(reading));
    const random = new Random(TEST_SEED);
    console.table({
        estimated: summarizeAccuracy(estimated),
        'with the unclear': summarizeAccuracy(trials),
        refined: summarizeAccuracy(estimated.map((trial) => refineTrial(trial, random))),
        ...Object.fromEntries(
            Object.entries(GROUPS).map(([name, isMember]) => [
                name,
                summarizeAccuracy(estimated.filter(isMember)),
            ])
        ),
    });
    const confidenceRows = [{ kind: 'plain', ...summarizeConfidence(trials) }];
    for (const kind of PHOTO_KINDS.filter((name) => name !== 'plain')) {
        confidenceRows.push({
            kind,
            ...summarizeConfidence(await runTrials(kind, TEST_SEED, OTHER_PHOTO_COUNT)),
        });
    }
    console.table(confidenceRows);
}

async function main(): Promise<void> {
    const { values } = parseArgs({ options: { calibrate: { type: 'boolean' } } });
    await (values.calibrate ? writeCalibration() : printEvaluation());
}

runCommand(main);
