import type { ErrorBody } from '@leeside/core/model';
import { ApiError } from '../errors';
import type { HttpRequest } from '../http.service';
import { COLLECTIONS, getField, type AnyRecord } from './collections';
import type { ServiceContext } from './context';
import type { QueuedWrite } from './queued-write';

/** Client errors that are not about the write itself, so the same request can succeed later. */
const RETRYABLE_STATUS_CODES = [401, 408, 429];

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

/** Resolves with the server's final answer to `write`, and rejects if it should be sent again. */
export async function sendWrite(
    { callApi }: ServiceContext,
    write: QueuedWrite
): Promise<WriteOutcome> {
    const isDelete = write.operation === 'delete';
    try {
        const headers = { 'Idempotency-Key': write.id };
        const { body } = await callApi<AnyRecord>({ ...buildRequest(write), headers });
        return isDelete ? {} : { serverRecord: body };
    } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const { statusCode } = error.body;
        if (statusCode >= 500 || RETRYABLE_STATUS_CODES.includes(statusCode)) throw error;
        return isDelete && statusCode === 404 ? {} : { refusal: error.body };
    }
}
