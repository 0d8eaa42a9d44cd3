import { type Drainage, DRAINAGE_SIZE } from './drainage';
import { DRAINAGE_CELL_SIZE_M, toDrainagePoint } from './drainage-projection';
import {
    blurField,
    type Field,
    getSmoothStep,
    interpolate,
    sampleBicubic,
    wrapIndex,
} from './field';
import { createNoise } from './noise';
import type { PlanePoint } from './plane';

/** A channel carries water once it drains this many cells. */
export const CREEK_AREA = 240;

const FARMLAND_RELIEF_M = 20;
const HILL_RELIEF_M = 100;

const sampleRegionNoise = createNoise(5, 110_000);
const sampleBaseNoise = createNoise(6, 260_000);
const sampleKnollNoise = createNoise(7, 520);

/** Returns 0 in flat farmland, 1 in hill country, and values between them at the transition. */
export function getHilliness({ x, y }: PlanePoint): number {
    return getSmoothStep(-0.45, 0, sampleRegionNoise(x, y));
}

function getReliefM(point: PlanePoint): number {
    return interpolate(FARMLAND_RELIEF_M, HILL_RELIEF_M, getHilliness(point));
}

/** Shapes a height into a valley floor, a lower slope, a bench, an upper slope and a ridge top. */
function getReliefFraction(height: number): number {
    const lowerSlope = 0.42 * getSmoothStep(5, 12, height);
    const upperSlope = 0.36 * getSmoothStep(11.5, 16.5, height);
    return lowerSlope + upperSlope + height / 110;
}

function createField(getValue: (index: number) => number): Field {
    const values = new Float32Array(DRAINAGE_SIZE ** 2).map((_, index) => getValue(index));
    return { columnCount: DRAINAGE_SIZE, rowCount: DRAINAGE_SIZE, values };
}

/** Returns the magnitude of the gradient of `field`, per meter. */
function createGradientField({ values }: Field): Field {
    const getDifference = (index: number, step: number) =>
        values[wrapIndex(index + step, values.length)] -
        values[wrapIndex(index - step, values.length)];
    return createField(
        (index) =>
            Math.hypot(getDifference(index, 1), getDifference(index, DRAINAGE_SIZE)) /
            (2 * DRAINAGE_CELL_SIZE_M)
    );
}

/** What the shape of the ground means for its cover. */
export interface SiteConditions {
    /** Rise over run, averaged over about 150 m. */
    meanSlope: number;
    /** About 0.3 on a creek, falling to 0 within 100 m. */
    wetness: number;
    isRiver: boolean;
}

export interface Landform {
    getElevationM(point: PlanePoint): number;
    getConditions(point: PlanePoint): SiteConditions;
}

export function createLandform({ heights, areas, receivers }: Drainage): Landform {
    const smoothHeights = blurField(
        createField((index) => heights[index]),
        1
    );
    const relief = blurField(
        createField((index) => getReliefFraction(smoothHeights.values[index])),
        1
    );
    const gradient = blurField(createGradientField(relief), 4);
    const river = blurField(
        createField((index) => Number(receivers[index] === index)),
        1
    );
    const wetness = blurField(
        createField((index) => Number(areas[index] >= CREEK_AREA) + 6 * river.values[index]),
        3
    );

    return {
        getElevationM(point) {
            const { x, y } = toDrainagePoint(point);
            const fraction = sampleBicubic(relief, x, y, wrapIndex);
            const knollScale = 1 + 0.05 * sampleKnollNoise(point.x, point.y);
            const baseM = 240 + 90 * sampleBaseNoise(point.x, point.y);
            return baseM + getReliefM(point) * fraction * knollScale;
        },
        getConditions(point) {
            const { x, y } = toDrainagePoint(point);
            const pointWetness = sampleBicubic(wetness, x, y, wrapIndex);
            return {
                meanSlope: getReliefM(point) * sampleBicubic(gradient, x, y, wrapIndex),
                wetness: pointWetness,
                isRiver: pointWetness > 1 && sampleBicubic(river, x, y, wrapIndex) > 0.5,
            };
        },
    };
}
