import Joi from 'joi';

export interface HttpSettings {
    HOST: string;
    PORT: number;
    /** Comma-separated origins of the web build. Phones send no origin. */
    CORS_ORIGINS: string;
    /** How many reverse proxies append to `X-Forwarded-For` in front of the API. */
    TRUSTED_PROXY_COUNT: number;
    /** How long shutdown waits for requests in flight before it closes their connections. */
    HTTP_SHUTDOWN_TIMEOUT_MS: number;
}

export const HTTP_SETTINGS_SCHEMA = Joi.object<HttpSettings>({
    HOST: Joi.string().hostname().default('127.0.0.1'),
    PORT: Joi.number().port().default(3000),
    CORS_ORIGINS: Joi.string().default(''),
    TRUSTED_PROXY_COUNT: Joi.number().integer().min(0).default(0),
    HTTP_SHUTDOWN_TIMEOUT_MS: Joi.number().integer().min(0).default(10_000),
});
