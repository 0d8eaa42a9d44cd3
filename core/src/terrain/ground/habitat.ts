import { createCurveTable, type Knots, scaleKnots } from '../kernels/curve';
import { computeDistanceLayer } from '../kernels/distance-transform';
import { applyByteMeanFilter } from '../kernels/filters';
import type { GridSize } from '../kernels/grid-size';
import {
    createTraitTable,
    MIN_COVER_PCT,
    UNCLASSIFIED_COVER,
    UNCLASSIFIED_OPENING,
} from '../land-class';
import { CellFlag, CellStatus, DISTANCE_STEP_M, NO_DATA, type TerrainLayers } from '../layers';
import { scoreGround } from '../scoring/factor';
import { MODELS } from '../scoring/models';
import type { Inference } from './zones';

/** Deer feed in daylight near cover, so the middle of a large field counts for less. */
// prettier-ignore
const FOOD_BY_EDGE_DISTANCE = scaleKnots(DISTANCE_STEP_M, [[30, 100], [300, 40]]);
// prettier-ignore
const FOOD_BY_SLOPE: Knots = [[3, 100], [40, 30]];
/** Once any food is drawn, other ground keeps this share of its food value. */
const UNDRAWN_FOOD_SHARE = 0.6;
const NEARBY_FOOD_RADIUS_CELLS = 7;
// prettier-ignore
const FOOD_BY_ZONE_DISTANCE = scaleKnots(DISTANCE_STEP_M, [[100, 100], [700, 0]]);
// prettier-ignore
const FOOD_BY_NEARBY_COVER: Knots = [[0, 30], [20, 100]];
/** Ground this good always counts as food. Where it is scarce, the best mast and browse do too. */
const CERTAIN_FOOD_LIKELIHOOD = 55;
const MIN_FOOD_LIKELIHOOD = 10;
const MIN_FOOD_SHARE = 0.04;
/** Inferred bedding takes the best cover, up to the smaller of these shares. */
const BEDDING_SHARE_OF_LAND = 0.12;
const BEDDING_SHARE_OF_COVER = 0.35;
const CROSSING_DISCOUNT = 0.25;
const MIN_BEDDING_LIKELIHOOD = 45;
/** A value that more than this share of the land reaches singles out nothing. */
const MAX_SELECTED_SHARE = 0.7;

type HabitatLayers = Pick<
    TerrainLayers,
    'beddingLikelihood' | 'beddingDistance' | 'foodLikelihood' | 'foodDistance' | 'nearbyFood'
>;
export type TravelLayers = Pick<TerrainLayers, 'routeStrength' | 'nearbyTravel' | 'scentRisk'>;
/** The layers that exist before the corridors are routed. */
export type RoutingLayers = Omit<TerrainLayers, keyof TravelLayers>;
type HabitatInput = Omit<RoutingLayers, keyof HabitatLayers>;

/** Locates bedding and food, and sets their flags in `layers.flags` where they are inferred. */
export function computeHabitat(
    size: GridSize,
    layers: HabitatInput,
    inference: Inference
): HabitatLayers {
    const { flags } = layers;
    const { isBeddingInferred, isFoodInferred } = inference;
    const foodZoneDistance = isFoodInferred
        ? null
        : computeDistanceLayer(size, flags, CellFlag.food);
    const foodLikelihood = computeFoodLikelihood(layers, isFoodInferred ? 1 : UNDRAWN_FOOD_SHARE);
    const nearbyFood = computeNearbyFood(size, layers, foodLikelihood, foodZoneDistance);
    const beddingLikelihood = computeBeddingLikelihood(size, Object.assign(layers, { nearbyFood }));

    const { landCount, coverCount } = countCells(layers);
    const maxCount = MAX_SELECTED_SHARE * landCount;
    if (isBeddingInferred) {
        const count = Math.min(
            BEDDING_SHARE_OF_LAND * landCount,
            BEDDING_SHARE_OF_COVER * coverCount
        );
        const threshold = Math.max(
            findThreshold(beddingLikelihood, count, maxCount),
            MIN_BEDDING_LIKELIHOOD
        );
        flagUnusedCells(flags, CellFlag.bedding, beddingLikelihood, threshold);
    }
    if (isFoodInferred) {
        const relative = findThreshold(foodLikelihood, MIN_FOOD_SHARE * landCount, maxCount);
        const threshold = Math.max(
            Math.min(relative, CERTAIN_FOOD_LIKELIHOOD),
            MIN_FOOD_LIKELIHOOD
        );
        flagUnusedCells(flags, CellFlag.food, foodLikelihood, threshold);
    }
    return {
        beddingLikelihood,
        foodLikelihood,
        nearbyFood,
        beddingDistance: computeDistanceLayer(size, flags, CellFlag.bedding),
        foodDistance: foodZoneDistance ?? computeDistanceLayer(size, flags, CellFlag.food),
    };
}

function computeNearbyFood(
    size: GridSize,
    { nearbyConcealmentPct }: HabitatInput,
    foodLikelihood: Uint8Array,
    foodZoneDistance: Uint8Array | null
): Uint8Array {
    const foodByZoneDistance = createCurveTable(FOOD_BY_ZONE_DISTANCE);
    const pctByNearbyCover = createCurveTable(FOOD_BY_NEARBY_COVER);
    const nearbyFood = applyByteMeanFilter(size, foodLikelihood, NEARBY_FOOD_RADIUS_CELLS);
    for (let cell = 0; cell < nearbyFood.length; cell++) {
        const zoneFood = foodZoneDistance ? foodByZoneDistance[foodZoneDistance[cell]] : 0;
        const food = Math.max(nearbyFood[cell], zoneFood);
        nearbyFood[cell] = ((food * pctByNearbyCover[nearbyConcealmentPct[cell]]) / 100) | 0;
    }
    return nearbyFood;
}

function countCells({ status, concealmentPct }: HabitatInput) {
    let landCount = 0;
    let coverCount = 0;
    for (let cell = 0; cell < status.length; cell++) {
        if (status[cell] !== CellStatus.land) continue;
        landCount++;
        if (concealmentPct[cell] >= MIN_COVER_PCT) coverCount++;
    }
    return { landCount, coverCount };
}

/** The wind-free part of Deer Bedding, smoothed into patches and faded out on open ground. */
function computeBeddingLikelihood(
    size: GridSize,
    layers: HabitatInput & Pick<TerrainLayers, 'nearbyFood'>
): Uint8Array {
    const { status, flags, concealmentPct } = layers;
    const scores = discountCrossings(layers, scoreGround(MODELS.bedding, layers));
    const likelihood = applyByteMeanFilter(size, scores, 1);
    const { land } = CellStatus;
    for (let cell = 0; cell < likelihood.length; cell++) {
        if (status[cell] !== land) likelihood[cell] = 0;
        else if (flags[cell] & CellFlag.beddingZone) likelihood[cell] = 100;
        else if (concealmentPct[cell] < MIN_COVER_PCT) {
            likelihood[cell] *= concealmentPct[cell] / MIN_COVER_PCT;
        }
    }
    return likelihood;
}

/** Lowers `scores` in saddles and draws, which deer travel through rather than bed in. */
function discountCrossings(layers: HabitatInput, scores: Uint8Array): Uint8Array {
    const { travelLandformStrength, beddingLandformStrength } = layers;
    for (let cell = 0; cell < scores.length; cell++) {
        const crossingPct = travelLandformStrength[cell] - beddingLandformStrength[cell];
        if (crossingPct > 0) scores[cell] *= 1 - (CROSSING_DISCOUNT * crossingPct) / 100;
    }
    return scores;
}

function computeFoodLikelihood(layers: HabitatInput, undrawnShare: number): Uint8Array {
    const { status, flags, landClass, concealmentPct, edgeDistance, slopeDeg } = layers;
    const forageByClass = createTraitTable('forage', NO_DATA);
    const pctByEdgeDistance = createCurveTable(FOOD_BY_EDGE_DISTANCE);
    const pctBySlope = createCurveTable(FOOD_BY_SLOPE);
    const likelihood = new Uint8Array(status.length);
    const { land } = CellStatus;
    for (let cell = 0; cell < likelihood.length; cell++) {
        if (status[cell] !== land) continue;
        const isCover = concealmentPct[cell] >= MIN_COVER_PCT;
        let forage = forageByClass[landClass[cell]];
        if (forage === NO_DATA)
            forage = (isCover ? UNCLASSIFIED_COVER : UNCLASSIFIED_OPENING).forage;
        const safetyPct = isCover ? 100 : pctByEdgeDistance[edgeDistance[cell]];
        likelihood[cell] =
            flags[cell] & CellFlag.foodZone
                ? 100
                : (undrawnShare * (forage * safetyPct * pctBySlope[slopeDeg[cell]])) / 10_000;
    }
    return likelihood;
}

/** Returns the highest value that `targetCount` cells reach, or 1 more if over `maxCount` do. */
function findThreshold(likelihood: Uint8Array, targetCount: number, maxCount: number): number {
    const histogram = new Int32Array(101);
    for (let cell = 0; cell < likelihood.length; cell++) histogram[likelihood[cell]]++;
    let threshold = 100;
    let count = histogram[threshold];
    while (threshold > 0 && count < targetCount) count += histogram[--threshold];
    return count > maxCount ? threshold + 1 : threshold;
}

/** Sets `flag` where `likelihood` reaches `threshold`, unless the cell is already bedding or food. */
function flagUnusedCells(
    flags: Uint8Array,
    flag: number,
    likelihood: Uint8Array,
    threshold: number
): void {
    const usedFlags = CellFlag.bedding | CellFlag.food;
    for (let cell = 0; cell < flags.length; cell++) {
        if (likelihood[cell] >= threshold && !(flags[cell] & usedFlags)) flags[cell] |= flag;
    }
}
