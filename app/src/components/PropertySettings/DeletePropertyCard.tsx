import type { Property } from '@leeside/core/model';
import { formatCount } from '@leeside/core/units';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHunts } from '../../hooks/useHunts';
import { useMemberships } from '../../hooks/useMemberships';
import { useServerActions } from '../../hooks/useServerActions';
import { useStands } from '../../hooks/useStands';
import { ErrorNotice, MenuCard, MenuRow, useConfirm } from '../Common';

interface DeletePropertyCardProps {
    property: Property;
    onDeleted: () => void;
}

export function DeletePropertyCard({ property, onDeleted }: DeletePropertyCardProps) {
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
            <ErrorNotice message={errorMessage} />
            <MenuCard>
                <MenuRow
                    destructive
                    icon="trash-can-outline"
                    title="Delete property"
                    loading={isRunning}
                    onPress={() => void confirmAndDelete()}
                />
            </MenuCard>
        </>
    );
}
