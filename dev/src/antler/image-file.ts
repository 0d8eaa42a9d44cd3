import { convertRgbToGray, type GrayImage } from '@leeside/core/antler';
import sharp from 'sharp';

export function quantizeImage({ data }: GrayImage): Uint8Array {
    const bytes = new Uint8ClampedArray(data.length);
    for (let index = 0; index < data.length; index++) {
        bytes[index] = data[index] * 255;
    }
    return new Uint8Array(bytes.buffer);
}

export function encodeJpeg(image: GrayImage, quality: number): Promise<Buffer> {
    const raw = { width: image.width, height: image.height, channels: 1 } as const;
    return sharp(quantizeImage(image), { raw }).jpeg({ quality }).toBuffer();
}

/** Decodes an image file and turns it upright, as a phone does. */
export async function decodeImage(bytes: Uint8Array): Promise<GrayImage> {
    const { data, info } = await sharp(bytes)
        .autoOrient()
        .flatten()
        .toColorspace('srgb')
        .raw()
        .toBuffer({ resolveWithObject: true });
    return convertRgbToGray(info, data);
}
