import { hasPermission } from '@leeside/core/access';
import { usePreferences } from '../../hooks/usePreferences';
import { useProperty } from '../../hooks/useProperty';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { RootScreenProps } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { MissingRecordScreen, Screen, SquareButton } from '../Common';
import { describeProperty } from '../Properties/describe-property';
import { ConnectionBanner } from '../Sync';
import { CONNECTION_PROBLEMS } from '../Sync/connection-text';
import { PropertyTabs } from './PropertyTabs';
import { createStyles } from './style';

export function PropertyHomeScreen({ navigation, route }: RootScreenProps<'PropertyHome'>) {
    const { propertyId } = route.params;
    const styles = useStyles(createStyles);
    const property = useProperty(propertyId);
    const { units } = usePreferences();
    const { connection, refusedCount } = useSyncStatus();
    if (!property) return <MissingRecordScreen noun="property" />;

    // Having no signal is normal in the field, so it takes the subtitle and no room from the map.
    const problem = CONNECTION_PROBLEMS[connection];
    const needsBanner = refusedCount > 0 || problem?.needsUser === true;
    const subtitle = problem && !needsBanner ? problem.title : describeProperty(property, units);

    const editButton = (
        <SquareButton
            variant="card"
            icon="pencil-outline"
            label="Edit property"
            onPress={() => navigation.navigate('PropertySettings', { propertyId })}
        />
    );
    const exportButton = (
        <SquareButton
            variant="card"
            icon="export-variant"
            label="Export"
            onPress={() => navigation.navigate('MapExport', { propertyId })}
        />
    );

    return (
        <Screen
            showBack
            title={property.name}
            subtitle={subtitle}
            actions={hasPermission(property.role, 'manage') ? editButton : exportButton}
            scrollable={false}
        >
            {needsBanner && <ConnectionBanner style={styles.banner} />}
            <PropertyTabs property={property} />
        </Screen>
    );
}
