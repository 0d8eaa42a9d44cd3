import { FEATURE_KINDS, type FeatureKind } from '@leeside/core/model';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Card, Icon, Touchable, Typography } from '../Common';
import {
    FEATURE_KIND_DEFINITIONS,
    FEATURE_KIND_EFFECTS,
    FEATURE_KIND_LABELS,
} from './feature-kinds';
import { FeatureBadge } from './FeatureBadge';
import { createStyles } from './style';

/** The list's empty state: what each kind is for, and a way to draw it. */
export function KindMenu({ onSelect }: { onSelect: (kind: FeatureKind) => void }) {
    const styles = useStyles(createStyles);
    return (
        <Card title="Draw what you know">
            <Typography color="caption">
                Until you do, scouting guesses food and bedding from the cover.
            </Typography>
            <View>
                {FEATURE_KINDS.map((kind) => (
                    <Touchable key={kind} onPress={() => onSelect(kind)} style={styles.kindRow}>
                        <FeatureBadge kind={kind} size={40} />
                        <View style={styles.kindText}>
                            <Typography variant="label">{FEATURE_KIND_LABELS[kind]}</Typography>
                            <Typography variant="caption">
                                {FEATURE_KIND_DEFINITIONS[kind]} {FEATURE_KIND_EFFECTS[kind]}
                            </Typography>
                        </View>
                        <Icon name="chevron-right" color="caption" />
                    </Touchable>
                ))}
            </View>
        </Card>
    );
}
