import type { Property } from '@leeside/core/model';
import { formatDistance } from '@leeside/core/units';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useMemberships } from '../../../hooks/useMemberships';
import { usePreferences } from '../../../hooks/usePreferences';
import type { RootNavigation } from '../../../navigation/routes';
import type { LocalRecord } from '../../../services/sync/overlay';
import { useStyles } from '../../../theme';
import { Button, SquareButton, Typography } from '../../Common';
import { describeFeature, FeatureBadge, FeatureTags, useCanEditFeature } from '../../Features';
import { createStyles } from '../style';
import type { MapSelection } from '../useMapSelection';

interface FeatureDetailsProps {
    property: Property;
    feature: LocalRecord<'features'>;
}

function FeatureDetails({ property, feature }: FeatureDetailsProps) {
    const navigation = useNavigation<RootNavigation>();
    const canEdit = useCanEditFeature(property, feature);
    const author = useMemberships(property.id).find(({ userId }) => userId === feature.userId);
    const editorNames =
        author?.role === 'member' ? `${author.displayName} or the owner` : 'the owner';
    const openEditor = () =>
        navigation.navigate('FeatureEditor', { propertyId: property.id, featureId: feature.id });
    return (
        <>
            <FeatureTags feature={feature} boundary={property.boundary} />
            {canEdit ? (
                <Button
                    title={feature.kind === 'trail' ? 'Edit trail' : 'Edit zone'}
                    icon="pencil-outline"
                    onPress={openEditor}
                />
            ) : (
                <Typography variant="caption">Only {editorNames} can change this.</Typography>
            )}
        </>
    );
}

interface SelectionPanelProps {
    property: Property;
    selection: MapSelection;
    onClose: () => void;
}

/** Describes the selected shape in the bottom card, which leaves the shape itself in view. */
export function SelectionPanel({ property, selection, onClose }: SelectionPanelProps) {
    const styles = useStyles(createStyles);
    const { units } = usePreferences();
    const { name, feature, corridor } = selection;
    return (
        <>
            <View style={styles.selectionHeader}>
                {feature && <FeatureBadge kind={feature.kind} size={40} />}
                <View aria-live="polite" style={styles.fill}>
                    <Typography role="heading" variant="cardTitle" numberOfLines={2}>
                        {name}
                    </Typography>
                    <Typography variant="chip" color="caption">
                        {feature
                            ? describeFeature(feature, units)
                            : `${corridor.name} · Likely travel · ${formatDistance(corridor.lengthM, units)}`}
                    </Typography>
                </View>
                <SquareButton variant="link" icon="close" label="Close" onPress={onClose} />
            </View>
            {feature ? (
                <FeatureDetails property={property} feature={feature} />
            ) : (
                <Typography>{corridor.description}</Typography>
            )}
        </>
    );
}
