import { Mutex } from '../../storage/mutex';

/**
 * Wraps `task` so that its runs never overlap. Each call settles with a run that starts after the
 * call, and calls made while that run waits for its turn share it.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
    const mutex = new Mutex();
    let waitingRun: Promise<void> | undefined;
    return () =>
        (waitingRun ??= mutex.runExclusive(() => {
            waitingRun = undefined;
            return task();
        }));
}
