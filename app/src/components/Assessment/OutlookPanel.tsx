import { findBestWeek, type OutlookWeek } from '@leeside/core/outlook';
import { containsDate, formatDateRange } from '@leeside/core/rut';
import type { LocalDate } from '@leeside/core/time';
import { formatCount } from '@leeside/core/units';
import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { ChartSlider } from '../ChartSlider';
import { ChartLegend, ChartPanel, ScoreSquare, Typography } from '../Common';
import { OutlookChart } from './OutlookChart';
import { createStyles, OUTLOOK_CHART_HEIGHT } from './style';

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

function OutlookLegend() {
    const styles = useStyles(createStyles);
    const entries = LEGEND_ENTRIES.map(({ label, swatch }) => ({
        label,
        swatch: <View style={[styles.swatch, styles[swatch]]} />,
    }));
    return <ChartLegend entries={entries} />;
}

export function OutlookPanel({ weeks, today }: OutlookPanelProps) {
    const styles = useStyles(createStyles);
    const [selectedDate, setSelectedDate] = useState(today);
    const bestWeek = findBestWeek(weeks, today);
    const week = weeks.find((item) => containsDate(item, selectedDate)) ?? bestWeek ?? weeks[0];
    const summary = `${formatDateRange(week)}: ${week.score}`;
    const description = describeWeek(week, today);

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
                    <ScoreSquare value={bestWeek.score} fill="activeTab" color="chartBottom" />
                </View>
            )}
            <ChartSlider
                label="Week"
                barCount={weeks.length}
                selectedIndex={weeks.indexOf(week)}
                summary={summary}
                caption={description}
                valueText={`${summary}. ${description}`}
                chartHeight={OUTLOOK_CHART_HEIGHT}
                renderChart={(width) => (
                    <OutlookChart weeks={weeks} selectedWeek={week} today={today} width={width} />
                )}
                legend={<OutlookLegend />}
                onSelect={(index) => setSelectedDate(weeks[index].start)}
            />
        </ChartPanel>
    );
}
