import fc from 'fast-check';
import { isTimestamp, validateRutPeakDate } from '../../src/validation';

test('isTimestamp accepts whatever toISOString writes', () => {
    const dates = fc.date({
        min: new Date('1900-01-01'),
        max: new Date('2999-12-31'),
        noInvalidDate: true,
    });

    fc.assert(
        fc.property(dates, (date) => {
            expect(isTimestamp(date.toISOString())).toBe(true);
        }),
        { seed: 1 }
    );
});

test.each([
    '2026-11-08',
    '2026-11-08T06:00:00',
    '2026-02-30T06:00:00Z',
    '2026-11-08T25:00:00Z',
    '0000-01-01T00:00:00Z',
    1_794_117_600_000,
])('isTimestamp refuses %j', (value) => {
    expect(isTimestamp(value)).toBe(false);
});

test.each([
    ['01-01', true],
    ['12-31', true],
    ['02-29', false],
    ['11-31', false],
    ['13-01', false],
    ['1-1', false],
])('the rut peak date %s is valid: %s', (value, isValid) => {
    expect(validateRutPeakDate(value) === undefined).toBe(isValid);
});
