import { containsPoint, createScentCone, getDistanceM, SCENT_CONE_LENGTH_M } from '../geo';
import type { Polygon, Stand } from '../model';
import type { HourScore } from '../score';
import { HOUR_MS, intersectIntervals } from '../time';
import { listConcurrentClaims } from './claims';
import type { SitScorer } from './sit-scorer';
import type { AssessedSit, PlanClaim, ScoredSit, SitSlot, SitWarning } from './types';

/** Average ground scores 83 in a good wind, and 68 in a marginal one. */
export const MIN_SIT_SCORE = 70;

/** Lists the outline of the local plume, then the forecast's scent cone, where each is known. */
export function listScentAreas(scorer: SitScorer, sit: ScoredSit, hour: HourScore): Polygon[] {
    const plume = scorer.tracePlume(sit, hour);
    const windFromDeg = hour.weatherHour?.windFromDeg ?? null;
    const areas = plume ? [plume.polygon] : [];
    return windFromDeg === null ? areas : [...areas, createScentCone(sit.stand, windFromDeg)];
}

function isDownwind(scorer: SitScorer, sit: ScoredSit, claim: PlanClaim): boolean {
    if (getDistanceM(sit.stand, claim.stand) > SCENT_CONE_LENGTH_M) return false;
    return sit.hours
        .filter(({ hourStartMs: startMs }) =>
            intersectIntervals({ startMs, endMs: startMs + HOUR_MS }, claim.interval)
        )
        .flatMap((hour) => listScentAreas(scorer, sit, hour))
        .some((area) => containsPoint(area, claim.stand));
}

function listExclusions(scorer: SitScorer, sit: ScoredSit, claims: PlanClaim[]): SitWarning[] {
    const partnerClaims = claims.filter((claim) => !claim.isOwn);
    const standClaim = partnerClaims.find((claim) => claim.stand.id === sit.stand.id);
    const downwindClaim = partnerClaims.find(
        (claim) => claim.stand.id !== sit.stand.id && isDownwind(scorer, sit, claim)
    );
    const wrongHour = sit.hours.find((hour) => hour.windMatch === 'wrong');
    const unknownHour = sit.hours.find((hour) => hour.windMatch === 'unknown');

    const warnings: SitWarning[] = [];
    if (standClaim) warnings.push({ kind: 'claimed', claim: standClaim });
    if (wrongHour) warnings.push({ kind: 'wrongWind', hour: wrongHour });
    else if (unknownHour) warnings.push({ kind: 'unknownWind', hour: unknownHour });
    if (downwindClaim) warnings.push({ kind: 'partnerDownwind', claim: downwindClaim });
    if (warnings.length === 0 && sit.score < MIN_SIT_SCORE) warnings.push({ kind: 'lowScore' });
    return warnings;
}

function findBeddingWarning(scorer: SitScorer, sit: ScoredSit): SitWarning | undefined {
    for (const hour of sit.hours) {
        const contacts = scorer.tracePlume(sit, hour)?.contacts;
        const contact = contacts?.find(({ kind }) => kind === 'bedding' || kind === 'sanctuary');
        if (contact) return { kind: 'bedding', hour, contact };
    }
    return undefined;
}

/** Lists the warnings that make a sit risky without excluding it. */
export function listRisks(scorer: SitScorer, sit: ScoredSit): SitWarning[] {
    const beddingWarning = findBeddingWarning(scorer, sit);
    const marginalHour = sit.hours.find((hour) => hour.windMatch === 'marginal');
    const swirlHour = sit.hours.find((hour) => scorer.tracePlume(sit, hour)?.isSwirling);

    const warnings = beddingWarning ? [beddingWarning] : [];
    if (marginalHour) warnings.push({ kind: 'marginalWind', hour: marginalHour });
    if (swirlHour) warnings.push({ kind: 'swirl', hour: swirlHour });
    return warnings;
}

/** Tracing plumes is the slow step, so the warnings of an excluded sit omit its risks. */
export function assessSit(
    scorer: SitScorer,
    sit: ScoredSit,
    claims: readonly PlanClaim[]
): AssessedSit {
    const concurrentClaims = listConcurrentClaims(sit, claims);
    const ownClaim = concurrentClaims.find(
        ({ isOwn, stand }) => isOwn && stand.id === sit.stand.id
    );
    const exclusions = listExclusions(scorer, sit, concurrentClaims);
    if (exclusions.length > 0)
        return { ...sit, ownClaim, rating: 'excluded', warnings: exclusions };

    const risks = listRisks(scorer, sit);
    return { ...sit, ownClaim, rating: risks.length > 0 ? 'risky' : 'good', warnings: risks };
}

/** Returns null when the day has no legal light. */
export function assessStand(
    scorer: SitScorer,
    stand: Stand,
    slot: SitSlot,
    claims: readonly PlanClaim[]
): AssessedSit | null {
    const sit = scorer.scoreSit(stand, slot);
    return sit && assessSit(scorer, sit, claims);
}
