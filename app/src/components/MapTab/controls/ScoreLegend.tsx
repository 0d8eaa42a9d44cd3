import { formatCssColor, SCORE_BAND_COLORS, SCORE_BAND_MINIMUMS } from '@leeside/core/raster';
import { View } from 'react-native';
import { usePalette, useStyles } from '../../../theme';
import { Typography } from '../../Common';
import { createStyles } from '../style';

export function ScoreLegend() {
    const styles = useStyles(createStyles);
    const colors = SCORE_BAND_COLORS[usePalette().scheme].map(formatCssColor);
    return (
        <View style={styles.legend}>
            <Typography variant="caption">{SCORE_BAND_MINIMUMS[0]}</Typography>
            <View style={styles.legendRamp}>
                {colors.map((backgroundColor) => (
                    <View key={backgroundColor} style={[styles.fill, { backgroundColor }]} />
                ))}
            </View>
            <Typography variant="caption">{SCORE_BAND_MINIMUMS.at(-1)}+ best</Typography>
        </View>
    );
}
