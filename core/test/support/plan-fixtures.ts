import { getDestination } from '../../src/geo';
import type { Stand, WeatherHour } from '../../src/model';
import {
    type AssessedSit,
    assessStand,
    type PlanClaim,
    SitScorer,
    type SitSlot,
} from '../../src/plan';
import type { ScoreInputs } from '../../src/score';
import { buildForecast, buildScorer, DATE, resolveTime, STAND } from './score-fixtures';

/** At `STAND` it runs from 6:22 to 9:00 AM. */
export const MORNING: SitSlot = { date: DATE, period: 'morning' };
/** At `STAND` it runs from 2:00 to 5:25 PM. */
export const EVENING: SitSlot = { date: DATE, period: 'evening' };

/** Builds a stand whose id is its name. By default it lies across the wind from `STAND`. */
export function buildStand(name: string, overrides?: Partial<Stand>): Stand {
    return { ...STAND, ...getDestination(STAND, 45, 400), id: name, name, ...overrides };
}

export function buildSitScorer(stands: Stand[], overrides?: Partial<ScoreInputs>): SitScorer {
    return new SitScorer(buildScorer(overrides), stands);
}

/** Builds the steady northwest forecast with `overrides` in the hours of [startMs, endMs). */
export function buildChangedForecast(
    overrides: Partial<WeatherHour>,
    startMs = -Infinity,
    endMs = Infinity
) {
    return buildForecast((timeMs) => (timeMs >= startMs && timeMs < endMs ? overrides : {}));
}

/** Builds a partner's claim on `MORNING`. */
export function buildPlanClaim(stand: Stand, overrides?: Partial<PlanClaim>): PlanClaim {
    return {
        id: `claim-${stand.id}`,
        stand,
        interval: { startMs: resolveTime('06:05'), endMs: resolveTime('09:00') },
        hunterName: 'Mel',
        isOwn: false,
        isConfirmed: true,
        ...overrides,
    };
}

export function assessFirstStand(
    scorer: SitScorer,
    claims: PlanClaim[] = [],
    slot = MORNING
): AssessedSit {
    const sit = assessStand(scorer, scorer.stands[0], slot, claims);
    if (!sit) throw new Error(`${slot.date} has no legal light.`);
    return sit;
}
