import { MINUTE_MS } from '@leeside/core/time';
import type { DataSource } from 'typeorm';
import { THROTTLE_RULES, type ThrottleName } from '../../src/throttle/throttle.rules';

/** Leaves `remainingCount` attempts to every subject that the rule has counted so far. */
export async function setRemainingAttempts(
    dataSource: DataSource,
    name: ThrottleName,
    remainingCount: number
): Promise<void> {
    await dataSource.query('UPDATE throttles SET points = $1 WHERE key LIKE $2', [
        THROTTLE_RULES[name].maxCount - remainingCount,
        `${name}:%`,
    ]);
}

/** Ages the rule's counts by the length of its window. */
export async function endThrottleWindow(dataSource: DataSource, name: ThrottleName): Promise<void> {
    await dataSource.query('UPDATE throttles SET expire = expire - $1 WHERE key LIKE $2', [
        THROTTLE_RULES[name].windowMinutes * MINUTE_MS,
        `${name}:%`,
    ]);
}
