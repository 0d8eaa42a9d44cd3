import type { WeatherHour } from '@leeside/core/model';
import { toTimestamp } from '@leeside/core/time';
import { METERS_PER_MILE } from '@leeside/core/units';
import Joi from 'joi';

export type WeatherField = Exclude<keyof WeatherHour, 'hourStart'>;

interface Quantity {
    /** Converts from each accepted WMO unit to the unit of the WeatherHour field. */
    converters: Record<string, (value: number) => number>;
    /** The physically plausible range, after conversion. */
    min: number;
    max: number;
}

const QUANTITIES: Record<WeatherField, Quantity> = {
    temperatureF: {
        converters: {
            'wmoUnit:degC': (celsius) => celsius * 1.8 + 32,
            'wmoUnit:degF': (fahrenheit) => fahrenheit,
        },
        min: -90,
        max: 140,
    },
    windMph: {
        converters: {
            'wmoUnit:km_h-1': (speed) => (speed * 1000) / METERS_PER_MILE,
            'wmoUnit:m_s-1': (speed) => (speed * 3600) / METERS_PER_MILE,
        },
        min: 0,
        max: 250,
    },
    windFromDeg: { converters: { 'wmoUnit:degree_(angle)': (angle) => angle }, min: 0, max: 360 },
    precipitationPct: { converters: { 'wmoUnit:percent': (percent) => percent }, min: 0, max: 100 },
};

/** Accepts the units that `convertQuantity` can convert to `field`. */
export function createUnitSchema(field: WeatherField): Joi.StringSchema {
    return Joi.string().valid(...Object.keys(QUANTITIES[field].converters));
}

export function roundToTenth(value: number): number {
    return Math.round(value * 10) / 10;
}

/** Converts `value` to the unit of `field`. Returns null if it is missing or implausible. */
export function convertQuantity(
    field: WeatherField,
    unit: string,
    value: number | null
): number | null {
    if (value === null) return null;
    const { converters, min, max } = QUANTITIES[field];
    const converted = roundToTenth(converters[unit](value));
    if (converted < min || converted > max) return null;
    return field === 'windFromDeg' ? converted % 360 : converted;
}

export function createEmptyHour(hourStartMs: number): WeatherHour {
    return {
        hourStart: toTimestamp(hourStartMs),
        temperatureF: null,
        windFromDeg: null,
        windMph: null,
        precipitationPct: null,
    };
}
