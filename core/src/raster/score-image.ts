import type { GridSpec } from '../geo';
import { UNSCORED } from '../terrain';
import type { IndexedImage, RasterTheme, Rgba } from './image';
import { SCORE_BAND_COLORS } from './score-bands';

const TRANSPARENT: Rgba = [0, 0, 0, 0];
const MAX_PIXELS_PER_CELL = 6;
/** Bounds the work per image, which is redone on the phone for every hour of the slider. */
const PIXEL_BUDGET = 130_000;

type GridSize = Pick<GridSpec, 'columnCount' | 'rowCount'>;

function choosePixelsPerCell({ columnCount, rowCount }: GridSize): number {
    const affordable = Math.floor(Math.sqrt(PIXEL_BUDGET / (columnCount * rowCount)));
    return Math.max(1, Math.min(MAX_PIXELS_PER_CELL, affordable));
}

/** For each pixel along one axis: its own cell, the next nearest cell, and that cell's weight. */
function createAxisSamples(cellCount: number, pixelsPerCell: number) {
    const length = cellCount * pixelsPerCell;
    const cells = new Int32Array(length);
    const neighbors = new Int32Array(length);
    const weights = new Float64Array(length);
    for (let pixel = 0; pixel < length; pixel++) {
        const cell = Math.floor(pixel / pixelsPerCell);
        const offset = (pixel + 0.5) / pixelsPerCell - (cell + 0.5);
        cells[pixel] = cell;
        neighbors[pixel] = Math.max(0, Math.min(cellCount - 1, cell + Math.sign(offset)));
        weights[pixel] = Math.abs(offset);
    }
    return { cells, neighbors, weights };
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
    const rows = createAxisSamples(rowCount, pixelsPerCell);
    const { cells, neighbors, weights } = createAxisSamples(columnCount, pixelsPerCell);
    const data = new Uint8Array(width * height);
    const paletteIndexByScore = Uint8Array.from(
        { length: 101 },
        (_, score) => bandMinimums.filter((minimum) => score >= minimum).length
    );
    const rowScores = new Float64Array(columnCount);

    for (let y = 0; y < height; y++) {
        const ownStart = rows.cells[y] * columnCount;
        const neighborStart = rows.neighbors[y] * columnCount;
        const rowWeight = rows.weights[y];
        for (let column = 0; column < columnCount; column++) {
            const own = scores[ownStart + column];
            const neighbor = scores[neighborStart + column];
            const hasBoth = own !== UNSCORED && neighbor !== UNSCORED;
            rowScores[column] = hasBoth ? own + (neighbor - own) * rowWeight : own;
        }
        for (let x = 0; x < width; x++) {
            const own = rowScores[cells[x]];
            if (own === UNSCORED) continue;
            const neighbor = rowScores[neighbors[x]];
            const score = neighbor === UNSCORED ? own : own + (neighbor - own) * weights[x];
            // Rounds without a call to Math.round, which is slow on an interpreter.
            data[y * width + x] = paletteIndexByScore[(score + 0.5) | 0];
        }
    }
    return { width, height, data, palette: [TRANSPARENT, ...SCORE_BAND_COLORS[theme]] };
}
