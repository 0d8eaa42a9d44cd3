import { HOUR_MS } from '../../src/time';
import {
    buildForecast,
    buildScorer,
    buildSit,
    DATE,
    resolveTime,
    STAND,
    TIME_ZONE,
} from '../support/score-fixtures';

const SEVEN_AM_MS = resolveTime('07:00');

describe('wind direction', () => {
    test.each([
        [315, 100],
        [270, 40],
        [135, 0],
    ])('wind from %i° gives a northwest stand D = %i', (windFromDeg, expected) => {
        const scorer = buildScorer({ forecast: buildForecast(() => ({ windFromDeg })) });
        expect(scorer.scoreHour(STAND, SEVEN_AM_MS).wind).toBe(expected);
    });
});

describe('legal light', () => {
    const scorer = buildScorer();

    test('runs from 30 minutes before sunrise to 30 minutes after sunset', () => {
        expect(scorer.getDaylight(STAND, DATE)).toMatchObject({
            sunriseMs: resolveTime('06:52'),
            sunsetMs: resolveTime('16:55'),
            legalLight: { startMs: resolveTime('06:22'), endMs: resolveTime('17:25') },
        });
    });

    test('an hour outside it loses 50 points', () => {
        expect(scorer.scoreHour(STAND, resolveTime('05:00'))).toMatchObject({
            inLight: false,
            score: scorer.scoreHour(STAND, SEVEN_AM_MS).score - 50,
        });
    });

    test('an hour that is partly inside it is in light', () => {
        expect(scorer.scoreHour(STAND, resolveTime('06:00'))).toMatchObject({
            inLight: true,
            legalInterval: { startMs: resolveTime('06:22'), endMs: SEVEN_AM_MS },
        });
    });

    test.each([
        [5, false],
        [6, true],
    ])('ending %i minutes after a 4:55 sunset sets inLight at 5 PM to %s', (minutes, expected) => {
        const property = {
            timeZone: TIME_ZONE,
            minutesBeforeSunrise: 30,
            minutesAfterSunset: minutes,
        };
        const hour = buildScorer({ property }).scoreHour(STAND, resolveTime('17:00'));
        expect(hour.inLight).toBe(expected);
    });

    test('follows a stand that is moved', () => {
        const movedStand = { ...STAND, lon: STAND.lon - 1 };
        expect(scorer.getDaylight(movedStand, DATE).sunriseMs).toBe(resolveTime('06:56'));
    });
});

describe('pressure', () => {
    test("counts every member's sits", () => {
        const hunts = [
            buildSit(resolveTime('06:00', -1)),
            buildSit(resolveTime('15:00', -3), { userId: 'user-2' }),
        ];
        expect(buildScorer({ hunts }).scoreHour(STAND, SEVEN_AM_MS).pressure).toBe(70);
    });

    test('ignores sits at other stands', () => {
        const hunts = [buildSit(resolveTime('06:00', -1), { standId: 'stand-2' })];
        expect(buildScorer({ hunts }).scoreHour(STAND, SEVEN_AM_MS).pressure).toBe(100);
    });

    test.each([
        ['just over 168 hours earlier', 168 * HOUR_MS + 1, 100],
        ['exactly 168 hours earlier', 168 * HOUR_MS, 85],
        ['just before the hour', 1, 85],
        ['with the hour', 0, 100],
    ])('a sit that began %s', (_description, ageMs, expected) => {
        const hunts = [buildSit(SEVEN_AM_MS - ageMs)];
        expect(buildScorer({ hunts }).scoreHour(STAND, SEVEN_AM_MS).pressure).toBe(expected);
    });
});

describe('missing inputs', () => {
    const UNKNOWN_WEATHER = { weather: 50, wind: 0, windMatch: 'unknown' };

    test('no forecast gives W = 50 and D = 0', () => {
        const hour = buildScorer({ forecast: undefined }).scoreHour(STAND, SEVEN_AM_MS);
        expect(hour).toMatchObject({ ...UNKNOWN_WEATHER, score: 43 });
    });

    test('an hour beyond the forecast gives W = 50 and D = 0', () => {
        const hour = buildScorer().scoreHour(STAND, resolveTime('07:00', 5));
        expect(hour).toMatchObject(UNKNOWN_WEATHER);
    });

    test('no run gives T = 50', () => {
        const hour = buildScorer().scoreHour(STAND, SEVEN_AM_MS);
        expect(hour).toMatchObject({ terrain: 50, isTerrainScored: false, score: 83 });
    });
});

test.each([
    ['2027-03-14', 23],
    ['2027-11-07', 25],
])('scoreDay scores %s in %i hours', (date, hourCount) => {
    expect(buildScorer().scoreDay(STAND, date)).toHaveLength(hourCount);
});
