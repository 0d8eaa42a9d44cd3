import { addDays, type LocalDate } from '../time';
import type { MonthDay, RutPeak } from './types';

const SEEKING_DAY_COUNT = 14;
const POST_RUT_DAY_COUNT = 14;

/** A date before this one belongs to the season that began in the previous calendar year. */
const SEASON_YEAR_START: MonthDay = '06-01';

/** A season covers these dates, and grows to keep a margin around an early or a late rut. */
const USUAL_SEASON_START: MonthDay = '09-01';
const USUAL_SEASON_END: MonthDay = '01-31';
const SEASON_MARGIN_DAY_COUNT = 14;

export const RUT_PHASES = ['early', 'seeking', 'peak', 'postRut', 'late'] as const;
export type RutPhase = (typeof RUT_PHASES)[number];

/** Both dates are inclusive. */
export interface DateRange {
    start: LocalDate;
    end: LocalDate;
}

export interface RutSeason extends DateRange {
    /** The year of the season's fall: 2026 for a rut in January 2027. */
    year: number;
    /** Consecutive ranges that cover the season. */
    phases: Record<RutPhase, DateRange>;
}

export function containsDate({ start, end }: DateRange, date: LocalDate): boolean {
    return start <= date && date <= end;
}

export function resolveSeasonDate(monthDay: MonthDay, seasonYear: number): LocalDate {
    return `${monthDay < SEASON_YEAR_START ? seasonYear + 1 : seasonYear}-${monthDay}`;
}

export function toMonthDay(date: LocalDate): MonthDay {
    return date.slice(-5);
}

function getYear(date: LocalDate): number {
    return Number(date.slice(0, 4));
}

export function createRutSeason(peak: RutPeak, year: number): RutSeason {
    const peakStart = resolveSeasonDate(peak.peakStart, year);
    const crossesNewYear = peak.peakEnd < peak.peakStart;
    const peakEnd = `${getYear(peakStart) + (crossesNewYear ? 1 : 0)}-${peak.peakEnd}`;
    const seekStart = addDays(peakStart, -SEEKING_DAY_COUNT);
    const postEnd = addDays(peakEnd, POST_RUT_DAY_COUNT);

    const usualStart = resolveSeasonDate(USUAL_SEASON_START, year);
    const usualEnd = resolveSeasonDate(USUAL_SEASON_END, year);
    const marginStart = addDays(seekStart, -SEASON_MARGIN_DAY_COUNT);
    const marginEnd = addDays(postEnd, SEASON_MARGIN_DAY_COUNT);
    const start = marginStart < usualStart ? marginStart : usualStart;
    const end = marginEnd > usualEnd ? marginEnd : usualEnd;
    return {
        year,
        start,
        end,
        phases: {
            early: { start, end: addDays(seekStart, -1) },
            seeking: { start: seekStart, end: addDays(peakStart, -1) },
            peak: { start: peakStart, end: peakEnd },
            postRut: { start: addDays(peakEnd, 1), end: postEnd },
            late: { start: addDays(postEnd, 1), end },
        },
    };
}

/** Returns the season that contains `today`, or the next one in the off-season. */
export function findRutSeason(peak: RutPeak, today: LocalDate): RutSeason {
    let season = createRutSeason(peak, getYear(today) - 1);
    while (season.end < today) season = createRutSeason(peak, season.year + 1);
    return season;
}

/** Returns null for a date outside the season. */
export function findRutPhase(season: RutSeason, date: LocalDate): RutPhase | null {
    return RUT_PHASES.find((phase) => containsDate(season.phases[phase], date)) ?? null;
}
