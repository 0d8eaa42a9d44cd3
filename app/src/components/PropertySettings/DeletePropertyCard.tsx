import type { Property } from '@leeside/core/model';
import { formatCount } from '@leeside/core/units';
import { ActivityIndicator } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHunts } from '../../hooks/useHunts';
import { useMemberships } from '../../hooks/useMemberships';
import { useServerActions } from '../../hooks/useServerActions';
import { useStands } from '../../hooks/useStands';
import { usePalette, useStyles } from '../../theme';
import { Card, MenuRow, Notice, useConfirm } from '../Common';
import { createStyles } from './style';

interface DeletePropertyCardProps {
    property: Property;
    onDeleted: () => void;
}

export function DeletePropertyCard({ property, onDeleted }: DeletePropertyCardProps) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    const confirm = useConfirm();
    const { deleteProperty } = useServerActions();
    const { runAction, isRunning, errorMessage } = useAsyncAction();
    const standCount = useStands(property.id).length;
    const sitCount = useHunts(property.id).length;
    const memberCount = useMemberships(property.id).filter(({ role }) => role === 'member').length;

    async function confirmAndDelete() {
        const contents = [
            standCount > 0 && formatCount(standCount, 'stand'),
            sitCount > 0 && formatCount(sitCount, 'logged sit'),
            'trails, zones and scouting runs',
        ].filter(Boolean);
        const people = memberCount > 0 ? `, for you and ${formatCount(memberCount, 'member')}` : '';
        const isConfirmed = await confirm({
            title: `Delete ${property.name}?`,
            message: `This removes its ${contents.join(', ')}${people}. It can’t be undone.`,
            confirmLabel: 'Delete',
            destructive: true,
        });
        if (!isConfirmed) return;
        runAction(() => deleteProperty(property.id).then(onDeleted));
    }

    return (
        <>
            {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
            <Card style={styles.menu}>
                <MenuRow
                    destructive
                    icon="trash-can-outline"
                    title="Delete property"
                    trailing={isRunning ? <ActivityIndicator color={palette.danger} /> : undefined}
                    onPress={isRunning ? undefined : () => void confirmAndDelete()}
                />
            </Card>
        </>
    );
}
