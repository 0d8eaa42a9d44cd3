export type UpstreamFailure = 'timeout' | 'unavailable' | 'invalid' | 'outdated' | 'notCovered';

/** What a service provides, in the user's words. */
export type DataLabel = 'weather' | 'elevation' | 'tree cover' | 'land cover';

const REASON_BY_FAILURE: Record<UpstreamFailure, string> = {
    timeout: 'took too long to answer. Try again in a few minutes.',
    unavailable: 'is down right now. Try again in a few minutes.',
    invalid: 'sent data that could not be read. Try again later.',
    outdated: 'has only out-of-date data right now. Try again later.',
    notCovered: 'has no data for this property.',
};

/** A failed call to an outside service. `message` is for logs, and contains no coordinates. */
export class UpstreamError extends Error {
    /** Display text. */
    readonly reason: string;

    constructor(
        readonly dataLabel: DataLabel,
        readonly failure: UpstreamFailure,
        detail: string
    ) {
        super(`Request for ${dataLabel} failed (${failure}): ${detail}`);
        this.reason = `The ${dataLabel} service ${REASON_BY_FAILURE[failure]}`;
    }
}

/** Resolves to the UpstreamError that `request` rejects with. Any other error still rejects. */
export async function catchUpstreamError<T>(request: Promise<T>): Promise<T | UpstreamError> {
    try {
        return await request;
    } catch (error) {
        if (error instanceof UpstreamError) return error;
        throw error;
    }
}
