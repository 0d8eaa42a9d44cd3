import { decode } from 'jpeg-js';

import { convertRgbToGray, resampleRegion, type GrayImage, type Region, type Size } from '../image';
import { decodeBase64 } from './base64';

/** A photo that is read in small pieces, so that a phone never decodes all of it in JavaScript. */
export interface PhotoSource extends Size {
    /** `region` has integer edges within the photo, and is at least as large as `size`. */
    readRegion(region: Region, size: Size): Promise<GrayImage>;
}

export function createImageSource(image: GrayImage): PhotoSource {
    return {
        width: image.width,
        height: image.height,
        readRegion: (region, size) => Promise.resolve(resampleRegion(image, region, size)),
    };
}

export function decodeBase64Jpeg(base64: string): GrayImage {
    const image = decode(decodeBase64(base64), { useTArray: true, formatAsRGBA: false });
    return convertRgbToGray(image, image.data);
}
