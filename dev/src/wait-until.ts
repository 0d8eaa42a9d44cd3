import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 150;
const TIMEOUT_MS = 180_000;

/** Polls `condition` until it is true. Rejects if it throws, or on timeout or abort. */
export async function waitUntil(
    description: string,
    condition: () => Promise<boolean> | boolean,
    signal?: AbortSignal
): Promise<void> {
    const deadlineMs = performance.now() + TIMEOUT_MS;
    while (!(await condition())) {
        if (performance.now() > deadlineMs) {
            throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}.`);
        }
        await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
    }
}
