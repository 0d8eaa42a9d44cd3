import type { GridSpec } from '../geo';
import { UNSCORED } from '../terrain';
import type { IndexedImage, RasterTheme, Rgba } from './image';
import { MAX_SCORE, SCORE_BAND_COLORS } from './score-bands';

const TRANSPARENT: Rgba = [0, 0, 0, 0];
const MAX_PIXELS_PER_CELL = 6;
/** Bounds the work per image, which is redone on the phone for every hour of the slider. */
const PIXEL_BUDGET = 130_000;

type GridSize = Pick<GridSpec, 'columnCount' | 'rowCount'>;

function choosePixelsPerCell({ columnCount, rowCount }: GridSize): number {
    const affordable = Math.floor(Math.sqrt(PIXEL_BUDGET / (columnCount * rowCount)));
    return Math.max(1, Math.min(MAX_PIXELS_PER_CELL, affordable));
}

/**
 * Fills `rowScores` with the scores at `offset` cells below the center of `row`. Its first and last
 * entries stay `UNSCORED`, so that every column has two neighbors.
 */
function interpolateRow(
    scores: Uint8Array,
    { columnCount, rowCount }: GridSize,
    row: number,
    offset: number,
    rowScores: Float64Array
): void {
    const neighborRow = Math.max(0, Math.min(rowCount - 1, row + Math.sign(offset)));
    const ownStart = row * columnCount;
    const neighborStart = neighborRow * columnCount;
    const weight = Math.abs(offset);
    for (let column = 0; column < columnCount; column++) {
        const own = scores[ownStart + column];
        const neighbor = scores[neighborStart + column];
        const hasBoth = own <= MAX_SCORE && neighbor <= MAX_SCORE;
        rowScores[column + 1] = hasBoth ? own + (neighbor - own) * weight : own;
    }
}

/**
 * Draws `scores` as colored bands. Scores are interpolated between cell centers before they are
 * classified, so bands have curved edges. Scores below the first band stay clear, and so do
 * unscored cells, which affect no neighbor.
 */
export function renderScores(
    scores: Uint8Array,
    grid: GridSize,
    bandMinimums: readonly number[],
    theme: RasterTheme
): IndexedImage {
    const { columnCount, rowCount } = grid;
    const pixelsPerCell = choosePixelsPerCell(grid);
    const width = columnCount * pixelsPerCell;
    const height = rowCount * pixelsPerCell;
    const data = new Uint8Array(width * height);
    // From each pixel's center to its cell's, in cells.
    const offsets = Float64Array.from(
        { length: pixelsPerCell },
        (_, pixel) => (pixel + 0.5) / pixelsPerCell - 0.5
    );
    const paletteIndexByScore = Uint8Array.from(
        { length: MAX_SCORE + 1 },
        (_, score) => bandMinimums.filter((minimum) => score >= minimum).length
    );
    const minColoredScore = bandMinimums[0] - 0.5;
    const rowScores = new Float64Array(columnCount + 2).fill(UNSCORED);

    for (let y = 0; y < height; y++) {
        const row = Math.floor(y / pixelsPerCell);
        interpolateRow(scores, grid, row, offsets[y % pixelsPerCell], rowScores);
        for (let column = 0; column < columnCount; column++) {
            const own = rowScores[column + 1];
            if (own > MAX_SCORE) continue;
            const left = rowScores[column] > MAX_SCORE ? own : rowScores[column];
            const right = rowScores[column + 2] > MAX_SCORE ? own : rowScores[column + 2];
            if (own < minColoredScore && left < minColoredScore && right < minColoredScore)
                continue;
            const start = y * width + column * pixelsPerCell;
            for (let pixel = 0; pixel < pixelsPerCell; pixel++) {
                const offset = offsets[pixel];
                const score = own + offset * (offset < 0 ? own - left : right - own);
                // Rounds without a call to Math.round, which is slow on an interpreter.
                data[start + pixel] = paletteIndexByScore[(score + 0.5) | 0];
            }
        }
    }
    return { width, height, data, palette: [TRANSPARENT, ...SCORE_BAND_COLORS[theme]] };
}
