import fc from 'fast-check';
import { decode } from 'fast-png';
import { encodePng } from '../../src/raster';

const rgbaImageArbitrary = fc
    .record({ width: fc.integer({ min: 1, max: 12 }), height: fc.integer({ min: 1, max: 12 }) })
    .chain(({ width, height }) => {
        const length = width * height * 4;
        return fc
            .uint8Array({ minLength: length, maxLength: length })
            .map((data) => ({ width, height, data }));
    });

describe('encodePng', () => {
    it.each([false, true])('round-trips RGBA pixels with isCompressed %s', (isCompressed) => {
        fc.assert(
            fc.property(rgbaImageArbitrary, (image) => {
                const decoded = decode(encodePng(image, { isCompressed }), { checkCrc: true });
                expect(decoded).toMatchObject(image);
            }),
            { seed: 1 }
        );
    });

    it('round-trips an image larger than one stored deflate block', () => {
        const data = Uint8Array.from({ length: 200 * 200 * 4 }, (_, index) => index % 251);
        const decoded = decode(encodePng({ width: 200, height: 200, data }), { checkCrc: true });
        expect(Buffer.from(decoded.data).equals(data)).toBe(true);
    });

    it('keeps the palette and its transparency', () => {
        const palette = [
            [0, 0, 0, 0],
            [10, 20, 30, 128],
        ] as const;
        const image = { width: 2, height: 1, data: Uint8Array.of(1, 0), palette };
        expect(decode(encodePng(image), { checkCrc: true })).toMatchObject(image);
    });

    it('rejects data that does not match the dimensions', () => {
        expect(() => encodePng({ width: 2, height: 2, data: new Uint8Array(4) })).toThrow(
            'image.data has 4 bytes, expected 16.'
        );
    });
});
