import fc from 'fast-check';
import { computePressureFactor, computeScore, matchWind } from '../../src/score';

const anyFactors = fc.record({
    terrain: fc.integer({ min: 0, max: 100 }),
    weather: fc.integer({ min: 0, max: 110 }),
    wind: fc.constantFrom(0, 40, 100),
    pressure: fc.integer({ min: 0, max: 7 }).map(computePressureFactor),
});

describe('computeScore', () => {
    const ZERO_FACTORS = { terrain: 0, weather: 0, wind: 0, pressure: 0 };
    const MAX_FACTORS = { terrain: 100, weather: 110, wind: 100, pressure: 100 };

    test.each([
        ['terrain', 35],
        ['weather', 30],
        ['wind', 25],
        ['pressure', 10],
    ])('%s alone is worth %i points', (factorId, expected) => {
        expect(computeScore({ ...ZERO_FACTORS, [factorId]: 100 }, true)).toBe(expected);
    });

    test('rounds up a half that floating-point weights would round down', () => {
        expect(0.35 * 90).toBeLessThan(31.5);
        expect(computeScore({ ...ZERO_FACTORS, terrain: 90 }, true)).toBe(32);
    });

    test('clamps a total of 103 to 100', () => {
        expect(computeScore(MAX_FACTORS, true)).toBe(100);
    });

    test('subtracts the darkness penalty before clamping', () => {
        expect(computeScore(MAX_FACTORS, false)).toBe(53);
    });

    test('is always an integer from 0 to 100', () => {
        fc.assert(
            fc.property(anyFactors, fc.boolean(), (factors, inLight) => {
                const score = computeScore(factors, inLight);
                expect(Number.isInteger(score) && score >= 0 && score <= 100).toBe(true);
            }),
            { seed: 1, numRuns: 1000 }
        );
    });

    test('never falls when a factor rises', () => {
        const anyFactorId = fc.constantFrom('terrain', 'weather', 'wind', 'pressure');
        fc.assert(
            fc.property(anyFactors, anyFactorId, fc.boolean(), (factors, factorId, inLight) => {
                const raised = { ...factors, [factorId]: factors[factorId] + 1 };
                expect(computeScore(raised, inLight)).toBeGreaterThanOrEqual(
                    computeScore(factors, inLight)
                );
            }),
            { seed: 2, numRuns: 1000 }
        );
    });
});

describe('matchWind', () => {
    test.each([
        [0, 'good'],
        [360, 'good'],
        [22.5, 'good'],
        [337.5, 'good'],
        [22.6, 'marginal'],
        [337.4, 'marginal'],
        [45, 'marginal'],
        [315, 'marginal'],
        [45.1, 'wrong'],
        [314.9, 'wrong'],
        [180, 'wrong'],
    ])('wind from %d° is %s for a north stand', (windFromDeg, expected) => {
        expect(matchWind(windFromDeg, ['N'])).toBe(expected);
    });

    test('uses the nearest of several good winds', () => {
        expect(matchWind(170, ['N', 'E', 'S'])).toBe('good');
    });

    test('does not read a missing direction as north', () => {
        expect(matchWind(null, ['N'])).toBe('unknown');
    });
});

test.each([
    [0, 100],
    [1, 85],
    [2, 70],
    [6, 10],
    [7, 0],
    [20, 0],
])('%i recent sits give P = %i', (sitCount, expected) => {
    expect(computePressureFactor(sitCount)).toBe(expected);
});
