import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '../../navigation/routes';
import { MenuCard, MenuRow } from '../Common';

export function MapFileCard({ propertyId }: { propertyId: string }) {
    const navigation = useNavigation<RootNavigation>();
    return (
        <MenuCard>
            <MenuRow
                icon="file-import-outline"
                title="Import a map"
                subtitle="Add stands, trails and zones from a file"
                onPress={() => navigation.navigate('MapImport', { propertyId })}
            />
            <MenuRow
                icon="export-variant"
                title="Export"
                subtitle="The map as GPX, KML or GeoJSON, and sits as CSV"
                onPress={() => navigation.navigate('MapExport', { propertyId })}
            />
        </MenuCard>
    );
}
