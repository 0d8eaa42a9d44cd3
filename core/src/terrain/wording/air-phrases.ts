import {
    getBearingDifference,
    getCellCenter,
    getNearestCompassPoint,
    SCENT_CONE_HALF_ANGLE_DEG,
} from '../../geo';
import { formatDistance, formatSpeed } from '../../units';
import { measureCellAir } from '../air/airflow';
import { computeLocalWind, MIN_SWIRL } from '../air/local-wind';
import { tracePlumeInAir } from '../air/scent-plume';
import { getOppositeBearing } from '../cell';
import type { LocalWind } from '../types';
import { getDirectionName } from './direction';
import { isBeddingModel, type Phrase, type PhraseContext, selectByValue } from './phrase';

const MIN_FACING_SLOPE_DEG = 2;
const CALM_MPH = 0.5;
const LIGHT_WIND_MPH = 3;
const STRONG_WIND_MPH = 15;
const UNKNOWN_WIND_SENTENCE = 'No wind forecast for this hour, so this counts as average.';
const UNKNOWN_WIND_PHRASE = { measurement: 'Wind unknown', sentence: UNKNOWN_WIND_SENTENCE };

export function describeAspect(context: PhraseContext): Phrase {
    const { analysis, air, cellIndex } = context;
    const { slopeDeg, downhillEast, downhillNorth } = analysis.layers;
    const isLevel = slopeDeg[cellIndex] < MIN_FACING_SLOPE_DEG;
    const facingDeg = getOppositeBearing(-downhillEast[cellIndex], -downhillNorth[cellIndex]);
    const measurement = isLevel ? 'Level' : `Faces ${getNearestCompassPoint(facingDeg)}`;
    if (!air.isWindKnown) return { measurement, sentence: UNKNOWN_WIND_SENTENCE };
    if (isLevel) return { measurement, sentence: 'Level ground has no lee side.' };
    if (air.windMph < LIGHT_WIND_MPH)
        return { measurement, sentence: 'Too little wind for the lee side to matter much.' };
    return { measurement, sentence: getLeeSentence(context) };
}

function getLeeSentence({ analysis, modelId, air, cellIndex }: PhraseContext): string {
    const lee = measureCellAir(analysis, air, cellIndex, 'lee');
    const middle = 'Neither sheltered from this wind nor facing it.';
    if (isBeddingModel(modelId)) {
        return selectByValue(lee, {
            low: 'Faces into the wind. Deer will favor the other side.',
            middle,
            high: 'The lee side: a deer smells what is behind and watches what is below.',
        });
    }
    if (modelId === 'movement') {
        return selectByValue(lee, {
            low: 'The windward side, which deer travel less.',
            middle,
            high: 'The lee side, where bucks cruise to scent-check the top.',
        });
    }
    return selectByValue(lee, {
        low: 'Faces into the wind, which holds its line up the slope.',
        middle,
        high: 'The lee side, where the wind is less dependable.',
    });
}

export function describeThermal({ analysis, air, cellIndex, value }: PhraseContext): Phrase {
    const slopeDeg = analysis.layers.slopeDeg[cellIndex];
    const measurement = `${slopeDeg}°`;
    if (!air.isWindKnown) return { measurement, sentence: UNKNOWN_WIND_SENTENCE };
    const { thermal } = computeLocalWind(analysis, air, cellIndex);
    if (thermal !== 'none') {
        const flow = thermal === 'downhill' ? 'Cool air drains downhill' : 'Warm air rises uphill';
        const relation = selectByValue(value, { low: 'against', middle: 'across', high: 'with' });
        const ending = air.windMph < LIGHT_WIND_MPH ? ' at this hour' : `, ${relation} the wind`;
        return { measurement, sentence: `${flow}${ending}.` };
    }
    if (slopeDeg < MIN_FACING_SLOPE_DEG)
        return { measurement, sentence: 'Too level for a thermal.' };
    const sentence =
        Math.abs(air.heating) < 0.5
            ? 'The thermals are switching direction about now.'
            : 'The wind is strong enough to override the thermal.';
    return { measurement, sentence };
}

export function describeSwirl({ analysis, air, cellIndex }: PhraseContext): Phrase {
    if (!air.isWindKnown) return UNKNOWN_WIND_PHRASE;
    const swirl = measureCellAir(analysis, air, cellIndex, 'swirl');
    if (swirl >= MIN_SWIRL) {
        return {
            measurement: 'Likely',
            sentence: 'Lee ground: the wind rolls over the top and swirls here.',
        };
    }
    return swirl >= MIN_SWIRL / 2
        ? { measurement: 'In gusts', sentence: 'Partly sheltered, so a gust can curl back.' }
        : {
              measurement: 'Unlikely',
              sentence: 'Nothing in the terrain should make this wind swirl.',
          };
}

export function describeWind(context: PhraseContext): Phrase {
    const { analysis, modelId, air, cellIndex, units } = context;
    if (!air.isWindKnown) return UNKNOWN_WIND_PHRASE;
    const wind = computeLocalWind(analysis, air, cellIndex);
    const measurement =
        wind.mph < CALM_MPH
            ? 'Calm'
            : `${getNearestCompassPoint(wind.fromDeg)} ${formatSpeed(wind.mph, units)}`;
    if (modelId === 'standPlacement') return { measurement, sentence: getScentSentence(context) };
    if (modelId === 'windThermal') return { measurement, sentence: getFlowSentence(context, wind) };
    if (wind.mph > STRONG_WIND_MPH)
        return { measurement, sentence: 'Windy enough here that deer look for shelter.' };
    if (modelId === 'movement')
        return { measurement, sentence: 'Not enough wind to keep deer from moving.' };
    const sentence =
        wind.mph < LIGHT_WIND_MPH
            ? 'Light air brings a bedded deer little warning.'
            : 'Enough breeze to bring a bedded deer the scent of trouble.';
    return { measurement, sentence };
}

function getFlowSentence({ air }: PhraseContext, wind: LocalWind): string {
    if (wind.mph < CALM_MPH) return 'The air barely moves, so scent hangs where you are.';
    if (air.windMph < CALM_MPH) return 'With no wind, only the thermal moves your scent.';
    const forecastFromDeg = getOppositeBearing(air.towardEast, air.towardNorth);
    const turnDeg = Math.round(getBearingDifference(wind.fromDeg, forecastFromDeg));
    if (turnDeg > SCENT_CONE_HALF_ANGLE_DEG)
        return `The ground turns the air ${turnDeg}° off the forecast here.`;
    if (wind.mph < LIGHT_WIND_MPH) return 'Close to the forecast, but light enough to wander.';
    return wind.mph > STRONG_WIND_MPH
        ? 'Close to the forecast, and strong enough to gust.'
        : 'The wind holds close to the forecast here.';
}

function getScentSentence({ analysis, air, cellIndex, units, value }: PhraseContext): string {
    const plume = tracePlumeInAir(analysis, air, getCellCenter(analysis.spec, cellIndex));
    if (!plume || plume.isPooling) return 'Your scent pools around the stand in still air.';
    const drift = `Your scent drifts ${getDirectionName(plume.towardDeg)}`;
    const contact = plume.contacts.find(({ kind }) => kind !== 'corridor') ?? plume.contacts.at(0);
    if (contact) {
        const range =
            contact.distanceM > 0
                ? `${formatDistance(contact.distanceM, units)} out`
                : 'right under you';
        return `${drift} and ${value < 67 ? 'reaches' : 'brushes'} ${contact.name}, ${range}.`;
    }
    return selectByValue(value, {
        low: `${drift}, with no room to spare beside likely bedding or travel.`,
        middle: `${drift} over ${plume.groundName}, where some deer may pass.`,
        high: `${drift} over ${plume.groundName}, away from bedding and travel.`,
    });
}
