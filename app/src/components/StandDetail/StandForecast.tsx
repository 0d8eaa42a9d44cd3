import type { Property, Stand } from '@leeside/core/model';
import { UNSCORED_CELL_NOTICE } from '@leeside/core/score';
import type { ReactNode } from 'react';
import { ChartPanel, Deferred, Notice } from '../Common';
import { SitReminderCard } from '../Reminders';
import { ScoreNotices } from '../Stands/ScoreNotices';
import { useScoreNotices } from '../Stands/useScoreNotices';
import { BestHourSummary } from './BestHourSummary';
import { DaylightSummary } from './DaylightSummary';
import { DayPicker } from './DayPicker';
import { HourBreakdown } from './HourBreakdown';
import { HourPicker } from './HourPicker';
import { StandCard } from './StandCard';
import { useStandForecast } from './useStandForecast';

interface StandForecastProps {
    property: Property;
    stand: Stand;
    /** Cards that follow the breakdown, and are mounted no earlier than it. */
    children: ReactNode;
}

/** The cards of an active stand: its best hour, its hourly scores and the reasons for one. */
export function StandForecast({ property, stand, children }: StandForecastProps) {
    const { timeZone } = property;
    const forecast = useStandForecast(property, stand);
    const { scorer, today, days, day, daylight, hour } = forecast;
    const notices = useScoreNotices(property);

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
            {notices.length > 0 && <ScoreNotices notices={notices} />}
            {scorer.inputs.analysis && !hour.isTerrainScored && (
                <Notice tone="info" icon="terrain" message={UNSCORED_CELL_NOTICE} />
            )}
            <Deferred>
                <ChartPanel>
                    <DayPicker
                        days={days}
                        today={today}
                        selectedDate={day.date}
                        onSelect={forecast.selectDate}
                    />
                    <DaylightSummary date={day.date} daylight={daylight} timeZone={timeZone} />
                    <HourPicker
                        hours={forecast.hours}
                        selectedHour={hour}
                        legalLight={daylight.legalLight}
                        nowMs={forecast.nowMs}
                        timeZone={timeZone}
                        onSelect={forecast.selectHour}
                    />
                </ChartPanel>
                <SitReminderCard standId={stand.id} hour={hour} timeZone={timeZone} />
                <HourBreakdown scorer={scorer} stand={stand} hour={hour} />
                {children}
            </Deferred>
        </>
    );
}
