import type { Property, Stand } from '@leeside/core/model';
import { UNSCORED_CELL_NOTICE } from '@leeside/core/score';
import { formatClockTime, formatDate, formatTimeRange } from '@leeside/core/time';
import { View } from 'react-native';
import { ChartPanel, Notice, Typography } from '../Common';
import { ScoreNotices } from '../Stands/ScoreNotices';
import { BestHourSummary } from './BestHourSummary';
import { DayPicker } from './DayPicker';
import { HourBreakdown } from './HourBreakdown';
import { HourPicker } from './HourPicker';
import { StandCard } from './StandCard';
import { useStandForecast } from './useStandForecast';

/** The cards of an active stand: its best hour, its hourly scores and the reasons for one. */
export function StandForecast({ property, stand }: { property: Property; stand: Stand }) {
    const { timeZone } = property;
    const forecast = useStandForecast(property, stand);
    const { scorer, today, days, day, hour } = forecast;
    const { legalLight, sunriseMs, sunsetMs } = forecast.daylight;

    return (
        <>
            <StandCard property={property} stand={stand}>
                <BestHourSummary
                    bestHour={forecast.bestHour}
                    days={days}
                    today={today}
                    timeZone={timeZone}
                />
            </StandCard>
            <ScoreNotices property={property} />
            {scorer.inputs.analysis && !hour.isTerrainScored && (
                <Notice tone="info" icon="terrain" message={UNSCORED_CELL_NOTICE} />
            )}
            <ChartPanel>
                <DayPicker
                    days={days}
                    today={today}
                    selectedDate={day.date}
                    onSelect={forecast.selectDate}
                />
                <View>
                    <Typography variant="label" color="onControl">
                        {legalLight
                            ? `Legal light ${formatTimeRange(legalLight, timeZone)}`
                            : 'No legal light'}
                    </Typography>
                    <Typography variant="caption" color="onControl">
                        {formatDate(day.date)}
                        {sunriseMs !== null && ` · Sunrise ${formatClockTime(sunriseMs, timeZone)}`}
                        {sunsetMs !== null && ` · Sunset ${formatClockTime(sunsetMs, timeZone)}`}
                    </Typography>
                </View>
                <HourPicker
                    hours={forecast.hours}
                    selectedHour={hour}
                    legalLight={legalLight}
                    nowMs={forecast.nowMs}
                    timeZone={timeZone}
                    onSelect={forecast.selectHour}
                />
            </ChartPanel>
            <HourBreakdown scorer={scorer} stand={stand} hour={hour} />
        </>
    );
}
