import type { Role } from '@leeside/core/model';
import { formatCount } from '@leeside/core/units';
import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { useStands } from '../../hooks/useStands';
import type { RootNavigation } from '../../navigation/routes';
import type { LocalRecord } from '../../services/sync/overlay';
import { SIZE, useStyles } from '../../theme';
import { FeatureCard, Tag } from '../Common';
import { SyncMarker } from '../Sync';
import { TerrainPicture } from '../TerrainPicture/TerrainPicture';
import { BestSitRow } from './BestSitRow';
import { describeProperty } from './describe-property';
import { createStyles } from './style';

const ROLE_LABELS: Record<Role, string> = { owner: 'Owner', member: 'Member' };

/** Keeps the best sit in view without scrolling. */
const SHORT_WINDOW_PICTURE_FRACTION = 0.22;

export function PropertyCard({ property }: { property: LocalRecord<'properties'> }) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const { units } = usePreferences();
    const stands = useStands(property.id);
    const isWindowTall = useWindowDimensions().height >= SIZE.minTallWindowHeight;
    return (
        <FeatureCard
            picture={<TerrainPicture property={property} />}
            pictureFraction={isWindowTall ? undefined : SHORT_WINDOW_PICTURE_FRACTION}
            caption={describeProperty(property, units)}
            title={property.name}
            footer={<BestSitRow property={property} />}
            onPress={() => navigation.navigate('PropertyHome', { propertyId: property.id })}
        >
            <View style={styles.tags}>
                <Tag label={ROLE_LABELS[property.role]} />
                <Tag tone="neutral" label={formatCount(stands.length, 'stand')} />
                <SyncMarker record={property} />
            </View>
        </FeatureCard>
    );
}
