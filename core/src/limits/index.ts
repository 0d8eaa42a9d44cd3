import type { ErrorBody, User } from '../model';

export type LimitName = NonNullable<ErrorBody['limit']>;
export type CountedLimitName = Exclude<LimitName, 'satellite'>;

/** Owned properties, unarchived stands per property, and runs per UTC calendar month. */
export const FREE_LIMITS: Record<CountedLimitName, number> = { properties: 1, stands: 3, runs: 5 };

export const LIMIT_MESSAGES: Record<LimitName, string> = {
    properties: `The free plan includes ${FREE_LIMITS.properties} property. Go Pro to add more.`,
    stands: `The free plan includes ${FREE_LIMITS.stands} stands per property. Go Pro to add more.`,
    runs: `The free plan includes ${FREE_LIMITS.runs} scouting runs a month. Go Pro to run more.`,
    satellite: 'The satellite map comes with Pro.',
};

/** Returns how many more items the plan allows: `Infinity` for Pro, and never less than 0. */
export function countRemaining(limit: CountedLimitName, usedCount: number, isPro: boolean): number {
    return isPro ? Infinity : Math.max(0, FREE_LIMITS[limit] - usedCount);
}

/** Also checks the expiry, because a cached `isPro` can outlive the subscription. */
export function isProActive(user: Pick<User, 'isPro' | 'proExpiresAt'>, nowMs: number): boolean {
    return user.isPro && (user.proExpiresAt === null || Date.parse(user.proExpiresAt) > nowMs);
}
