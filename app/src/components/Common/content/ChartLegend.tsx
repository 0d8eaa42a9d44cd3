import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { createStyles } from './style';
import { Typography } from './Typography';

interface ChartLegendProps {
    entries: readonly { label: string; swatch: ReactNode }[];
}

/** The key of a chart on a ChartPanel. Screen readers skip it, as they do the chart's marks. */
export function ChartLegend({ entries }: ChartLegendProps) {
    const styles = useStyles(createStyles);
    return (
        <View aria-hidden style={styles.legend}>
            {entries.map(({ label, swatch }) => (
                <View key={label} style={styles.legendEntry}>
                    {swatch}
                    <Typography variant="caption" color="onControl">
                        {label}
                    </Typography>
                </View>
            ))}
        </View>
    );
}
