import { interpolate } from './field';
import { type Cover, LAND_CLASSES } from './ground';
import { getHilliness, type Landform } from './landform';
import { createNoise, hashToUnit } from './noise';
import type { PlanePoint } from './plane';

/** The side of a 40-acre parcel. Four of them span a one-mile section. */
export const PARCEL_SIZE_M = 402.3;

const MAX_FIELD_SLOPE = 0.13;
const MAX_POND_SLOPE = 0.06;
const FENCEROW_WIDTH_M = 20;

const SEEDS = { split: 10, use: 11, westFence: 13, southFence: 14, pond: 15, farmstead: 19 };

const WATER: Cover = { landClass: LAND_CLASSES.water, canopyPct: 0 };
const FARMSTEAD: Cover = { landClass: LAND_CLASSES.farmstead, canopyPct: 12 };
const FENCEROW: Cover = { landClass: LAND_CLASSES.deciduousForest, canopyPct: 55 };
const BRUSH: Cover = { landClass: LAND_CLASSES.shrub, canopyPct: 25 };
const GRASS: Cover = { landClass: LAND_CLASSES.grass, canopyPct: 3 };
const HAY: Cover = { landClass: LAND_CLASSES.hay, canopyPct: 0 };
const CROPS: Cover = { landClass: LAND_CLASSES.crops, canopyPct: 0 };

const sampleCanopyNoise = createNoise(20, 240);
const sampleEvergreenNoise = createNoise(21, 700);
const sampleShoreNoise = createNoise(22, 110);

interface Parcel {
    column: number;
    row: number;
    /** The sampled point's distance from the west edge. */
    eastM: number;
    /** The sampled point's distance from the south edge. */
    northM: number;
}

function findParcel({ x, y }: PlanePoint): Parcel {
    const column = Math.floor(x / PARCEL_SIZE_M);
    const row = Math.floor(y / PARCEL_SIZE_M);
    return { column, row, eastM: x - column * PARCEL_SIZE_M, northM: y - row * PARCEL_SIZE_M };
}

function hashParcel({ column, row }: Parcel, seed: number): number {
    return hashToUnit(column, row, seed);
}

function getTimber({ x, y }: PlanePoint): Cover {
    const isEvergreen = sampleEvergreenNoise(x, y) > 0.72;
    return {
        landClass: isEvergreen ? LAND_CLASSES.evergreenForest : LAND_CLASSES.deciduousForest,
        canopyPct: Math.round((isEvergreen ? 84 : 76) + 14 * sampleCanopyNoise(x, y)),
    };
}

function isInPond(point: PlanePoint, parcel: Parcel, landform: Landform): boolean {
    if (hashParcel(parcel, SEEDS.pond) > 0.14) return false;
    const eastM = interpolate(90, 310, hashParcel(parcel, SEEDS.pond + 1)) - parcel.eastM;
    const northM = interpolate(90, 310, hashParcel(parcel, SEEDS.pond + 2)) - parcel.northM;
    const radiusM = 36 + 13 * sampleShoreNoise(point.x, point.y);
    if (Math.hypot(eastM, northM) > radiusM) return false;
    const center = { x: point.x + eastM, y: point.y + northM };
    return landform.getConditions(center).meanSlope < MAX_POND_SLOPE;
}

function isInFencerow(parcel: Parcel): boolean {
    return (
        (parcel.eastM < FENCEROW_WIDTH_M && hashParcel(parcel, SEEDS.westFence) < 0.4) ||
        (parcel.northM < FENCEROW_WIDTH_M && hashParcel(parcel, SEEDS.southFence) < 0.4)
    );
}

/** A farmstead fronts the section line along the south edge of its parcel. */
function isInFarmstead(parcel: Parcel): boolean {
    const isInYard = parcel.northM < 100 && Math.abs(parcel.eastM - 120) < 55;
    return isInYard && parcel.row % 4 === 0 && hashParcel(parcel, SEEDS.farmstead) < 0.3;
}

/** Splits a parcel into two halves, on either axis, and gives each half one land use. */
function getLandUse(point: PlanePoint, parcel: Parcel): Cover {
    const offsetM = hashParcel(parcel, SEEDS.split) < 0.5 ? parcel.eastM : parcel.northM;
    const halfIndex = offsetM < PARCEL_SIZE_M / 2 ? 0 : 1;
    const choice = hashParcel(parcel, SEEDS.use + halfIndex);
    if (choice < interpolate(0.11, 0.15, getHilliness(point))) return getTimber(point);
    if (choice < 0.68) return CROPS;
    if (choice < 0.86) return HAY;
    return choice < 0.94 ? GRASS : BRUSH;
}

export function getLandCover(point: PlanePoint, landform: Landform): Cover {
    const { meanSlope, wetness, isRiver } = landform.getConditions(point);
    const parcel = findParcel(point);
    if (isRiver || isInPond(point, parcel, landform)) return WATER;
    if (wetness > 0.7) return { ...getTimber(point), landClass: LAND_CLASSES.woodyWetland };
    if (meanSlope > MAX_FIELD_SLOPE) return getTimber(point);
    if (wetness > 0.23 + 0.1 * sampleEvergreenNoise(point.y, point.x)) return getTimber(point);
    if (isInFarmstead(parcel) && getHilliness(point) < 0.5) return FARMSTEAD;
    return isInFencerow(parcel) ? FENCEROW : getLandUse(point, parcel);
}
