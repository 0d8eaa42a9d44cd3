import { formatNumber } from '@leeside/core/units';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { Touchable, Typography } from '../../Common';
import { createStyles } from '../style';
import { type Group, GROUP_LABELS, GROUPS } from './groups';

const MAX_FONT_SCALE = 1.4;

interface GroupTabsProps {
    counts: Record<Group, number>;
    value: Group;
    onChange: (group: Group) => void;
}

export function GroupTabs({ counts, value, onChange }: GroupTabsProps) {
    const styles = useStyles(createStyles);
    return (
        <View role="tablist" style={styles.tabs}>
            {GROUPS.map((group) => {
                const isSelected = group === value;
                const textProps = {
                    color: isSelected ? 'text' : 'caption',
                    maxFontSizeMultiplier: MAX_FONT_SCALE,
                } as const;
                return (
                    <Touchable
                        key={group}
                        role="tab"
                        aria-label={`${GROUP_LABELS[group]}, ${counts[group]}`}
                        aria-selected={isSelected}
                        onPress={() => onChange(group)}
                        style={[styles.tab, isSelected && styles.selectedTab]}
                    >
                        <Typography variant="cardTitle" {...textProps}>
                            {formatNumber(counts[group])}
                        </Typography>
                        <Typography variant="caption" {...textProps}>
                            {GROUP_LABELS[group]}
                        </Typography>
                    </Touchable>
                );
            })}
        </View>
    );
}
