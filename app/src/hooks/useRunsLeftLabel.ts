import { formatCount } from '@leeside/core/units';
import { useLimitUsage } from './useLimitUsage';

/** Returns "2 runs left" on the free plan, and undefined on Pro. */
export function useRunsLeftLabel(): string | undefined {
    const { isPro, remainingCount } = useLimitUsage('runs');
    return isPro ? undefined : `${formatCount(remainingCount, 'run')} left`;
}
