import type { RasterTheme, Rgba } from './image';

/**
 * One color per band. Each step moves away from the base map's lightness, so the order can be
 * read without telling hues apart.
 */
export const SCORE_BAND_COLORS: Record<RasterTheme, readonly Rgba[]> = {
    light: [
        [120, 175, 240, 75],
        [92, 140, 232, 115],
        [92, 100, 216, 150],
        [94, 52, 178, 185],
        [66, 10, 112, 220],
    ],
    dark: [
        [70, 80, 190, 75],
        [66, 108, 214, 120],
        [62, 156, 224, 155],
        [112, 208, 232, 190],
        [218, 250, 244, 220],
    ],
};

const BAND_COUNT = SCORE_BAND_COLORS.light.length;
export const MAX_SCORE = 100;
const FIRST_BAND_QUANTILE = 0.6;
const LAST_BAND_QUANTILE = 0.98;
/** Ground below this score is never colored, even when it is the best that a property has. */
const MIN_COLORED_SCORE = 30;
/** Keeps differences too small to matter from spanning the whole ramp. */
const MIN_BAND_WIDTH = 2;

function findQuantile(histogram: Uint32Array, quantile: number): number {
    let remainingCount = quantile * histogram.reduce((sum, count) => sum + count, 0);
    return histogram.findIndex((count) => (remainingCount -= count) <= 0);
}

/**
 * Returns the lowest score of each band, in equal steps over the property's better ground.
 * Weighted sums cluster in a narrow range, so a fixed scale would tint all timber alike and hide
 * the topo under it.
 */
export function chooseBandMinimums(scores: Uint8Array, insideBoundary: Uint8Array): number[] {
    const histogram = new Uint32Array(MAX_SCORE + 1);
    for (let index = 0; index < scores.length; index++) {
        if (insideBoundary[index] && scores[index] <= MAX_SCORE) histogram[scores[index]]++;
    }
    const stepCount = BAND_COUNT - 1;
    const first = Math.min(
        Math.max(MIN_COLORED_SCORE, findQuantile(histogram, FIRST_BAND_QUANTILE)),
        MAX_SCORE - stepCount * MIN_BAND_WIDTH
    );
    const range = findQuantile(histogram, LAST_BAND_QUANTILE) - first;
    const bandWidth = Math.max(MIN_BAND_WIDTH, range / stepCount);
    return Array.from({ length: BAND_COUNT }, (_, band) => Math.round(first + band * bandWidth));
}
