import type { UnitSystem } from '../model';
import { resolveAmbientAir } from './air/ambient-air';
import { computeLocalWind } from './air/local-wind';
import { assertCellIndex } from './cell';
import { apportionTotal } from './kernels/apportion';
import { CellFlag, CellStatus } from './layers';
import type { FactorId } from './scoring/factor';
import { getModel } from './scoring/models';
import { getFactorValue, isCellScored, scoreCellInAir } from './scoring/score';
import type { CellExplanation, HourConditions, ModelId, TerrainAnalysis } from './types';
import {
    describeAspect,
    describeSwirl,
    describeThermal,
    describeWind,
} from './wording/air-phrases';
import {
    describeAccess,
    describeCover,
    describeEdge,
    describeFood,
    describeFunnel,
    describeLandform,
    describeMovement,
    describeRoute,
    describeSecurity,
    describeSlope,
    describeZone,
} from './wording/ground-phrases';
import { isBeddingModel, type Phrase, type PhraseContext } from './wording/phrase';
import { describeSpot } from './wording/spot';

const FAIR_SCORE = 58;
const GOOD_SCORE = 70;
const EXCELLENT_SCORE = 92;

const FACTOR_WORDING: Record<
    FactorId,
    { label: string; describe: (context: PhraseContext) => Phrase }
> = {
    slope: {
        label: 'Slope',
        describe: (context) =>
            context.modelId === 'windThermal' ? describeThermal(context) : describeSlope(context),
    },
    aspect: { label: 'Aspect', describe: describeAspect },
    cover: { label: 'Cover', describe: describeCover },
    funnel: { label: 'Funnel', describe: describeFunnel },
    wind: { label: 'Wind', describe: describeWind },
    swirl: { label: 'Swirl', describe: describeSwirl },
    edge: { label: 'Edge', describe: describeEdge },
    landform: { label: 'Landform', describe: describeLandform },
    route: { label: 'Bed to food', describe: describeRoute },
    food: { label: 'Food nearby', describe: describeFood },
    security: { label: 'Escape routes', describe: describeSecurity },
    access: { label: 'Distance from access', describe: describeAccess },
    zone: { label: 'Marked bedding', describe: describeZone },
    movement: { label: 'Travel in range', describe: describeMovement },
};

export function explainCell(
    analysis: TerrainAnalysis,
    modelId: ModelId,
    conditions: HourConditions,
    cellIndex: number,
    units: UnitSystem
): CellExplanation {
    assertCellIndex(analysis.spec, cellIndex);
    if (!isCellScored(analysis, modelId, cellIndex)) {
        const summary = getUnscoredReason(analysis.layers.status[cellIndex]);
        return { score: null, summary, factors: [], notices: [] };
    }
    const air = resolveAmbientAir(analysis.spec, conditions);
    const model = getModel(analysis, modelId);
    const context = { analysis, modelId, air, cellIndex, units };
    const score = scoreCellInAir(analysis, modelId, air, cellIndex);
    const values = model.map((factor) => getFactorValue(analysis, factor, air, cellIndex));
    const exactPoints = model.map((factor, index) => (factor.weightPct * values[index]) / 100);
    const points = apportionTotal(exactPoints, score);
    return {
        score,
        summary: getSummary({ ...context, value: score }),
        factors: model.map(({ id, weightPct }, index) => ({
            id,
            label: FACTOR_WORDING[id].label,
            value: values[index],
            weight: weightPct / 100,
            points: points[index],
            ...FACTOR_WORDING[id].describe({ ...context, value: values[index] }),
        })),
        notices: listModelNotices(analysis, modelId),
    };
}

/** Lists, as display text, what the model assumed because nothing was drawn. */
export function listModelNotices(analysis: TerrainAnalysis, modelId: ModelId): string[] {
    if (modelId === 'windThermal') return [];
    const notices: string[] = [];
    const isFoodInferred = analysis.isFoodInferred && !isBeddingModel(modelId);
    const advice = 'inferred from cover and land type. Draw what you know and run scouting again.';
    if (analysis.isBeddingInferred && isFoodInferred)
        notices.push(`Bedding and food are ${advice}`);
    else if (analysis.isBeddingInferred) notices.push(`Bedding is ${advice}`);
    else if (isFoodInferred) notices.push(`Food is ${advice}`);

    const hasAccess = analysis.features.some(({ kind }) => kind === 'trail' || kind === 'parking');
    if (modelId === 'buckBedding' && !hasAccess) {
        notices.push('No trails or parking are drawn, so this does not allow for your way in.');
    }
    return notices;
}

function getUnscoredReason(status: number): string {
    switch (status) {
        case CellStatus.water:
            return 'This is open water, so it has no score.';
        case CellStatus.elevationGap:
            return 'The elevation data has a gap here, so this spot has no score.';
        case CellStatus.coverGap:
            return 'The tree cover data has a gap here, so this spot has no score.';
        default:
            return 'This is a sanctuary. It is left to the deer, so it gets no stand score.';
    }
}

/** `value` is the cell's score. */
function getSummary({ analysis, modelId, air, cellIndex, value }: PhraseContext): string {
    if (modelId === 'windThermal') {
        if (!air.isWindKnown) return 'The wind for this hour is unknown.';
        if (computeLocalWind(analysis, air, cellIndex).isSwirling)
            return 'Expect swirling air: your scent could go anywhere.';
        return value >= GOOD_SCORE
            ? 'Steady air: you can count on where your scent goes.'
            : 'Fickle air: check it often with a puffer.';
    }
    if (!isBeddingModel(modelId)) return describeSpot(analysis.layers, cellIndex).sentence;
    const flags = analysis.layers.flags[cellIndex];
    if (flags & CellFlag.beddingZone) return 'Marked bedding.';
    const subject = modelId === 'buckBedding' ? 'bedding for a mature buck' : 'bedding';
    const minLikelyScore = flags & CellFlag.bedding ? GOOD_SCORE : EXCELLENT_SCORE;
    if (value >= minLikelyScore) return `Likely ${subject} at this hour.`;
    return value >= FAIR_SCORE ? `Possible ${subject}.` : `Unlikely ${subject}.`;
}
