/**
 * Receives the completed fraction between slices of work. The work waits for the result, so a
 * listener can let the screen draw, or cancel the work by rejecting.
 */
export type ProgressListener = (fraction: number) => Promise<void> | void;

/** Maps the progress of one stage to its span of the whole. */
export function scaleProgress(
    listener: ProgressListener | undefined,
    start: number,
    end: number
): ProgressListener {
    return (fraction) => listener?.(start + (end - start) * fraction);
}
