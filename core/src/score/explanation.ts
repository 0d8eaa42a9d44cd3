import { findCellIndex, getNearestCompassPoint } from '../geo';
import type { UnitSystem } from '../model';
import { explainCell, getHourConditions, type TerrainAnalysis } from '../terrain';
import { formatTimeRange, HOUR_MS } from '../time';
import { formatCount, formatNumber, formatSpeed, formatTemperatureChange } from '../units';
import {
    DARKNESS_PENALTY,
    FACTOR_WEIGHTS_PCT,
    PRESSURE_PER_SIT,
    type ScoreFactors,
} from './formula';
import { NO_RUN_NOTICE, UNSCORED_CELL_NOTICE } from './notices';
import type { HourScore, ScorableStand, StandScorer } from './stand-scorer';
import { STRONG_WIND_MPH } from './weather-factor';

export interface ScoreFactorExplanation {
    id: keyof ScoreFactors;
    label: string;
    value: number;
    weightPct: number;
    /** `value * weightPct / 100`, not rounded. */
    points: number;
    sentence: string;
}

export interface HourExplanation {
    /** T, W, D and P, in that order. */
    factors: ScoreFactorExplanation[];
    /** L. */
    light: { penalty: number; sentence: string };
}

function describeTerrain(
    hour: HourScore,
    stand: ScorableStand,
    analysis: TerrainAnalysis | undefined,
    units: UnitSystem
): string {
    if (!analysis) return NO_RUN_NOTICE;
    const cellIndex = findCellIndex(analysis.spec, stand);
    if (cellIndex === null) return `${UNSCORED_CELL_NOTICE} It lies outside the last run.`;

    const conditions = getHourConditions(hour.hourStartMs, hour.weatherHour);
    const { summary } = explainCell(analysis, 'standPlacement', conditions, cellIndex, units);
    return hour.isTerrainScored ? summary : `${UNSCORED_CELL_NOTICE} ${summary}`;
}

function describeWeather(hour: HourScore, units: UnitSystem): string {
    const { weatherAssessment: assessment, weatherHour } = hour;
    if (!assessment) return `No forecast covers this hour, so weather counts as ${hour.weather}.`;

    const sentences: string[] = [];
    if (assessment.windPenalty > 0) {
        const limit = formatSpeed(STRONG_WIND_MPH, units);
        sentences.push(`Wind over ${limit} keeps deer bedded (−${assessment.windPenalty}).`);
    }
    if (assessment.precipitationPenalty > 0) {
        const chance = formatNumber(weatherHour?.precipitationPct ?? 0);
        sentences.push(`Rain or snow is ${chance}% likely (−${assessment.precipitationPenalty}).`);
    }
    if (assessment.temperatureDropBonus > 0) {
        const drop = formatTemperatureChange(assessment.temperatureDropF, units);
        sentences.push(
            `A drop of ${drop} in the last 48 hours gets deer moving ` +
                `(+${assessment.temperatureDropBonus}).`
        );
    }
    return sentences.join(' ') || 'No strong wind or likely rain to hold deer back.';
}

function describeWind({ weatherHour, windMatch }: HourScore, stand: ScorableStand): string {
    const windFromDeg = weatherHour?.windFromDeg ?? null;
    if (windFromDeg === null) return 'Wind unknown. Check it yourself before you walk in.';
    const point = getNearestCompassPoint(windFromDeg);
    const wind = `Wind from the ${point}`;
    if (windMatch === 'wrong') return `${wind} is wrong for this stand.`;
    if (windMatch === 'marginal') return `${wind} is on the edge of this stand's good winds.`;
    return stand.goodWinds.includes(point)
        ? `${wind} is right for this stand.`
        : `${wind} is close enough to this stand's good winds.`;
}

function describePressure({ recentSitCount }: HourScore): string {
    if (recentSitCount === 0) return 'Rested: no sits here in the 7 days before.';
    const sits = formatCount(recentSitCount, 'sit');
    return `${sits} here in the 7 days before (−${PRESSURE_PER_SIT} a sit).`;
}

function describeLight({ legalInterval }: HourScore, timeZone: string): string {
    if (!legalInterval) return 'Outside legal light.';
    return legalInterval.endMs - legalInterval.startMs === HOUR_MS
        ? 'Inside legal light all hour.'
        : `Inside legal light ${formatTimeRange(legalInterval, timeZone)}.`;
}

/** Explains an hour that `scorer` scored for `stand`, as display text in the user's units. */
export function explainHour(
    scorer: StandScorer,
    stand: ScorableStand,
    hour: HourScore,
    units: UnitSystem
): HourExplanation {
    const { analysis, property } = scorer.inputs;
    const explainFactor = (id: keyof ScoreFactors, label: string, sentence: string) => ({
        id,
        label,
        value: hour[id],
        weightPct: FACTOR_WEIGHTS_PCT[id],
        points: (hour[id] * FACTOR_WEIGHTS_PCT[id]) / 100,
        sentence,
    });
    return {
        factors: [
            explainFactor('terrain', 'Terrain', describeTerrain(hour, stand, analysis, units)),
            explainFactor('weather', 'Weather', describeWeather(hour, units)),
            explainFactor('wind', 'Wind direction', describeWind(hour, stand)),
            explainFactor('pressure', 'Pressure', describePressure(hour)),
        ],
        light: {
            penalty: hour.inLight ? 0 : DARKNESS_PENALTY,
            sentence: describeLight(hour, property.timeZone),
        },
    };
}
