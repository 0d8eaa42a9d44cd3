import type { PlanClaim } from '@leeside/core/plan';
import { formatRelativeDate, formatTimeRange, getLocalDate } from '@leeside/core/time';
import { useProperty } from '../../../hooks/useProperty';

/** "Tomorrow, 6:05–9:00 AM", in the time zone of the claim's property. */
export function useClaimTime({ stand, interval }: PlanClaim, nowMs: number): string | undefined {
    const timeZone = useProperty(stand.propertyId)?.timeZone;
    if (timeZone === undefined) return undefined;
    const date = getLocalDate(interval.startMs, timeZone);
    const today = getLocalDate(nowMs, timeZone);
    return `${formatRelativeDate(date, today)}, ${formatTimeRange(interval, timeZone)}`;
}
