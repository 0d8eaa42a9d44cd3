import { useSyncStatus } from '../../hooks/useSyncStatus';
import { EmptyState, Loading } from '../Common';

/** Replaces a list until the first sync. `subject` names its content, as in "your Vault". */
export function FirstSyncState({ subject }: { subject: string }) {
    const { connection, refresh } = useSyncStatus();
    if (connection === 'connecting') return <Loading message={`Loading ${subject}`} />;
    return (
        <EmptyState
            icon="cloud-off-outline"
            title={`Can’t load ${subject}`}
            message={`Leeside needs a signal once to put ${subject} on this phone. After that it works anywhere.`}
            action={{ title: 'Try again', onPress: () => void refresh() }}
        />
    );
}
