/** Sends `requestCount` requests at once, and resolves to their responses. */
export function sendInParallel<Response>(
    requestCount: number,
    sendRequest: (index: number) => PromiseLike<Response>
): Promise<Response[]> {
    return Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
}

export function countByStatus(responses: { status: number }[]): Record<number, number> {
    const counts: Record<number, number> = {};
    for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
    return counts;
}
