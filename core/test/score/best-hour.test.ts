import fc from 'fast-check';
import type { Stand, WeatherHour } from '../../src/model';
import { findBestHour, rankStands } from '../../src/score';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time';
import {
    buildForecast,
    buildScorer,
    buildSit,
    DATE,
    resolveTime,
    STAND,
    TIME_ZONE,
} from '../support/score-fixtures';

const BEFORE_DAWN_MS = resolveTime('04:30');
const WRONG_WIND = { windFromDeg: 135 };

/** Builds a forecast with a wrong wind in every hour but the one that starts at `time`. */
function buildForecastWithOneGoodHour(time: string, overrides: Partial<WeatherHour> = {}) {
    return buildForecast((timeMs) => (timeMs === resolveTime(time) ? overrides : WRONG_WIND));
}

describe('findBestHour', () => {
    test('takes the highest score', () => {
        const forecast = buildForecast((ms) => ({ windMph: ms === resolveTime('11:00') ? 8 : 25 }));
        const best = findBestHour(buildScorer({ forecast }), STAND, BEFORE_DAWN_MS);
        expect(best).toMatchObject({ hourStartMs: resolveTime('11:00'), isRecommended: true });
    });

    test.each([
        ['sunrise', '04:30', '06:00'],
        ['sunset', '08:00', '16:00'],
    ])('a tie goes to the hour nearest %s', (_event, now, expected) => {
        const best = findBestHour(buildScorer(), STAND, resolveTime(now));
        expect(best?.hourStartMs).toBe(resolveTime(expected));
    });

    test('clips the hour to legal light', () => {
        expect(findBestHour(buildScorer(), STAND, BEFORE_DAWN_MS)?.legalInterval).toEqual({
            startMs: resolveTime('06:22'),
            endMs: resolveTime('07:00'),
        });
    });

    test.each([
        [30, true],
        [29, false],
    ])('an hour with %i legal minutes is eligible: %s', (legalMinutes, expected) => {
        // Sunrise is 8 minutes before the end of the 6 AM hour.
        const minutesBeforeSunrise = legalMinutes - 8;
        const scorer = buildScorer({
            property: { timeZone: TIME_ZONE, minutesBeforeSunrise, minutesAfterSunset: 30 },
            forecast: buildForecastWithOneGoodHour('06:00'),
        });
        const best = findBestHour(scorer, STAND, BEFORE_DAWN_MS);
        expect(best?.hourStartMs === resolveTime('06:00')).toBe(expected);
    });

    test.each([
        ['09:59', true],
        ['10:00', false],
    ])('at %s the 9 AM hour is eligible: %s', (now, expected) => {
        const scorer = buildScorer({ forecast: buildForecastWithOneGoodHour('09:00') });
        const best = findBestHour(scorer, STAND, resolveTime(now));
        expect(best?.hourStartMs === resolveTime('09:00')).toBe(expected);
    });

    test("returns tomorrow's after today's last eligible hour", () => {
        const best = findBestHour(buildScorer(), STAND, resolveTime('17:00'));
        expect(best).toMatchObject({
            date: addDays(DATE, 1),
            hourStartMs: resolveTime('06:00', 1),
        });
    });

    test('prefers a marginal wind to a wrong wind that scores higher', () => {
        const forecast = buildForecastWithOneGoodHour('12:00', { windFromDeg: 270, windMph: 40 });
        const scorer = buildScorer({ forecast });
        const best = findBestHour(scorer, STAND, BEFORE_DAWN_MS);

        expect(best?.hourStartMs).toBe(resolveTime('12:00'));
        expect(best?.score).toBeLessThan(scorer.scoreHour(STAND, resolveTime('07:00')).score);
    });

    test('does not recommend a day of wrong wind', () => {
        const scorer = buildScorer({ forecast: buildForecast(() => WRONG_WIND) });
        const best = findBestHour(scorer, STAND, BEFORE_DAWN_MS);
        expect(best).toMatchObject({ date: DATE, windMatch: 'wrong', isRecommended: false });
    });

    test('does not recommend an unknown wind', () => {
        const best = findBestHour(buildScorer({ forecast: undefined }), STAND, BEFORE_DAWN_MS);
        expect(best).toMatchObject({ windMatch: 'unknown', isRecommended: false });
    });

    test('returns null during polar night', () => {
        const arcticStand = { ...STAND, lat: 71.29, lon: -156.79 };
        const nowMs = Date.parse('2027-12-21T18:00Z');
        expect(findBestHour(buildScorer(), arcticStand, nowMs)).toBeNull();
    });

    test('is never over and always has 30 legal minutes', () => {
        const anyWinds = fc.array(fc.integer({ min: 0, max: 359 }), { minLength: 1 });
        fc.assert(
            fc.property(anyWinds, fc.integer({ min: 0, max: DAY_MS }), (winds, elapsedMs) => {
                const forecast = buildForecast((timeMs) => ({
                    windFromDeg: winds[(timeMs / HOUR_MS) % winds.length],
                }));
                const nowMs = resolveTime('00:00') + elapsedMs;
                const best = findBestHour(buildScorer({ forecast }), STAND, nowMs);
                const { startMs, endMs } = best!.legalInterval;

                expect(endMs).toBeGreaterThan(nowMs);
                expect(endMs - startMs).toBeGreaterThanOrEqual(30 * MINUTE_MS);
            }),
            { seed: 1 }
        );
    });
});

describe('rankStands', () => {
    function buildStand(name: string, overrides?: Partial<Stand>): Stand {
        return { ...STAND, id: name, name, ...overrides };
    }

    function rankNames(stands: Stand[], scorer = buildScorer()): string[] {
        return rankStands(scorer, stands, BEFORE_DAWN_MS).map(({ stand }) => stand.name);
    }

    test('orders by descending score', () => {
        const stands = [buildStand('Marginal', { goodWinds: ['W'] }), buildStand('Right')];
        expect(rankNames(stands)).toEqual(['Right', 'Marginal']);
    });

    test('puts a wrong wind after a huntable stand with the same score', () => {
        const stands = [
            buildStand('A wrong wind', { goodWinds: ['SE'] }),
            buildStand('Pressured', { goodWinds: ['W'] }),
        ];
        const hunts = Array.from({ length: 7 }, (_, index) =>
            buildSit(resolveTime('06:00', -1) + index * HOUR_MS, { standId: 'Pressured' })
        );
        expect(rankNames(stands, buildScorer({ hunts }))).toEqual(['Pressured', 'A wrong wind']);
    });

    test('orders ties by name', () => {
        expect(rankNames([buildStand('Pines'), buildStand('creek')])).toEqual(['creek', 'Pines']);
    });
});
