import { summarizeSits } from '../../src/sit';
import { HOUR_MS, toTimestamp } from '../../src/time';
import { buildSit, buildWeatherHour } from '../support/score-fixtures';

function buildSitInWind(windFromDeg: number | null, deerSeen: number) {
    return buildSit(0, { deerSeen, forecast: buildWeatherHour(0, { windFromDeg }) });
}

test('no sits give zero totals and no groups', () => {
    expect(summarizeSits([])).toEqual({
        totals: { sitCount: 0, hourCount: 0, deerSeen: 0, deerPerHour: 0 },
        byWind: [],
        byScore: [],
    });
});

test('the rate weights each sit by its duration', () => {
    const { totals } = summarizeSits([
        buildSit(0, { end: toTimestamp(HOUR_MS), deerSeen: 4 }),
        buildSit(0, { end: toTimestamp(7 * HOUR_MS), deerSeen: 0 }),
    ]);
    expect(totals).toEqual({ sitCount: 2, hourCount: 8, deerSeen: 4, deerPerHour: 0.5 });
});

test('winds on both sides of north share a group', () => {
    const sits = [buildSitInWind(315, 6), buildSitInWind(350, 1), buildSitInWind(10, 3)];
    expect(summarizeSits(sits).byWind).toMatchObject([
        { label: 'N', sitCount: 2, deerPerHour: 1 },
        { label: 'NW', sitCount: 1, deerPerHour: 3 },
    ]);
});

test.each([
    [100, '85–100'],
    [85, '85–100'],
    [84, '70–84'],
    [70, '70–84'],
    [50, '50–69'],
    [0, '0–49'],
])('a predicted score of %i is in the band %s', (predictedScore, label) => {
    expect(summarizeSits([buildSit(0, { predictedScore })]).byScore).toMatchObject([{ label }]);
});

test('sits without a stored wind or score count only in the totals', () => {
    expect(summarizeSits([buildSit(0), buildSitInWind(null, 2)])).toMatchObject({
        totals: { sitCount: 2, deerSeen: 2 },
        byWind: [],
        byScore: [],
    });
});
