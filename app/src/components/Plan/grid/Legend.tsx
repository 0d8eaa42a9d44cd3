import { View } from 'react-native';
import { usePalette, useStyles } from '../../../theme';
import { Icon, Typography } from '../../Common';
import { SIT_APPEARANCES } from '../sit-appearance';
import { createStyles, MAX_GRID_FONT_SCALE } from './style';

/** Hidden from screen readers, because each cell's label has the same word. */
export function Legend() {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    return (
        <View aria-hidden style={styles.legend}>
            {Object.values(SIT_APPEARANCES).map(({ label, icon, fill, color }) => (
                <View key={label} style={styles.legendItem}>
                    <View style={[styles.legendSwatch, { backgroundColor: palette[fill] }]}>
                        <Icon name={icon} color={color} size={16} />
                    </View>
                    <Typography variant="caption" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
                        {label}
                    </Typography>
                </View>
            ))}
        </View>
    );
}
