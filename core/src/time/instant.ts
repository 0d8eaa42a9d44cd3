import type { Timestamp } from '../model';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** 24 hours. A calendar day can be an hour shorter or longer: see `listDayHours`. */
export const DAY_MS = 24 * HOUR_MS;

/** The half-open range [startMs, endMs) of epoch milliseconds. */
export interface TimeInterval {
    startMs: number;
    endMs: number;
}

/** Floors to a UTC hour, which is also a clock hour in every US time zone. */
export function floorToHour(timeMs: number): number {
    return Math.floor(timeMs / HOUR_MS) * HOUR_MS;
}

export function toTimestamp(timeMs: number): Timestamp {
    return new Date(timeMs).toISOString();
}

/** Returns the intersection of two intervals, or null when it is empty. */
export function intersectIntervals(first: TimeInterval, second: TimeInterval): TimeInterval | null {
    const startMs = Math.max(first.startMs, second.startMs);
    const endMs = Math.min(first.endMs, second.endMs);
    return startMs < endMs ? { startMs, endMs } : null;
}

/** Lists the start of every hour that overlaps `interval`. */
export function listHours({ startMs, endMs }: TimeInterval): number[] {
    const hourStarts: number[] = [];
    for (let hourStartMs = floorToHour(startMs); hourStartMs < endMs; hourStartMs += HOUR_MS) {
        hourStarts.push(hourStartMs);
    }
    return hourStarts;
}
