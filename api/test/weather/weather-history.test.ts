import type { Forecast, WeatherHour } from '@leeside/core/model';
import { HOUR_MS, listHours, toTimestamp } from '@leeside/core/time';
import fc from 'fast-check';
import { combineHours, type HourSources, listKeptHours } from '../../src/weather/weather-history';

const NOW_MS = Date.parse('2026-11-07T10:00:00Z');

/** Builds the hours in [`startHour`, `endHour`), counted from `NOW_MS`. */
function buildHours(startHour: number, endHour: number, temperatureF: number): WeatherHour[] {
    const interval = { startMs: NOW_MS + startHour * HOUR_MS, endMs: NOW_MS + endHour * HOUR_MS };
    return listHours(interval).map((hourStartMs) => ({
        hourStart: toTimestamp(hourStartMs),
        temperatureF,
        windFromDeg: 270,
        windMph: 5,
        precipitationPct: 0,
    }));
}

function combineWithForecast(sources: Partial<HourSources>) {
    const defaults = { forecastHours: buildHours(-6, 24, 40), keptHours: [], observedHours: [] };
    return combineHours({ ...defaults, ...sources }, NOW_MS);
}

describe('combineHours', () => {
    it('leaves no step, however much warmer or colder the station is', () => {
        const property = fc.property(
            fc.integer({ min: -25, max: 25 }),
            fc.nat(6),
            (biasF, overlap) => {
                const { hours } = combineWithForecast({
                    forecastHours: buildHours(-overlap, 24, 40),
                    observedHours: buildHours(-72, 0, 40 + biasF),
                });
                expect(hours).toEqual(buildHours(-72, 24, 40));
            }
        );
        fc.assert(property, { seed: 1 });
    });

    it('preserves a drop that the station measured', () => {
        const observedHours = [...buildHours(-72, -20, 67), ...buildHours(-20, 0, 52)];
        const { hours } = combineWithForecast({ observedHours });
        expect(hours).toEqual([...buildHours(-72, -20, 55), ...buildHours(-20, 24, 40)]);
    });

    it('discards temperatures that end too early to compare with the forecast', () => {
        const { hours } = combineWithForecast({ observedHours: buildHours(-72, -12, 60) });
        expect(hours[0]).toMatchObject({ temperatureF: null, windMph: 5 });
    });

    it('prefers the new forecast to kept hours', () => {
        const { hours } = combineWithForecast({ keptHours: buildHours(-12, 0, 38) });
        expect(hours).toEqual([...buildHours(-12, -6, 38), ...buildHours(-6, 24, 40)]);
    });

    it('keeps at most 72 past hours', () => {
        const { hours } = combineWithForecast({ observedHours: buildHours(-100, 0, 40) });
        expect(hours[0].hourStart).toBe(toTimestamp(NOW_MS - 72 * HOUR_MS));
    });

    it.each([
        [48, true],
        [47, false],
    ])('with %i past temperatures sets hasObservations to %s', (hourCount, expected) => {
        const observedHours = buildHours(-hourCount, 0, 40);
        expect(combineWithForecast({ observedHours }).hasObservations).toBe(expected);
    });
});

describe('listKeptHours', () => {
    function buildForecast(ageHours: number): Forecast {
        const fetchedAt = toTimestamp(NOW_MS - ageHours * HOUR_MS);
        return { fetchedAt, source: 'Test', hasObservations: true, hours: buildHours(-90, 90, 40) };
    }

    it('keeps the past 72 hours and none of the future', () => {
        expect(listKeptHours(buildForecast(2), NOW_MS)).toEqual(buildHours(-72, 0, 40));
    });

    it('drops hours that were forecast more than a day ahead', () => {
        expect(listKeptHours(buildForecast(60), NOW_MS)).toEqual(buildHours(-72, -36, 40));
    });
});
