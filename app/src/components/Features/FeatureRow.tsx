import type { Property } from '@leeside/core/model';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import type { RootNavigation } from '../../navigation/routes';
import type { LocalRecord } from '../../services/sync/overlay';
import { useStyles } from '../../theme';
import { SquareButton, Touchable, Typography } from '../Common';
import { useShowOnMap } from '../MapTab/useShowOnMap';
import { describeFeature } from './describe-feature';
import { FeatureTags } from './FeatureTags';
import { FeatureThumbnail } from './FeatureThumbnail';
import { createStyles } from './style';
import { useCanEditFeature } from './useCanEditFeature';

interface FeatureRowProps {
    property: Property;
    feature: LocalRecord<'features'>;
}

export function FeatureRow({ property, feature }: FeatureRowProps) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const showOnMap = useShowOnMap();
    const { units } = usePreferences();
    const canEdit = useCanEditFeature(property, feature);
    const { id: featureId, propertyId } = feature;

    return (
        <View style={styles.row}>
            <Touchable
                accessibilityHint="Shows it on the map"
                onPress={() => showOnMap(propertyId, { featureId })}
                style={styles.rowTarget}
            >
                <FeatureThumbnail kind={feature.kind} geometry={feature.geometry} />
                <View style={styles.rowText}>
                    <Typography variant="cardTitle" numberOfLines={2}>
                        {feature.name}
                    </Typography>
                    <Typography color="caption">{describeFeature(feature, units)}</Typography>
                    <FeatureTags feature={feature} boundary={property.boundary} />
                </View>
            </Touchable>
            {canEdit && (
                <SquareButton
                    variant="link"
                    icon="pencil-outline"
                    label={`Edit ${feature.name}`}
                    onPress={() => navigation.navigate('FeatureEditor', { propertyId, featureId })}
                />
            )}
        </View>
    );
}
