/**
 * Work that yields every few milliseconds, so that a caller on the UI thread can spread it over
 * frames. A yielded number is the completed fraction, from 0 to 1.
 */
export type Task<Result> = Generator<number | undefined, Result, void>;

/** The number of vertices that a task handles between two yields. */
export const VERTICES_PER_STEP = 500;

/** Runs `task` as the part of a larger task that spans the fractions `start` to `end`. */
export function* runSubtask<Result>(task: Task<Result>, start: number, end: number): Task<Result> {
    let step = task.next();
    while (!step.done) {
        yield step.value === undefined ? undefined : start + (end - start) * step.value;
        step = task.next();
    }
    yield end;
    return step.value;
}

/** Runs one equally weighted subtask per input. */
export function* mapSubtasks<Input, Result>(
    inputs: readonly Input[],
    createTask: (input: Input, index: number) => Task<Result>
): Task<Result[]> {
    const results: Result[] = [];
    for (const [index, input] of inputs.entries()) {
        const task = createTask(input, index);
        results.push(yield* runSubtask(task, index / inputs.length, (index + 1) / inputs.length));
    }
    return results;
}
