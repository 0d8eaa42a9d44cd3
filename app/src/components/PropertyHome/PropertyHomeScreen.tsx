import { usePreferences } from '../../hooks/usePreferences';
import { useProperty } from '../../hooks/useProperty';
import type { RootScreenProps } from '../../navigation/routes';
import { EmptyState, Screen, SquareButton } from '../Common';
import { describeProperty } from '../Properties/describe-property';
import { PropertyTabs } from './PropertyTabs';

export function PropertyHomeScreen({ navigation, route }: RootScreenProps<'PropertyHome'>) {
    const { propertyId } = route.params;
    const property = useProperty(propertyId);
    const { units } = usePreferences();

    if (!property) {
        return (
            <Screen>
                <EmptyState
                    icon="map-marker-off-outline"
                    title="This property is gone"
                    message="It was deleted, or it is no longer shared with you."
                    action={{ title: 'Back to Properties', onPress: () => navigation.popToTop() }}
                />
            </Screen>
        );
    }

    const editButton = (
        <SquareButton
            variant="card"
            icon="pencil-outline"
            label="Edit property"
            onPress={() => navigation.navigate('PropertyEditor', { propertyId })}
        />
    );

    return (
        <Screen
            showBack
            title={property.name}
            subtitle={describeProperty(property, units)}
            actions={property.role === 'owner' && editButton}
            scrollable={false}
        >
            <PropertyTabs property={property} />
        </Screen>
    );
}
