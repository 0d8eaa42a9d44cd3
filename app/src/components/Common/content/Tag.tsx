import { View } from 'react-native';
import { usePalette, useStyles } from '../../../theme';
import { Icon, type IconName } from './Icon';
import { createStyles } from './style';
import { Typography } from './Typography';

const TONE_COLORS = {
    selection: { fill: 'selectionFill', text: 'onControl' },
    neutral: { fill: 'divider', text: 'heading' },
    warning: { fill: 'warningFill', text: 'warning' },
    danger: { fill: 'dangerFill', text: 'danger' },
} as const;

interface TagProps {
    label: string;
    tone?: keyof typeof TONE_COLORS;
    icon?: IconName;
}

/** A short status label. Unlike a chip, it cannot be tapped. */
export function Tag({ label, tone = 'selection', icon }: TagProps) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    const colors = TONE_COLORS[tone];
    return (
        <View style={[styles.tag, { backgroundColor: palette[colors.fill] }]}>
            {icon && <Icon name={icon} size={16} color={colors.text} />}
            <Typography variant="caption" color={colors.text} style={styles.tagLabel}>
                {label}
            </Typography>
        </View>
    );
}
