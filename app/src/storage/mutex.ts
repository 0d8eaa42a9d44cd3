/** Runs asynchronous tasks one at a time, in call order. */
export class Mutex {
    private lastTask: Promise<unknown> = Promise.resolve();

    runExclusive<T>(task: () => Promise<T>): Promise<T> {
        const result = this.lastTask.then(task);
        this.lastTask = result.catch(() => undefined);
        return result;
    }
}
