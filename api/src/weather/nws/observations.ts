import type { WeatherHour } from '@leeside/core/model';
import { floorToHour, HOUR_MS } from '@leeside/core/time';
import Joi from 'joi';
import { createJsonFormat } from '../../upstream/upstream-client';
import {
    convertQuantity,
    createEmptyHour,
    createUnitSchema,
    type WeatherField,
} from './quantities';

const READINGS = [
    { name: 'temperature', field: 'temperatureF' },
    { name: 'windSpeed', field: 'windMph' },
    { name: 'windDirection', field: 'windFromDeg' },
] as const;

/** MADIS quality flags: rejected, questioned and subjectively bad. */
const FAILED_QUALITY_FLAGS = ['X', 'Q', 'B'];

interface Reading {
    unitCode: string;
    value: number | null;
    qualityControl?: string;
}

export interface Observation {
    properties: { timestamp: Date } & Partial<Record<(typeof READINGS)[number]['name'], Reading>>;
}

function createReadingSchema(field: WeatherField): Joi.ObjectSchema<Reading> {
    return Joi.object<Reading>({
        unitCode: createUnitSchema(field),
        value: Joi.number().allow(null),
        qualityControl: Joi.string().optional(),
    }).optional();
}

const OBSERVATION_SCHEMA = Joi.object<Observation>({
    properties: Joi.object({
        timestamp: Joi.date().iso(),
        ...Object.fromEntries(
            READINGS.map(({ name, field }) => [name, createReadingSchema(field)])
        ),
    }),
});

export const OBSERVATIONS_FORMAT = createJsonFormat(
    Joi.object<{ features: Observation[] }>({ features: Joi.array().items(OBSERVATION_SCHEMA) })
);

/** Takes each field of each hour from the valid reading that is nearest to the hour's start. */
export function listObservedHours(observations: Observation[]): WeatherHour[] {
    const nearestFirst = observations
        .map(({ properties }) => {
            const timeMs = properties.timestamp.getTime();
            const hourStartMs = floorToHour(timeMs + HOUR_MS / 2);
            return { properties, hourStartMs, offsetMs: Math.abs(timeMs - hourStartMs) };
        })
        .sort((first, second) => first.offsetMs - second.offsetMs);

    const hoursByStart = new Map<number, WeatherHour>();
    for (const { properties, hourStartMs } of nearestFirst) {
        const hour = hoursByStart.get(hourStartMs) ?? createEmptyHour(hourStartMs);
        for (const { name, field } of READINGS) {
            const reading = properties[name];
            if (!reading || FAILED_QUALITY_FLAGS.includes(reading.qualityControl ?? '')) continue;
            // Stations report calm air as direction 0, which is not a north wind.
            if (name === 'windDirection' && properties.windSpeed?.value === 0) continue;
            hour[field] ??= convertQuantity(field, reading.unitCode, reading.value);
        }
        hoursByStart.set(hourStartMs, hour);
    }
    return [...hoursByStart.values()];
}
