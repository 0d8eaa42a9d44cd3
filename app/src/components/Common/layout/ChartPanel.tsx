import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette, useStyles } from '../../../theme';
import { createStyles } from './style';

/** The dark gradient panel behind a chart. Draw on it with `onControl` and `activeTab`. */
export function ChartPanel({ style, children, ...props }: ViewProps) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    const gradientId = useId();
    return (
        <View style={[styles.chartPanel, style]} {...props}>
            <View aria-hidden style={StyleSheet.absoluteFill}>
                <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
                    <Defs>
                        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                            <Stop offset="0" stopColor={palette.chartTop} />
                            <Stop offset="1" stopColor={palette.chartBottom} />
                        </LinearGradient>
                    </Defs>
                    <Rect width="1" height="1" fill={`url(#${gradientId})`} />
                </Svg>
            </View>
            <View style={styles.chartContent}>{children}</View>
        </View>
    );
}
