import { formatCssColor, SCORE_BAND_COLORS } from '@leeside/core/raster';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { Typography } from '../../Common';
import { createStyles } from '../style';
import { useScoreTheme } from '../useScoreImage';

export function ScoreLegend({ bandMinimums }: { bandMinimums: number[] }) {
    const styles = useStyles(createStyles);
    const theme = useScoreTheme();
    const colors = SCORE_BAND_COLORS[theme].map(formatCssColor);
    return (
        <View style={styles.legend}>
            <Typography variant="chip">{bandMinimums[0]}</Typography>
            <View style={[styles.legendRamp, theme === 'dark' && styles.darkLegendRamp]}>
                {colors.map((backgroundColor) => (
                    <View key={backgroundColor} style={[styles.fill, { backgroundColor }]} />
                ))}
            </View>
            <Typography variant="chip">{bandMinimums.at(-1)} best</Typography>
        </View>
    );
}
