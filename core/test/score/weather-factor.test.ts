import type { WeatherHour } from '../../src/model';
import { assessWeather } from '../../src/score';
import { DAY_MS, HOUR_MS } from '../../src/time';
import { buildForecast, resolveTime } from '../support/score-fixtures';

const HOUR_START_MS = resolveTime('07:00');

function getFactor(getOverrides: (hourStartMs: number) => Partial<WeatherHour>) {
    return assessWeather(buildForecast(getOverrides), HOUR_START_MS)?.factor;
}

/** Returns W when one hour, `hoursEarlier` before the scored hour, is `dropF` colder. */
function getFactorAfterDrop(dropF: number, hoursEarlier: number) {
    const coldHourMs = HOUR_START_MS - hoursEarlier * HOUR_MS;
    return getFactor((timeMs) => ({ temperatureF: timeMs === coldHourMs ? 40 - dropF : 40 }));
}

test.each([
    [15, 100],
    [15.4, 100],
    [16, 97],
    [25, 70],
    [48, 1],
    [49, 0],
    [80, 0],
])('wind of %d mph gives W = %i', (windMph, expected) => {
    expect(getFactor(() => ({ windMph }))).toBe(expected);
});

test.each([
    [60, 100],
    [61, 80],
])('a %i percent chance of precipitation gives W = %i', (precipitationPct, expected) => {
    expect(getFactor(() => ({ precipitationPct }))).toBe(expected);
});

test.each([
    [7.9, 100],
    [8, 110],
])('a drop of %d °F gives W = %i', (dropF, expected) => {
    expect(getFactorAfterDrop(dropF, 0)).toBe(expected);
});

test.each([
    [-1, 100],
    [48, 110],
    [49, 100],
])('a drop %i hours earlier gives W = %i', (hoursEarlier, expected) => {
    expect(getFactorAfterDrop(10, hoursEarlier)).toBe(expected);
});

test('a drop of 8 °F counts despite floating-point error', () => {
    expect(36.3 - 28.3).toBeLessThan(8);
    expect(getFactor((ms) => ({ temperatureF: ms === HOUR_START_MS ? 28.3 : 36.3 }))).toBe(110);
});

test('the daily cycle of temperature is not a drop', () => {
    const getTemperature = (timeMs: number) => 45 + 15 * Math.sin((2 * Math.PI * timeMs) / DAY_MS);
    expect(getFactor((timeMs) => ({ temperatureF: getTemperature(timeMs) }))).toBe(100);
});

test('a missing temperature is not read as zero', () => {
    expect(getFactor((ms) => (ms === HOUR_START_MS ? { temperatureF: null } : {}))).toBe(100);
});

test('the three adjustments add up', () => {
    const coldFront = { windMph: 20, precipitationPct: 90, temperatureF: 25 };
    expect(getFactor((ms) => (ms === HOUR_START_MS ? coldFront : {}))).toBe(100 - 15 - 20 + 10);
});

test('an hour with no reported values has no assessment', () => {
    const emptyHour = { windMph: null, precipitationPct: null, temperatureF: null };
    expect(
        assessWeather(
            buildForecast(() => emptyHour),
            HOUR_START_MS
        )
    ).toBeNull();
});
