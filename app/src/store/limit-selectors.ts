import { isProActive, type CountedLimitName } from '@leeside/core/limits';
import { toTimestamp } from '@leeside/core/time';
import { selectRecords } from './selectors';
import type { RootState } from './store';

export function selectIsPro(state: RootState, nowMs: number): boolean {
    const user = state.records.view?.user;
    return user !== undefined && isProActive(user, nowMs);
}

/** Counts what the server will count once the queue is sent. Only `stands` reads `propertyId`. */
export function selectUsedCount(
    state: RootState,
    limit: CountedLimitName,
    nowMs: number,
    propertyId?: string
): number {
    if (limit === 'runs') {
        const usage = state.records.view?.runUsage;
        // The cached count can be from an earlier month.
        return usage && usage.month >= toTimestamp(nowMs).slice(0, 7) ? usage.runCount : 0;
    }
    const records =
        limit === 'properties'
            ? selectRecords(state, 'properties').filter(({ role }) => role === 'owner')
            : selectRecords(state, 'stands').filter(
                  (stand) => stand.propertyId === propertyId && stand.archivedAt === null
              );
    return records.filter(({ syncState }) => syncState !== 'refused').length;
}
