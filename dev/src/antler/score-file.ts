import { readFile } from 'node:fs/promises';

import { createEstimate, type AntlerEstimate } from '@leeside/core/antler';
import { analyzePhoto, createImageSource } from '@leeside/core/antler/model';

import { decodeImage } from './image-file';

export async function scorePhotoFile(
    filePath: string
): Promise<AntlerEstimate | { error: string }> {
    const bytes = await readFile(filePath).catch(() => null);
    if (!bytes) {
        return { error: 'The file does not exist or cannot be read.' };
    }
    const image = await decodeImage(bytes).catch(() => null);
    if (!image) {
        return { error: 'The file is not an image, or it is damaged.' };
    }
    const { reading } = await analyzePhoto(createImageSource(image));
    return createEstimate(reading);
}
