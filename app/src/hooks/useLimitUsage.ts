import { countRemaining, type CountedLimitName } from '@leeside/core/limits';
import { selectIsPro, selectUsedCount } from '../store/limit-selectors';
import { useAppSelector } from './useAppSelector';
import { useNow } from './useNow';

/** Returns the user's use of a free limit, including queued work. `stands` needs `propertyId`. */
export function useLimitUsage(limit: CountedLimitName, propertyId?: string) {
    const nowMs = useNow();
    const isPro = useAppSelector((state) => selectIsPro(state, nowMs));
    const usedCount = useAppSelector((state) => selectUsedCount(state, limit, nowMs, propertyId));
    return { isPro, usedCount, remainingCount: countRemaining(limit, usedCount, isPro) };
}
