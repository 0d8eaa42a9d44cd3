import { useEffect, useState } from 'react';

/** Half a frame at 60 Hz, which leaves the other half for touches and rendering. */
const TIME_SLICE_MS = 8;

/**
 * Runs a generator in short time slices and returns its result, or undefined until the first one.
 * A new `createTask` cancels the running task, and the last result stays until the next is ready.
 */
export function useIncrementalResult<Result>(
    createTask: () => Generator<unknown, Result>
): Result | undefined {
    const [outcome, setOutcome] = useState<{ result?: Result } | { error: unknown }>({});

    useEffect(() => {
        const task = createTask();
        let timer = setTimeout(runSlice);

        function runSlice() {
            const deadlineMs = performance.now() + TIME_SLICE_MS;
            try {
                let step = task.next();
                while (!step.done && performance.now() < deadlineMs) step = task.next();
                if (step.done) setOutcome({ result: step.value });
                else timer = setTimeout(runSlice);
            } catch (error) {
                setOutcome({ error });
            }
        }

        return () => clearTimeout(timer);
    }, [createTask]);

    // An error in a timer would close the app. Thrown here, it reaches the error boundary.
    if ('error' in outcome) throw outcome.error;
    return outcome.result;
}
