import { getCentroid } from '@leeside/core/geo';
import { type Forecast, FORECAST_MAX_AGE_MS, type Polygon } from '@leeside/core/model';
import { DAY_MS, MINUTE_MS } from '@leeside/core/time';
import { Injectable, Logger, ServiceUnavailableException } from '@nestjs/common';
import { catchUpstreamError, UpstreamError } from '../upstream/upstream-error';
import { NwsClient } from './nws/nws.client';
import { type CacheEntry, WeatherCache } from './weather-cache';
import {
    combineHours,
    getHistoryInterval,
    isHistoryComplete,
    listKeptHours,
} from './weather-history';

const CELL_ID_MAX_AGE_MS = 7 * DAY_MS;
/** After a failed refresh, a stale forecast is served this long without calling the provider. */
const FAILURE_BACKOFF_MS = MINUTE_MS;
/** About 1 km: finer than a forecast cell, yet too coarse to disclose where a property is. */
const LOCATION_DECIMALS = 2;

interface Cell {
    cellId: string;
}

type CachedForecast = Omit<Forecast, 'fetchedAt'>;

function getForecastKey(cellId: string): string {
    return `forecast/${cellId}`;
}

function toForecast({ value, fetchedAt }: CacheEntry<CachedForecast>): Forecast {
    return { ...value, fetchedAt: fetchedAt.toISOString() };
}

@Injectable()
export class WeatherService {
    private readonly logger = new Logger(WeatherService.name);

    constructor(
        private readonly nwsClient: NwsClient,
        private readonly cache: WeatherCache
    ) {}

    /** Returns a forecast at most an hour old, or rejects with an UpstreamError. */
    async getFreshForecast(boundary: Polygon): Promise<Forecast> {
        const cellId = await this.getCellId(boundary, CELL_ID_MAX_AGE_MS);
        const forecast = await catchUpstreamError(this.getCellForecast(cellId));
        if (!(forecast instanceof UpstreamError)) return forecast;
        if (forecast.failure !== 'notCovered') throw forecast;

        // The provider occasionally renumbers its grid, after which the cached cell returns 404.
        const currentCellId = await this.getCellId(boundary, 0);
        if (currentCellId === cellId) throw forecast;
        return this.getCellForecast(currentCellId);
    }

    /** Returns a fresh forecast if possible, and otherwise the stale one. */
    async getLatestForecast(boundary: Polygon): Promise<Forecast> {
        let entry: CacheEntry<CachedForecast> | null = null;
        try {
            const cellId = await this.getCellId(boundary, CELL_ID_MAX_AGE_MS);
            entry = await this.cache.findEntry(getForecastKey(cellId));
            if (entry && !isRefreshDue(entry)) return toForecast(entry);
            return await this.getFreshForecast(boundary);
        } catch (error) {
            if (!(error instanceof UpstreamError)) throw error;
            this.logger.warn(error.message);
            if (!entry) throw new ServiceUnavailableException(error.reason);
            return toForecast(entry);
        }
    }

    private async getCellId(boundary: Polygon, maxAgeMs: number): Promise<string> {
        const centroid = getCentroid(boundary);
        const lat = Number(centroid.lat.toFixed(LOCATION_DECIMALS));
        const lon = Number(centroid.lon.toFixed(LOCATION_DECIMALS));
        const key = `point/${lat},${lon}`;
        const entry = await catchUpstreamError(
            this.cache.getFreshEntry<Cell>({
                key,
                minFetchedAt: new Date(Date.now() - maxAgeMs),
                timeoutMs: this.nwsClient.settings.timeoutMs,
                fetchValue: async () => ({
                    cellId: await this.nwsClient.fetchCellId({ lat, lon }),
                }),
            })
        );
        if (!(entry instanceof UpstreamError)) return entry.value.cellId;

        const staleEntry = await this.cache.findEntry<Cell>(key);
        if (!staleEntry) throw entry;
        return staleEntry.value.cellId;
    }

    private async getCellForecast(cellId: string): Promise<Forecast> {
        const entry = await this.cache.getFreshEntry<CachedForecast>({
            key: getForecastKey(cellId),
            minFetchedAt: new Date(Date.now() - FORECAST_MAX_AGE_MS),
            timeoutMs: this.nwsClient.settings.timeoutMs,
            fetchValue: (previous) => this.fetchForecast(cellId, previous && toForecast(previous)),
        });
        return toForecast(entry);
    }

    private async fetchForecast(
        cellId: string,
        previous: Forecast | null
    ): Promise<CachedForecast> {
        const nowMs = Date.now();
        const keptHours = listKeptHours(previous, nowMs);
        const [forecastHours, observedHours] = await Promise.all([
            this.nwsClient.fetchForecastHours(cellId, nowMs),
            isHistoryComplete(keptHours, nowMs)
                ? []
                : this.nwsClient.fetchObservedHours(cellId, getHistoryInterval(nowMs)),
        ]);
        return {
            source: this.nwsClient.settings.name,
            ...combineHours({ forecastHours, keptHours, observedHours }, nowMs),
        };
    }
}

function isRefreshDue({ fetchedAt, failedAt }: CacheEntry<CachedForecast>): boolean {
    const isStale = Date.now() - fetchedAt.getTime() > FORECAST_MAX_AGE_MS;
    return isStale && (!failedAt || Date.now() - failedAt.getTime() > FAILURE_BACKOFF_MS);
}
