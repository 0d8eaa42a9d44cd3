import type { LatLon, WeatherHour } from '@leeside/core/model';
import { DAY_MS, type TimeInterval, toTimestamp } from '@leeside/core/time';
import { Injectable, Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import Joi from 'joi';
import { createJsonFormat, UpstreamClient } from '../../upstream/upstream-client';
import { catchUpstreamError, UpstreamError } from '../../upstream/upstream-error';
import {
    type ProviderSettings,
    readUpstreamSettings,
    type UpstreamSettings,
} from '../../upstream/upstream.settings';
import { countTemperatures, MIN_HISTORY_HOUR_COUNT } from '../weather-history';
import { GRIDPOINT_FORMAT, listForecastHours } from './gridpoint';
import { listObservedHours, OBSERVATIONS_FORMAT } from './observations';

const DEFAULT_SETTINGS: ProviderSettings = {
    url: 'https://api.weather.gov',
    name: 'National Weather Service',
    timeoutMs: 10_000,
};

/** The service's CDN can return a forecast that is days old with status 200. */
const MAX_UPDATE_AGE_MS = 2 * DAY_MS;
const MAX_STATION_COUNT = 3;
/** A page holds at most 500 observations, and a station reports up to 288 a day. */
const OBSERVATION_PAGE = { limit: 500, durationMs: DAY_MS };

interface Point {
    properties: { gridId: string | null; gridX: number | null; gridY: number | null };
}

/** Identifiers become path segments of later requests. */
const IDENTIFIER_SCHEMA = Joi.string().pattern(/^[\w-]{1,20}$/);

const POINT_FORMAT = createJsonFormat(
    Joi.object<Point>({
        properties: Joi.object({
            gridId: IDENTIFIER_SCHEMA.allow(null),
            gridX: Joi.number().integer().allow(null),
            gridY: Joi.number().integer().allow(null),
        }),
    })
);

const STATIONS_FORMAT = createJsonFormat(
    Joi.object<{ features: { properties: { stationIdentifier: string } }[] }>({
        features: Joi.array().items(
            Joi.object({ properties: Joi.object({ stationIdentifier: IDENTIFIER_SCHEMA }) })
        ),
    })
);

/**
 * A client for api.weather.gov. It builds every path itself, because the links in responses are
 * absolute and would bypass `WEATHER_URL`.
 */
@Injectable()
export class NwsClient {
    readonly settings: UpstreamSettings;
    private readonly client: UpstreamClient;
    private readonly logger = new Logger(NwsClient.name);

    constructor(configService: ConfigService) {
        this.settings = readUpstreamSettings(configService, 'WEATHER', DEFAULT_SETTINGS);
        this.client = new UpstreamClient('weather', this.settings);
    }

    /** Returns the 2.5 km forecast cell, such as `ARX/61,80`, of a point with up to 4 decimals. */
    async fetchCellId({ lat, lon }: LatLon): Promise<string> {
        const { properties } = await this.client.get(
            { path: `/points/${lat},${lon}`, notFoundFailure: 'notCovered' },
            POINT_FORMAT
        );
        const { gridId, gridX, gridY } = properties;
        if (gridId === null || gridX === null || gridY === null) {
            throw this.client.createError('notCovered', 'The point has no forecast grid.');
        }
        return `${gridId}/${gridX},${gridY}`;
    }

    async fetchForecastHours(cellId: string, nowMs: number): Promise<WeatherHour[]> {
        const gridpoint = await this.client.get(
            { path: `/gridpoints/${cellId}`, notFoundFailure: 'notCovered' },
            GRIDPOINT_FORMAT
        );
        const { updateTime } = gridpoint.properties;
        if (nowMs - updateTime.getTime() > MAX_UPDATE_AGE_MS) {
            throw this.client.createError('outdated', `updateTime is ${updateTime.toISOString()}.`);
        }
        const hours = listForecastHours(gridpoint);
        if (!hours.some((hour) => Date.parse(hour.hourStart) > nowMs && hour.windMph !== null)) {
            throw this.client.createError('invalid', 'No future hour has a wind speed.');
        }
        return hours;
    }

    /**
     * Returns the hours of the nearest station with enough temperatures in `interval`, or else of
     * the most complete station. Observations are optional, so a failure yields no hours.
     */
    async fetchObservedHours(cellId: string, interval: TimeInterval): Promise<WeatherHour[]> {
        const deadline = this.client.createDeadline();
        let bestHours: WeatherHour[] = [];
        for (const stationId of await this.ignoreFailure(this.fetchStationIds(cellId, deadline))) {
            const hours = await this.ignoreFailure(
                this.fetchStationHours(stationId, interval, deadline)
            );
            const temperatureCount = countTemperatures(hours, interval);
            if (temperatureCount >= MIN_HISTORY_HOUR_COUNT) return hours;
            if (temperatureCount > countTemperatures(bestHours, interval)) bestHours = hours;
        }
        return bestHours;
    }

    /** The service lists the nearest station first. */
    private async fetchStationIds(cellId: string, deadline: AbortSignal): Promise<string[]> {
        const path = `/gridpoints/${cellId}/stations`;
        const { features } = await this.client.get({ path, deadline }, STATIONS_FORMAT);
        return features
            .slice(0, MAX_STATION_COUNT)
            .map(({ properties }) => properties.stationIdentifier);
    }

    private async fetchStationHours(
        stationId: string,
        { startMs, endMs }: TimeInterval,
        deadline: AbortSignal
    ): Promise<WeatherHour[]> {
        const { limit, durationMs } = OBSERVATION_PAGE;
        const path = `/stations/${stationId}/observations`;
        const requests = [];
        for (let pageStartMs = startMs; pageStartMs < endMs; pageStartMs += durationMs) {
            const params = new URLSearchParams({
                start: formatQueryTime(pageStartMs),
                end: formatQueryTime(Math.min(pageStartMs + durationMs, endMs)),
                limit: String(limit),
            });
            requests.push(this.client.get({ path, params, deadline }, OBSERVATIONS_FORMAT));
        }
        const pages = await Promise.all(requests);
        return listObservedHours(pages.flatMap(({ features }) => features));
    }

    private async ignoreFailure<T>(request: Promise<T[]>): Promise<T[]> {
        const result = await catchUpstreamError(request);
        if (!(result instanceof UpstreamError)) return result;
        this.logger.warn(result.message);
        return [];
    }
}

function formatQueryTime(timeMs: number): string {
    return toTimestamp(timeMs).replace(/\.\d+Z$/, 'Z');
}
