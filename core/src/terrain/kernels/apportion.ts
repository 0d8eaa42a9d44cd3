/** Rounds `shares` by largest remainder, so that the integers sum to `total`. */
export function apportionTotal(shares: number[], total: number): number[] {
    const integers = shares.map(Math.floor);
    const shortfall = total - integers.reduce((sum, value) => sum + value, 0);
    const indexes = [...shares.keys()].sort(
        (first, second) => (shares[second] % 1) - (shares[first] % 1) || first - second
    );
    for (const index of indexes.slice(0, shortfall)) integers[index]++;
    return integers;
}
