import { formatCssColor, SCORE_BAND_COLORS } from '@leeside/core/raster';
import { View } from 'react-native';
import { usePalette, useStyles } from '../../../theme';
import { Typography } from '../../Common';
import { createStyles } from '../style';

export function ScoreLegend({ bandMinimums }: { bandMinimums: number[] }) {
    const styles = useStyles(createStyles);
    const colors = SCORE_BAND_COLORS[usePalette().scheme].map(formatCssColor);
    return (
        <View style={styles.legend}>
            <Typography variant="caption">{bandMinimums[0]}</Typography>
            <View style={styles.legendRamp}>
                {colors.map((backgroundColor) => (
                    <View key={backgroundColor} style={[styles.fill, { backgroundColor }]} />
                ))}
            </View>
            <Typography variant="caption">{bandMinimums.at(-1)} best</Typography>
        </View>
    );
}
