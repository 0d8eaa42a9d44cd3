import type { PlanClaim } from '@leeside/core/plan';
import { getSitInterval } from '@leeside/core/sit';
import { isDeepEqual } from '../services/sync/json';
import type { RootState } from '../store/store';
import { useAppSelector } from './useAppSelector';

function selectPlanClaims({ records: { view } }: RootState): PlanClaim[] {
    if (!view) return [];
    return view.claims
        .filter(({ syncState }) => syncState !== 'refused')
        .flatMap((claim) => {
            const stand = view.stands.find(({ id }) => id === claim.standId);
            const hunter = view.memberships.find(({ userId }) => userId === claim.userId);
            if (!stand || stand.archivedAt !== null || !hunter) return [];
            return {
                id: claim.id,
                stand,
                interval: getSitInterval(claim),
                hunterName: hunter.displayName,
                isOwn: claim.userId === view.user.id,
                isConfirmed: claim.syncState === undefined,
            };
        })
        .sort((first, second) => first.interval.startMs - second.interval.startMs);
}

/** Lists every member's claims, earliest first, without those that the server refused. */
export function usePlanClaims(): PlanClaim[] {
    return useAppSelector(selectPlanClaims, isDeepEqual);
}
