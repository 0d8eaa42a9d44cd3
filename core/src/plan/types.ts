import type { Stand } from '../model';
import type { HourScore } from '../score';
import type { ScentContact } from '../terrain';
import type { LocalDate, TimeInterval } from '../time';

export const SIT_PERIODS = ['morning', 'evening'] as const;
export type SitPeriod = (typeof SIT_PERIODS)[number];

export interface SitSlot {
    date: LocalDate;
    period: SitPeriod;
}

export interface SitWindow {
    /** The legal light that the sit is scored over. */
    interval: TimeInterval;
    /** When to be in the stand and quiet. */
    settleByMs: number;
    /** From this time on, too little of the sit is left to walk in for. */
    cutoffMs: number;
}

export interface ScoredSit extends SitSlot, SitWindow {
    stand: Stand;
    timeZone: string;
    /** Every hour that overlaps `interval`. */
    hours: HourScore[];
    /** The mean of the hourly scores, weighted by their time in `interval`. */
    score: number;
}

/** A claim that the server has accepted or has yet to receive. */
export interface PlanClaim {
    id: string;
    stand: Stand;
    interval: TimeInterval;
    hunterName: string;
    /** True when it is the signed-in user's. */
    isOwn: boolean;
    isConfirmed: boolean;
}

/** `hour` is the first hour of the sit to which the warning applies. */
export type SitWarning =
    | { kind: 'claimed' | 'partnerDownwind'; claim: PlanClaim }
    | { kind: 'wrongWind' | 'unknownWind' | 'marginalWind' | 'swirl'; hour: HourScore }
    | { kind: 'bedding'; hour: HourScore; contact: ScentContact }
    | { kind: 'lowScore' };

/** Best first. An `excluded` sit is never recommended. */
export const SIT_RATINGS = ['good', 'risky', 'excluded'] as const;
export type SitRating = (typeof SIT_RATINGS)[number];

export interface AssessedSit extends ScoredSit {
    rating: SitRating;
    /** Most serious first. */
    warnings: SitWarning[];
    ownClaim: PlanClaim | undefined;
}
