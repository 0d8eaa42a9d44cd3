import type { Forecast, WeatherHour } from '../model';
import { floorToHour } from '../time';

/** Forecasts are immutable, so each is indexed once for all stands and hours. */
const hourIndexByForecast = new WeakMap<Forecast, Map<number, WeatherHour>>();

/** Returns the weather of the hour that contains `timeMs`, if `forecast` covers it. */
export function findWeatherHour(
    forecast: Forecast | null | undefined,
    timeMs: number
): WeatherHour | undefined {
    if (!forecast) return undefined;
    let hourIndex = hourIndexByForecast.get(forecast);
    if (!hourIndex) {
        hourIndex = new Map(forecast.hours.map((hour) => [Date.parse(hour.hourStart), hour]));
        hourIndexByForecast.set(forecast, hourIndex);
    }
    return hourIndex.get(floorToHour(timeMs));
}
