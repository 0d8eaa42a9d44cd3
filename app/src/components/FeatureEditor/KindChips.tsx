import { FEATURE_KINDS, type FeatureKind } from '@leeside/core/model';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Icon, Touchable, Typography } from '../Common';
import { FEATURE_KIND_LABELS, FeatureBadge } from '../Features';
import { createStyles } from './style';

interface KindChipsProps {
    value: FeatureKind;
    onChange: (kind: FeatureKind) => void;
}

/** Chips with the badge above the label, so that all five take one row and leave the map room. */
export function KindChips({ value, onChange }: KindChipsProps) {
    const styles = useStyles(createStyles);
    return (
        <View role="radiogroup" aria-label="Kind" style={styles.kindChips}>
            {FEATURE_KINDS.map((kind) => {
                const isSelected = kind === value;
                return (
                    <Touchable
                        key={kind}
                        role="radio"
                        aria-label={FEATURE_KIND_LABELS[kind]}
                        aria-checked={isSelected}
                        onPress={() => onChange(kind)}
                        style={[styles.kindChip, isSelected && styles.selectedKindChip]}
                    >
                        <FeatureBadge kind={kind} />
                        <Typography variant="caption" color={isSelected ? 'onControl' : 'text'}>
                            {FEATURE_KIND_LABELS[kind]}
                        </Typography>
                        {isSelected && (
                            <Icon name="check" size={14} color="onControl" style={styles.check} />
                        )}
                    </Touchable>
                );
            })}
        </View>
    );
}
