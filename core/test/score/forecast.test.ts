import { findWeatherHour, getWeatherNotice, listForecastDates } from '../../src/score';
import { toTimestamp } from '../../src/time';
import { buildForecast, DATE, resolveTime, TIME_ZONE } from '../support/score-fixtures';

const FORECAST = buildForecast();

describe('findWeatherHour', () => {
    test('returns the hour that contains the instant', () => {
        const hour = findWeatherHour(FORECAST, resolveTime('07:59'));
        expect(hour?.hourStart).toBe(toTimestamp(resolveTime('07:00')));
    });

    test('returns undefined beyond the forecast', () => {
        expect(findWeatherHour(FORECAST, resolveTime('00:00', 3))).toBeUndefined();
    });
});

describe('listForecastDates', () => {
    test('ends on the last forecast day', () => {
        const dates = listForecastDates(FORECAST, DATE, TIME_ZONE);
        expect(dates).toEqual(['2027-11-11', '2027-11-12', '2027-11-13']);
    });

    test('has today and tomorrow without a forecast', () => {
        expect(listForecastDates(undefined, DATE, TIME_ZONE)).toEqual(['2027-11-11', '2027-11-12']);
    });
});

describe('getWeatherNotice', () => {
    test('is null for one hour after the fetch', () => {
        expect(getWeatherNotice(FORECAST, resolveTime('05:10'), TIME_ZONE)).toBeNull();
    });

    test('gives the time of a stale forecast', () => {
        expect(getWeatherNotice(FORECAST, resolveTime('05:11'), TIME_ZONE)).toBe(
            'Using weather from 4:10 AM.'
        );
    });

    test('adds the day when the forecast is not from today', () => {
        expect(getWeatherNotice(FORECAST, resolveTime('00:05', 1), TIME_ZONE)).toBe(
            'Using weather from 4:10 AM on Thu, Nov 11.'
        );
    });

    test('says that W is a default without a forecast', () => {
        expect(getWeatherNotice(undefined, resolveTime('05:00'), TIME_ZONE)).toMatch(
            /counts as 50/
        );
    });
});
