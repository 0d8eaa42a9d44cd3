import type { AssessedSit } from '@leeside/core/plan';
import { Button, ErrorNotice } from '../../Common';
import type { Plan } from '../usePlan';
import { OwnClaimStatus } from './OwnClaimStatus';
import { useClaimActions } from './useClaimActions';

/** Claims the sit, or shows the user's claim on it. */
export function ClaimControl({ plan, sit }: { plan: Plan; sit: AssessedSit }) {
    const { claimSit, releaseClaim, isRunning, errorMessage } = useClaimActions();
    const { ownClaim } = sit;
    const isExcluded = sit.rating === 'excluded';
    return (
        <>
            <ErrorNotice message={errorMessage} />
            {ownClaim ? (
                <OwnClaimStatus
                    claim={ownClaim}
                    timeZone={sit.timeZone}
                    nowMs={plan.nowMs}
                    onRelease={() => releaseClaim(ownClaim)}
                />
            ) : (
                <Button
                    icon="flag-variant"
                    title={isExcluded ? 'Claim it anyway' : 'Claim this sit'}
                    variant={isExcluded ? 'secondary' : 'primary'}
                    loading={isRunning}
                    onPress={() => claimSit(sit, plan.claims)}
                />
            )}
        </>
    );
}
