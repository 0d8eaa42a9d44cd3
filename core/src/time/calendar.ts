import { DateTime } from 'luxon';
import { DAY_MS, listHours, type TimeInterval } from './instant';
import { getZoneOptions } from './zone';

/** A calendar date with no time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** A clock time with no date or time zone, as 24-hour `HH:mm`. */
export type LocalTime = string;

export function getLocalDate(timeMs: number, timeZone: string): LocalDate {
    return DateTime.fromMillis(timeMs, getZoneOptions(timeZone)).toFormat('yyyy-MM-dd');
}

export function getLocalTime(timeMs: number, timeZone: string): LocalTime {
    return DateTime.fromMillis(timeMs, getZoneOptions(timeZone)).toFormat('HH:mm');
}

/**
 * Returns the instant at which clocks in `timeZone` show `date` and `time`, or NaN when either is
 * malformed. A time skipped by the start of daylight saving moves one hour later.
 */
export function resolveLocalTime(date: LocalDate, time: LocalTime, timeZone: string): number {
    return DateTime.fromISO(`${date}T${time}`, getZoneOptions(timeZone)).toMillis();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
    // A date-only ISO string parses as UTC midnight, and every UTC day is DAY_MS long.
    return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
    return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

function getDayInterval(date: LocalDate, timeZone: string): TimeInterval {
    return {
        startMs: resolveLocalTime(date, '00:00', timeZone),
        endMs: resolveLocalTime(addDays(date, 1), '00:00', timeZone),
    };
}

/** Lists the start of each of the day's 23, 24 or 25 hours. */
export function listDayHours(date: LocalDate, timeZone: string): number[] {
    return listHours(getDayInterval(date, timeZone));
}
