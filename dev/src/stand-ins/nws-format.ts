import type { Timestamp, WeatherHour } from '@leeside/core/model';
import { METERS_PER_MILE } from '@leeside/core/units';

interface Element {
    unitCode: string;
    getValue: (hour: WeatherHour) => number | null;
}

const TEMPERATURE: Element = {
    unitCode: 'wmoUnit:degC',
    getValue: ({ temperatureF }) => (temperatureF === null ? null : (temperatureF - 32) / 1.8),
};
const WIND_SPEED: Element = {
    unitCode: 'wmoUnit:km_h-1',
    getValue: ({ windMph }) => (windMph === null ? null : (windMph * METERS_PER_MILE) / 1000),
};
const WIND_DIRECTION: Element = {
    unitCode: 'wmoUnit:degree_(angle)',
    getValue: (hour) => hour.windFromDeg,
};
const PRECIPITATION: Element = {
    unitCode: 'wmoUnit:percent',
    getValue: (hour) => hour.precipitationPct,
};

export function formatNwsTime(timestamp: Timestamp): string {
    return timestamp.replace(/\.\d+Z$/, '+00:00');
}

/** Formats an interval as NWS does, such as `2026-11-07T21:00:00+00:00/P1DT6H`. */
function formatValidTime(start: Timestamp, hourCount: number): string {
    const days = hourCount >= 24 ? `${Math.floor(hourCount / 24)}D` : '';
    const hours = hourCount % 24 > 0 ? `T${hourCount % 24}H` : '';
    return `${formatNwsTime(start)}/P${days}${hours}`;
}

/** Merges consecutive hours of equal value into one entry. */
function formatLayer(hours: WeatherHour[], { unitCode, getValue }: Element) {
    const runs: { start: Timestamp; hourCount: number; value: number | null }[] = [];
    for (const hour of hours) {
        const value = getValue(hour);
        const lastRun = runs.at(-1);
        if (lastRun?.value === value) lastRun.hourCount++;
        else runs.push({ start: hour.hourStart, hourCount: 1, value });
    }
    return {
        uom: unitCode,
        values: runs.map(({ start, hourCount, value }) => ({
            validTime: formatValidTime(start, hourCount),
            value,
        })),
    };
}

export function formatGridLayers(hours: WeatherHour[]) {
    return {
        validTimes: formatValidTime(hours[0].hourStart, hours.length),
        temperature: formatLayer(hours, TEMPERATURE),
        windDirection: formatLayer(hours, WIND_DIRECTION),
        windSpeed: formatLayer(hours, WIND_SPEED),
        probabilityOfPrecipitation: formatLayer(hours, PRECIPITATION),
        waveHeight: { values: [] },
    };
}

function formatReading(hour: WeatherHour, { unitCode, getValue }: Element) {
    const value = getValue(hour);
    return { unitCode, value, qualityControl: value === null ? 'Z' : 'V' };
}

export function formatObservation(hour: WeatherHour) {
    return {
        timestamp: formatNwsTime(hour.hourStart),
        temperature: formatReading(hour, TEMPERATURE),
        windDirection: formatReading(hour, WIND_DIRECTION),
        windSpeed: formatReading(hour, WIND_SPEED),
    };
}
