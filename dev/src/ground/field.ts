/** A row-major grid of samples. Sample (column, row) lies at those integer coordinates. */
export interface Field {
    columnCount: number;
    rowCount: number;
    values: ArrayLike<number>;
}

/** Maps an index that may lie outside [0, count) into that range. */
type EdgeRule = (index: number, count: number) => number;

export const wrapIndex: EdgeRule = (index, count) => index - Math.floor(index / count) * count;
export const clampIndex: EdgeRule = (index, count) => clamp(index, 0, count - 1);

export function clamp(value: number, min: number, max: number): number {
    return Math.min(max, Math.max(min, value));
}

export function interpolate(start: number, end: number, fraction: number): number {
    return start + (end - start) * fraction;
}

/** Returns 0 at `start`, 1 at `end`, and the smoothstep curve between them. */
export function getSmoothStep(start: number, end: number, value: number): number {
    const fraction = clamp((value - start) / (end - start), 0, 1);
    return fraction * fraction * (3 - 2 * fraction);
}

/** The Catmull-Rom kernel, for a sample at `distance` in [0, 2]. */
function getCubicWeight(distance: number): number {
    return distance < 1
        ? (1.5 * distance - 2.5) * distance * distance + 1
        : ((2.5 - 0.5 * distance) * distance - 4) * distance + 2;
}

export function sampleBicubic(field: Field, x: number, y: number, edgeRule: EdgeRule): number {
    const firstColumn = Math.floor(x) - 1;
    const firstRow = Math.floor(y) - 1;
    let sum = 0;
    for (let row = firstRow; row < firstRow + 4; row++) {
        const rowOffset = edgeRule(row, field.rowCount) * field.columnCount;
        const rowWeight = getCubicWeight(Math.abs(row - y));
        for (let column = firstColumn; column < firstColumn + 4; column++) {
            const value = field.values[rowOffset + edgeRule(column, field.columnCount)];
            sum += value * rowWeight * getCubicWeight(Math.abs(column - x));
        }
    }
    return sum;
}

/** Applies a 3 x 3 binomial blur `passCount` times to a field that wraps on both axes. */
export function blurField(field: Field, passCount: number): Field {
    const { columnCount, rowCount } = field;
    const values = Float32Array.from(field.values);
    const buffer = new Float32Array(values.length);
    for (let pass = 0; pass < passCount; pass++) {
        for (let index = 0; index < values.length; index++) {
            const column = index % columnCount;
            const left = index - column + wrapIndex(column - 1, columnCount);
            const right = index - column + wrapIndex(column + 1, columnCount);
            buffer[index] = (values[left] + 2 * values[index] + values[right]) / 4;
        }
        for (let index = 0; index < values.length; index++) {
            const above = wrapIndex(index - columnCount, values.length);
            const below = wrapIndex(index + columnCount, values.length);
            values[index] = (buffer[above] + 2 * buffer[index] + buffer[below]) / 4;
        }
    }
    return { columnCount, rowCount, values };
}
