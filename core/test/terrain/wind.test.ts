import { getBearingDifference } from '@leeside/core/geo';
import {
    analyzeWindResponse,
    computeWindField,
    getLocalWind,
    type HourConditions,
    type LocalWind,
    type TerrainAnalysis,
} from '@leeside/core/terrain';
import {
    AFTER_SUNSET_MS,
    analyzeGround,
    BEFORE_DAWN_MS,
    buildConditions,
    buildInput,
    getBellHeight,
    getCell,
    HILLSIDE,
    NOON_MS,
    RIDGE,
    SPEC,
    WEST_WIND,
} from '../support/built-ground';

const ridge = analyzeGround(RIDGE);
const hillside = analyzeGround(HILLSIDE);
const valley = analyzeGround({ getElevationM: (x) => 300 - 60 * getBellHeight(x, 150) });

function readWind(analysis: TerrainAnalysis, conditions: HourConditions, x = 15): LocalWind {
    const wind = getLocalWind(analysis, conditions, getCell(x, 15));
    if (!wind) throw new Error(`There is no local wind at x = ${x}.`);
    return wind;
}

describe('terrain and wind', () => {
    test('level ground keeps the forecast direction', () => {
        expect(readWind(analyzeGround({}), buildConditions(200, 3)).fromDeg).toBeCloseTo(200, 3);
    });

    test('a crest speeds up a crosswind', () => {
        expect(readWind(ridge, WEST_WIND).mph).toBeGreaterThan(13);
    });

    test('a valley is sheltered from a crosswind', () => {
        expect(readWind(valley, WEST_WIND).mph).toBeLessThan(6);
    });

    test('a valley turns an oblique wind toward its own axis', () => {
        const { fromDeg } = readWind(valley, buildConditions(315, 10));
        expect(getBearingDifference(fromDeg, 0)).toBeLessThan(35);
    });

    test.each([
        ['the lee flank in a breeze', 165, 10, true],
        ['the windward flank in a breeze', -165, 10, false],
        ['the lee flank in light air', 165, 2, false],
    ])('marks swirl correctly on %s', (_, x, windMph, expected) => {
        expect(readWind(ridge, buildConditions(270, windMph), x).isSwirling).toBe(expected);
    });

    test('the wind-only analysis gives the same field as the full one', () => {
        const response = analyzeWindResponse(SPEC, buildInput(RIDGE).grid.elevationM);
        expect(computeWindField(response, WEST_WIND)).toEqual(computeWindField(ridge, WEST_WIND));
    });
});

describe('slope flow on a hillside that rises toward the east', () => {
    test.each([
        ['downhill before sunrise', BEFORE_DAWN_MS, 'downhill', 90],
        ['uphill at midday', NOON_MS, 'uphill', 270],
        ['downhill after sunset', AFTER_SUNSET_MS, 'downhill', 90],
    ])('runs %s', (_, timeMs, thermal, fromDeg) => {
        expect(readWind(hillside, buildConditions(0, 0, timeMs))).toMatchObject({
            thermal,
            fromDeg: expect.closeTo(fromDeg),
        });
    });

    test('turns a light wind more than a strong one', () => {
        const getTurnDeg = (windMph: number) =>
            getBearingDifference(readWind(hillside, buildConditions(0, windMph)).fromDeg, 0);
        expect(getTurnDeg(2)).toBeGreaterThan(30);
        expect(getTurnDeg(15)).toBeLessThan(2);
    });

    test('drains faster at the foot than near the top', () => {
        const calm = buildConditions(0, 0);
        expect(readWind(hillside, calm, -495).mph).toBeGreaterThan(
            2 * readWind(hillside, calm, 795).mph
        );
    });

    test('is absent on level ground', () => {
        expect(readWind(analyzeGround({}), buildConditions(0, 0))).toMatchObject({
            mph: 0,
            thermal: 'none',
        });
    });
});

describe('incomplete forecasts', () => {
    test.each([
        [null, null],
        [270, null],
        [null, 6],
    ])('direction %p with speed %p gives no local wind', (windFromDeg, windMph) => {
        expect(
            getLocalWind(ridge, buildConditions(windFromDeg, windMph), getCell(15, 15))
        ).toBeNull();
    });

    test('a calm needs no direction', () => {
        expect(readWind(hillside, buildConditions(null, 0)).thermal).toBe('downhill');
    });

    test.each([
        ['windFromDeg', buildConditions(NaN, 5)],
        ['windMph', buildConditions(0, -1)],
        ['timeMs', buildConditions(0, 5, NaN)],
    ])('an invalid %s is rejected by name', (name, conditions) => {
        expect(() => getLocalWind(ridge, conditions, 0)).toThrow(name);
    });
});
