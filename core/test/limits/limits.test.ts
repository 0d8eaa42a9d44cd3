import { countRemaining, isProActive } from '../../src/limits';

test.each([
    ['properties', 0, 1],
    ['stands', 3, 0],
    ['stands', 7, 0],
    ['runs', 3, 2],
] as const)('the free limit on %s with %i used leaves %i', (limit, usedCount, expectedCount) => {
    expect(countRemaining(limit, usedCount, false)).toBe(expectedCount);
});

test('Pro has no limit', () => {
    expect(countRemaining('stands', 200, true)).toBe(Infinity);
});

test('a cached Pro user lapses at the expiry instant', () => {
    const user = { isPro: true, proExpiresAt: '2027-02-01T00:00:00.000Z' };
    const expiryMs = Date.parse(user.proExpiresAt);

    expect([isProActive(user, expiryMs - 1), isProActive(user, expiryMs)]).toEqual([true, false]);
});
