import type { Membership, Property } from '@leeside/core/model';
import { formatCount } from '@leeside/core/units';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsPro } from '../../hooks/useIsPro';
import { useProperties } from '../../hooks/useProperties';
import { useSession } from '../../hooks/useSession';
import { useStyles } from '../../theme';
import { MenuRow, Notice, useConfirm } from '../Common';
import { createStyles } from './style';

function describeDeletion(
    properties: Property[],
    memberships: Membership[],
    isPro: boolean
): string {
    const sharedPropertyLines = properties
        .filter(({ role }) => role === 'owner')
        .flatMap(({ id, name }) => {
            const members = memberships.filter(
                (item) => item.propertyId === id && item.role === 'member'
            );
            return members.length > 0
                ? [`• ${name} (${formatCount(members.length, 'member')})`]
                : [];
        });
    return [
        'Your properties, stands, sits, bucks and photos will be deleted for good.',
        sharedPropertyLines.length > 0 &&
            ['Those you invited will also lose:', ...sharedPropertyLines].join('\n'),
        isPro && 'This does not cancel Pro. Cancel it in your phone’s store first.',
    ]
        .filter(Boolean)
        .join('\n\n');
}

export function DeleteAccountRow() {
    const styles = useStyles(createStyles);
    const confirm = useConfirm();
    const { deleteAccount } = useSession();
    const properties = useProperties();
    const memberships = useAppSelector((state) => state.records.view?.memberships);
    const isPro = useIsPro();
    const { runAction, isRunning, errorMessage } = useAsyncAction();

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirm({
            title: 'Delete your account?',
            message: describeDeletion(properties, memberships ?? [], isPro),
            confirmLabel: 'Delete everything',
            cancelLabel: 'Keep my account',
            destructive: true,
        });
        if (isConfirmed) runAction(deleteAccount);
    }

    return (
        <>
            <MenuRow
                destructive
                icon="trash-can-outline"
                title="Delete account"
                loading={isRunning}
                onPress={() => void confirmDeletion()}
            />
            {errorMessage ? (
                <Notice tone="error" message={errorMessage} style={styles.menuFootnote} />
            ) : null}
        </>
    );
}
