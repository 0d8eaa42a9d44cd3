import {
    type AssessedSit,
    describeWarning,
    findExcludedClaim,
    formatSitName,
} from '@leeside/core/plan';
import { useMemo } from 'react';
import { usePreferences } from '../../../hooks/usePreferences';
import { Notice } from '../../Common';
import type { Plan } from '../usePlan';

interface ExcludedClaimNoticeProps {
    plan: Plan;
    onOpenSit: (sit: AssessedSit) => void;
}

/** Warns about the user's next claim that can no longer be recommended, as after a wind shift. */
export function ExcludedClaimNotice({ plan, onOpenSit }: ExcludedClaimNoticeProps) {
    const { units } = usePreferences();
    const sit = useMemo(() => findExcludedClaim(plan), [plan]);
    if (!sit) return null;

    const reason = describeWarning(sit.warnings[0], sit, units);
    return (
        <Notice
            message={`${formatSitName(sit, plan.nowMs)} you have ${sit.stand.name}. ${reason}`}
            action={{ title: 'Review', onPress: () => onOpenSit(sit) }}
        />
    );
}
