import { findCellIndex, getCompassBearing } from '../geo';
import { COMPASS_POINTS } from '../model';
import {
    BASE_WEATHER_FACTOR,
    computePressureFactor,
    computeScore,
    matchWind,
    type ScorableStand,
    type StandScorer,
    UNKNOWN_TERRAIN_FACTOR,
    WIND_FACTORS,
} from '../score';
import { getHourConditions, scoreCell } from '../terrain';
import { listHours, type LocalDate } from '../time';

/** An ordinary hunting wind, which leaves W at its starting value. */
const OUTLOOK_WIND_MPH = 8;

/** T and D of one stand in one wind direction. */
export interface WindFactors {
    terrain: number;
    wind: number;
}

export function listLegalHours(
    scorer: StandScorer,
    stand: ScorableStand,
    date: LocalDate
): number[] {
    const { legalLight } = scorer.getDaylight(stand, date);
    return legalLight ? listHours(legalLight) : [];
}

/** Returns, for each compass point, D and the best T among the legal hours of `date`. */
export function computeWindFactors(
    scorer: StandScorer,
    stand: ScorableStand,
    date: LocalDate
): WindFactors[] {
    const { analysis } = scorer.inputs;
    const cellIndex = analysis ? findCellIndex(analysis.spec, stand) : null;
    const hourStarts = listLegalHours(scorer, stand, date);

    function findBestTerrain(windFromDeg: number): number {
        if (!analysis || cellIndex === null || hourStarts.length === 0) {
            return UNKNOWN_TERRAIN_FACTOR;
        }
        const scores = hourStarts.map((hourStartMs) => {
            const { timeMs } = getHourConditions(hourStartMs, null);
            const conditions = { timeMs, windFromDeg, windMph: OUTLOOK_WIND_MPH };
            const score = scoreCell(analysis, 'standPlacement', conditions, cellIndex);
            return score ?? UNKNOWN_TERRAIN_FACTOR;
        });
        return Math.max(...scores);
    }

    return COMPASS_POINTS.map(getCompassBearing).map((windFromDeg) => ({
        terrain: findBestTerrain(windFromDeg),
        wind: WIND_FACTORS[matchWind(windFromDeg, stand.goodWinds)],
    }));
}

/** Returns a stand's peak score for each compass point, in fair weather. */
export function scoreWinds(windFactors: readonly WindFactors[], recentSitCount: number): number[] {
    const pressure = computePressureFactor(recentSitCount);
    return windFactors.map(({ terrain, wind }) =>
        computeScore({ terrain, weather: BASE_WEATHER_FACTOR, wind, pressure }, true)
    );
}
