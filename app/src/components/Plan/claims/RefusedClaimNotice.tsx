import { useAppSelector } from '../../../hooks/useAppSelector';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useWrites } from '../../../hooks/useWrites';
import { listRefusedWrites } from '../../../services/sync/queued-write';
import { Notice } from '../../Common';

/** Gives the server's reason for refusing a claim, which names the holder of the stand. */
export function RefusedClaimNotice() {
    const { discardWrite } = useWrites();
    const { runAction, errorMessage } = useAsyncAction();
    const write = useAppSelector((state) =>
        listRefusedWrites(state.records.queue).find(
            ({ collection, operation }) => collection === 'claims' && operation === 'create'
        )
    );
    if (!write?.refusal) return null;
    return (
        <Notice
            tone="error"
            message={errorMessage ?? `Your claim didn’t go through. ${write.refusal.message}`}
            action={{ title: 'Got it', onPress: () => runAction(() => discardWrite(write.id)) }}
        />
    );
}
