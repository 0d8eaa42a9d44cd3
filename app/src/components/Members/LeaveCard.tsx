import type { Property } from '@leeside/core/model';
import { useNavigation } from '@react-navigation/native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServerActions } from '../../hooks/useServerActions';
import type { RootNavigation } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { ErrorNotice, MenuCard, MenuRow, useConfirm } from '../Common';
import { createStyles } from './style';

export function LeaveCard({ property }: { property: Property }) {
    const styles = useStyles(createStyles);
    // The tab's own navigator unmounts with the property, before `leaveProperty` resolves.
    const rootNavigation = useNavigation().getParent<RootNavigation>();
    const confirm = useConfirm();
    const { leaveProperty } = useServerActions();
    const { runAction, isRunning, errorMessage } = useAsyncAction();

    async function confirmLeaving(): Promise<void> {
        const isConfirmed = await confirm({
            title: `Leave ${property.name}?`,
            message:
                'Your sits and trails stay with the property. To come back, you need its invite code.',
            confirmLabel: 'Leave property',
            destructive: true,
        });
        if (!isConfirmed) return;
        runAction(async () => {
            await leaveProperty(property.id);
            rootNavigation.popTo('Main');
        });
    }

    return (
        <MenuCard>
            <MenuRow
                destructive
                icon="exit-run"
                title="Leave this property"
                loading={isRunning}
                onPress={() => void confirmLeaving()}
            />
            <ErrorNotice message={errorMessage} style={styles.rowNotice} />
        </MenuCard>
    );
}
