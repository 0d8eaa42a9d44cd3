import { useNavigation } from '@react-navigation/native';
import type { MapFocus, RootNavigation } from '../../navigation/routes';

/** Returns a function that opens a property's Map tab, framed on a corridor, trail or zone. */
export function useShowOnMap() {
    const navigation = useNavigation<RootNavigation>();
    return (propertyId: string, focus: MapFocus) =>
        navigation.navigate(
            'PropertyHome',
            { propertyId, screen: 'Map', params: { focus } },
            { pop: true }
        );
}
