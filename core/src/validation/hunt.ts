import type { WeatherHour } from '../model';
import { HOUR_MS } from '../time';
import { isIntegerInRange, isNumberInRange } from './number';
import { validateText } from './text';
import { isTimestamp } from './timestamp';

export const MAX_DEER_SEEN = 999;
const MAX_NOTES_LENGTH = 2000;
const MAX_SIT_HOURS = 24;

export function validateSitStart(startMs: number, nowMs: number): string | undefined {
    return startMs > nowMs ? 'The sit can’t start in the future.' : undefined;
}

export function validateSitEnd(startMs: number, endMs: number, nowMs: number): string | undefined {
    if (endMs <= startMs) return 'The end must be after the start.';
    if (endMs > nowMs) return 'The sit can’t end in the future.';
    if (endMs - startMs > MAX_SIT_HOURS * HOUR_MS) {
        return `A sit can last at most ${MAX_SIT_HOURS} hours.`;
    }
    return undefined;
}

export function validateDeerSeen(value: unknown): string | undefined {
    return isIntegerInRange(value, 0, MAX_DEER_SEEN)
        ? undefined
        : `Enter the deer seen as a whole number from 0 to ${MAX_DEER_SEEN}.`;
}

export function validateNotes(value: unknown): string | undefined {
    return validateText(value, MAX_NOTES_LENGTH);
}

export function validatePredictedScore(value: unknown): string | undefined {
    return isIntegerInRange(value, 0, 100)
        ? undefined
        : 'The predicted score must be a whole number from 0 to 100.';
}

function isReading(value: unknown, min: number, max: number): boolean {
    return value === null || isNumberInRange(value, min, max);
}

export function validateWeatherHour(value: unknown): string | undefined {
    const hour = (value ?? {}) as Record<keyof WeatherHour, unknown>;
    const isValid =
        isTimestamp(hour.hourStart) &&
        isReading(hour.temperatureF, -150, 200) &&
        isReading(hour.windFromDeg, 0, 360) &&
        isReading(hour.windMph, 0, 300) &&
        isReading(hour.precipitationPct, 0, 100);
    return isValid ? undefined : 'The forecast saved with this sit is not valid.';
}
