import type { Property, WeatherHour } from '@leeside/core/model';
import { findWeatherHour } from '@leeside/core/score';
import { getHourConditions, type HourConditions } from '@leeside/core/terrain';
import {
    floorToHour,
    formatHour,
    formatRelativeDate,
    getLocalDate,
    HOUR_MS,
    listHours,
} from '@leeside/core/time';
import { useMemo, useState } from 'react';
import { useForecast } from '../../hooks/useForecast';
import { useNow } from '../../hooks/useNow';

export interface MapHour {
    /** The current hour, then every later hour of the forecast. */
    hourStarts: number[];
    selectedIndex: number;
    /** "Now", or a day and an hour such as "Tomorrow at 7 AM". */
    label: string;
    weather: WeatherHour | undefined;
    conditions: HourConditions;
    selectHour: (index: number) => void;
}

/** Holds the hour that the map shows. It follows the clock until a later hour is selected. */
export function useMapHour({ id, timeZone }: Property): MapHour {
    const forecast = useForecast(id);
    const currentHourMs = floorToHour(useNow());
    const [requestedHourMs, setRequestedHourMs] = useState(currentHourMs);

    const hourStarts = useMemo(() => {
        const lastHour = forecast?.hours.at(-1);
        const lastHourMs = Math.max(currentHourMs, lastHour ? Date.parse(lastHour.hourStart) : 0);
        return listHours({ startMs: currentHourMs, endMs: lastHourMs + HOUR_MS });
    }, [forecast, currentHourMs]);

    const selectedIndex = Math.max(0, hourStarts.indexOf(requestedHourMs));
    const hourMs = hourStarts[selectedIndex];
    const weather = findWeatherHour(forecast, hourMs);
    const conditions = useMemo(() => getHourConditions(hourMs, weather), [hourMs, weather]);
    const dayLabel = formatRelativeDate(
        getLocalDate(hourMs, timeZone),
        getLocalDate(currentHourMs, timeZone)
    );

    return {
        hourStarts,
        selectedIndex,
        label: selectedIndex === 0 ? 'Now' : `${dayLabel} at ${formatHour(hourMs, timeZone)}`,
        weather,
        conditions,
        selectHour: (index) => setRequestedHourMs(hourStarts[index]),
    };
}
