import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '../../navigation/routes';
import { MenuRow } from '../Common';

export function OfflineMapsRow() {
    const navigation = useNavigation<RootNavigation>();
    return (
        <MenuRow
            icon="download"
            title="Offline maps"
            subtitle="What is ready for no signal"
            onPress={() => navigation.navigate('OfflineMaps')}
        />
    );
}
