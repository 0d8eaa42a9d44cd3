import type { LatLon, PropertyFields } from '../model';
import { DAY_MS, MINUTE_MS, type TimeInterval } from '../time';
import { getSunTimes, type SunTimes } from './sun-times';

export type LightOffsets = Pick<PropertyFields, 'minutesBeforeSunrise' | 'minutesAfterSunset'>;

export interface Daylight extends SunTimes {
    /** The legal shooting window. Null during polar night. */
    legalLight: TimeInterval | null;
}

/** Returns the sun times and legal light of the solar day that contains `timeMs`. */
export function getDaylight(location: LatLon, timeMs: number, offsets: LightOffsets): Daylight {
    const sunTimes = getSunTimes(location, timeMs);
    const { sunriseMs, sunsetMs, solarNoonMs, isPolarNight } = sunTimes;
    if (isPolarNight) return { ...sunTimes, legalLight: null };

    // Without a sunrise or a sunset, the sun is up at that end of the solar day.
    const startMs =
        sunriseMs === null
            ? solarNoonMs - DAY_MS / 2
            : sunriseMs - offsets.minutesBeforeSunrise * MINUTE_MS;
    const endMs =
        sunsetMs === null
            ? solarNoonMs + DAY_MS / 2
            : sunsetMs + offsets.minutesAfterSunset * MINUTE_MS;
    return { ...sunTimes, legalLight: { startMs, endMs } };
}
