import type { Forecast, WeatherHour } from '../model';
import { addDays, floorToHour, type LocalDate, resolveLocalTime } from '../time';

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

/** Lists today, tomorrow, and each later date whose noon the forecast covers. */
export function listForecastDates(
    forecast: Forecast | undefined,
    today: LocalDate,
    timeZone: string
): LocalDate[] {
    const dates = [today, addDays(today, 1)];
    let date = addDays(today, 2);
    while (findWeatherHour(forecast, resolveLocalTime(date, '12:00', timeZone))) {
        dates.push(date);
        date = addDays(date, 1);
    }
    return dates;
}
