import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const WAIT_TIMEOUT_MS = 45_000;

/** Calls `readValue` until `isExpected` accepts its result, and returns that result. */
export async function waitForValue<T>(
    readValue: () => T | Promise<T>,
    isExpected: (value: T) => boolean
): Promise<T> {
    const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
    for (;;) {
        const value = await readValue();
        if (isExpected(value)) return value;
        if (Date.now() > deadlineMs) {
            throw new Error(`Timed out. The last value was ${JSON.stringify(value).slice(0, 400)}`);
        }
        await sleep(POLL_INTERVAL_MS);
    }
}
