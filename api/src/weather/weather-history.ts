import type { Forecast, WeatherHour } from '@leeside/core/model';
import { DAY_MS, floorToHour, HOUR_MS, type TimeInterval } from '@leeside/core/time';
import { roundToTenth } from './nws/quantities';

/** A temperature drop counts for 48 hours, and is measured against the 24 hours before it. */
const HISTORY_HOUR_COUNT = 72;
/** With fewer past temperatures than this, a forecast reports that it has no observations. */
export const MIN_HISTORY_HOUR_COUNT = 48;
/** Stations skip an occasional hour, which another request would not fill. */
const MAX_MISSING_HOUR_COUNT = 3;
/** An hour that was forecast further ahead than this is too uncertain to keep as history. */
const MAX_KEPT_LEAD_TIME_MS = DAY_MS;

export function getHistoryInterval(nowMs: number): TimeInterval {
    const endMs = floorToHour(nowMs);
    return { startMs: endMs - HISTORY_HOUR_COUNT * HOUR_MS, endMs };
}

function filterHours(hours: WeatherHour[], { startMs, endMs }: TimeInterval): WeatherHour[] {
    return hours.filter(({ hourStart }) => {
        const hourStartMs = Date.parse(hourStart);
        return hourStartMs >= startMs && hourStartMs < endMs;
    });
}

export function countTemperatures(hours: WeatherHour[], interval: TimeInterval): number {
    return filterHours(hours, interval).filter((hour) => hour.temperatureF !== null).length;
}

export function isHistoryComplete(hours: WeatherHour[], nowMs: number): boolean {
    const missingCount = HISTORY_HOUR_COUNT - countTemperatures(hours, getHistoryInterval(nowMs));
    return missingCount <= MAX_MISSING_HOUR_COUNT;
}

/** Returns the hours of `previous` that have begun, which a new forecast may no longer include. */
export function listKeptHours(previous: Forecast | null, nowMs: number): WeatherHour[] {
    if (!previous) return [];
    return filterHours(previous.hours, {
        startMs: getHistoryInterval(nowMs).startMs,
        endMs: Math.min(nowMs, Date.parse(previous.fetchedAt) + MAX_KEPT_LEAD_TIME_MS),
    });
}

/** Merges two series field by field, in ascending order. Values of `preferred` take precedence. */
function mergeHours(preferred: WeatherHour[], fallback: WeatherHour[]): WeatherHour[] {
    const hoursByStart = new Map(fallback.map((hour) => [hour.hourStart, hour]));
    for (const hour of preferred) {
        const other = hoursByStart.get(hour.hourStart) ?? hour;
        hoursByStart.set(hour.hourStart, {
            hourStart: hour.hourStart,
            temperatureF: hour.temperatureF ?? other.temperatureF,
            windFromDeg: hour.windFromDeg ?? other.windFromDeg,
            windMph: hour.windMph ?? other.windMph,
            precipitationPct: hour.precipitationPct ?? other.precipitationPct,
        });
    }
    return [...hoursByStart.values()].sort(
        (first, second) => Date.parse(first.hourStart) - Date.parse(second.hourStart)
    );
}

/**
 * Returns the mean of the cell's temperature minus the station's over their common hours. Series
 * that only touch are compared across that one hour, and series that are further apart yield null.
 */
function getStationOffsetF(cellHours: WeatherHour[], observedHours: WeatherHour[]): number | null {
    const cellTemperatures = new Map(
        cellHours.map((hour) => [Date.parse(hour.hourStart), hour.temperatureF])
    );
    for (const lagMs of [0, HOUR_MS]) {
        const offsets = observedHours.flatMap(({ hourStart, temperatureF }) => {
            const cellF = cellTemperatures.get(Date.parse(hourStart) + lagMs) ?? null;
            return cellF === null || temperatureF === null ? [] : [cellF - temperatureF];
        });
        if (offsets.length > 0) {
            return offsets.reduce((sum, offset) => sum + offset) / offsets.length;
        }
    }
    return null;
}

export interface HourSources {
    forecastHours: WeatherHour[];
    keptHours: WeatherHour[];
    observedHours: WeatherHour[];
}

/**
 * Joins the sources into one series. A station at another elevation is steadily warmer or colder
 * than the cell, which would score as a cold front, so its temperatures are shifted to match.
 */
export function combineHours(
    { forecastHours, keptHours, observedHours }: HourSources,
    nowMs: number
): Pick<Forecast, 'hours' | 'hasObservations'> {
    const cellHours = mergeHours(forecastHours, keptHours);
    const offsetF = getStationOffsetF(cellHours, observedHours);
    const shiftedHours = observedHours.map(({ temperatureF, ...hour }) => ({
        ...hour,
        temperatureF:
            temperatureF === null || offsetF === null ? null : roundToTenth(temperatureF + offsetF),
    }));
    const history = getHistoryInterval(nowMs);
    const hours = filterHours(mergeHours(cellHours, shiftedHours), { ...history, endMs: Infinity });
    return { hours, hasObservations: countTemperatures(hours, history) >= MIN_HISTORY_HOUR_COUNT };
}
