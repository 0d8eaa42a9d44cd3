import { explainHour } from '../../src/score';
import { getHourConditions, scoreLayer } from '../../src/terrain';
import { HOUR_MS } from '../../src/time';
import { analyzeGround, buildZone, getCell, getLocation, SADDLE } from '../support/built-ground';
import { buildForecast, buildScorer, DATE, resolveTime, STAND } from '../support/score-fixtures';

const analysis = analyzeGround({
    ...SADDLE,
    features: [buildZone('sanctuary', 'Cedar Swamp', 315, 315)],
});
const scorer = buildScorer({
    analysis,
    forecast: buildForecast((timeMs) => ({ windFromDeg: ((timeMs / HOUR_MS) * 15) % 360 })),
});

test("T equals the map's Stand Placement layer in each hour of a veering wind", () => {
    const hours = scorer.scoreDay({ ...STAND, ...getLocation(45, 15) }, DATE);
    const expected = hours.map(({ hourStartMs, weatherHour }) => {
        const conditions = getHourConditions(hourStartMs, weatherHour);
        return scoreLayer(analysis, 'standPlacement', conditions)[getCell(45, 15)];
    });

    expect(new Set(expected).size).toBeGreaterThan(1);
    expect(hours.map((hour) => hour.terrain)).toEqual(expected);
});

test.each([
    ['in a sanctuary', getLocation(315, 315), /sanctuary/i],
    ['outside the grid', getLocation(5000, 0), /outside the last run/],
])('a stand %s gets T = 50 and the reason', (_description, location, reason) => {
    const stand = { ...STAND, ...location };
    const hour = scorer.scoreHour(stand, resolveTime('07:00'));
    const [terrain] = explainHour(scorer, stand, hour, 'imperial').factors;

    expect(hour).toMatchObject({ terrain: 50, isTerrainScored: false });
    expect(terrain.sentence).toMatch(reason);
});
