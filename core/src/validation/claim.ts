import { DAY_MS, type TimeInterval } from '../time';
import { validateSitEnd } from './hunt';

const MAX_CLAIM_LEAD_DAYS = 14;

/** Accepts a past interval, because a claim made offline can reach the server after its sit. */
export function validateClaimInterval(
    { startMs, endMs }: TimeInterval,
    nowMs: number
): string | undefined {
    if (startMs > nowMs + MAX_CLAIM_LEAD_DAYS * DAY_MS) {
        return `A sit can be claimed at most ${MAX_CLAIM_LEAD_DAYS} days ahead.`;
    }
    return validateSitEnd(startMs, endMs, Infinity);
}
