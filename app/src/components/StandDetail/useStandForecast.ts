import type { Property, Stand } from '@leeside/core/model';
import {
    type BestHour,
    findBestHour,
    findBestHourOfDay,
    listForecastDates,
} from '@leeside/core/score';
import { floorToHour, getLocalDate, type LocalDate } from '@leeside/core/time';
import { useMemo, useState } from 'react';
import { useNow } from '../../hooks/useNow';
import { useStandScorer } from '../../hooks/useStandScorer';

export interface ForecastDay {
    date: LocalDate;
    /** Null once the day's legal light is over. */
    bestHour: BestHour | null;
}

interface Selection {
    date: LocalDate;
    /** Without it, the day's best hour is selected. */
    hourStartMs?: number;
}

/** Scores a stand over the forecast, and holds the selected day and hour. */
export function useStandForecast(property: Property, stand: Stand) {
    const { timeZone } = property;
    const scorer = useStandScorer(property);
    const nowMs = useNow();
    const today = getLocalDate(nowMs, timeZone);
    const [lastSelection, setSelection] = useState<Selection>();
    // A selection expires at the end of its day.
    const selection = lastSelection && lastSelection.date >= today ? lastSelection : undefined;

    const bestHour = useMemo(() => findBestHour(scorer, stand, nowMs), [scorer, stand, nowMs]);
    const days = useMemo(
        (): ForecastDay[] =>
            listForecastDates(scorer.inputs.forecast, today, timeZone).map((date) => ({
                date,
                bestHour: findBestHourOfDay(scorer, stand, date, nowMs),
            })),
        [scorer, stand, today, timeZone, nowMs]
    );

    const day = days.find(({ date }) => date === (selection ?? bestHour)?.date) ?? days[0];
    const hours = useMemo(() => scorer.scoreDay(stand, day.date), [scorer, stand, day.date]);
    const hourStartMs = selection?.hourStartMs ?? day.bestHour?.hourStartMs ?? floorToHour(nowMs);
    const hour = hours.find((candidate) => candidate.hourStartMs === hourStartMs) ?? hours[0];

    return {
        scorer,
        nowMs,
        today,
        bestHour,
        days,
        day,
        daylight: scorer.getDaylight(stand, day.date),
        hours,
        hour,
        selectDate: (date: LocalDate) => setSelection({ date }),
        selectHour: (startMs: number) => setSelection({ date: day.date, hourStartMs: startMs }),
    };
}
