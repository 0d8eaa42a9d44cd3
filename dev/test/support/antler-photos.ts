import { computeGrossScore } from '@leeside/core/antler';
import { renderEvaluationPhoto } from '../../src/antler/evaluation/photos';
import { TextureBank } from '../../src/antler/render/textures';

/** A close, unobstructed buck that the model was not trained on. */
const CLEAR_PHOTO_SEED = 5_000_011;

export async function renderBuckPhoto() {
    const { jpeg, spec, measurements } = await renderEvaluationPhoto(
        'plain',
        CLEAR_PHOTO_SEED,
        new TextureBank(CLEAR_PHOTO_SEED)
    );
    return { jpeg, size: spec.size, frame: spec.frame, score: computeGrossScore(measurements!) };
}

export async function renderEmptyPhoto(): Promise<Buffer> {
    return (
        await renderEvaluationPhoto('empty', CLEAR_PHOTO_SEED, new TextureBank(CLEAR_PHOTO_SEED))
    ).jpeg;
}
