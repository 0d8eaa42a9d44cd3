import { scaleSize, type GrayImage, type Region, type Size } from '@leeside/core/antler';
import { decodeBase64Jpeg, type PhotoSource } from '@leeside/core/antler/model';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { releaseLocalImage } from './local-image';
import type { PickedPhoto } from './photo-picker.service';

const JPEG_QUALITY = 0.95;

/** The manipulator exposes no pixels, so they arrive as a small JPEG. */
async function readPixels(image: ImageRef): Promise<GrayImage> {
    const { uri, base64 } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
        base64: true,
    });
    releaseLocalImage(uri);
    if (!base64) throw new Error('saveAsync returned no base64 data.');
    return decodeBase64Jpeg(base64);
}

async function readRegion(uri: string, region: Region, size: Size): Promise<GrayImage> {
    const { left, top, width, height } = region;
    const context = ImageManipulator.manipulate(uri);
    context.crop({ originX: left, originY: top, width, height });
    // Android resizes bilinearly, which drops thin tines in any step that more than halves.
    for (let scale = 0.5; width * scale > size.width; scale /= 2) {
        context.resize(scaleSize(region, scale));
    }
    context.resize(size);
    const image = await context.renderAsync().finally(() => context.release());
    return readPixels(image).finally(() => image.release());
}

export function createPhotoSource({ uri, width, height }: PickedPhoto): PhotoSource {
    return { width, height, readRegion: (region, size) => readRegion(uri, region, size) };
}
