/** Runs a generator without pausing, and returns its result. */
export function completeTask<Result>(task: Generator<unknown, Result>): Result {
    let step = task.next();
    while (!step.done) step = task.next();
    return step.value;
}
