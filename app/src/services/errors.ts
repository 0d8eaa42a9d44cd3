import type { ErrorBody } from '@leeside/core/model';

/** An error whose `message` is display text. */
export class DisplayableError extends Error {}

/** The API answered with an error response. */
export class ApiError extends DisplayableError {
    constructor(readonly body: ErrorBody) {
        super(body.message);
    }
}

/** No response from the API arrived. The request may or may not have been processed. */
export class UnreachableError extends DisplayableError {
    constructor(options?: ErrorOptions) {
        super(
            'Can’t reach the server. This needs a connection, so try again with signal.',
            options
        );
    }
}

export class StorageWriteError extends DisplayableError {
    constructor(options?: ErrorOptions) {
        super('Couldn’t save. This phone is out of space: free some, then try again.', options);
    }
}

export class StorageReadError extends DisplayableError {
    constructor(options?: ErrorOptions) {
        super('Couldn’t read your saved work. Restart or update Leeside, then try again.', options);
    }
}

export function getErrorMessage(error: unknown): string {
    return error instanceof DisplayableError ? error.message : 'Something went wrong. Try again.';
}
