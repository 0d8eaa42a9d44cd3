import type { Claim } from '@leeside/core/model';
import { getSitInterval } from '@leeside/core/sit';
import { intersectIntervals } from '@leeside/core/time';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePlanClaims } from '../../../hooks/usePlanClaims';
import { useWrites } from '../../../hooks/useWrites';
import { listRefusedWrites } from '../../../services/sync/queued-write';
import { Notice } from '../../Common';

/** Gives the server's reason for refusing a claim, which names the holder of the stand. */
export function RefusedClaimNotice() {
    const { discardWrite } = useWrites();
    const { runAction, errorMessage } = useAsyncAction();
    const claims = usePlanClaims();
    const write = useAppSelector((state) =>
        listRefusedWrites(state.records.queue).find(
            ({ collection, operation }) => collection === 'claims' && operation === 'create'
        )
    );
    if (!write?.refusal) return null;

    const refusedInterval = getSitInterval(write.record as Claim);
    const keptClaim = claims.find(
        ({ isOwn, interval }) => isOwn && intersectIntervals(interval, refusedInterval)
    );
    const sentences = ['Your claim didn’t go through.', write.refusal.message];
    if (keptClaim) sentences.push(`You still have ${keptClaim.stand.name}.`);
    return (
        <Notice
            tone="error"
            message={errorMessage ?? sentences.join(' ')}
            action={{ title: 'Got it', onPress: () => runAction(() => discardWrite(write.id)) }}
        />
    );
}
