import type { Stand } from '../model';
import { assessSit, assessStand } from './assessment';
import { listConcurrentClaims } from './claims';
import type { SitScorer } from './sit-scorer';
import { listSlots } from './sit-window';
import {
    type AssessedSit,
    type PlanClaim,
    type ScoredSit,
    SIT_RATINGS,
    type SitSlot,
    type SitWindow,
} from './types';

export interface PlanInputs {
    /** One for each property. */
    scorers: readonly SitScorer[];
    /** Every member's claims. */
    claims: readonly PlanClaim[];
    nowMs: number;
}

export type Recommendation =
    | { verdict: 'sit'; sit: AssessedSit; runnerUp: AssessedSit | undefined }
    | { verdict: 'stayOut'; closestSit: AssessedSit; nextSit: AssessedSit | undefined };

interface Candidate {
    scorer: SitScorer;
    stand: Stand;
    slot: SitSlot;
    window: SitWindow;
    isClaimedByUser: boolean;
    hasHuntableWind: boolean;
}

/** The answer and the runner-up. */
const RANKED_SIT_COUNT = 2;

function listWeekSlots({ scorers, nowMs }: PlanInputs): SitSlot[] {
    const dates = new Set(scorers.flatMap((scorer) => scorer.listDates(nowMs)));
    return listSlots([...dates].sort());
}

function listCandidates(
    scorer: SitScorer,
    slot: SitSlot,
    claims: readonly PlanClaim[]
): Candidate[] {
    const ownClaims = claims.filter((claim) => claim.isOwn);
    return scorer.stands.flatMap((stand) => {
        const window = scorer.getWindow(stand, slot);
        if (!window) return [];
        const isClaimedByUser = listConcurrentClaims(window, ownClaims).some(
            (claim) => claim.stand.id === stand.id
        );
        const hasHuntableWind = scorer.hasHuntableWind(stand, window);
        return { scorer, stand, slot, window, isClaimedByUser, hasHuntableWind };
    });
}

/** Lists the stands that there is still time to sit. The user's own claim counts until it ends. */
function listOpenCandidates({ scorers, claims, nowMs }: PlanInputs, slot: SitSlot): Candidate[] {
    return scorers
        .flatMap((scorer) => listCandidates(scorer, slot, claims))
        .filter(({ window, isClaimedByUser }) =>
            isClaimedByUser ? nowMs < window.interval.endMs : nowMs < window.cutoffMs
        );
}

/** Ties go by name. `localeCompare` is avoided because it is a slow native call on Hermes. */
function compareScores(first: ScoredSit, second: ScoredSit): number {
    if (first.score !== second.score) return second.score - first.score;
    return (
        Number(first.stand.name > second.stand.name) - Number(first.stand.name < second.stand.name)
    );
}

/** The user's own claim ranks first for as long as it can be recommended. */
function getRank({ rating, ownClaim }: AssessedSit): number {
    return ownClaim && rating !== 'excluded' ? -1 : SIT_RATINGS.indexOf(rating);
}

/** Assesses in score order, and stops once no remaining sit can place. */
function rankTopSits(candidates: Candidate[], claims: readonly PlanClaim[]): AssessedSit[] {
    const scoredCandidates = candidates
        .flatMap(({ scorer, stand, slot, isClaimedByUser }) => {
            const sit = scorer.scoreSit(stand, slot);
            return sit ? { scorer, sit, isClaimedByUser } : [];
        })
        .sort(
            (first, second) =>
                Number(second.isClaimedByUser) - Number(first.isClaimedByUser) ||
                compareScores(first.sit, second.sit)
        );

    const sits: AssessedSit[] = [];
    let goodCount = 0;
    for (const { scorer, sit } of scoredCandidates) {
        const assessedSit = assessSit(scorer, sit, claims);
        sits.push(assessedSit);
        if (assessedSit.rating === 'good') goodCount++;
        if (goodCount === RANKED_SIT_COUNT) break;
    }
    return sits
        .sort((first, second) => getRank(first) - getRank(second) || compareScores(first, second))
        .slice(0, RANKED_SIT_COUNT);
}

/** Stands in a wrong wind are scored only when there are too few others to rank. */
function selectContenders(candidates: Candidate[]): Candidate[] {
    const huntable = candidates.filter((candidate) => candidate.hasHuntableWind);
    return huntable.length >= RANKED_SIT_COUNT ? huntable : candidates;
}

/** Returns one property's top-ranked sit in `slot`, which can be an excluded one. */
export function findTopSit(
    scorer: SitScorer,
    slot: SitSlot,
    claims: readonly PlanClaim[]
): AssessedSit | null {
    return (
        rankTopSits(selectContenders(listCandidates(scorer, slot, claims)), claims).at(0) ?? null
    );
}

function findNextSit(inputs: PlanInputs, slots: SitSlot[]): AssessedSit | undefined {
    for (const slot of slots) {
        const candidates = listOpenCandidates(inputs, slot).filter((item) => item.hasHuntableWind);
        const sit = rankTopSits(candidates, inputs.claims).at(0);
        if (sit && sit.rating !== 'excluded') return sit;
    }
    return undefined;
}

/**
 * Decides the next morning or evening across all properties. Returns null when there is no stand,
 * or no legal light all week.
 */
export function recommendSit(inputs: PlanInputs): Recommendation | null {
    const slots = listWeekSlots(inputs);
    for (const [index, slot] of slots.entries()) {
        const candidates = listOpenCandidates(inputs, slot);
        if (candidates.length === 0) continue;

        const [sit, runnerUp] = rankTopSits(selectContenders(candidates), inputs.claims);
        if (sit.rating !== 'excluded') return { verdict: 'sit', sit, runnerUp };
        // Past the cutoff only the user's own claim is left, which says nothing of other stands.
        if (inputs.nowMs >= sit.cutoffMs) continue;
        const nextSit = findNextSit(inputs, slots.slice(index + 1));
        return { verdict: 'stayOut', closestSit: sit, nextSit };
    }
    return null;
}

/** Finds the user's earliest claimed sit of today or tomorrow that is now excluded. */
export function findExcludedClaim({ scorers, claims, nowMs }: PlanInputs): AssessedSit | undefined {
    const standIds = new Set(claims.filter(({ isOwn }) => isOwn).map(({ stand }) => stand.id));
    const sits = scorers.flatMap((scorer) => {
        const slots = listSlots(scorer.listDates(nowMs).slice(0, 2));
        return scorer.stands
            .filter(({ id }) => standIds.has(id))
            .flatMap((stand) =>
                slots.flatMap((slot) => assessStand(scorer, stand, slot, claims) ?? [])
            );
    });
    return sits
        .filter((sit) => sit.ownClaim && sit.rating === 'excluded' && nowMs < sit.interval.endMs)
        .sort((first, second) => first.settleByMs - second.settleByMs)
        .at(0);
}
