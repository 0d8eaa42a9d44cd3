import { formatCount } from '@leeside/core/units';
import { useNavigation } from '@react-navigation/native';
import { useHunts } from '../../hooks/useHunts';
import { useRecords } from '../../hooks/useRecords';
import type { RootNavigation } from '../../navigation/routes';
import { Card, MenuRow } from '../Common';

/** Links to the history of each removed stand that has sits. */
export function ArchivedStands({ propertyId }: { propertyId: string }) {
    const navigation = useNavigation<RootNavigation>();
    const hunts = useHunts(propertyId);
    const stands = useRecords('stands').filter(
        (stand) => stand.propertyId === propertyId && stand.archivedAt !== null
    );
    if (stands.length === 0) return null;

    return (
        <Card title="Archived stands">
            {stands.map(({ id, name }) => (
                <MenuRow
                    key={id}
                    icon="archive-outline"
                    title={name}
                    subtitle={formatCount(
                        hunts.filter((hunt) => hunt.standId === id).length,
                        'sit'
                    )}
                    onPress={() => navigation.navigate('StandDetail', { standId: id })}
                />
            ))}
        </Card>
    );
}
