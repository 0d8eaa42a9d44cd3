import type { Forecast } from '../model';
import { DAY_MS, HOUR_MS } from '../time';
import { findWeatherHour } from './forecast';

export const BASE_WEATHER_FACTOR = 100;
export const UNKNOWN_WEATHER_FACTOR = 50;
export const STRONG_WIND_MPH = 15;

const PENALTY_PER_MPH = 3;
const LIKELY_PRECIPITATION_PCT = 60;
const PRECIPITATION_PENALTY = 20;
const MIN_TEMPERATURE_DROP_F = 8;
const TEMPERATURE_DROP_BONUS = 10;
const TEMPERATURE_DROP_WINDOW_MS = 48 * HOUR_MS;

/** W for one hour, with the adjustments that produced it. */
export interface WeatherAssessment {
    /** W, in [0, 110]. */
    factor: number;
    windPenalty: number;
    precipitationPenalty: number;
    temperatureDropBonus: number;
    /** The largest drop against the same hour a day earlier, over the past 48 hours. */
    temperatureDropF: number;
}

function findLargestTemperatureDrop(forecast: Forecast, hourStartMs: number): number {
    let largestDropF = 0;
    const windowStartMs = hourStartMs - TEMPERATURE_DROP_WINDOW_MS;
    for (let timeMs = windowStartMs; timeMs <= hourStartMs; timeMs += HOUR_MS) {
        const temperatureF = findWeatherHour(forecast, timeMs)?.temperatureF ?? null;
        const dayEarlierF = findWeatherHour(forecast, timeMs - DAY_MS)?.temperatureF ?? null;
        if (temperatureF !== null && dayEarlierF !== null) {
            largestDropF = Math.max(largestDropF, dayEarlierF - temperatureF);
        }
    }
    // Temperatures converted from Celsius can leave a drop of 8 as 7.999999999999993.
    return Math.round(largestDropF * 100) / 100;
}

/** Returns null when `forecast` reports none of the inputs of W for the hour. */
export function assessWeather(forecast: Forecast, hourStartMs: number): WeatherAssessment | null {
    const hour = findWeatherHour(forecast, hourStartMs);
    if (!hour || (hour.temperatureF ?? hour.windMph ?? hour.precipitationPct) === null) return null;

    // Whole miles per hour, as displayed, so that the explanation adds up.
    const excessMph = Math.max(0, Math.round(hour.windMph ?? 0) - STRONG_WIND_MPH);
    const windPenalty = PENALTY_PER_MPH * excessMph;
    const precipitationPenalty =
        (hour.precipitationPct ?? 0) > LIKELY_PRECIPITATION_PCT ? PRECIPITATION_PENALTY : 0;
    const temperatureDropF = findLargestTemperatureDrop(forecast, hourStartMs);
    const temperatureDropBonus =
        temperatureDropF >= MIN_TEMPERATURE_DROP_F ? TEMPERATURE_DROP_BONUS : 0;
    const factor = BASE_WEATHER_FACTOR - windPenalty - precipitationPenalty + temperatureDropBonus;
    return {
        factor: Math.max(0, factor),
        windPenalty,
        precipitationPenalty,
        temperatureDropBonus,
        temperatureDropF,
    };
}
