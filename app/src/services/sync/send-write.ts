import type { ErrorBody } from '@leeside/core/model';
import { MINUTE_MS } from '@leeside/core/time';
import type { FileStore } from '../../storage/device-storage';
import { ApiError, UnreachableError } from '../errors';
import type { ApiClient, HttpRequest } from '../http.service';
import { COLLECTIONS, getField, type AnyRecord } from './collections';
import type { QueuedWrite } from './queued-write';

/** Client errors that are not about the write itself, so the same request can succeed later. */
const RETRYABLE_STATUS_CODES = [401, 408, 429];

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

type WriteOutcome = { serverRecord?: AnyRecord } | { refusal: ErrorBody };

function buildRequest({ collection, operation, record, fields }: QueuedWrite): HttpRequest {
    const template = COLLECTIONS[collection].path;
    const path = template.replace(/:(\w+)/, (_match, field: string) =>
        String(getField(record, field))
    );
    const bodyFields = Object.fromEntries(
        Object.entries(fields).filter(([field]) => !template.includes(`:${field}`))
    );
    switch (operation) {
        case 'create':
            return { method: 'POST', path, body: { ...bodyFields, id: record.id } };
        case 'update': {
            const baseVersion = (record.version ?? 1) - 1;
            const body = { ...bodyFields, version: baseVersion };
            return { method: 'PUT', path: `${path}/${record.id}`, body };
        }
        case 'delete':
            return { method: 'DELETE', path: `${path}/${record.id}` };
    }
}

/** Returns undefined if the write needs a file that is not in `uploads`. */
async function attachUpload(
    request: HttpRequest,
    { collection, operation, record }: QueuedWrite,
    uploads: FileStore
): Promise<HttpRequest | undefined> {
    const { uploadType } = COLLECTIONS[collection];
    if (!uploadType || operation !== 'create') return request;
    const file = await uploads.readFormPart(record.id, uploadType);
    if (!file) return undefined;
    const form = new FormData();
    for (const [field, value] of Object.entries(request.body as object))
        form.append(field, String(value));
    form.append('file', file);
    return { ...request, body: form, timeoutMs: UPLOAD_TIMEOUT_MS };
}

/** Resolves with the server's final answer to `write`, and rejects if it should be sent again. */
export async function sendWrite(
    callApi: ApiClient,
    write: QueuedWrite,
    uploads: FileStore
): Promise<WriteOutcome> {
    const request = await attachUpload(buildRequest(write), write, uploads);
    if (!request) {
        return { refusal: { statusCode: 400, message: 'The file is no longer on this phone.' } };
    }
    const isDelete = write.operation === 'delete';
    try {
        const headers = { 'Idempotency-Key': write.id };
        const { status, body } = await callApi<AnyRecord>({ ...request, headers });
        if (isDelete ? status !== 204 : body.id !== write.record.id) throw new UnreachableError();
        return isDelete ? {} : { serverRecord: body };
    } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const { statusCode } = error.body;
        if (statusCode >= 500 || RETRYABLE_STATUS_CODES.includes(statusCode)) throw error;
        return isDelete && statusCode === 404 ? {} : { refusal: error.body };
    }
}
