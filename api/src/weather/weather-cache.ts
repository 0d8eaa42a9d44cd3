import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '@leeside/core/time';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LessThan, Repository } from 'typeorm';
import { catchUpstreamError, UpstreamError } from '../upstream/upstream-error';
import { WeatherCacheEntity } from './interfaces/weather-cache.entity';

const POLL_INTERVAL_MS = 150;
const LEASE_MARGIN_MS = 5000;
/** Longer than any forecast reaches, so an entry this old is of no use even during an outage. */
const RETENTION_MS = 10 * DAY_MS;

export interface CacheEntry<T> {
    value: T;
    fetchedAt: Date;
    /** When the latest refresh began, if it failed. */
    failedAt: Date | null;
}

export interface CacheRequest<T> {
    key: string;
    /** An entry that was fetched before this time is refreshed. */
    minFetchedAt: Date;
    /** The longest that `fetchValue` can take. */
    timeoutMs: number;
    fetchValue(previous: CacheEntry<T> | null): Promise<T>;
}

function toEntry<T>(row: WeatherCacheEntity | null): CacheEntry<T> | null {
    if (!row?.fetchedAt) return null;
    const failedAt = row.failure ? row.attemptedAt : null;
    return { value: row.value as T, fetchedAt: row.fetchedAt, failedAt };
}

/**
 * A read-through cache in PostgreSQL. Concurrent requests for a key share one fetch: within a
 * process through one promise, and across processes through a lease on the row. Unlike a lock,
 * the lease holds no connection, so a slow provider cannot exhaust the pool.
 */
@Injectable()
export class WeatherCache {
    private readonly refreshesByKey = new Map<string, Promise<CacheEntry<unknown>>>();

    constructor(
        @InjectRepository(WeatherCacheEntity)
        private readonly rows: Repository<WeatherCacheEntity>
    ) {}

    /** Returns the stored entry, however old. */
    async findEntry<T>(key: string): Promise<CacheEntry<T> | null> {
        return toEntry(await this.rows.findOneBy({ key }));
    }

    /** Rejects with an UpstreamError if the entry needs a refresh and the refresh fails. */
    async getFreshEntry<T extends object>(request: CacheRequest<T>): Promise<CacheEntry<T>> {
        const { key, minFetchedAt } = request;
        const entry = await this.findEntry<T>(key);
        if (entry && entry.fetchedAt >= minFetchedAt) return entry;

        let refresh = this.refreshesByKey.get(key);
        if (!refresh) {
            refresh = this.refreshEntry(request).finally(() => this.refreshesByKey.delete(key));
            this.refreshesByKey.set(key, refresh);
        }
        return refresh as Promise<CacheEntry<T>>;
    }

    private async refreshEntry<T extends object>(request: CacheRequest<T>): Promise<CacheEntry<T>> {
        for (;;) {
            const leasedRow = await this.acquireLease(request);
            if (leasedRow) return this.fetchEntry(request, toEntry(leasedRow));

            await sleep(POLL_INTERVAL_MS);
            const row = await this.rows.findOneBy({ key: request.key });
            const entry = toEntry<T>(row);
            if (entry && entry.fetchedAt >= request.minFetchedAt) return entry;
            if (row?.failure) {
                throw new UpstreamError('weather', row.failure, 'Reported by another process.');
            }
        }
    }

    /** Returns null if another process holds the lease or has just refreshed the entry. */
    private async acquireLease<T>(request: CacheRequest<T>): Promise<WeatherCacheEntity | null> {
        const rows = await this.rows.query<WeatherCacheEntity[]>(
            `INSERT INTO weather_cache AS cache ("key", "attemptedAt", "leaseExpiresAt")
             VALUES ($1, now(), now() + $2 * interval '1 millisecond')
             ON CONFLICT ("key") DO UPDATE
             SET "attemptedAt" = now(), "leaseExpiresAt" = excluded."leaseExpiresAt",
                 "failure" = NULL
             WHERE (cache."leaseExpiresAt" IS NULL OR cache."leaseExpiresAt" < now())
               AND (cache."fetchedAt" IS NULL OR cache."fetchedAt" < $3)
             RETURNING *`,
            [request.key, request.timeoutMs + LEASE_MARGIN_MS, request.minFetchedAt]
        );
        return rows.at(0) ?? null;
    }

    private async fetchEntry<T extends object>(
        request: CacheRequest<T>,
        previous: CacheEntry<T> | null
    ): Promise<CacheEntry<T>> {
        const { key } = request;
        const value = await catchUpstreamError(request.fetchValue(previous));
        if (value instanceof UpstreamError) {
            await this.rows.update({ key }, { failure: value.failure, leaseExpiresAt: null });
            throw value;
        }
        const fetchedAt = new Date();
        await this.rows.update({ key }, { value, fetchedAt, leaseExpiresAt: null });
        await this.rows.delete({ attemptedAt: LessThan(new Date(Date.now() - RETENTION_MS)) });
        return { value, fetchedAt, failedAt: null };
    }
}
