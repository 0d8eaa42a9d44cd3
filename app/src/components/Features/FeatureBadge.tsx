import type { FeatureKind } from '@leeside/core/model';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { FEATURE_COLORS } from '../../theme/map-colors';
import { Icon } from '../Common';
import { FEATURE_KIND_ICONS } from './feature-kinds';
import { createStyles } from './style';

const ICON_SCALE = 0.66;

/** The icon of a kind on its map color. It is decorative: the text beside it names the kind. */
export function FeatureBadge({ kind, size = 24 }: { kind: FeatureKind; size?: number }) {
    const styles = useStyles(createStyles);
    const backgroundColor = FEATURE_COLORS[kind];
    return (
        <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
            <Icon
                name={FEATURE_KIND_ICONS[kind]}
                size={Math.round(size * ICON_SCALE)}
                style={styles.badgeIcon}
            />
        </View>
    );
}
