import { CELL_SIZE_M } from '../geo';
import { CellStatus, type TerrainLayers } from '../terrain';
import type { RasterTheme, RgbaImage } from './image';
import type { ReliefGrid, ReliefSource } from './relief-grid';
import { chooseBandMinimums } from './score-bands';
import { renderScores } from './score-image';

const RELIEF_COLORS = {
    light: { open: [238, 230, 200], timber: [140, 184, 150], water: [140, 190, 214] },
    dark: { open: [70, 78, 70], timber: [34, 74, 66], water: [30, 62, 92] },
};

/** Makes the low relief of farm country visible. */
const VERTICAL_EXAGGERATION = 1.8;
/** The share of brightness that does not depend on the slope. */
const AMBIENT_LIGHT = 0.6;

/** Returns the rise per cell from `before` to `after`, either of which may be a gap (NaN). */
function getRise(before: number, center: number, after: number): number {
    if (Number.isNaN(before)) return after - center || 0;
    if (Number.isNaN(after)) return center - before;
    return (after - before) / 2;
}

/** Draws cover and water, lit from the northwest at 45°. Gaps in the data stay transparent. */
export function renderRelief(source: ReliefSource | ReliefGrid, theme: RasterTheme): RgbaImage {
    const { elevationM } = source;
    const { status, coverPct } = source.layers;
    const { columnCount: width, rowCount: height } = source.spec;
    const { open, timber, water } = RELIEF_COLORS[theme];
    const cellSizeM = 'cellSizeM' in source ? source.cellSizeM : CELL_SIZE_M;
    const gradientScale = VERTICAL_EXAGGERATION / cellSizeM;
    const pixels = new Uint8ClampedArray(width * height * 4);

    /** Returns 1 on level ground, more on slopes that face the light and less on the others. */
    function getBrightness(row: number, column: number): number {
        const index = row * width + column;
        const west = column > 0 ? elevationM[index - 1] : NaN;
        const east = column < width - 1 ? elevationM[index + 1] : NaN;
        const north = row > 0 ? elevationM[index - width] : NaN;
        const south = row < height - 1 ? elevationM[index + width] : NaN;
        const eastward = getRise(west, elevationM[index], east) * gradientScale;
        const southward = getRise(north, elevationM[index], south) * gradientScale;
        const normalLength = Math.sqrt(1 + eastward * eastward + southward * southward);
        const directLight = (1 + (eastward + southward) * Math.SQRT1_2) / normalLength;
        return AMBIENT_LIGHT + (1 - AMBIENT_LIGHT) * Math.max(0, directLight);
    }

    for (let row = 0; row < height; row++) {
        for (let column = 0; column < width; column++) {
            const index = row * width + column;
            if (status[index] === CellStatus.water) {
                pixels.set(water, index * 4);
                pixels[index * 4 + 3] = 255;
            } else if (status[index] === CellStatus.land) {
                const brightness = getBrightness(row, column);
                const cover = coverPct[index] / 100;
                for (let channel = 0; channel < 3; channel++) {
                    const color = open[channel] + (timber[channel] - open[channel]) * cover;
                    pixels[index * 4 + channel] = color * brightness;
                }
                pixels[index * 4 + 3] = 255;
            }
        }
    }
    return { width, height, data: new Uint8Array(pixels.buffer) };
}

/** Draws a score layer over light relief, as a picture that needs no base map. */
export function renderScoresOverRelief(
    source: ReliefSource & { layers: Pick<TerrainLayers, 'insideBoundary'> },
    scores: Uint8Array
): RgbaImage {
    const relief = renderRelief(source, 'light');
    const bandMinimums = chooseBandMinimums(scores, source.layers.insideBoundary);
    const overlay = renderScores(scores, source.spec, bandMinimums, 'light');
    const { width, height, data: indexes, palette } = overlay;
    const pixelsPerCell = width / relief.width;
    const data = new Uint8Array(width * height * 4);
    for (let pixel = 0; pixel < indexes.length; pixel++) {
        const row = Math.floor(pixel / width / pixelsPerCell);
        const column = Math.floor((pixel % width) / pixelsPerCell);
        const reliefOffset = (row * relief.width + column) * 4;
        const color = palette[indexes[pixel]];
        const opacity = color[3] / 255;
        for (let channel = 0; channel < 3; channel++) {
            const base = relief.data[reliefOffset + channel];
            data[pixel * 4 + channel] = Math.round(base + (color[channel] - base) * opacity);
        }
        data[pixel * 4 + 3] = relief.data[reliefOffset + 3];
    }
    return { width, height, data };
}
