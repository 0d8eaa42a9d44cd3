import { chooseBandMinimums, renderScores, type Rgba, SCORE_BAND_COLORS } from '../../src/raster';
import { UNSCORED } from '../../src/terrain';

const BAND_MINIMUMS = [40, 50, 60, 70, 80];

/** Renders one row of cells, and returns the colors of its first row of pixels. */
function renderRow(scores: number[]): Rgba[] {
    const grid = { columnCount: scores.length, rowCount: 1 };
    const { width, data, palette } = renderScores(
        Uint8Array.from(scores),
        grid,
        BAND_MINIMUMS,
        'light'
    );
    return Array.from(data.subarray(0, width), (index) => palette[index]);
}

function getLumaOver(background: number, [red, green, blue, alpha]: Rgba): number {
    const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
    return background + ((luma - background) * alpha) / 255;
}

describe('renderScores', () => {
    it.each([...BAND_MINIMUMS.entries()])('starts band %i at score %i', (band, minimum) => {
        expect(renderRow([minimum])[0]).toEqual(SCORE_BAND_COLORS.light[band]);
        expect(renderRow([minimum - 1])[0]).not.toEqual(SCORE_BAND_COLORS.light[band]);
    });

    it('leaves scores below the first band transparent', () => {
        expect(renderRow([BAND_MINIMUMS[0] - 1])[0][3]).toBe(0);
    });

    it('interpolates intermediate bands between two cells', () => {
        expect(new Set(renderRow([40, 90])).size).toBeGreaterThan(3);
    });

    it('keeps an unscored cell transparent and out of the interpolation', () => {
        const colors = renderRow([BAND_MINIMUMS[0], UNSCORED]);
        const half = colors.length / 2;
        expect(colors.slice(0, half)).toEqual(Array(half).fill(SCORE_BAND_COLORS.light[0]));
        expect(colors.slice(half).map((color) => color[3])).toEqual(Array(half).fill(0));
    });

    it('uses one pixel per cell on a large grid', () => {
        const grid = { columnCount: 334, rowCount: 330 };
        const image = renderScores(new Uint8Array(334 * 330), grid, BAND_MINIMUMS, 'dark');
        expect([image.width, image.height]).toEqual([334, 330]);
    });
});

describe('SCORE_BAND_COLORS', () => {
    it.each([
        ['light', 220],
        ['dark', 40],
    ] as const)('is ordered by lightness alone over a %s map', (theme, background) => {
        const contrasts = SCORE_BAND_COLORS[theme].map((color) =>
            Math.abs(getLumaOver(background, color) - background)
        );
        const steps = contrasts.slice(1).map((contrast, index) => contrast - contrasts[index]);
        expect(Math.min(...steps)).toBeGreaterThan(15);
    });
});

describe('chooseBandMinimums', () => {
    const evenSpread = Array.from({ length: 101 }, (_, score) => score);

    function chooseBands(insideScores: number[], outsideScores: number[] = []) {
        const scores = Uint8Array.from([...insideScores, ...outsideScores]);
        const insideBoundary = new Uint8Array(scores.length).fill(1, 0, insideScores.length);
        return chooseBandMinimums(scores, insideBoundary);
    }

    it('spreads the bands from the 60th to the 98th percentile', () => {
        expect(chooseBands(evenSpread)).toEqual([60, 70, 79, 89, 98]);
    });

    it('ignores unscored cells and cells outside the boundary', () => {
        const insideScores = [...evenSpread, ...Array(50).fill(UNSCORED)];
        expect(chooseBands(insideScores, Array(50).fill(99))).toEqual(chooseBands(evenSpread));
    });

    it('colors nothing when every score is poor', () => {
        expect(chooseBands([5, 10, 15, 25])[0]).toBeGreaterThan(25);
    });

    it('keeps a uniform layer in the first band', () => {
        expect(chooseBands([60, 60, 60])).toEqual([60, 62, 64, 66, 68]);
    });

    it('stays within the score range', () => {
        expect(chooseBands([100, 100]).at(-1)).toBe(100);
    });
});
