import { formatDate, getLocalDate, type LocalDate } from '@leeside/core/time';
import Slider from '@react-native-community/slider';
import { useMemo } from 'react';
import { Text, View } from 'react-native';
import { usePalette, useStyles } from '../../../theme';
import { SquareButton, Typography } from '../../Common';
import { createStyles, SLIDER_THUMB_SIZE } from '../style';
import type { MapHour } from '../useMapHour';

/** A day with fewer hours than this has no room for its label. */
const MIN_LABELED_HOURS = 20;

function countHoursByDate(hourStarts: number[], timeZone: string): [LocalDate, number][] {
    const hourCounts = new Map<LocalDate, number>();
    for (const hourStartMs of hourStarts) {
        const date = getLocalDate(hourStartMs, timeZone);
        hourCounts.set(date, (hourCounts.get(date) ?? 0) + 1);
    }
    return [...hourCounts];
}

export function HourSlider({ hour, timeZone }: { hour: MapHour; timeZone: string }) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    const { hourStarts, selectedIndex, label, selectHour } = hour;
    const lastIndex = hourStarts.length - 1;
    const days = useMemo(() => countHoursByDate(hourStarts, timeZone), [hourStarts, timeZone]);

    return (
        <View style={styles.row}>
            <SquareButton
                icon="chevron-left"
                label="Previous hour"
                disabled={selectedIndex === 0}
                onPress={() => selectHour(selectedIndex - 1)}
            />
            <View style={styles.fill}>
                <Typography
                    variant="cardTitle"
                    align="center"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    aria-live="polite"
                >
                    {label}
                </Typography>
                <Slider
                    aria-label="Forecast hour"
                    aria-valuemin={0}
                    aria-valuemax={lastIndex}
                    aria-valuenow={selectedIndex}
                    aria-valuetext={label}
                    // The native slider is a host component, which does not read `aria-*` props.
                    accessibilityLabel="Forecast hour"
                    accessibilityValue={{ text: label }}
                    tapToSeek
                    step={1}
                    maximumValue={lastIndex}
                    value={selectedIndex}
                    onValueChange={(value) => selectHour(Math.round(value))}
                    minimumTrackTintColor={palette.selection}
                    maximumTrackTintColor={palette.border}
                    thumbTintColor={palette.selection}
                    thumbSize={SLIDER_THUMB_SIZE}
                    style={styles.slider}
                />
                <View aria-hidden style={styles.sliderDays}>
                    {days.map(([date, hourCount], index) => (
                        <View
                            key={date}
                            style={[index > 0 && styles.sliderDay, { flex: hourCount }]}
                        >
                            <Text allowFontScaling={false} style={styles.sliderDayLabel}>
                                {hourCount >= MIN_LABELED_HOURS &&
                                    formatDate(date, 'weekday').slice(0, 2)}
                            </Text>
                        </View>
                    ))}
                </View>
            </View>
            <SquareButton
                icon="chevron-right"
                label="Next hour"
                disabled={selectedIndex === lastIndex}
                onPress={() => selectHour(selectedIndex + 1)}
            />
        </View>
    );
}
