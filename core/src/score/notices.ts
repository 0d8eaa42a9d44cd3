import { type Forecast, FORECAST_MAX_AGE_MS } from '../model';
import { formatClockTime, formatDate, getLocalDate } from '../time';
import { UNKNOWN_TERRAIN_FACTOR } from './stand-scorer';
import { UNKNOWN_WEATHER_FACTOR } from './weather-factor';

export const NO_RUN_NOTICE = `No scouting results yet, so terrain counts as ${UNKNOWN_TERRAIN_FACTOR}.`;

export const UNSCORED_CELL_NOTICE = `Scouting has no score for this spot, so terrain counts as ${UNKNOWN_TERRAIN_FACTOR}.`;

const NO_WEATHER_NOTICE = `No weather on this phone yet. Until it loads, weather counts as ${UNKNOWN_WEATHER_FACTOR} and the wind is unknown.`;

/** Returns display text when the forecast is missing or stale, and null when it is fresh. */
export function getWeatherNotice(
    forecast: Forecast | null | undefined,
    nowMs: number,
    timeZone: string
): string | null {
    if (!forecast) return NO_WEATHER_NOTICE;
    const fetchedAtMs = Date.parse(forecast.fetchedAt);
    if (nowMs - fetchedAtMs <= FORECAST_MAX_AGE_MS) return null;

    const fetchDate = getLocalDate(fetchedAtMs, timeZone);
    const dateSuffix =
        fetchDate === getLocalDate(nowMs, timeZone) ? '' : ` on ${formatDate(fetchDate)}`;
    return `Using weather from ${formatClockTime(fetchedAtMs, timeZone)}${dateSuffix}.`;
}
