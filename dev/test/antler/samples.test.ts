import { Random } from '../../src/antler/random';
import { TextureBank } from '../../src/antler/render/textures';
import { renderFinderSample, renderReaderSample } from '../../src/antler/samples';

describe.each([
    ['finder', renderFinderSample],
    ['reader', renderReaderSample],
])('a %s sample', (_, renderSample) => {
    test('repeats for the same seed', () => {
        expect(renderSample(new Random(5), new TextureBank(0))).toEqual(
            renderSample(new Random(5), new TextureBank(0))
        );
    });

    test('holds only finite values', () => {
        const textures = new TextureBank(0);
        for (let seed = 0; seed < 10; seed++) {
            const { labels, images } = renderSample(new Random(seed), textures);
            const values = [...labels, ...images.flatMap(({ data }) => [...data])];
            expect(values.every(Number.isFinite)).toBe(true);
        }
    });
});
