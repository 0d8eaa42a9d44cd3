import type { HuntLogFields } from '@leeside/core/model';
import {
    getLocalDate,
    getLocalTime,
    type LocalDate,
    type LocalTime,
    resolveLocalTime,
    type TimeInterval,
} from '@leeside/core/time';

/** Dates and times are those of the property's time zone. */
export interface SitFormValues {
    date: LocalDate;
    startTime: LocalTime;
    endTime: LocalTime;
    deerSeen: string;
    notes: string;
}

export function toFormValues(
    interval: TimeInterval,
    timeZone: string,
    sit?: HuntLogFields
): SitFormValues {
    return {
        date: getLocalDate(interval.startMs, timeZone),
        startTime: getLocalTime(interval.startMs, timeZone),
        endTime: getLocalTime(interval.endMs, timeZone),
        deerSeen: String(sit?.deerSeen ?? 0),
        notes: sit?.notes ?? '',
    };
}

/**
 * An unchanged time keeps its instant from `initialInterval`, because a date and a clock time
 * cannot express seconds, an end after midnight, or the repeated hour when daylight saving ends.
 */
export function resolveInterval(
    values: SitFormValues,
    initialInterval: TimeInterval,
    timeZone: string
): TimeInterval {
    const initialValues = toFormValues(initialInterval, timeZone);
    const resolveTime = (field: 'startTime' | 'endTime', initialMs: number) =>
        values.date === initialValues.date && values[field] === initialValues[field]
            ? initialMs
            : resolveLocalTime(values.date, values[field], timeZone);
    return {
        startMs: resolveTime('startTime', initialInterval.startMs),
        endMs: resolveTime('endTime', initialInterval.endMs),
    };
}

/** Returns NaN unless `text` is a non-negative decimal integer. */
export function parseCount(text: string): number {
    return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}
