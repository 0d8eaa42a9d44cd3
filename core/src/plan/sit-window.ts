import type { Daylight } from '../sun';
import { floorToHour, HOUR_MS, type LocalDate, MINUTE_MS } from '../time';
import { SIT_PERIODS, type SitPeriod, type SitSlot, type SitWindow } from './types';

const SIT_DURATION_MS = 3 * HOUR_MS;
const SETTLE_DURATION_MS = 15 * MINUTE_MS;
const SETTLE_STEP_MS = 5 * MINUTE_MS;

export function listSlots(dates: readonly LocalDate[]): SitSlot[] {
    return dates.flatMap((date) => SIT_PERIODS.map((period) => ({ date, period })));
}

function roundToHour(timeMs: number): number {
    return floorToHour(timeMs + HOUR_MS / 2);
}

function createWindow(startMs: number, endMs: number, cutoffMs: number): SitWindow | null {
    if (endMs <= startMs) return null;
    const settleByMs = Math.floor((startMs - SETTLE_DURATION_MS) / SETTLE_STEP_MS) * SETTLE_STEP_MS;
    return {
        interval: { startMs, endMs },
        settleByMs,
        cutoffMs: Math.min(endMs, Math.max(startMs, cutoffMs)),
    };
}

/**
 * Returns about the first or last three hours of legal light, or null on a day without any. The
 * midday end is a clock hour, so that a few minutes of another hour's wind cannot exclude the sit.
 * Deer move most in the first and last hour of light, which sets `cutoffMs`.
 */
export function getSitWindow(daylight: Daylight, period: SitPeriod): SitWindow | null {
    const { legalLight, solarNoonMs } = daylight;
    if (!legalLight) return null;
    const { startMs, endMs } = legalLight;
    if (period === 'morning') {
        const morningEndMs = Math.min(roundToHour(startMs + SIT_DURATION_MS), solarNoonMs);
        return createWindow(startMs, morningEndMs, startMs + HOUR_MS);
    }
    const eveningStartMs = Math.max(roundToHour(endMs - SIT_DURATION_MS), solarNoonMs);
    return createWindow(eveningStartMs, endMs, endMs - HOUR_MS);
}
