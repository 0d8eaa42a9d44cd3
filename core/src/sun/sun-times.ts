import { getPosition, getTimes } from 'suncalc';
import type { LatLon } from '../model';
import { DAY_MS, MINUTE_MS } from '../time';

export interface SunTimes {
    /** Null when the sun does not cross the horizon, as in northern Alaska around the solstices. */
    sunriseMs: number | null;
    sunsetMs: number | null;
    solarNoonMs: number;
    /** True when the sun stays below the horizon all day. */
    isPolarNight: boolean;
}

function roundToMinute(date: Date): number {
    return Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS;
}

/**
 * Returns the sun times of the solar day that contains `timeMs`, which runs from one solar
 * midnight to the next. For a calendar date, pass its local noon. Times are rounded to the minute,
 * as in published tables, so that the displayed time is also the one that is scored.
 */
export function getSunTimes({ lat, lon }: LatLon, timeMs: number): SunTimes {
    const { sunrise, sunset, solarNoon, alwaysDown } = getTimes(new Date(timeMs), lat, lon);
    return {
        sunriseMs: sunrise && roundToMinute(sunrise),
        sunsetMs: sunset && roundToMinute(sunset),
        solarNoonMs: roundToMinute(solarNoon),
        isPolarNight: alwaysDown === true,
    };
}

/** Returns the mean solar noon nearest to `timeMs`, which identifies its solar day. */
export function getMeanSolarNoon({ lon }: LatLon, timeMs: number): number {
    const offsetDays = lon / 360;
    return (Math.floor(timeMs / DAY_MS + offsetDays) + 0.5 - offsetDays) * DAY_MS;
}

/** Returns the sun's apparent altitude, which is negative below the horizon. */
export function getSunAltitudeDeg({ lat, lon }: LatLon, timeMs: number): number {
    return getPosition(new Date(timeMs), lat, lon).altitude;
}
