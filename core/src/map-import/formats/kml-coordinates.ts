import { type Task, VERTICES_PER_STEP } from '../task';

/** Matches a value and the separator that follows it. */
const VALUE_PATTERN = /([^\s,]+)([\s,]*)/g;
/** Two consecutive vertices of one shape are closer than this. */
const MAX_STEP_DEG = 1;

/**
 * Splits values that only commas separate. They are one tuple, unless the exporter also wrote a
 * comma between tuples. Then the tuple length is the one at which a nearby position follows.
 */
function splitValues(values: string[]): unknown[] {
    if (values.length <= 3) return [values];
    const isNear = (first: number, second: number) =>
        Math.abs(Number(values[first]) - Number(values[second])) < MAX_STEP_DEG;
    const tupleLength = [2, 3].find(
        (length) => values.length % length === 0 && isNear(0, length) && isNear(1, length + 1)
    );
    // A decimal comma ends up here. As a single value, the text is refused and quoted.
    if (tupleLength === undefined) return [[values.join(',')]];
    return Array.from({ length: values.length / tupleLength }, (_, index) =>
        values.slice(index * tupleLength, (index + 1) * tupleLength)
    );
}

/** Splits the text of a `coordinates` element into tuples, allowing stray spaces and commas. */
export function* splitCoordinates(text: string): Task<unknown[]> {
    const tuples: unknown[] = [];
    let values: string[] = [];
    let valueCount = 0;
    for (const match of text.matchAll(VALUE_PATTERN)) {
        const [matchedText, value, separator] = match;
        values.push(value);
        if (!separator.includes(',') || match.index + matchedText.length === text.length) {
            for (const tuple of splitValues(values)) tuples.push(tuple);
            values = [];
        }
        if (valueCount++ % VERTICES_PER_STEP === 0) yield;
    }
    return tuples;
}
