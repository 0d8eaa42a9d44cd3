import fc from 'fast-check';
import { encode } from 'jpeg-js';
import {
    clampFrame,
    computeFrameOverlap,
    cropSquare,
    mirrorImage,
    resizeImage,
    type GrayImage,
} from '../../src/antler';
import { decodeBase64Jpeg } from '../../src/antler/model';

function buildImage(width: number, values: number[]): GrayImage {
    return { width, height: values.length / width, data: Float32Array.from(values) };
}

function computeMean({ data }: GrayImage): number {
    return data.reduce((sum, value) => sum + value, 0) / data.length;
}

test('reducing an image keeps its mean luminance', () => {
    const pixels = fc.array(fc.double({ min: 0, max: 1, noNaN: true }), {
        minLength: 64,
        maxLength: 64,
    });
    const sides = fc.integer({ min: 1, max: 8 });
    fc.assert(
        fc.property(pixels, sides, sides, (values, width, height) => {
            const image = buildImage(8, values);
            expect(computeMean(resizeImage(image, { width, height }))).toBeCloseTo(
                computeMean(image),
                5
            );
        }),
        { seed: 1 }
    );
});

test('enlarging an image interpolates between its pixels', () => {
    expect(resizeImage(buildImage(2, [0, 1]), { width: 4, height: 1 })).toEqual(
        buildImage(4, [0, 0.25, 0.75, 1])
    );
});

test('a crop is black beyond the image', () => {
    const crop = cropSquare(buildImage(1, [1]), { left: -1, top: 0, width: 2, height: 2 }, 2);
    expect(crop).toEqual(buildImage(2, [0, 1, 0, 0]));
});

test('mirroring reverses each row', () => {
    expect(mirrorImage(buildImage(2, [0, 0.25, 0.5, 1]))).toEqual(buildImage(2, [0.25, 0, 1, 0.5]));
});

test('a base64 JPEG decodes to luminance', () => {
    const greenPixels = Buffer.alloc(8 * 8 * 4, Buffer.from([0, 255, 0, 255]));
    const jpeg = encode({ width: 8, height: 8, data: greenPixels }, 95).data;
    expect(computeMean(decodeBase64Jpeg(jpeg.toString('base64')))).toBeCloseTo(0.587, 1);
});

test('a frame stays centered on the photo and within the size limits', () => {
    const frame = clampFrame({ centerX: -50, centerY: 900, side: 1 }, { width: 1000, height: 800 });
    expect(frame).toEqual({ centerX: 0, centerY: 800, side: 40 });
});

test.each([
    [0, 1],
    [5, 1 / 3],
    [30, 0],
])('frames of side 10 that are %i apart overlap by %f', (centerX, expectedOverlap) => {
    const frame = { centerX: 0, centerY: 0, side: 10 };
    expect(computeFrameOverlap(frame, { ...frame, centerX })).toBeCloseTo(expectedOverlap);
});
