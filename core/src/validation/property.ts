import { isIntegerInRange } from './number';
import { isCalendarDate } from './timestamp';

const MAX_LIGHT_OFFSET_MINUTES = 120;

/** Checks `minutesBeforeSunrise` or `minutesAfterSunset`. */
export function validateLightOffset(value: unknown): string | undefined {
    return isIntegerInRange(value, 0, MAX_LIGHT_OFFSET_MINUTES)
        ? undefined
        : `Enter legal light as 0 to ${MAX_LIGHT_OFFSET_MINUTES} whole minutes.`;
}

/** Checks an `MM-DD` date. It must exist in every year, which excludes February 29. */
export function validateRutPeakDate(value: unknown): string | undefined {
    const isValid = typeof value === 'string' && isCalendarDate(`2001-${value}`);
    return isValid ? undefined : 'Choose a month and day for the rut peak.';
}
