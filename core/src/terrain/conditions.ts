import type { WeatherHour } from '../model';
import type { HourConditions } from './types';

const HALF_HOUR_MS = 30 * 60 * 1000;

/** Returns the conditions at the middle of the hour that begins at `hourStartMs`. */
export function getHourConditions(
    hourStartMs: number,
    weatherHour: WeatherHour | null | undefined
): HourConditions {
    return {
        timeMs: hourStartMs + HALF_HOUR_MS,
        windFromDeg: weatherHour?.windFromDeg ?? null,
        windMph: weatherHour?.windMph ?? null,
    };
}

/** A calm is reported without a direction, and counts as known. */
export function isWindKnown({ windFromDeg, windMph }: HourConditions): boolean {
    return windMph !== null && (windFromDeg !== null || windMph === 0);
}
