import { HttpStatus } from '@nestjs/common';
import axios, { AxiosError, type AxiosInstance, isAxiosError } from 'axios';
import axiosRetry from 'axios-retry';
import type Joi from 'joi';
import { type DataLabel, UpstreamError, type UpstreamFailure } from './upstream-error';
import type { UpstreamSettings } from './upstream.settings';

const RETRY_COUNT = 2;
/** The default delays of 1 s and 4 s outlast the weather service's rate limit of about 5 s. */
const RETRY_DELAY_FACTOR = 4;
/** A page of 500 observations is about 2 MB, and the largest elevation raster about 5 MB. */
export const MAX_RESPONSE_BYTES = 16 * 1024 * 1024;
/** The weather service's CDN can report its rate limit as 403. */
const RATE_LIMIT_STATUSES: number[] = [HttpStatus.FORBIDDEN, HttpStatus.TOO_MANY_REQUESTS];
const TIMEOUT_CODES: unknown[] = [AxiosError.ERR_CANCELED, AxiosError.ECONNABORTED];

export interface UpstreamRequest {
    path: string;
    params?: URLSearchParams;
    /** The failure that status 404 indicates. Defaults to `unavailable`. */
    notFoundFailure?: UpstreamFailure;
    /** A deadline from `createDeadline` that several calls share. */
    deadline?: AbortSignal;
}

export interface ResponseFormat<T> {
    mediaTypes: string;
    /** A cheap check. A response that fails it, such as an error page, is retried. */
    hasSignature(body: Buffer): boolean;
    /** Throws if `body` is invalid. */
    parse(body: Buffer): T | Promise<T>;
}

export function createJsonFormat<T>(schema: Joi.ObjectSchema<T>): ResponseFormat<T> {
    return {
        mediaTypes: 'application/geo+json, application/json',
        hasSignature: (body) => body.toString('utf8', 0, 64).trimStart().startsWith('{'),
        parse: (body) =>
            schema.validateAsync(JSON.parse(body.toString()), {
                allowUnknown: true,
                presence: 'required',
            }),
    };
}

/** An HTTP client for one outside service, with a deadline, bounded retries and a size limit. */
export class UpstreamClient {
    private readonly http: AxiosInstance;

    constructor(
        private readonly dataLabel: DataLabel,
        readonly settings: UpstreamSettings
    ) {
        this.http = axios.create({
            baseURL: settings.url,
            headers: { 'User-Agent': settings.userAgent },
            responseType: 'arraybuffer',
            maxContentLength: MAX_RESPONSE_BYTES,
            maxRedirects: 3,
            // A stalled attempt leaves time for another before the deadline.
            timeout: Math.ceil((settings.timeoutMs * 2) / 3),
        });
        axiosRetry(this.http, {
            retries: RETRY_COUNT,
            retryCondition: isRetryable,
            retryDelay: (count) => settings.retryDelayMs * RETRY_DELAY_FACTOR ** (count - 1),
            shouldResetTimeout: true,
        });
    }

    /** Unlike axios's `timeout`, a deadline also ends a response whose body never completes. */
    createDeadline(): AbortSignal {
        return AbortSignal.timeout(this.settings.timeoutMs);
    }

    createError(failure: UpstreamFailure, detail: string): UpstreamError {
        return new UpstreamError(this.dataLabel, failure, detail);
    }

    /** Rejects with an UpstreamError unless the service returns a valid body with status 200. */
    async get<T>(request: UpstreamRequest, format: ResponseFormat<T>): Promise<T> {
        try {
            const response = await this.http.get<Buffer>(request.path, {
                params: request.params,
                headers: { Accept: format.mediaTypes },
                signal: request.deadline ?? this.createDeadline(),
                'axios-retry': {
                    validateResponse: ({ status, data }) =>
                        status === 200 && Buffer.isBuffer(data) && format.hasSignature(data),
                },
            });
            return await format.parse(response.data);
        } catch (error) {
            // The original error is not kept as a cause: its URL contains coordinates.
            throw this.createError(classifyFailure(error, request), describeError(error));
        }
    }
}

/** The message of a JSON syntax error quotes the body, which can contain coordinates. */
function describeError(error: unknown): string {
    return error instanceof SyntaxError ? 'The body is not valid JSON.' : String(error);
}

function isOversized(error: AxiosError): boolean {
    return error.message.startsWith('maxContentLength');
}

function isRetryable(error: AxiosError): boolean {
    if (error.code === AxiosError.ERR_CANCELED || isOversized(error)) return false;
    if (!error.response) return true;
    const { status } = error.response;
    return status < 400 || status >= 500 || RATE_LIMIT_STATUSES.includes(status);
}

function classifyFailure(error: unknown, request: UpstreamRequest): UpstreamFailure {
    if (!isAxiosError(error) || isOversized(error)) return 'invalid';
    if (TIMEOUT_CODES.includes(error.code)) return 'timeout';
    if (error.response?.status === 200) return 'invalid';
    if (error.response?.status === 404) return request.notFoundFailure ?? 'unavailable';
    return 'unavailable';
}
