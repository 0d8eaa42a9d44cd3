import { DateTime } from 'luxon';
import { countDaysBetween, type LocalDate } from './calendar';
import type { TimeInterval } from './instant';
import { getZoneOptions, UTC_OPTIONS } from './zone';

const DATE_PATTERNS = {
    /** "Sat" */
    weekday: 'ccc',
    /** "Saturday" */
    longWeekday: 'cccc',
    /** "Nov" */
    month: 'LLL',
    /** "Nov 6" */
    monthDay: 'LLL d',
    /** "Sat, Nov 6" */
    weekdayMonthDay: 'ccc, LLL d',
    /** "Sat, Nov 6, 2027" */
    full: 'ccc, LLL d, yyyy',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

function formatInstant(timeMs: number, timeZone: string, pattern: string): string {
    return DateTime.fromMillis(timeMs, getZoneOptions(timeZone)).toFormat(pattern);
}

/** "6:52 AM" */
export function formatClockTime(timeMs: number, timeZone: string): string {
    return formatInstant(timeMs, timeZone, 'h:mm a');
}

/** "7 AM" */
export function formatHour(timeMs: number, timeZone: string): string {
    return formatInstant(timeMs, timeZone, 'h a');
}

/** "6:22–7:00 AM", or "11:00 AM–12:00 PM" across noon or midnight. */
export function formatTimeRange({ startMs, endMs }: TimeInterval, timeZone: string): string {
    const hasSameMeridiem =
        formatInstant(startMs, timeZone, 'a') === formatInstant(endMs, timeZone, 'a');
    const start = formatInstant(startMs, timeZone, hasSameMeridiem ? 'h:mm' : 'h:mm a');
    return `${start}–${formatClockTime(endMs, timeZone)}`;
}

/** A grid formats the same few dates once for each of its cells. */
const formattedDates = new Map<string, string>();

export function formatDate(date: LocalDate, style: DateStyle = 'weekdayMonthDay'): string {
    const key = `${date} ${style}`;
    let text = formattedDates.get(key);
    if (text === undefined) {
        text = DateTime.fromISO(date, UTC_OPTIONS).toFormat(DATE_PATTERNS[style]);
        formattedDates.set(key, text);
    }
    return text;
}

/** "Yesterday", "Today", "Tomorrow", or the date, with its year when that differs from `today`. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === -1) return 'Yesterday';
    if (dayOffset === 0) return 'Today';
    if (dayOffset === 1) return 'Tomorrow';
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekdayMonthDay' : 'full');
}
