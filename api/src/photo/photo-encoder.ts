import { BadRequestException, PayloadTooLargeException } from '@nestjs/common';
import { PHOTO_SIDE_LENGTHS, type PhotoSize } from '@leeside/core/vault';
import sharp from 'sharp';
import type { PhotoImages } from '../photo-file/photo-directory';

const MAX_MEGAPIXELS = 64;
const JPEG_QUALITIES: Record<PhotoSize, number> = { full: 85, thumbnail: 75 };

/** JPEG, PNG and WebP. Any other file is refused before a decoder, such as SVG's, parses it. */
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_LENGTH = 12;

function throwDamagedPhoto(): never {
    throw new BadRequestException('That photo is damaged or cut short. Add it again.');
}

/** sharp writes no metadata unless it is asked to, which drops GPS tags. */
function encodeImage(input: Buffer, size: PhotoSize): Promise<Buffer> {
    const sideLength = PHOTO_SIDE_LENGTHS[size];
    // Trail cameras write JPEGs with harmless faults, which the default `warning` level refuses.
    return sharp(input, { failOn: 'error' })
        .autoOrient()
        .resize(sideLength, sideLength, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: JPEG_QUALITIES[size] })
        .toBuffer();
}

/** Reads the header only, so no pixel memory is allocated for an oversized image. */
async function checkHeader(upload: Buffer): Promise<void> {
    if (!SIGNATURE_PATTERN.test(upload.toString('hex', 0, SIGNATURE_LENGTH))) {
        throw new BadRequestException('That file is not a photo. Send a JPEG, PNG or WebP image.');
    }
    const { width, height } = await sharp(upload, { failOn: 'error', limitInputPixels: false })
        .metadata()
        .catch(throwDamagedPhoto);
    if (width * height > MAX_MEGAPIXELS * 1e6) {
        throw new PayloadTooLargeException(
            `That photo is too large. The limit is ${MAX_MEGAPIXELS} megapixels.`
        );
    }
}

/** Decodes an upload, and returns each stored size as an upright JPEG without metadata. */
export async function encodePhoto(upload: Buffer): Promise<PhotoImages> {
    await checkHeader(upload);
    const full = await encodeImage(upload, 'full').catch(throwDamagedPhoto);
    return { full, thumbnail: await encodeImage(full, 'thumbnail') };
}
