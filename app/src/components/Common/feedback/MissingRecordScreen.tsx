import { useNavigation } from '@react-navigation/native';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

/** Replaces a screen whose record was deleted, or is no longer shared, while it was open. */
export function MissingRecordScreen({ noun }: { noun: string }) {
    const navigation = useNavigation();
    return (
        <Screen>
            <EmptyState
                icon="map-marker-off-outline"
                title={`This ${noun} is gone`}
                message="It was removed, or it is no longer shared with you."
                action={{ title: 'Go back', onPress: () => navigation.goBack() }}
            />
        </Screen>
    );
}
