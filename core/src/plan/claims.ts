import type { HuntLog } from '../model';
import { getSitInterval } from '../sit';
import { intersectIntervals, MINUTE_MS, type TimeInterval } from '../time';
import type { PlanClaim, SitWindow } from './types';

const MIN_LOGGED_DURATION_MS = 30 * MINUTE_MS;

/** A claim holds the stand for as long as the hunter is in it. */
export function getClaimInterval({ settleByMs, interval }: SitWindow): TimeInterval {
    return { startMs: settleByMs, endMs: interval.endMs };
}

/** Lists the claims, on any stand, that overlap the sit in time. */
export function listConcurrentClaims(sit: SitWindow, claims: readonly PlanClaim[]): PlanClaim[] {
    const interval = getClaimInterval(sit);
    return claims.filter((claim) => intersectIntervals(claim.interval, interval));
}

/** Returns the elapsed part of a claim, or null until it is long enough to log. */
export function getLoggableInterval({ interval }: PlanClaim, nowMs: number): TimeInterval | null {
    if (nowMs < Math.min(interval.endMs, interval.startMs + MIN_LOGGED_DURATION_MS)) return null;
    const endMs = Math.min(interval.endMs, Math.floor(nowMs / MINUTE_MS) * MINUTE_MS);
    return { startMs: interval.startMs, endMs };
}

/** `hunts` are the hunt logs of the claim's hunter. */
export function isClaimLogged({ stand, interval }: PlanClaim, hunts: readonly HuntLog[]): boolean {
    return hunts.some(
        (hunt) => hunt.standId === stand.id && intersectIntervals(getSitInterval(hunt), interval)
    );
}
