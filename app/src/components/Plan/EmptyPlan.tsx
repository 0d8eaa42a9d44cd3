import type { Property } from '@leeside/core/model';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '../../navigation/routes';
import { EmptyState } from '../Common';

/** Says how to get the first stand. */
export function EmptyPlan({ properties }: { properties: Property[] }) {
    const navigation = useNavigation<RootNavigation>();
    const ownedProperty = properties.find(({ role }) => role === 'owner');

    if (ownedProperty) {
        return (
            <EmptyState
                icon="ladder"
                title="Hang your first stand"
                message={`Add a stand on ${ownedProperty.name} with the winds that work there, and Leeside tells you when to sit it.`}
                action={{
                    icon: 'plus',
                    title: 'Add stand',
                    onPress: () =>
                        navigation.navigate('StandEditor', { propertyId: ownedProperty.id }),
                }}
            />
        );
    }

    return (
        <EmptyState
            icon="weather-sunset-up"
            title={properties.length > 0 ? 'No stands yet' : 'Know where to sit'}
            message={
                properties.length > 0
                    ? `Ask the owner of ${properties[0].name} to add stands, or draw a property of your own.`
                    : 'Draw or join a property and add a stand. Leeside then picks the stand and the hour for every morning and evening.'
            }
            action={{
                icon: 'map',
                title: 'Go to Properties',
                onPress: () => navigation.navigate('Main', { screen: 'Properties' }),
            }}
        />
    );
}
