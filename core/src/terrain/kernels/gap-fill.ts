import type { GridSize } from './grid-size';

/**
 * Returns `input` with each NaN replaced by the mean of its known neighbors, ring by ring, so that
 * filters see no cliff or cover edge at a gap. Input without any known value becomes zeros.
 */
export function fillGaps({ columnCount, rowCount }: GridSize, input: Float32Array): Float32Array {
    let ring: number[] = [];
    for (let cell = 0; cell < input.length; cell++) {
        if (Number.isNaN(input[cell])) ring.push(cell);
    }
    if (ring.length === 0) return input;
    if (ring.length === input.length) return new Float32Array(input.length);

    const output = input.slice();
    const isQueued = new Uint8Array(input.length);

    /** Returns the mean of the known neighbors, and adds the unknown ones to `nextRing`. */
    function visitNeighbors(cell: number, nextRing: number[] | null): number {
        const centerRow = Math.floor(cell / columnCount);
        const centerColumn = cell % columnCount;
        const lastRow = Math.min(centerRow + 1, rowCount - 1);
        const lastColumn = Math.min(centerColumn + 1, columnCount - 1);
        let sum = 0;
        let knownCount = 0;
        for (let row = Math.max(centerRow - 1, 0); row <= lastRow; row++) {
            for (let column = Math.max(centerColumn - 1, 0); column <= lastColumn; column++) {
                const neighbor = row * columnCount + column;
                if (!Number.isNaN(output[neighbor])) {
                    sum += output[neighbor];
                    knownCount++;
                } else if (nextRing && !isQueued[neighbor]) {
                    isQueued[neighbor] = 1;
                    nextRing.push(neighbor);
                }
            }
        }
        return sum / knownCount;
    }

    ring = ring.filter((cell) => !Number.isNaN(visitNeighbors(cell, null)));
    for (const cell of ring) isQueued[cell] = 1;
    while (ring.length > 0) {
        const nextRing: number[] = [];
        const means = ring.map((cell) => visitNeighbors(cell, nextRing));
        ring.forEach((cell, index) => (output[cell] = means[index]));
        ring = nextRing;
    }
    return output;
}
