import type { AssessedSit } from '@leeside/core/plan';
import { View } from 'react-native';
import { usePalette, useStyles } from '../../../theme';
import { Typography } from '../../Common';
import { getSitAppearance } from '../sit-appearance';
import { createStyles } from '../style';

export function ScoreBadge({ sit }: { sit: AssessedSit }) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    const { label, fill, color } = getSitAppearance(sit);
    return (
        <View style={[styles.scoreBadge, { backgroundColor: palette[fill] }]}>
            <Typography variant="number" color={color}>
                {sit.score}
            </Typography>
            <Typography variant="caption" color={color} maxFontSizeMultiplier={1.2}>
                {label}
            </Typography>
        </View>
    );
}
