import { formatDate } from '../time';
import { createRutSeason, type DateRange, type RutSeason } from './season';
import { REFERENCE_SEASON_YEAR } from './timing';
import type { RutPeak } from './types';

/** "Nov 8–22", or "Dec 25 – Jan 8" across months. */
export function formatDateRange({ start, end }: DateRange): string {
    const startText = formatDate(start, 'monthDay');
    const isSameMonth = start.slice(0, 7) === end.slice(0, 7);
    return isSameMonth
        ? `${startText}–${Number(end.slice(8))}`
        : `${startText} – ${formatDate(end, 'monthDay')}`;
}

export function formatRutPeak(peak: RutPeak): string {
    return formatDateRange(createRutSeason(peak, REFERENCE_SEASON_YEAR).phases.peak);
}

/** "2026–27" */
export function formatSeasonYears({ year }: RutSeason): string {
    return `${year}–${String(year + 1).slice(2)}`;
}
