import type { ScoredYear } from '@leeside/core/vault';

export const PLOT_HEIGHT = 130;
/** Keeps a marker at either end of the axis inside the plot. */
const PLOT_INSET = 10;
const TICK_MULTIPLE = 5;

export interface GrowthScale {
    /** In inches, ascending. */
    ticks: number[];
    getY: (inches: number) => number;
}

/** Fits three evenly spaced round ticks around every score and range. */
export function createGrowthScale(scoredYears: ScoredYear[]): GrowthScale {
    const values = scoredYears.flatMap(({ score: { inches, range } }) =>
        range ? [range.low, range.high] : inches
    );
    const minTick = Math.floor(Math.min(...values) / TICK_MULTIPLE) * TICK_MULTIPLE;
    const halfSpan = (Math.max(...values) - minTick) / 2;
    const step = Math.max(1, Math.ceil(halfSpan / TICK_MULTIPLE)) * TICK_MULTIPLE;
    const axisLength = PLOT_HEIGHT - 2 * PLOT_INSET;
    return {
        ticks: [minTick, minTick + step, minTick + 2 * step],
        getY: (inches) => PLOT_INSET + axisLength * (1 - (inches - minTick) / (2 * step)),
    };
}
