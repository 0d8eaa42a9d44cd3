import { Chip as ElementsChip } from '@rneui/themed';
import { RADIUS, usePalette, useStyles } from '../../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Typography } from '../content/Typography';
import { createStyles } from './style';

interface ChipProps {
    label: string;
    selected: boolean;
    onPress: () => void;
    icon?: IconName;
    /** `radio` for one choice of several, `checkbox` for an independent choice. */
    role?: 'radio' | 'checkbox';
}

export function Chip({ label, selected, onPress, icon, role = 'checkbox' }: ChipProps) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    const color = selected ? 'onControl' : 'text';
    // The check mark keeps the selection from depending on color alone.
    const iconName = selected ? 'check' : icon;
    return (
        <ElementsChip
            accessibilityRole={role}
            aria-label={label}
            aria-checked={selected}
            onPress={() => onPress()}
            radius={RADIUS.chip}
            containerStyle={styles.chipContainer}
            buttonStyle={[styles.chip, selected && styles.selectedButton]}
            titleStyle={{ color: palette[color] }}
        >
            {iconName && <Icon name={iconName} size={18} color={color} />}
            <Typography variant="chip" color={color} style={styles.shrink}>
                {label}
            </Typography>
        </ElementsChip>
    );
}
