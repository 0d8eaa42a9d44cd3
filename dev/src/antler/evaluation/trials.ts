import type { RackReading } from '@leeside/core/antler';
import { analyzePhoto, createImageSource } from '@leeside/core/antler/model';
import type { RackMeasurements } from '@leeside/core/model';

import { decodeImage } from '../image-file';
import type { PhotoSpec } from '../render/photo';
import { TextureBank } from '../render/textures';
import { renderEvaluationPhoto, type PhotoKind } from './photos';

export interface Trial {
    spec: PhotoSpec;
    measurements: RackMeasurements | null;
    reading: RackReading;
}

export interface BuckTrial extends Trial {
    measurements: RackMeasurements;
}

/** Scores `count` rendered JPEGs through the app's whole pipeline, with no frame given. */
export async function runTrials(
    kind: PhotoKind,
    firstSeed: number,
    count: number,
    textures = new TextureBank(firstSeed)
): Promise<Trial[]> {
    const trials: Trial[] = [];
    for (let seed = firstSeed; seed < firstSeed + count; seed++) {
        const { jpeg, ...truth } = await renderEvaluationPhoto(kind, seed, textures);
        const { reading } = await analyzePhoto(createImageSource(await decodeImage(jpeg)));
        trials.push({ ...truth, reading });
    }
    return trials;
}

export function isBuckTrial(trial: Trial): trial is BuckTrial {
    return trial.measurements !== null;
}

export function computeMean(values: number[]): number {
    return values.reduce((sum, value) => sum + value, 0) / values.length;
}
