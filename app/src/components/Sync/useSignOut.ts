import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { formatCount } from '@leeside/core/units';
import { useConfirm } from '../Common';

function getWarning(unsentCount: number, isOnline: boolean): string | undefined {
    if (unsentCount > 0) {
        return (
            `You have ${formatCount(unsentCount, 'unsent change')}. Unsent work stays on this ` +
            'phone, and is sent only after you sign in here again.'
        );
    }
    return isOnline
        ? undefined
        : 'Your maps will be removed from this phone, and you need signal to sign in again.';
}

/** Returns a function that signs out, after asking if work is unsent or there is no connection. */
export function useSignOut(): () => Promise<void> {
    const { signOut } = useSession();
    const { connection, pendingCount, refusedCount } = useSyncStatus();
    const confirm = useConfirm();
    return async () => {
        const message = getWarning(pendingCount + refusedCount, connection !== 'offline');
        const isConfirmed =
            !message ||
            (await confirm({
                title: 'Sign out?',
                message,
                confirmLabel: 'Sign out anyway',
                cancelLabel: 'Stay signed in',
                destructive: true,
            }));
        if (isConfirmed) await signOut();
    };
}
