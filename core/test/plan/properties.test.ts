import fc from 'fast-check';
import { containsPoint, createScentCone } from '../../src/geo';
import { COMPASS_POINTS } from '../../src/model';
import {
    type AssessedSit,
    assessStand,
    type PlanInputs,
    recommendSit,
    SIT_RATINGS,
} from '../../src/plan';
import { findWeatherHour, matchWind } from '../../src/score';
import { HOUR_MS, intersectIntervals, listHours, MINUTE_MS } from '../../src/time';
import { analyzeGround, buildZone, getLocation, SADDLE } from '../support/built-ground';
import { buildPlanClaim, buildSitScorer, buildStand } from '../support/plan-fixtures';
import { buildForecast, resolveTime } from '../support/score-fixtures';

const CASE_COUNT = 300;
const WIND_DURATION_MS = 5 * HOUR_MS;
const MIDNIGHT_MS = resolveTime('00:00');
const ANALYSIS = analyzeGround({ ...SADDLE, features: [buildZone('bedding', 'Thicket', 150, 0)] });

const offsetArbitrary = fc.integer({ min: -300, max: 300 });
const standArbitrary = fc.record({
    x: offsetArbitrary,
    y: offsetArbitrary,
    goodWinds: fc.subarray([...COMPASS_POINTS], { minLength: 1, maxLength: 4 }),
    archivedAt: fc.constantFrom(null, null, null, '2027-01-01T00:00:00.000Z'),
    claimStartHour: fc.option(fc.nat(30), { freq: 2 }),
});

const inputsArbitrary = fc
    .record({
        layout: fc.array(standArbitrary, { minLength: 1, maxLength: 8 }),
        winds: fc.array(fc.option(fc.nat(359)), { minLength: 12, maxLength: 12 }),
        minuteOfDay: fc.nat(24 * 60),
    })
    .map(({ layout, winds, minuteOfDay }): PlanInputs => {
        const stands = layout.map(({ x, y, goodWinds, archivedAt }, index) =>
            buildStand(`Stand ${index}`, { ...getLocation(x, y), goodWinds, archivedAt })
        );
        const claims = layout.flatMap(({ claimStartHour }, index) => {
            if (claimStartHour === null) return [];
            const startMs = MIDNIGHT_MS + claimStartHour * HOUR_MS;
            const interval = { startMs, endMs: startMs + 12 * HOUR_MS };
            return buildPlanClaim(stands[index], { interval });
        });
        const forecast = buildForecast((timeMs) => ({
            windFromDeg: winds[Math.floor(timeMs / WIND_DURATION_MS) % winds.length],
        }));
        const scorer = buildSitScorer(stands, { forecast, analysis: ANALYSIS });
        return { scorers: [scorer], claims, nowMs: MIDNIGHT_MS + minuteOfDay * MINUTE_MS };
    });

/** Checks `assertSit` on generated plans that recommend a sit, either now or as the next one. */
function assertOnRecommendations(assertSit: (sit: AssessedSit, inputs: PlanInputs) => void): void {
    fc.assert(
        fc.property(inputsArbitrary, (inputs) => {
            const result = recommendSit(inputs);
            const sit = result?.verdict === 'sit' ? result.sit : result?.nextSit;
            fc.pre(sit !== undefined);
            assertSit(sit, inputs);
        }),
        { seed: 1, numRuns: CASE_COUNT }
    );
}

function listWinds({ scorers }: PlanInputs, hourStarts: number[]): (number | null)[] {
    const { forecast } = scorers[0].standScorer.inputs;
    return hourStarts.map((timeMs) => findWeatherHour(forecast, timeMs)?.windFromDeg ?? null);
}

describe('a recommended sit', () => {
    it('has no hour of wrong or unknown wind', () => {
        assertOnRecommendations(({ stand, interval }, inputs) => {
            for (const windFromDeg of listWinds(inputs, listHours(interval))) {
                expect(['good', 'marginal']).toContain(matchWind(windFromDeg, stand.goodWinds));
            }
        });
    });

    it('is not at an archived stand', () => {
        assertOnRecommendations(({ stand }) => expect(stand.archivedAt).toBeNull());
    });

    it('has at least an hour left', () => {
        assertOnRecommendations(({ interval }, { nowMs }) => {
            expect(interval.endMs - nowMs).toBeGreaterThanOrEqual(HOUR_MS);
        });
    });

    it('has no partner in its stand or in its scent cone', () => {
        assertOnRecommendations(({ stand, interval }, inputs) => {
            for (const claim of inputs.claims) {
                const overlap = intersectIntervals(interval, claim.interval);
                if (!overlap) continue;
                expect(claim.stand.id).not.toBe(stand.id);
                for (const windFromDeg of listWinds(inputs, listHours(overlap))) {
                    const cone = createScentCone(stand, windFromDeg ?? NaN);
                    expect(containsPoint(cone, claim.stand)).toBe(false);
                }
            }
        });
    });

    it('is as good as the best of an exhaustive ranking', () => {
        const getMerit = ({ rating, score }: AssessedSit) =>
            score - 1000 * SIT_RATINGS.indexOf(rating);
        assertOnRecommendations((sit, { scorers: [scorer], claims }) => {
            const allSits = scorer.stands.flatMap(
                (stand) => assessStand(scorer, stand, sit, claims) ?? []
            );
            expect(getMerit(sit)).toBe(Math.max(...allSits.map(getMerit)));
        });
    });
});
