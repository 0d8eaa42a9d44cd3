import type { WeatherHour } from '@leeside/core/model';
import {
    DAY_MS,
    HOUR_MS,
    intersectIntervals,
    listHours,
    MINUTE_MS,
    type TimeInterval,
} from '@leeside/core/time';
import Joi from 'joi';
import { createJsonFormat } from '../../upstream/upstream-client';
import {
    convertQuantity,
    createEmptyHour,
    createUnitSchema,
    type WeatherField,
} from './quantities';

const LAYERS = [
    { name: 'temperature', field: 'temperatureF' },
    { name: 'windSpeed', field: 'windMph' },
    { name: 'windDirection', field: 'windFromDeg' },
    { name: 'probabilityOfPrecipitation', field: 'precipitationPct' },
] as const;

/** An unused layer has no `uom` and no values. */
interface Layer {
    uom?: string;
    values: { validTime: TimeInterval; value: number | null }[];
}

export interface Gridpoint {
    properties: { updateTime: Date } & Record<(typeof LAYERS)[number]['name'], Layer>;
}

/** A forecast spans about 8 days. The limit bounds the work that a faulty duration can cause. */
const MAX_OFFSET_FROM_UPDATE_MS = 14 * DAY_MS;
const INTERVAL_PATTERN = /^(.+)\/P(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:\d+S)?)?$/;

/** Parses an ISO 8601 start and duration, such as `2026-11-07T06:00:00+00:00/P1DT2H`. */
function parseInterval(text: string): TimeInterval {
    const [, start = '', days = 0, hours = 0, minutes = 0] = INTERVAL_PATTERN.exec(text) ?? [];
    const startMs = Date.parse(start);
    if (Number.isNaN(startMs)) throw new Error(`"${text}" is not a start time and a duration`);
    const durationMs =
        Number(days) * DAY_MS + Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
    return { startMs, endMs: startMs + durationMs };
}

function createLayerSchema(field: WeatherField): Joi.ObjectSchema<Layer> {
    return Joi.object<Layer>({
        uom: createUnitSchema(field).optional(),
        values: Joi.array().items(
            Joi.object({
                validTime: Joi.string().custom(parseInterval),
                value: Joi.number().allow(null),
            })
        ),
    });
}

export const GRIDPOINT_FORMAT = createJsonFormat(
    Joi.object<Gridpoint>({
        properties: Joi.object({
            updateTime: Joi.date().iso(),
            ...Object.fromEntries(
                LAYERS.map(({ name, field }) => [name, createLayerSchema(field)])
            ),
        }),
    })
);

/** Expands the layers, which merge equal hours and break at different times, into single hours. */
export function listForecastHours({ properties }: Gridpoint): WeatherHour[] {
    const updateTimeMs = properties.updateTime.getTime();
    const limits = {
        startMs: updateTimeMs - MAX_OFFSET_FROM_UPDATE_MS,
        endMs: updateTimeMs + MAX_OFFSET_FROM_UPDATE_MS,
    };
    const hoursByStart = new Map<number, WeatherHour>();
    for (const { name, field } of LAYERS) {
        const { uom, values } = properties[name];
        if (uom === undefined) continue;
        for (const { validTime, value } of values) {
            const interval = intersectIntervals(validTime, limits);
            const converted = convertQuantity(field, uom, value);
            if (!interval || converted === null) continue;
            for (const hourStartMs of listHours(interval)) {
                const hour = hoursByStart.get(hourStartMs) ?? createEmptyHour(hourStartMs);
                hoursByStart.set(hourStartMs, { ...hour, [field]: converted });
            }
        }
    }
    return [...hoursByStart].sort(([first], [second]) => first - second).map(([, hour]) => hour);
}
