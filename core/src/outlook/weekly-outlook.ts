import { COMPASS_POINTS } from '../model';
import { containsDate, type DateRange, type RutSeason } from '../rut';
import { listForecastDates, type ScorableStand, type StandScorer } from '../score';
import { addDays, type LocalDate, resolveLocalTime } from '../time';
import { computeWindFactors, listLegalHours, scoreWinds } from './typical-day';

export const PEAK_RUT_BOOST = 15;

const WEEK_DAY_COUNT = 7;

/** Monday to Sunday. */
export interface OutlookWeek extends DateRange {
    /**
     * The mean daily peak in fair weather over all 16 winds, with the rut boost. It can exceed 100,
     * because a cap would hide the rut on a property with good stands.
     */
    score: number;
    /** The number of its days that fall in peak rut. */
    peakDayCount: number;
    /** The same figure from the forecast, over the days from today on that the forecast reaches. */
    forecast: { score: number; dayCount: number } | null;
}

export interface OutlookInputs {
    scorer: StandScorer;
    stands: readonly ScorableStand[];
    season: RutSeason;
    today: LocalDate;
}

/** The best scores of one day among the stands scored so far. */
interface DayPeaks {
    date: LocalDate;
    noonMs: number;
    scoreByWind: number[];
    forecastScore: number | null;
}

function getMean(values: readonly number[]): number {
    return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Lists the dates of each week that overlaps `range`. */
function listWeekDates(range: DateRange): LocalDate[][] {
    const daysSinceMonday = (new Date(range.start).getUTCDay() + 6) % WEEK_DAY_COUNT;
    const weeks: LocalDate[][] = [];
    let monday = addDays(range.start, -daysSinceMonday);
    while (monday <= range.end) {
        weeks.push(Array.from({ length: WEEK_DAY_COUNT }, (_, index) => addDays(monday, index)));
        monday = addDays(monday, WEEK_DAY_COUNT);
    }
    return weeks;
}

function addTypicalScores(inputs: OutlookInputs, stand: ScorableStand, days: DayPeaks[]): void {
    const { scorer, season } = inputs;
    // Every day's legal light spans the same thermals, so one day's T serves the whole season.
    const windFactors = computeWindFactors(scorer, stand, season.phases.peak.start);
    const restedScores = scoreWinds(windFactors, 0);
    for (const { noonMs, scoreByWind } of days) {
        const sitCount = scorer.countRecentSits(stand, noonMs);
        const scores = sitCount === 0 ? restedScores : scoreWinds(windFactors, sitCount);
        for (let index = 0; index < scores.length; index++) {
            scoreByWind[index] = Math.max(scoreByWind[index], scores[index]);
        }
    }
}

function addForecastScores(scorer: StandScorer, stand: ScorableStand, days: DayPeaks[]): void {
    for (const day of days) {
        for (const hourStartMs of listLegalHours(scorer, stand, day.date)) {
            const { score, weatherAssessment } = scorer.scoreHour(stand, hourStartMs);
            if (weatherAssessment) day.forecastScore = Math.max(day.forecastScore ?? 0, score);
        }
    }
}

function summarizeWeek(days: DayPeaks[], peak: DateRange): OutlookWeek {
    const getBoost = (date: LocalDate) => (containsDate(peak, date) ? PEAK_RUT_BOOST : 0);
    const toWeekScore = (scores: number[]) => Math.round(getMean(scores));
    const forecastScores = days.flatMap(({ date, forecastScore }) =>
        forecastScore === null ? [] : [forecastScore + getBoost(date)]
    );
    return {
        start: days[0].date,
        end: days[days.length - 1].date,
        score: toWeekScore(days.map((day) => getMean(day.scoreByWind) + getBoost(day.date))),
        peakDayCount: days.filter(({ date }) => containsDate(peak, date)).length,
        forecast:
            forecastScores.length > 0
                ? { score: toWeekScore(forecastScores), dayCount: forecastScores.length }
                : null,
    };
}

/**
 * Scores each week of the season, or none without stands. It yields after each stand, so that the
 * caller can spread the work over several frames.
 */
export function* computeOutlook(inputs: OutlookInputs): Generator<void, OutlookWeek[]> {
    const { scorer, stands, season, today } = inputs;
    if (stands.length === 0) return [];

    const { forecast, property } = scorer.inputs;
    const createDayPeaks = (date: LocalDate): DayPeaks => ({
        date,
        noonMs: resolveLocalTime(date, '12:00', property.timeZone),
        scoreByWind: COMPASS_POINTS.map(() => 0),
        forecastScore: null,
    });
    const weeks: DayPeaks[][] = [];
    for (const dates of listWeekDates(season)) {
        weeks.push(dates.map(createDayPeaks));
        // Time zone lookups are slow native calls on Hermes.
        yield;
    }

    const days = weeks.flat();
    const forecastDates = listForecastDates(forecast, today, property.timeZone);
    const forecastDays = days.filter(({ date }) => forecastDates.includes(date));
    for (const stand of stands) {
        addTypicalScores(inputs, stand, days);
        addForecastScores(scorer, stand, forecastDays);
        yield;
    }
    return weeks.map((weekDays) => summarizeWeek(weekDays, season.phases.peak));
}

/** Returns the highest-scoring week that is not over on `today`. The earliest wins a tie. */
export function findBestWeek(
    weeks: readonly OutlookWeek[],
    today: LocalDate
): OutlookWeek | undefined {
    const remainingWeeks = weeks.filter(({ end }) => end >= today);
    const bestScore = Math.max(...remainingWeeks.map(({ score }) => score));
    return remainingWeeks.find(({ score }) => score === bestScore);
}
