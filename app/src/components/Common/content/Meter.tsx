import { View } from 'react-native';
import { usePalette, useStyles, type ColorName } from '../../../theme';
import { createStyles } from './style';

interface MeterProps {
    /** Clamped to the range 0 to 100. */
    value: number;
    /** Read by screen readers; not displayed. */
    label: string;
    color?: ColorName;
}

export function Meter({ value, label, color = 'selection' }: MeterProps) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    const percent = Math.round(Math.min(100, Math.max(0, value)));
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.meterTrack}
        >
            <View
                style={[
                    styles.meterFill,
                    { width: `${percent}%`, backgroundColor: palette[color] },
                ]}
            />
        </View>
    );
}
