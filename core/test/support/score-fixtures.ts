import type { Forecast, HuntLog, Stand, WeatherHour } from '../../src/model';
import { type ScoreInputs, StandScorer } from '../../src/score';
import { addDays, HOUR_MS, listHours, resolveLocalTime, toTimestamp } from '../../src/time';

export const TIME_ZONE = 'America/Chicago';

/** At `STAND` the sun rises at 6:52 AM and sets at 4:55 PM on this date. */
export const DATE = '2027-11-11';

export const STAND: Stand = {
    id: 'stand-1',
    version: 1,
    propertyId: 'property-1',
    name: 'Oak Saddle',
    lat: 41,
    lon: -92.4,
    type: 'ladder',
    goodWinds: ['NW'],
    archivedAt: null,
};

/** Returns the instant of a 24-hour clock time at the property, `dayOffset` days after `DATE`. */
export function resolveTime(time: string, dayOffset = 0): number {
    return resolveLocalTime(addDays(DATE, dayOffset), time, TIME_ZONE);
}

export function buildWeatherHour(
    hourStartMs: number,
    overrides?: Partial<WeatherHour>
): WeatherHour {
    return {
        hourStart: toTimestamp(hourStartMs),
        temperatureF: 40,
        windFromDeg: 315,
        windMph: 8,
        precipitationPct: 0,
        ...overrides,
    };
}

/** Builds steady northwest weather from four days before `DATE` to the end of two days after. */
export function buildForecast(
    getOverrides: (hourStartMs: number) => Partial<WeatherHour> = () => ({})
): Forecast {
    const hourStarts = listHours({
        startMs: resolveTime('00:00', -4),
        endMs: resolveTime('00:00', 3),
    });
    return {
        fetchedAt: toTimestamp(resolveTime('04:10')),
        source: 'Test weather',
        hasObservations: true,
        hours: hourStarts.map((startMs) => buildWeatherHour(startMs, getOverrides(startMs))),
    };
}

export function buildSit(startMs: number, overrides?: Partial<HuntLog>): HuntLog {
    return {
        id: `sit-${startMs}`,
        version: 1,
        userId: 'user-1',
        standId: STAND.id,
        start: toTimestamp(startMs),
        end: toTimestamp(startMs + 2 * HOUR_MS),
        deerSeen: 0,
        notes: null,
        forecast: null,
        predictedScore: null,
        ...overrides,
    };
}

export function buildScorer(overrides?: Partial<ScoreInputs>): StandScorer {
    return new StandScorer({
        property: { timeZone: TIME_ZONE, minutesBeforeSunrise: 30, minutesAfterSunset: 30 },
        forecast: buildForecast(),
        analysis: undefined,
        hunts: [],
        ...overrides,
    });
}
