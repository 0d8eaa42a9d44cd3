import type { RackReading } from '../estimate';
import { clampFrame, type Frame } from '../frame';
import { findHeads, type Candidate } from './finder';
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

/** A candidate is read only if its logit is this close to the best one's. */
const MAX_LOGIT_GAP = 1.5;
/** A frame that the user placed counts as a confident find. */
const USER_FRAME_LOGIT = 3;
/** A candidate that reads this well ends the search. */
const SUFFICIENT_CONFIDENCE = 0.7;
const FINDER_PROGRESS = 0.4;

/** Returns the most readable of `candidates`, with its frame as the reader corrects it. */
async function chooseCandidate(
    photo: PhotoSource,
    candidates: Candidate[],
    onProgress: ProgressListener
): Promise<Candidate> {
    const likelyCandidates = candidates.filter(
        ({ logit }) => logit >= candidates[0].logit - MAX_LOGIT_GAP
    );
    const passFraction = 1 / likelyCandidates.length;
    let best = { ...candidates[0], confidence: 0 };
    for (const [index, { frame, logit }] of likelyCandidates.entries()) {
        const onPassProgress = scaleProgress(
            onProgress,
            index * passFraction,
            (index + 1) * passFraction
        );
        const pass = await runReader(photo, frame, false, onPassProgress);
        const { confidence } = averagePasses([pass], logit);
        if (confidence > best.confidence) {
            best = { frame: pass.correctedFrame, logit, confidence };
        }
        if (confidence >= SUFFICIENT_CONFIDENCE) {
            break;
        }
    }
    return best;
}

/** Finds the most readable buck in the photo, and averages a plain and a mirrored reading. */
export async function analyzePhoto(
    photo: PhotoSource,
    options: AnalysisOptions = {}
): Promise<PhotoAnalysis> {
    const candidates = options.frame
        ? [{ frame: clampFrame(options.frame, photo), logit: USER_FRAME_LOGIT }]
        : await findHeads(photo, scaleProgress(options.onProgress, 0, FINDER_PROGRESS));
    const onProgress = scaleProgress(options.onProgress, options.frame ? 0 : FINDER_PROGRESS, 1);
    const { frame, logit } = await chooseCandidate(
        photo,
        candidates,
        scaleProgress(onProgress, 0, 0.4)
    );
    const plain = await runReader(photo, frame, false, scaleProgress(onProgress, 0.4, 0.7));
    const mirrored = await runReader(
        photo,
        plain.correctedFrame,
        true,
        scaleProgress(onProgress, 0.7, 1)
    );
    return { frame: plain.correctedFrame, reading: averagePasses([plain, mirrored], logit) };
}
