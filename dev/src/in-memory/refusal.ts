import type { ErrorBody } from '@leeside/core/model';

export type RequestBody = Record<string, unknown>;

export class RefusalError extends Error {
    readonly body: ErrorBody;

    constructor(statusCode: number, message: string, details: Partial<ErrorBody> = {}) {
        super(message);
        this.body = { statusCode, message, ...details };
    }
}

/** Throws the first failed result of the validation rules in `results` as a 400. */
export function assertValid(...results: (string | undefined)[]): void {
    const message = results.find((result) => result !== undefined);
    if (message) throw new RefusalError(400, message);
}

export function getOrRefuse<T>(table: Map<string, T>, id: string): T {
    const record = table.get(id);
    if (!record) throw new RefusalError(404, 'That no longer exists.');
    return record;
}
