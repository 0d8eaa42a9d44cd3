import { formatNumber } from '@leeside/core/units';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { Touchable, Typography } from '../../Common';
import { createStyles } from '../style';
import { type Group, GROUP_LABELS, GROUPS } from './groups';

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
                const color = isSelected ? 'text' : 'caption';
                return (
                    <Touchable
                        key={group}
                        role="tab"
                        aria-label={`${GROUP_LABELS[group]}, ${counts[group]}`}
                        aria-selected={isSelected}
                        onPress={() => onChange(group)}
                        style={[styles.tab, isSelected && styles.selectedTab]}
                    >
                        <Typography variant="cardTitle" color={color}>
                            {formatNumber(counts[group])}
                        </Typography>
                        <Typography variant="caption" color={color}>
                            {GROUP_LABELS[group]}
                        </Typography>
                    </Touchable>
                );
            })}
        </View>
    );
}
