// `Math.min` and `Math.max` compile to a branch, which the processor mispredicts on terrain data.

export function minInteger(first: number, second: number): number {
    const difference = (first - second) | 0;
    return (second + (difference & (difference >> 31))) | 0;
}

export function maxInteger(first: number, second: number): number {
    const difference = (first - second) | 0;
    return (first - (difference & (difference >> 31))) | 0;
}
