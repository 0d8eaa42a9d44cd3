import fc from 'fast-check';
import { createGrayImage, isReadable, type Size } from '../../src/antler';
import { analyzePhoto, createImageSource } from '../../src/antler/model';

function createBlankPhoto(size: Size = { width: 320, height: 240 }) {
    return createImageSource(createGrayImage(size));
}

afterEach(() => jest.restoreAllMocks());

test.each([
    [320, 240],
    [1, 1],
    [2048, 3],
])('a blank photo of %i x %i pixels is unclear', async (width, height) => {
    const { reading } = await analyzePhoto(createBlankPhoto({ width, height }));
    expect(reading.confidence).toBeGreaterThanOrEqual(0);
    expect(isReadable(reading)).toBe(false);
});

test('any frame reads only whole pixels inside the photo', async () => {
    const lengths = fc.double({ min: -500, max: 500, noNaN: true });
    await fc.assert(
        fc.asyncProperty(
            fc.record({ centerX: lengths, centerY: lengths, side: lengths }),
            async (frame) => {
                const photo = createBlankPhoto();
                const readRegion = jest.spyOn(photo, 'readRegion');
                await analyzePhoto(photo, { frame });
                expect(readRegion).toHaveBeenCalled();
                for (const [{ left, top, width, height }] of readRegion.mock.calls) {
                    const margins = [
                        left,
                        top,
                        width - 1,
                        height - 1,
                        photo.width - left - width,
                        photo.height - top - height,
                    ];
                    expect(
                        margins.filter((margin) => margin < 0 || !Number.isInteger(margin))
                    ).toEqual([]);
                }
            }
        ),
        { seed: 1, numRuns: 12 }
    );
});

test('a slow device reports rising progress in small steps', async () => {
    let timeMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (timeMs += 20));
    const fractions: number[] = [];
    await analyzePhoto(createBlankPhoto(), {
        onProgress: (fraction) => void fractions.push(fraction),
    });
    const steps = [...fractions.slice(1), 1].map((fraction, index) => fraction - fractions[index]);
    expect(Math.min(...steps)).toBeGreaterThan(-1e-9);
    expect(Math.max(...steps)).toBeLessThan(0.1);
});

test('a progress listener that rejects cancels the analysis', async () => {
    const onProgress = jest.fn().mockRejectedValue(new Error('Canceled'));
    await expect(analyzePhoto(createBlankPhoto(), { onProgress })).rejects.toThrow('Canceled');
    expect(onProgress).toHaveBeenCalledTimes(1);
});
