import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { usePalette, useStyles } from '../../theme';
import { Typography } from '../Common';
import { getBarAppearance } from './bar-appearance';
import { createStyles } from './style';

const ENTRIES = [
    { windMatch: 'good', label: 'Good wind' },
    { windMatch: 'marginal', label: 'Marginal' },
    { windMatch: 'wrong', label: 'Wrong or unknown' },
] as const;

export function HourStripLegend() {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    return (
        <View aria-hidden style={styles.legend}>
            {ENTRIES.map(({ windMatch, label }) => (
                <View key={windMatch} style={styles.legendEntry}>
                    <Svg width={10} height={14}>
                        <Rect
                            x={0.5}
                            y={0.5}
                            width={9}
                            height={13}
                            rx={2}
                            {...getBarAppearance(windMatch, palette)}
                        />
                    </Svg>
                    <Typography variant="caption" color="onControl">
                        {label}
                    </Typography>
                </View>
            ))}
        </View>
    );
}
