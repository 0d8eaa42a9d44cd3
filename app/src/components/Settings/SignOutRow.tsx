import { formatCount } from '@leeside/core/units';
import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { getErrorMessage } from '../../services/errors';
import { MenuRow, Notice, useConfirm } from '../Common';

function describeSignOut(unsentCount: number): string {
    const reminder = 'You will need a signal to sign in again.';
    if (unsentCount === 0) return `Your properties stay in your account. ${reminder}`;
    return `You will lose ${formatCount(unsentCount, 'change')} that this phone has not sent yet. ${reminder}`;
}

export function SignOutRow() {
    const confirm = useConfirm();
    const { signOut } = useSession();
    const { pendingCount, refusedCount } = useSyncStatus();
    const [errorMessage, setErrorMessage] = useState<string>();

    const confirmSignOut = async () => {
        const isConfirmed = await confirm({
            title: 'Sign out?',
            message: describeSignOut(pendingCount + refusedCount),
            confirmLabel: 'Yes, sign out',
            cancelLabel: 'Stay signed in',
            destructive: true,
        });
        if (!isConfirmed) return;
        try {
            await signOut();
        } catch (error) {
            setErrorMessage(getErrorMessage(error));
        }
    };

    return (
        <>
            <MenuRow
                destructive
                icon="logout"
                title="Sign out"
                onPress={() => void confirmSignOut()}
            />
            {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
        </>
    );
}
