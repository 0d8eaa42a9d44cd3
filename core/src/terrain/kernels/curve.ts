/** `[input, output]` points in ascending order of input. */
export type Knots = readonly (readonly [number, number])[];

/** Rises from 0 at `start` to 1 at `end`, with zero slope at both. `start` may exceed `end`. */
export function smoothstep(start: number, end: number, value: number): number {
    // With constant ends the reciprocal is folded at compile time, which saves a division.
    const share = (value - start) * (1 / (end - start));
    if (share <= 0) return 0;
    return share >= 1 ? 1 : share * share * (3 - 2 * share);
}

/** Tabulates, for each byte value, the curve that eases from knot to knot and is level outside. */
export function createCurveTable(knots: Knots): Uint8Array {
    return new Uint8Array(256).map((_, input) => {
        let output = knots[0][1];
        for (let index = 1; index < knots.length; index++) {
            const start = knots[index - 1];
            const end = knots[index];
            output += (end[1] - start[1]) * smoothstep(start[0], end[0], input);
        }
        return Math.round(output);
    });
}

/** Converts the inputs of `knots` to the unit of a layer that counts steps of `stepSize`. */
export function scaleKnots(stepSize: number, knots: Knots): Knots {
    return knots.map(([input, output]) => [input / stepSize, output]);
}
