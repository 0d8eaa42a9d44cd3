import axios, { type AxiosResponse } from 'axios';
import { strFromU8 } from 'fflate';
import type { Transport } from './http.service';

const DEFAULT_TIMEOUT_MS = 20_000;

/** A request for bytes can still be answered with a JSON error or an HTML page. */
function parseBinaryBody(response: AxiosResponse<unknown>): unknown {
    const bytes = new Uint8Array(response.data as ArrayBuffer);
    const contentType = String(response.headers['content-type']);
    if (contentType.includes('json')) return JSON.parse(strFromU8(bytes));
    return contentType.startsWith('text/') ? strFromU8(bytes) : bytes;
}

export function createAxiosTransport(apiUrl: string): Transport {
    const client = axios.create({ baseURL: apiUrl, validateStatus: () => true });
    return async ({ method, path, body, headers, responseType, timeoutMs }) => {
        const response = await client.request<unknown>({
            method,
            url: path,
            data: body,
            headers,
            responseType: responseType === 'bytes' ? 'arraybuffer' : undefined,
            timeout: timeoutMs ?? DEFAULT_TIMEOUT_MS,
        });
        return {
            status: response.status,
            body: responseType === 'bytes' ? parseBinaryBody(response) : response.data,
            etag: response.headers.etag as string | undefined,
        };
    };
}
