import fc from 'fast-check';
import {
    createGridSpec,
    createSquare,
    getCellCount,
    getCompassBearing,
    getDestination,
} from '../../src/geo';
import { COMPASS_POINTS } from '../../src/model';
import { computeOutlook, findBestWeek, type OutlookInputs } from '../../src/outlook';
import { containsDate, createRutSeason } from '../../src/rut';
import { analyzeTerrain } from '../../src/terrain';
import { addDays, listDayHours } from '../../src/time';
import {
    buildForecast,
    buildScorer,
    buildSit,
    buildWeatherHour,
    DATE,
    resolveTime,
    STAND,
    TIME_ZONE,
} from '../support/score-fixtures';

/** The peak runs from Monday, November 8 to Monday, November 22. */
const SEASON = createRutSeason({ peakStart: '11-08', peakEnd: '11-22' }, 2027);

function runOutlook(overrides: Partial<OutlookInputs> = {}) {
    const defaults = { scorer: buildScorer(), stands: [STAND], season: SEASON, today: DATE };
    const task = computeOutlook({ ...defaults, ...overrides });
    let step = task.next();
    while (!step.done) step = task.next();
    return step.value;
}

function scoreWeek(date: string, overrides?: Partial<OutlookInputs>) {
    return runOutlook(overrides).filter((week) => containsDate(week, date))[0];
}

function analyzeRidges() {
    const boundary = createSquare(STAND, 160);
    const spec = createGridSpec(boundary);
    const elevationM = Float32Array.from({ length: getCellCount(spec) }, (_, cell) => {
        const [row, column] = [Math.floor(cell / spec.columnCount), cell % spec.columnCount];
        return 300 + 30 * Math.sin(column / 4) + 18 * Math.cos(row / 5);
    });
    const canopyPct = new Uint8Array(elevationM.length).fill(80);
    const grid = { spec, elevationM, canopyPct, landClass: null };
    return analyzeTerrain({ boundary, grid, features: [] });
}

describe('the weekly score', () => {
    it('has no weeks without stands', () => {
        expect(runOutlook({ stands: [] })).toEqual([]);
    });

    it('covers the season from Monday to Sunday', () => {
        const weeks = runOutlook();
        expect([weeks[0].start, weeks.at(-1)?.end]).toEqual(['2027-08-30', '2028-02-06']);
    });

    it('averages the daily peak over 16 winds', () => {
        // Three good winds score 83, two marginal ones 68, and eleven wrong ones 58.
        expect(scoreWeek('2027-10-06').score).toBe(64);
    });

    it('adds 15 in a week of peak rut', () => {
        expect(scoreWeek('2027-11-15')).toMatchObject({ score: 79, peakDayCount: 7 });
    });

    it('adds the boost only for the peak days of a week', () => {
        expect(scoreWeek('2027-11-22')).toMatchObject({ score: 66, peakDayCount: 1 });
    });

    it('takes the best stand for each wind', () => {
        const stands = [STAND, { ...STAND, id: 'stand-2', goodWinds: ['SE' as const] }];
        expect(scoreWeek('2027-10-06', { stands }).score).toBe(70);
    });

    it('counts the pressure of logged sits', () => {
        const hunts = [buildSit(resolveTime('06:00', -3)), buildSit(resolveTime('09:00', -3))];
        expect(scoreWeek(DATE, { scorer: buildScorer({ hunts }) }).score).toBe(76);
    });

    it('does not depend on the forecast', () => {
        const scorer = buildScorer({ forecast: buildForecast(() => ({ windMph: 40 })) });
        expect(scoreWeek(DATE, { scorer }).score).toBe(scoreWeek(DATE).score);
    });

    it('never falls when a stand is added', () => {
        const anyWinds = fc.subarray([...COMPASS_POINTS], { minLength: 1 });
        fc.assert(
            fc.property(anyWinds, anyWinds, (firstWinds, secondWinds) => {
                const first = { ...STAND, goodWinds: firstWinds };
                const second = { ...STAND, id: 'stand-2', goodWinds: secondWinds };
                expect(scoreWeek(DATE, { stands: [first, second] }).score).toBeGreaterThanOrEqual(
                    scoreWeek(DATE, { stands: [first] }).score
                );
            }),
            { seed: 4, numRuns: 20 }
        );
    });

    it.each(['2027-09-06', '2027-12-20'])(
        'is within a point of scoring every hour of the week of %s',
        (monday) => {
            const analysis = analyzeRidges();
            const stands = [0, 5, 10].map((index) => ({
                ...getDestination(STAND, index * 25, 250),
                id: `stand-${index}`,
                goodWinds: [COMPASS_POINTS[index]],
            }));
            const dailyPeaks = [0, 1, 2, 3, 4, 5, 6].flatMap((dayOffset) =>
                COMPASS_POINTS.map(getCompassBearing).map((windFromDeg) => {
                    const date = addDays(monday, dayOffset);
                    const hours = listDayHours(date, TIME_ZONE).map((hourStartMs) =>
                        buildWeatherHour(hourStartMs, { windFromDeg })
                    );
                    const forecast = { ...buildForecast(), hours };
                    const scorer = buildScorer({ analysis, forecast });
                    const hourScores = stands.flatMap((stand) => scorer.scoreDay(stand, date));
                    return Math.max(...hourScores.map(({ score }) => score));
                })
            );
            const expected = dailyPeaks.reduce((sum, score) => sum + score) / dailyPeaks.length;

            const { score } = scoreWeek(monday, { stands, scorer: buildScorer({ analysis }) });

            expect(Math.abs(score - expected)).toBeLessThanOrEqual(1);
        }
    );
});

describe('the forecast figure', () => {
    it('marks only the weeks that the forecast reaches, with the rut boost', () => {
        expect(runOutlook().filter(({ forecast }) => forecast)).toMatchObject([
            { start: '2027-11-08', forecast: { score: 83 + 15, dayCount: 3 } },
        ]);
    });

    it('follows the forecast wind', () => {
        const scorer = buildScorer({ forecast: buildForecast(() => ({ windFromDeg: 135 })) });
        expect(scoreWeek(DATE, { scorer }).forecast?.score).toBe(58 + 15);
    });

    it('keeps the whole boost above 100', () => {
        const coldFront = buildForecast((hourStartMs) => ({
            temperatureF: hourStartMs < resolveTime('00:00') ? 50 : 30,
        }));
        const scorer = buildScorer({ forecast: coldFront });
        expect(scoreWeek(DATE, { scorer }).forecast?.score).toBe(86 + 15);
    });

    it('is absent without a forecast', () => {
        const scorer = buildScorer({ forecast: undefined });
        expect(scoreWeek(DATE, { scorer }).forecast).toBeNull();
    });
});

test('computeOutlook yields at least once for each stand', () => {
    const stands = Array.from({ length: 200 }, (_, index) => ({ ...STAND, id: `stand-${index}` }));
    const task = computeOutlook({ scorer: buildScorer(), stands, season: SEASON, today: DATE });
    expect([...task].length).toBeGreaterThanOrEqual(200);
});

test.each([
    ['2027-09-01', '2027-11-08'],
    ['2027-11-24', '2027-11-22'],
])('on %s, the best remaining week starts on %s', (today, expected) => {
    expect(findBestWeek(runOutlook(), today)?.start).toBe(expected);
});
