import { SPEED_STEP_MPH } from '../air/airflow';
import { type Knots, scaleKnots } from '../kernels/curve';
import { DISTANCE_STEP_M } from '../layers';
import type { ModelId, TerrainAnalysis } from '../types';
import type { Model } from './factor';

const BEDDING_ZONE_WEIGHT_PCT = 20;

/** Inputs are in degrees, percent, meters or mph, or are a strength from 0 to 100. */
// prettier-ignore
const CURVES = {
    rising: [[0, 0], [100, 100]],
    falling: [[0, 100], [100, 0]],
    leeward: [[10, 0], [90, 100]],
    windward: [[40, 100], [100, 20]],
    beddingSlope: [[0, 35], [10, 100], [25, 100], [50, 0]],
    beddingCover: [[5, 0], [60, 100]],
    beddingSecurity: [[10, 0], [70, 100]],
    buckSecurity: [[20, 0], [85, 100]],
    beddingEdge: scaleKnots(DISTANCE_STEP_M, [[0, 70], [40, 100], [100, 100], [450, 10]]),
    beddingWind: scaleKnots(SPEED_STEP_MPH, [[0, 60], [3, 100], [8, 100], [22, 0]]),
    beddingZone: scaleKnots(DISTANCE_STEP_M, [[0, 100], [120, 0]]),
    buckAccess: scaleKnots(DISTANCE_STEP_M, [[0, 0], [200, 100]]),
    travelSlope: [[15, 100], [50, 0]],
    travelCover: [[0, 0], [55, 100]],
    travelWind: scaleKnots(SPEED_STEP_MPH, [[10, 100], [28, 0]]),
    standTravel: [[25, 0], [85, 100]],
    standCover: [[0, 0], [45, 100]],
    standSlope: [[12, 100], [40, 0]],
    steadyWind: scaleKnots(SPEED_STEP_MPH, [[0, 0], [8, 100], [14, 100], [32, 20]]),
    openAir: [[0, 100], [100, 40]],
} satisfies Record<string, Knots>;

export const MODELS: Record<ModelId, Model> = {
    windThermal: [
        { id: 'wind', weightPct: 30, measure: 'speed', curve: CURVES.steadyWind },
        { id: 'swirl', weightPct: 25, measure: 'swirl', curve: CURVES.falling },
        { id: 'slope', weightPct: 20, measure: 'thermalSupport', curve: CURVES.rising },
        { id: 'aspect', weightPct: 10, measure: 'lee', curve: CURVES.windward },
        { id: 'cover', weightPct: 10, layer: 'nearbyConcealmentPct', curve: CURVES.openAir },
        { id: 'funnel', weightPct: 5, layer: 'funnelStrength', curve: CURVES.falling },
    ],
    movement: [
        { id: 'route', weightPct: 22, layer: 'routeStrength', curve: CURVES.rising },
        { id: 'cover', weightPct: 18, layer: 'concealmentPct', curve: CURVES.travelCover },
        { id: 'edge', weightPct: 17, layer: 'edgeStrength', curve: CURVES.rising },
        { id: 'landform', weightPct: 17, layer: 'travelLandformStrength', curve: CURVES.rising },
        { id: 'funnel', weightPct: 15, layer: 'funnelStrength', curve: CURVES.rising },
        { id: 'slope', weightPct: 5, layer: 'slopeDeg', curve: CURVES.travelSlope },
        { id: 'aspect', weightPct: 3, measure: 'lee', curve: CURVES.leeward },
        { id: 'wind', weightPct: 3, measure: 'speed', curve: CURVES.travelWind },
    ],
    bedding: [
        { id: 'cover', weightPct: 20, layer: 'concealmentPct', curve: CURVES.beddingCover },
        {
            id: 'security',
            weightPct: 20,
            layer: 'nearbyConcealmentPct',
            curve: CURVES.beddingSecurity,
        },
        { id: 'slope', weightPct: 15, layer: 'slopeDeg', curve: CURVES.beddingSlope },
        { id: 'aspect', weightPct: 15, measure: 'lee', curve: CURVES.leeward },
        { id: 'edge', weightPct: 15, layer: 'edgeDistance', curve: CURVES.beddingEdge },
        { id: 'landform', weightPct: 5, layer: 'beddingLandformStrength', curve: CURVES.rising },
        { id: 'funnel', weightPct: 5, layer: 'funnelStrength', curve: CURVES.falling },
        { id: 'wind', weightPct: 5, measure: 'speed', curve: CURVES.beddingWind },
    ],
    buckBedding: [
        { id: 'access', weightPct: 20, layer: 'accessDistance', curve: CURVES.buckAccess },
        { id: 'cover', weightPct: 15, layer: 'concealmentPct', curve: CURVES.beddingCover },
        {
            id: 'security',
            weightPct: 20,
            layer: 'nearbyConcealmentPct',
            curve: CURVES.buckSecurity,
        },
        { id: 'aspect', weightPct: 15, measure: 'lee', curve: CURVES.leeward },
        { id: 'slope', weightPct: 10, layer: 'slopeDeg', curve: CURVES.beddingSlope },
        { id: 'landform', weightPct: 10, layer: 'beddingLandformStrength', curve: CURVES.rising },
        { id: 'funnel', weightPct: 5, layer: 'funnelStrength', curve: CURVES.falling },
        { id: 'wind', weightPct: 5, measure: 'speed', curve: CURVES.beddingWind },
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

/** The weights of `model` must be multiples of 5, so that the scaled weights are integers. */
function addBeddingZoneFactor(model: Model): Model {
    return [
        {
            id: 'zone',
            weightPct: BEDDING_ZONE_WEIGHT_PCT,
            layer: 'beddingDistance',
            curve: CURVES.beddingZone,
        },
        ...model.map((factor) => ({
            ...factor,
            weightPct: (factor.weightPct * (100 - BEDDING_ZONE_WEIGHT_PCT)) / 100,
        })),
    ];
}

const MODELS_WITH_DRAWN_BEDDING: Record<ModelId, Model> = {
    ...MODELS,
    bedding: addBeddingZoneFactor(MODELS.bedding),
    buckBedding: addBeddingZoneFactor(MODELS.buckBedding),
};

export function getModel({ isBeddingInferred }: TerrainAnalysis, modelId: ModelId): Model {
    return (isBeddingInferred ? MODELS : MODELS_WITH_DRAWN_BEDDING)[modelId];
}
