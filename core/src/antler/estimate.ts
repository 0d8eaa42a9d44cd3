import calibration from './data/calibration.json';
import type { RackTraits } from './traits';

/** Below this confidence the photo is unclear, and no estimate is shown or saved. */
const MIN_CONFIDENCE = 0.4;

/** What the model reads from a rack. The margins are distances from `logScore`. */
export interface RackReading {
    /** From 0 to 1: how plainly the photo shows a whole rack. */
    confidence: number;
    /** The natural logarithm of the median gross score. */
    logScore: number;
    lowMargin: number;
    highMargin: number;
    traits: RackTraits;
}

/** A gross score and its range, in whole inches. */
export interface AntlerEstimate {
    score: number;
    low: number;
    high: number;
    confidence: number;
}

export function createEstimate(reading: RackReading): AntlerEstimate {
    const { logScore, lowMargin, highMargin, confidence } = reading;
    return {
        score: Math.round(Math.exp(logScore)),
        low: Math.round(Math.exp(logScore - lowMargin * calibration.marginScale)),
        high: Math.round(Math.exp(logScore + highMargin * calibration.marginScale)),
        confidence: Math.floor(confidence * 100) / 100,
    };
}

export function isReadable({ confidence }: { confidence: number }): boolean {
    return confidence >= MIN_CONFIDENCE;
}
