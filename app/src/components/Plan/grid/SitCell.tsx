import { type AssessedSit, formatSitName } from '@leeside/core/plan';
import { View } from 'react-native';
import { usePalette, useStyles } from '../../../theme';
import { Icon, Touchable, Typography } from '../../Common';
import { getSitAppearance } from '../sit-appearance';
import { createStyles, MAX_GRID_FONT_SCALE } from './style';

interface SitCellProps {
    /** Null while it is being scored, and on a day with no legal light. */
    sit: AssessedSit | null;
    /** The start of the accessibility label. */
    rowTitle: string;
    nowMs: number;
    onPress: (sit: AssessedSit) => void;
}

export function SitCell({ sit, rowTitle, nowMs, onPress }: SitCellProps) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    if (!sit || sit.interval.endMs <= nowMs) {
        return (
            <View style={styles.cell}>
                <View style={[styles.cellFace, styles.emptyCellFace]} />
            </View>
        );
    }

    const { label, icon, fill, color } = getSitAppearance(sit);
    return (
        <Touchable
            aria-label={`${rowTitle}, ${formatSitName(sit, nowMs)}: ${sit.score}, ${label}`}
            onPress={() => onPress(sit)}
            style={styles.cell}
        >
            <View style={[styles.cellFace, { backgroundColor: palette[fill] }]}>
                <Typography
                    variant="label"
                    color={color}
                    maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                >
                    {sit.score}
                </Typography>
                <Icon name={icon} color={color} size={14} />
            </View>
        </Touchable>
    );
}
