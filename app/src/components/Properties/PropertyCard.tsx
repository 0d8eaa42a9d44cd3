import type { Property, Role } from '@leeside/core/model';
import { formatCount } from '@leeside/core/units';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { useStands } from '../../hooks/useStands';
import type { RootNavigation } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { FeatureCard, Tag } from '../Common';
import { TerrainPicture } from '../TerrainPicture/TerrainPicture';
import { describeProperty } from './describe-property';
import { createStyles } from './style';

const ROLE_LABELS: Record<Role, string> = { owner: 'Owner', member: 'Member' };

export function PropertyCard({ property }: { property: Property }) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const { units } = usePreferences();
    const stands = useStands(property.id);
    return (
        <FeatureCard
            picture={<TerrainPicture property={property} />}
            caption={describeProperty(property, units)}
            title={property.name}
            onPress={() => navigation.navigate('PropertyHome', { propertyId: property.id })}
        >
            <View style={styles.tags}>
                <Tag label={ROLE_LABELS[property.role]} />
                <Tag tone="neutral" label={formatCount(stands.length, 'stand')} />
            </View>
        </FeatureCard>
    );
}
