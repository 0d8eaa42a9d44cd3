import type { ConfigService } from '@nestjs/config';
import Joi from 'joi';
import { readSettings } from '../settings/read-settings';

export interface ProviderSettings {
    url: string;
    /** The display name that runs and forecasts cite as their source. */
    name: string;
    /** The limit for one call, including its retries. */
    timeoutMs: number;
}

export interface UpstreamSettings extends ProviderSettings {
    retryDelayMs: number;
    userAgent: string;
}

const MAX_TIMEOUT_MS = 60_000;

/** Reads `<prefix>_URL`, `<prefix>_NAME`, `<prefix>_TIMEOUT_MS` and the shared `UPSTREAM_*`. */
export function readUpstreamSettings(
    configService: ConfigService,
    prefix: string,
    defaults: ProviderSettings
): UpstreamSettings {
    const settings = readSettings(
        configService,
        Joi.object<Record<string, string | number>>({
            [`${prefix}_URL`]: Joi.string()
                .uri({ scheme: ['http', 'https'] })
                .default(defaults.url),
            [`${prefix}_NAME`]: Joi.string().default(defaults.name),
            [`${prefix}_TIMEOUT_MS`]: Joi.number()
                .integer()
                .min(1)
                .max(MAX_TIMEOUT_MS)
                .default(defaults.timeoutMs),
            UPSTREAM_RETRY_DELAY_MS: Joi.number().integer().min(0).default(1000),
            UPSTREAM_USER_AGENT: Joi.string().default('Leeside'),
        })
    );
    return {
        url: String(settings[`${prefix}_URL`]),
        name: String(settings[`${prefix}_NAME`]),
        timeoutMs: Number(settings[`${prefix}_TIMEOUT_MS`]),
        retryDelayMs: Number(settings.UPSTREAM_RETRY_DELAY_MS),
        userAgent: String(settings.UPSTREAM_USER_AGENT),
    };
}
