import { COMPASS_POINTS } from '../../src/model';
import { formatWind, formatWindList } from '../../src/score';
import { buildWeatherHour } from '../support/score-fixtures';

test.each([
    [{}, 'imperial', 'NW 8 mph'],
    [{}, 'metric', 'NW 13 km/h'],
    [{ windMph: null }, 'imperial', 'NW'],
    [{ windFromDeg: null, windMph: 0 }, 'imperial', 'Calm'],
    [{ windFromDeg: null }, 'imperial', 'Wind unknown'],
] as const)('formatWind writes %j in %s units as %s', (overrides, units, expected) => {
    expect(formatWind(buildWeatherHour(0, overrides), units)).toBe(expected);
});

test.each([
    [['NW'], 'NW'],
    [['NW', 'WNW'], 'WNW, NW'],
    [['S', 'W', 'WNW', 'NW'], 'S, W to NW'],
    [['N', 'NNE', 'NNW'], 'NNW to NNE'],
    [COMPASS_POINTS, 'Any wind'],
] as const)('formatWindList writes %j as %s', (winds, expected) => {
    expect(formatWindList(winds)).toBe(expected);
});
