import { hasPermission } from '@leeside/core/access';
import { useNavigation } from '@react-navigation/native';
import { useProperty } from '../../hooks/useProperty';
import { useStand } from '../../hooks/useStand';
import type { RootNavigation, RootScreenProps } from '../../navigation/routes';
import { Button, Deferred, DetailLayout, MissingRecordScreen, SquareButton, Tag } from '../Common';
import { SitHistory } from '../Sit/SitHistory';
import { TerrainPicture } from '../TerrainPicture';
import { StandCard } from './StandCard';
import { StandForecast } from './StandForecast';

export function StandDetailScreen({ route }: Pick<RootScreenProps<'StandDetail'>, 'route'>) {
    const { standId } = route.params;
    const navigation = useNavigation<RootNavigation>();
    const stand = useStand(standId);
    const property = useProperty(stand?.propertyId);
    if (!stand || !property) return <MissingRecordScreen noun="stand" />;

    const isArchived = stand.archivedAt !== null;
    const canEdit = hasPermission(property.role, 'manage') && !isArchived;
    const editStand = () =>
        navigation.navigate('StandEditor', { propertyId: property.id, standId });
    const logSit = () => navigation.navigate('SitEditor', { standId });
    const history = (
        <Deferred>
            <SitHistory property={property} standId={standId} />
        </Deferred>
    );

    return (
        <DetailLayout
            picture={<TerrainPicture property={property} focus={stand} />}
            actions={
                canEdit && (
                    <SquareButton icon="pencil-outline" label="Edit stand" onPress={editStand} />
                )
            }
            footer={
                !isArchived && (
                    <Button icon="notebook-edit-outline" title="Log a sit" onPress={logSit} />
                )
            }
        >
            {isArchived ? (
                <>
                    <StandCard property={property} stand={stand}>
                        <Tag tone="neutral" icon="archive-outline" label="Archived" />
                    </StandCard>
                    {history}
                </>
            ) : (
                <StandForecast property={property} stand={stand}>
                    {history}
                </StandForecast>
            )}
        </DetailLayout>
    );
}
