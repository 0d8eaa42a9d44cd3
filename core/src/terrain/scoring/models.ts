import { SPEED_STEP_MPH } from '../air/airflow';
import type { Inference } from '../ground/zones';
import { apportionTotal } from '../kernels/apportion';
import { type Knots, scaleKnots } from '../kernels/curve';
import { DISTANCE_STEP_M } from '../layers';
import type { ModelId } from '../types';
import type { Model } from './factor';

const ZONE_WEIGHT_PCT = 25;

/** Inputs are in degrees, percent, meters or mph, or are a strength from 0 to 100. */
// prettier-ignore
const CURVES = {
    rising: [[0, 0], [100, 100]],
    falling: [[0, 100], [100, 0]],
    leeward: [[10, 0], [90, 100]],
    windward: [[40, 100], [100, 20]],
    beddingSlope: [[0, 55], [10, 100], [25, 100], [38, 0]],
    beddingCover: [[5, 0], [60, 100]],
    security: [[5, 0], [65, 100]],
    seclusion: [[20, 0], [85, 100]],
    food: [[0, 0], [60, 100]],
    beddingWind: scaleKnots(SPEED_STEP_MPH, [[0, 60], [3, 100], [8, 100], [22, 0]]),
    zone: scaleKnots(DISTANCE_STEP_M, [[0, 100], [120, 0]]),
    buckAccess: scaleKnots(DISTANCE_STEP_M, [[0, 0], [200, 100]]),
    travelSlope: [[3, 100], [38, 0]],
    travelCover: [[0, 0], [45, 100]],
    travelWind: scaleKnots(SPEED_STEP_MPH, [[10, 100], [28, 0]]),
    standTravel: [[28, 0], [85, 100]],
    standCover: [[0, 0], [45, 100]],
    standSlope: [[12, 100], [40, 0]],
    steadyWind: scaleKnots(SPEED_STEP_MPH, [[0, 0], [8, 100], [14, 100], [32, 20]]),
    openAir: [[0, 100], [100, 40]],
} satisfies Record<string, Knots>;

/** `routePct` and `foodPct` sum to 21. */
function createMovementModel({ routePct, foodPct }: { routePct: number; foodPct: number }): Model {
    return [
        { id: 'funnel', weightPct: 13, layer: 'funnelStrength', curve: CURVES.rising },
        { id: 'landform', weightPct: 20, layer: 'travelLandformStrength', curve: CURVES.rising },
        { id: 'edge', weightPct: 11, layer: 'edgeStrength', curve: CURVES.rising },
        { id: 'route', weightPct: routePct, layer: 'routeStrength', curve: CURVES.rising },
        { id: 'food', weightPct: foodPct, layer: 'nearbyFood', curve: CURVES.food },
        { id: 'cover', weightPct: 12, layer: 'nearbyConcealmentPct', curve: CURVES.travelCover },
        { id: 'slope', weightPct: 19, layer: 'slopeDeg', curve: CURVES.travelSlope },
        { id: 'aspect', weightPct: 2, measure: 'lee', curve: CURVES.leeward },
        { id: 'wind', weightPct: 2, measure: 'speed', curve: CURVES.travelWind },
    ];
}

/** The models of a property without drawn bedding or food. */
export const MODELS: Record<ModelId, Model> = {
    windThermal: [
        { id: 'wind', weightPct: 30, measure: 'speed', curve: CURVES.steadyWind },
        { id: 'swirl', weightPct: 25, measure: 'swirl', curve: CURVES.falling },
        { id: 'slope', weightPct: 20, measure: 'thermalSupport', curve: CURVES.rising },
        { id: 'aspect', weightPct: 10, measure: 'lee', curve: CURVES.windward },
        { id: 'cover', weightPct: 10, layer: 'nearbyConcealmentPct', curve: CURVES.openAir },
        { id: 'funnel', weightPct: 5, layer: 'funnelStrength', curve: CURVES.falling },
    ],
    movement: createMovementModel({ routePct: 5, foodPct: 16 }),
    bedding: [
        { id: 'cover', weightPct: 20, layer: 'concealmentPct', curve: CURVES.beddingCover },
        { id: 'slope', weightPct: 20, layer: 'slopeDeg', curve: CURVES.beddingSlope },
        { id: 'food', weightPct: 20, layer: 'nearbyFood', curve: CURVES.food },
        { id: 'aspect', weightPct: 15, measure: 'lee', curve: CURVES.leeward },
        { id: 'security', weightPct: 15, layer: 'nearbyConcealmentPct', curve: CURVES.security },
        { id: 'landform', weightPct: 5, layer: 'beddingLandformStrength', curve: CURVES.rising },
        { id: 'wind', weightPct: 3, measure: 'speed', curve: CURVES.beddingWind },
        { id: 'funnel', weightPct: 2, layer: 'funnelStrength', curve: CURVES.falling },
    ],
    buckBedding: [
        { id: 'access', weightPct: 20, layer: 'accessDistance', curve: CURVES.buckAccess },
        { id: 'cover', weightPct: 15, layer: 'concealmentPct', curve: CURVES.beddingCover },
        { id: 'security', weightPct: 18, layer: 'nearbyConcealmentPct', curve: CURVES.seclusion },
        { id: 'landform', weightPct: 17, layer: 'beddingLandformStrength', curve: CURVES.rising },
        { id: 'aspect', weightPct: 15, measure: 'lee', curve: CURVES.leeward },
        { id: 'slope', weightPct: 10, layer: 'slopeDeg', curve: CURVES.beddingSlope },
        { id: 'wind', weightPct: 3, measure: 'speed', curve: CURVES.beddingWind },
        { id: 'funnel', weightPct: 2, layer: 'funnelStrength', curve: CURVES.falling },
    ],
    standPlacement: [
        { id: 'movement', weightPct: 45, layer: 'nearbyTravel', curve: CURVES.standTravel },
        { id: 'wind', weightPct: 25, measure: 'scentMargin', curve: CURVES.rising },
        { id: 'cover', weightPct: 12, layer: 'concealmentPct', curve: CURVES.standCover },
        { id: 'funnel', weightPct: 6, layer: 'funnelStrength', curve: CURVES.rising },
        { id: 'swirl', weightPct: 6, measure: 'swirl', curve: CURVES.falling },
        { id: 'slope', weightPct: 4, layer: 'slopeDeg', curve: CURVES.standSlope },
        { id: 'aspect', weightPct: 2, measure: 'lee', curve: CURVES.windward },
    ],
};

/** Gives drawn bedding its own factor, and scales the others down in proportion. */
function addBeddingZoneFactor(model: Model): Model {
    const otherPct = 100 - ZONE_WEIGHT_PCT;
    const weightsPct = apportionTotal(
        model.map(({ weightPct }) => (weightPct * otherPct) / 100),
        otherPct
    );
    return [
        { id: 'zone', weightPct: ZONE_WEIGHT_PCT, layer: 'beddingDistance', curve: CURVES.zone },
        ...model.map((factor, index) => ({ ...factor, weightPct: weightsPct[index] })),
    ];
}

/** A route between zones that the hunter drew is better evidence than one between guesses. */
const MODELS_WITH_DRAWN_FOOD: Record<ModelId, Model> = {
    ...MODELS,
    movement: createMovementModel({ routePct: 16, foodPct: 5 }),
};

const MODELS_WITH_DRAWN_BEDDING: Record<ModelId, Model> = {
    ...MODELS_WITH_DRAWN_FOOD,
    bedding: addBeddingZoneFactor(MODELS.bedding),
    buckBedding: addBeddingZoneFactor(MODELS.buckBedding),
};

export function getModel(inference: Inference, modelId: ModelId): Model {
    if (!inference.isBeddingInferred) return MODELS_WITH_DRAWN_BEDDING[modelId];
    return (inference.isFoodInferred ? MODELS : MODELS_WITH_DRAWN_FOOD)[modelId];
}
