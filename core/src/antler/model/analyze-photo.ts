import type { RackReading } from '../estimate';
import { clampFrame, type Frame } from '../frame';
import { findHeads } from './finder';
import type { PhotoSource } from './photo-source';
import { scaleProgress, type ProgressListener } from './progress';
import { averagePasses, runReader } from './reader';

export interface PhotoAnalysis {
    frame: Frame;
    reading: RackReading;
}

export interface AnalysisOptions {
    /** A frame that the user placed. It replaces the search for a head. */
    frame?: Frame;
    onProgress?: ProgressListener;
}

/** A candidate is read only if its probability is at least this fraction of the best one's. */
const MIN_RELATIVE_PROBABILITY = 0.25;
/** A candidate that reads this well ends the search. */
const SUFFICIENT_CONFIDENCE = 0.7;
const FINDER_PROGRESS = 0.4;

async function listLikelyFrames(
    photo: PhotoSource,
    onProgress: ProgressListener
): Promise<Frame[]> {
    const candidates = await findHeads(photo, onProgress);
    const minProbability = candidates[0].probability * MIN_RELATIVE_PROBABILITY;
    return candidates
        .filter(({ probability }) => probability >= minProbability)
        .map(({ frame }) => frame);
}

/** Returns the most readable of `frames`, as the reader corrects it. */
async function chooseFrame(
    photo: PhotoSource,
    frames: Frame[],
    onProgress: ProgressListener
): Promise<Frame> {
    let best = { confidence: 0, frame: frames[0] };
    for (const [index, frame] of frames.entries()) {
        const onPassProgress = scaleProgress(
            onProgress,
            index / frames.length,
            (index + 1) / frames.length
        );
        const pass = await runReader(photo, frame, false, onPassProgress);
        const { confidence } = averagePasses([pass]);
        if (confidence > best.confidence) {
            best = { confidence, frame: pass.correctedFrame };
        }
        if (confidence >= SUFFICIENT_CONFIDENCE) {
            break;
        }
    }
    return best.frame;
}

/** Finds the most readable buck in the photo, and averages a plain and a mirrored reading. */
export async function analyzePhoto(
    photo: PhotoSource,
    options: AnalysisOptions = {}
): Promise<PhotoAnalysis> {
    const frames = options.frame
        ? [clampFrame(options.frame, photo)]
        : await listLikelyFrames(photo, scaleProgress(options.onProgress, 0, FINDER_PROGRESS));
    const onProgress = scaleProgress(options.onProgress, options.frame ? 0 : FINDER_PROGRESS, 1);
    const frame = await chooseFrame(photo, frames, scaleProgress(onProgress, 0, 0.4));
    const plain = await runReader(photo, frame, false, scaleProgress(onProgress, 0.4, 0.7));
    const mirrored = await runReader(
        photo,
        plain.correctedFrame,
        true,
        scaleProgress(onProgress, 0.7, 1)
    );
    return { frame: plain.correctedFrame, reading: averagePasses([plain, mirrored]) };
}
