import type { ErrorBody } from '@leeside/core/model';
import { ApiError, UnreachableError } from './errors';

export interface HttpRequest {
    method: 'GET' | 'POST' | 'PUT' | 'DELETE';
    path: string;
    body?: unknown;
    headers?: Record<string, string>;
    responseType?: 'json' | 'bytes';
    timeoutMs?: number;
}

export interface HttpResponse<Body = unknown> {
    status: number;
    /** Parsed JSON, a Uint8Array for binary content, or a string for anything else. */
    body: Body;
    etag?: string;
}

/** Resolves with a response of any status, and rejects only if no response arrives. */
export type Transport = (request: HttpRequest) => Promise<HttpResponse>;

/** Resolves with a successful response, and rejects with ApiError or UnreachableError. */
export type ApiClient = <Body = void>(request: HttpRequest) => Promise<HttpResponse<Body>>;

function isErrorBody(body: unknown): body is ErrorBody {
    const { statusCode, message } = (body ?? {}) as Partial<ErrorBody>;
    return typeof statusCode === 'number' && typeof message === 'string';
}

/**
 * A response that does not have the API's shape comes from a proxy or a captive portal. It counts
 * as unreachable, so that it can neither end a session nor settle a queued write.
 */
export async function sendRequest<Body = void>(
    transport: Transport,
    request: HttpRequest,
    token?: string
): Promise<HttpResponse<Body>> {
    const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    const response = await transport({ ...request, headers }).catch((cause: unknown) => {
        throw new UnreachableError({ cause });
    });
    const { status, body } = response;
    if (status >= 400 && isErrorBody(body)) throw new ApiError(body);
    const hasApiBody = status < 300 && typeof body === 'object' && body !== null;
    if (hasApiBody || status === 204 || status === 304) return response as HttpResponse<Body>;
    throw new UnreachableError({ cause: new Error(`Unexpected body with status ${status}`) });
}
