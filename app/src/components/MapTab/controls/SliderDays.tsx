import { formatDate, getLocalDate, type LocalDate } from '@leeside/core/time';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { useStyles } from '../../../theme';
import { createStyles } from '../style';

/** A day with fewer hours than this has no room for its label. */
const MIN_LABELED_HOURS = 20;

interface SliderDaysProps {
    hourStarts: number[];
    timeZone: string;
}

function countHoursByDate(hourStarts: number[], timeZone: string): [LocalDate, number][] {
    const hourCounts = new Map<LocalDate, number>();
    for (const hourStartMs of hourStarts) {
        const date = getLocalDate(hourStartMs, timeZone);
        hourCounts.set(date, (hourCounts.get(date) ?? 0) + 1);
    }
    return [...hourCounts];
}

/** The weekdays below the hour slider, each as wide as its hours. */
export const SliderDays = memo(function SliderDays({ hourStarts, timeZone }: SliderDaysProps) {
    const styles = useStyles(createStyles);
    return (
        <View aria-hidden style={styles.sliderDays}>
            {countHoursByDate(hourStarts, timeZone).map(([date, hourCount], index) => (
                <View key={date} style={[index > 0 && styles.sliderDay, { flex: hourCount }]}>
                    <Text allowFontScaling={false} style={styles.sliderDayLabel}>
                        {hourCount >= MIN_LABELED_HOURS && formatDate(date, 'weekday').slice(0, 2)}
                    </Text>
                </View>
            ))}
        </View>
    );
});
