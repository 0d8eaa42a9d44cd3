import { SQUARE_METERS_PER_ACRE } from '../geo';
import type { UnitSystem } from '../model';

export const METERS_PER_FOOT = 0.3048;
const METERS_PER_YARD = 0.9144;
export const METERS_PER_MILE = 1609.344;
export const CENTIMETERS_PER_INCH = 2.54;
const SQUARE_METERS_PER_HECTARE = 10_000;

/** Shared, because `toLocaleString` builds a formatter on every call, which is slow on Hermes. */
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** Formats with thousands separators and at most `fractionDigits` decimals. */
export function formatNumber(value: number, fractionDigits = 0): string {
    // Adding 0 turns a negative zero into zero.
    const rounded = Number(value.toFixed(fractionDigits)) + 0;
    return NUMBER_FORMAT.format(rounded);
}

/** Formats a count with a regular noun: "1 stand", "3 stands". */
export function formatCount(count: number, singularNoun: string): string {
    return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatArea(acres: number, units: UnitSystem): string {
    const hectares = (acres * SQUARE_METERS_PER_ACRE) / SQUARE_METERS_PER_HECTARE;
    const area = units === 'metric' ? hectares : acres;
    const text = formatNumber(area, area < 10 ? 1 : 0);
    if (units === 'metric') return `${text} ha`;
    return text === '1' ? '1 acre' : `${text} acres`;
}

export function formatDistance(meters: number, units: UnitSystem): string {
    if (units === 'metric') {
        return meters < 1000 ? `${formatNumber(meters)} m` : `${formatNumber(meters / 1000, 1)} km`;
    }
    const yards = meters / METERS_PER_YARD;
    return yards < 1000
        ? `${formatNumber(yards)} yd`
        : `${formatNumber(meters / METERS_PER_MILE, 1)} mi`;
}

export function formatElevation(meters: number, units: UnitSystem): string {
    return units === 'metric'
        ? `${formatNumber(meters)} m`
        : `${formatNumber(meters / METERS_PER_FOOT)} ft`;
}

export function formatSpeed(mph: number, units: UnitSystem): string {
    return units === 'metric'
        ? `${formatNumber((mph * METERS_PER_MILE) / 1000)} km/h`
        : `${formatNumber(mph)} mph`;
}

export function formatTemperature(fahrenheit: number, units: UnitSystem): string {
    return formatTemperatureChange(units === 'metric' ? fahrenheit - 32 : fahrenheit, units);
}

export function formatTemperatureChange(fahrenheit: number, units: UnitSystem): string {
    return units === 'metric'
        ? `${formatNumber(fahrenheit / 1.8)} °C`
        : `${formatNumber(fahrenheit)} °F`;
}
