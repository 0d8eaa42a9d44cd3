import { CELL_SIZE_M } from '../../geo';
import { formatDistance } from '../../units';
import { isFunnel } from '../ground/funnels';
import { CellFlag, DISTANCE_STEP_M } from '../layers';
import { isBeddingModel, type Phrase, type PhraseContext, selectByValue } from './phrase';
import { getFunnelSentence, INSIDE_CORNER_SENTENCE, LANDFORM_WORDING } from './spot';

type DistanceLayerName = 'edgeDistance' | 'accessDistance' | 'beddingDistance' | 'foodDistance';

/** Returns null where the layer is saturated, which means that nothing is in range. */
function formatLayerDistance(
    { analysis, cellIndex, units }: PhraseContext,
    layerName: DistanceLayerName
): string | null {
    const stepCount = analysis.layers[layerName][cellIndex];
    return stepCount === 255 ? null : formatDistance(stepCount * DISTANCE_STEP_M, units);
}

export function describeSlope({ analysis, modelId, cellIndex, value }: PhraseContext): Phrase {
    const slopeDeg = analysis.layers.slopeDeg[cellIndex];
    const measurement = `${slopeDeg}°`;
    if (isBeddingModel(modelId))
        return { measurement, sentence: getBeddingSlopeSentence(slopeDeg) };
    const sentence =
        modelId === 'standPlacement'
            ? selectByValue(value, {
                  low: 'Too steep to get in quietly or hang a stand.',
                  middle: 'Steep enough to make the climb in noisy.',
                  high: 'Easy ground to reach and set up on.',
              })
            : selectByValue(value, {
                  low: 'So steep that deer go around.',
                  middle: 'Steep enough that deer look for an easier line.',
                  high: 'Easy walking for a deer.',
              });
    return { measurement, sentence };
}

function getBeddingSlopeSentence(slopeDeg: number): string {
    if (slopeDeg < 4) return 'Level ground gives no view, so the cover has to do the work.';
    if (slopeDeg < 10) return 'A gentle rise, with a little view from the bed.';
    if (slopeDeg <= 25) return 'The pitch deer like: a view below and a quick way out.';
    return slopeDeg < 38 ? 'On the steep side for a bed.' : 'Too steep to lie on in comfort.';
}

export function describeCover({
    analysis: { layers },
    modelId,
    cellIndex,
    value,
}: PhraseContext): Phrase {
    const nearbyPct = layers.nearbyConcealmentPct[cellIndex];
    if (modelId === 'windThermal') {
        const sentence = selectByValue(nearbyPct, {
            low: 'Mostly open, so little breaks up the air.',
            middle: 'Broken cover stirs the air as it passes.',
            high: 'Heavy cover slows the air and makes it wander.',
        });
        return { measurement: `${nearbyPct}% nearby`, sentence };
    }
    if (modelId === 'movement') {
        const sentence = selectByValue(value, {
            low: 'Little cover around, so deer feel exposed in daylight.',
            middle: 'Some cover around, but deer will not linger.',
            high: 'Enough cover around to move in daylight.',
        });
        return { measurement: `${nearbyPct}% nearby`, sentence };
    }
    const concealmentPct = layers.concealmentPct[cellIndex];
    const coverKind = concealmentPct > layers.coverPct[cellIndex] ? 'low cover' : 'canopy';
    const sentence = isBeddingModel(modelId)
        ? selectByValue(value, {
              low: 'Too open to hide a bedded deer.',
              middle: 'Patchy cover. A deer would need a blowdown or a thicket.',
              high: 'Thick enough to hide a bedded deer.',
          })
        : selectByValue(value, {
              low: 'Little to hide you. It would take a brushed-in blind.',
              middle: 'Thin cover, so pick your backdrop with care.',
              high: 'Enough cover to break up your outline.',
          });
    return { measurement: `${concealmentPct}% ${coverKind}`, sentence };
}

export function describeFood(context: PhraseContext): Phrase {
    const { analysis, cellIndex, value } = context;
    const sentence = selectByValue(value, {
        low: 'Little to eat nearby that a deer can reach from cover.',
        middle: 'Some food within a short walk.',
        high: 'Good feeding within a short walk.',
    });
    return { measurement: `${analysis.layers.nearbyFood[cellIndex]}% of prime feed`, sentence };
}

export function describeSecurity({ analysis, cellIndex, value }: PhraseContext): Phrase {
    return {
        measurement: `${analysis.layers.nearbyConcealmentPct[cellIndex]}% nearby`,
        sentence: selectByValue(value, {
            low: 'A jumped deer would have to run in the open.',
            middle: 'Some cover to escape into, with gaps.',
            high: 'Plenty of cover to slip away through.',
        }),
    };
}

export function describeFunnel({
    analysis: { layers },
    modelId,
    cellIndex,
    units,
}: PhraseContext): Phrase {
    const widthM = layers.passageWidthM[cellIndex];
    const isNearPinch = layers.funnelStrength[cellIndex] > 0;
    const proximity = isNearPinch ? 'Beside a pinch' : 'No pinch';
    const measurement = widthM > 0 ? `${formatDistance(widthM, units)} wide` : proximity;
    if (modelId === 'windThermal') {
        const sentence = isNearPinch
            ? 'Air gusts and curls around a narrow neck.'
            : 'No narrow neck to make the air curl.';
        return { measurement, sentence };
    }
    if (isBeddingModel(modelId)) {
        const sentence = isNearPinch
            ? 'Deer pass through a pinch, but rarely bed in one.'
            : 'No pinch pushes traffic past a bed here.';
        return { measurement, sentence };
    }
    if (isFunnel(layers, cellIndex)) {
        return { measurement, sentence: getFunnelSentence(layers.passageBarrier[cellIndex]) };
    }
    const sentence = isNearPinch
        ? 'The way narrows here or close by, which gathers some traffic.'
        : 'Nothing squeezes deer through this spot.';
    return { measurement, sentence };
}

export function describeLandform({ analysis, modelId, cellIndex, value }: PhraseContext): Phrase {
    const wording = LANDFORM_WORDING[analysis.layers.landform[cellIndex]];
    if (wording) {
        const sentence = isBeddingModel(modelId) ? wording.beddingSentence : wording.sentence;
        return { measurement: wording.title, sentence };
    }
    return value >= 10
        ? { measurement: 'Slight roll', sentence: 'A faint fold in the ground that deer may use.' }
        : { measurement: 'Even ground', sentence: 'No saddle, bench or point to draw deer here.' };
}

export function describeEdge(context: PhraseContext): Phrase {
    const { analysis, cellIndex, value } = context;
    const { layers } = analysis;
    const distance = formatLayerDistance(context, 'edgeDistance');
    if (distance === null)
        return {
            measurement: 'None nearby',
            sentence: 'Cover and open ground do not meet near here.',
        };
    const measurement = layers.edgeDistance[cellIndex] === 0 ? 'On the edge' : `${distance} away`;
    if (layers.flags[cellIndex] & CellFlag.insideCorner)
        return { measurement: 'Inside corner', sentence: INSIDE_CORNER_SENTENCE };
    const sentence = selectByValue(value, {
        low: 'Too far from an edge to catch the deer that follow it.',
        middle: 'Near enough to an edge for a buck to scent-check it.',
        high: 'Deer follow the line where cover meets the open.',
    });
    return { measurement, sentence };
}

export function describeRoute(context: PhraseContext): Phrase {
    const { analysis, cellIndex, value } = context;
    const toBedding = formatLayerDistance(context, 'beddingDistance');
    const toFood = formatLayerDistance(context, 'foodDistance');
    const flags = analysis.layers.flags[cellIndex];
    const beddingText = flags & CellFlag.bedding ? 'In bedding' : `Bed ${toBedding ?? 'far off'}`;
    const foodText = flags & CellFlag.food ? 'in food' : `food ${toFood ?? 'far off'}`;
    const sentence =
        flags & CellFlag.corridor
            ? 'On a corridor: one of the easiest ways from bedding to food.'
            : selectByValue(value, {
                  low: 'Well off any line from bedding to food.',
                  middle: 'A detour on the way from bedding to food.',
                  high: 'On the way between bedding and food.',
              });
    return { measurement: `${beddingText}, ${foodText}`, sentence };
}

export function describeAccess(context: PhraseContext): Phrase {
    const distance = formatLayerDistance(context, 'accessDistance');
    if (distance === null)
        return { measurement: 'None nearby', sentence: 'No known trail, parking or road is near.' };
    return {
        measurement: `${distance} away`,
        sentence:
            context.value === 100
                ? 'Far enough from trails, parking and roads for an old buck to feel safe.'
                : selectByValue(context.value, {
                      low: 'An old buck will not lie this close to a trail, parking or a road.',
                      middle: 'Close enough to hear you park or walk in.',
                      high: 'A little nearer to people than an old buck likes.',
                  }),
    };
}

export function describeZone(context: PhraseContext): Phrase {
    if (context.analysis.layers.flags[context.cellIndex] & CellFlag.beddingZone) {
        return { measurement: 'Inside', sentence: 'Inside a marked bedding area or sanctuary.' };
    }
    const distance = formatLayerDistance(context, 'beddingDistance');
    return {
        measurement: distance === null ? 'None nearby' : `${distance} away`,
        sentence:
            context.value > 0 ? 'On the fringe of marked bedding.' : 'Outside the marked bedding.',
    };
}

export function describeMovement({ analysis, cellIndex, units, value }: PhraseContext): Phrase {
    const range = formatDistance(CELL_SIZE_M * Math.SQRT2, units);
    return {
        measurement: `${analysis.layers.nearbyTravel[cellIndex]} of 100 within ${range}`,
        sentence: selectByValue(value, {
            low: 'Little likely travel passes within a shot.',
            middle: 'Some likely travel passes within a shot.',
            high: 'Strong likely travel passes within a shot.',
        }),
    };
}
