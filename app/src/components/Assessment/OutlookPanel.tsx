import { findBestWeek, type OutlookWeek } from '@leeside/core/outlook';
import { containsDate, formatDateRange } from '@leeside/core/rut';
import type { LocalDate } from '@leeside/core/time';
import { formatCount } from '@leeside/core/units';
import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { ChartPanel, SquareButton, Typography } from '../Common';
import { useHorizontalScrub } from '../StandDetail/useHorizontalScrub';
import { OutlookChart } from './OutlookChart';
import { createStyles } from './style';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const LEGEND_ENTRIES = [
    { label: 'Fair weather', swatch: 'typicalSwatch' },
    { label: 'Peak rut', swatch: 'peakSwatch' },
    { label: 'Forecast', swatch: 'forecastSwatch' },
] as const;

interface OutlookPanelProps {
    /** At least one. */
    weeks: readonly OutlookWeek[];
    today: LocalDate;
}

function describeWeek({ end, forecast, peakDayCount }: OutlookWeek, today: LocalDate): string {
    if (forecast) return `Forecast ${forecast.score} over ${formatCount(forecast.dayCount, 'day')}`;
    if (peakDayCount > 0) return `${formatCount(peakDayCount, 'day')} of peak rut`;
    return end < today ? 'Already past' : 'Beyond the forecast';
}

/** The outlook chart as a slider. A bar is narrower than a gloved thumb, so buttons also step it. */
export function OutlookPanel({ weeks, today }: OutlookPanelProps) {
    const styles = useStyles(createStyles);
    const [width, setWidth] = useState(0);
    const [selectedDate, setSelectedDate] = useState(today);
    const bestWeek = findBestWeek(weeks, today);
    const week = weeks.find((item) => containsDate(item, selectedDate)) ?? bestWeek ?? weeks[0];
    const weekIndex = weeks.indexOf(week);
    const lastIndex = weeks.length - 1;
    const summary = `${formatDateRange(week)}: ${week.score}`;
    const description = describeWeek(week, today);

    function selectIndex(index: number) {
        setSelectedDate(weeks[Math.min(lastIndex, Math.max(0, index))].start);
    }

    const scrubProps = useHorizontalScrub((x) => {
        if (width > 0) selectIndex(Math.floor((x / width) * weeks.length));
    });

    return (
        <ChartPanel>
            {bestWeek && (
                <View accessible style={styles.row}>
                    <View style={styles.fill}>
                        <Typography variant="caption" color="onControl">
                            {weeks[0].end < today ? 'Best week left' : 'Best week'}
                        </Typography>
                        <Typography variant="number" color="onControl">
                            {formatDateRange(bestWeek)}
                        </Typography>
                    </View>
                    <View style={styles.bestScore}>
                        <Typography variant="number" color="chartBottom">
                            {bestWeek.score}
                        </Typography>
                    </View>
                </View>
            )}
            <View
                {...scrubProps}
                accessible
                // Unlike role="slider", this enables the swipe gestures of VoiceOver.
                accessibilityRole="adjustable"
                aria-label="Week"
                aria-valuemin={0}
                aria-valuemax={lastIndex}
                aria-valuenow={weekIndex}
                aria-valuetext={`${summary}. ${description}`}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={({ nativeEvent: { actionName } }) =>
                    selectIndex(weekIndex + (actionName === 'increment' ? 1 : -1))
                }
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                style={styles.outlookChart}
            >
                {width > 0 && (
                    <OutlookChart weeks={weeks} selectedWeek={week} today={today} width={width} />
                )}
            </View>
            <View aria-hidden style={styles.legend}>
                {LEGEND_ENTRIES.map(({ label, swatch }) => (
                    <View key={label} style={styles.legendEntry}>
                        <View style={[styles.swatch, styles[swatch]]} />
                        <Typography variant="caption" color="onControl">
                            {label}
                        </Typography>
                    </View>
                ))}
            </View>
            <View style={styles.row}>
                <SquareButton
                    variant="card"
                    icon="chevron-left"
                    label="Previous week"
                    disabled={weekIndex === 0}
                    onPress={() => selectIndex(weekIndex - 1)}
                />
                <View accessible aria-live="polite" style={styles.fill}>
                    <Typography variant="cardTitle" color="onControl" align="center">
                        {summary}
                    </Typography>
                    <Typography variant="caption" color="onControl" align="center">
                        {description}
                    </Typography>
                </View>
                <SquareButton
                    variant="card"
                    icon="chevron-right"
                    label="Next week"
                    disabled={weekIndex === lastIndex}
                    onPress={() => selectIndex(weekIndex + 1)}
                />
            </View>
        </ChartPanel>
    );
}
