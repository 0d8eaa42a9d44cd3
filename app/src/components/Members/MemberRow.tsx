import { hasPermission } from '@leeside/core/access';
import type { Membership, Property } from '@leeside/core/model';
import { formatDate, getLocalDate } from '@leeside/core/time';
import { View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServerActions } from '../../hooks/useServerActions';
import { useSession } from '../../hooks/useSession';
import { useStyles } from '../../theme';
import { Avatar, ErrorNotice, MenuRow, SquareButton, Tag, useConfirm } from '../Common';
import { createStyles } from './style';

export function MemberRow({ property, member }: { property: Property; member: Membership }) {
    const styles = useStyles(createStyles);
    const confirm = useConfirm();
    const { removeMember } = useServerActions();
    const { runAction, isRunning, errorMessage } = useAsyncAction();
    const isCurrentUser = useSession().user?.id === member.userId;
    const joinDate = getLocalDate(Date.parse(member.joinedAt), property.timeZone);

    async function confirmRemoval(): Promise<void> {
        const isConfirmed = await confirm({
            title: `Remove ${member.displayName}?`,
            message: `They will no longer see ${property.name}. Their sits and trails stay, and the invite code changes.`,
            confirmLabel: 'Remove member',
            destructive: true,
        });
        if (isConfirmed) runAction(() => removeMember(property.id, member.userId));
    }

    const removeButton = hasPermission(property.role, 'manage') && !isRunning && (
        <SquareButton
            variant="link"
            icon="account-remove-outline"
            label={`Remove ${member.displayName}`}
            onPress={() => void confirmRemoval()}
        />
    );
    const currentUserTag = (
        <View>
            <Tag tone="neutral" label="You" />
        </View>
    );

    return (
        <>
            <MenuRow
                leading={<Avatar name={member.displayName} size={44} />}
                title={member.displayName}
                subtitle={
                    member.role === 'owner' ? 'Owner' : `Joined ${formatDate(joinDate, 'full')}`
                }
                loading={isRunning}
                trailing={isCurrentUser ? currentUserTag : removeButton}
            />
            <ErrorNotice message={errorMessage} style={styles.rowNotice} />
        </>
    );
}
