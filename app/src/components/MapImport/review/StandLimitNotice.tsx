import { type ImportPlan, LEFT_OUT_REASONS } from '@leeside/core/map-import';
import { formatCount } from '@leeside/core/units';
import { useLimitGate } from '../../../hooks/useLimitGate';
import { Notice } from '../../Common';

interface StandLimitNoticeProps {
    plan: ImportPlan;
    propertyId?: string;
}

/** After a purchase the plan is recomputed with no limit, so the gate's answer is not needed. */
export function StandLimitNotice({ plan, propertyId }: StandLimitNoticeProps) {
    const checkLimit = useLimitGate();
    const excessCount = plan.entries.filter(
        ({ leftOutReason }) => leftOutReason === LEFT_OUT_REASONS.overLimit
    ).length;
    if (excessCount === 0) return null;

    const count = plan.stands.length + excessCount;
    return (
        <Notice
            icon="lock-outline"
            message={`The free plan has room for ${plan.stands.length} of ${formatCount(count, 'stand')}.`}
            action={{
                title: 'Go Pro',
                onPress: () => void checkLimit('stands', { propertyId, count }),
            }}
        />
    );
}
