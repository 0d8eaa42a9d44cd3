import type { Snapshot } from '@leeside/core/model';
import { formatCount } from '@leeside/core/units';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import { useUserData } from '../../hooks/useUserData';
import { useStyles } from '../../theme';
import { ErrorNotice, MenuRow, useConfirm } from '../Common';
import { createStyles } from './style';

function describeDeletion({ user, properties, memberships }: Snapshot): string {
    const sharedPropertyLines = properties
        .filter(({ role }) => role === 'owner')
        .flatMap(({ id, name }) => {
            const members = memberships.filter(
                (item) => item.propertyId === id && item.role === 'member'
            );
            return members.length > 0
                ? [`•\u00A0${name} (${formatCount(members.length, 'member')})`]
                : [];
        });
    return [
        'Your properties, stands, sits, bucks and photos will be deleted for good.',
        sharedPropertyLines.length > 0 &&
            ['Those you invited will also lose:', ...sharedPropertyLines].join('\n'),
        user.isPro && 'This does not cancel Pro. Cancel it in your phone’s store first.',
    ]
        .filter(Boolean)
        .join('\n\n');
}

export function DeleteAccountRow() {
    const styles = useStyles(createStyles);
    const confirm = useConfirm();
    const { deleteAccount } = useSession();
    const { callApi } = useUserData();
    const { runAction, isRunning, errorMessage } = useAsyncAction();

    async function confirmDeletion(): Promise<void> {
        // The cache could omit a member who joined since the last sync.
        const { body: snapshot } = await callApi<Snapshot>({ method: 'GET', path: '/sync' });
        const isConfirmed = await confirm({
            title: 'Delete your account?',
            message: describeDeletion(snapshot),
            confirmLabel: 'Delete everything',
            cancelLabel: 'Keep my account',
            destructive: true,
        });
        if (isConfirmed) await deleteAccount();
    }

    return (
        <>
            <MenuRow
                destructive
                icon="trash-can-outline"
                title="Delete account"
                loading={isRunning}
                onPress={() => runAction(confirmDeletion)}
            />
            <ErrorNotice message={errorMessage} style={styles.menuFootnote} />
        </>
    );
}
