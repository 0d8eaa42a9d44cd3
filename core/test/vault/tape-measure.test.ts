import fc from 'fast-check';
import { formatEighths, formatMeasure, parseMeasure, validateMeasureText } from '../../src/vault';

const OPTIONS = { seed: 7 };
const VULGAR_EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

test.each<[string, (whole: number, eighths: number) => string]>([
    ['22 3/8', (whole, eighths) => `${whole} ${eighths}/8`],
    ['22-3/8', (whole, eighths) => `${whole}-${eighths}/8`],
    ['22 – 3/8”', (whole, eighths) => ` ${whole} – ${eighths}/8” `],
    ['22.375', (whole, eighths) => String(whole + eighths / 8)],
    ['22,375 in', (whole, eighths) => `${whole + eighths / 8} in`.replace('.', ',')],
    ['22⅜', (whole, eighths) => `${whole}${VULGAR_EIGHTHS[eighths]}`],
])('parses every eighth written like %s', (_example, formatText) => {
    fc.assert(
        fc.property(fc.nat(45), fc.nat(7), (whole, eighths) => {
            expect(parseMeasure(formatText(whole, eighths), 'imperial')).toBe(whole + eighths / 8);
        }),
        OPTIONS
    );
});

test.each([
    ['3/4', 0.75],
    ['4 1/2', 4.5],
    ['.5', 0.5],
    ['22.', 22],
])('parses %s as %d', (text, expectedInches) => {
    expect(parseMeasure(text, 'imperial')).toBe(expectedInches);
});

test('converts centimeters to inches', () => {
    expect(parseMeasure('50,8 cm', 'metric')).toBeCloseTo(20);
});

test.each(['', '-4', '43/8', '22 3', '22 3/0', '22 9/8', '22.5 1/8', '1e2', '0x10', '22 cm', '½½'])(
    'rejects "%s"',
    (text) => {
        expect(parseMeasure(text, 'imperial')).toBeUndefined();
    }
);

test('any text parses to undefined or a finite, non-negative number', () => {
    const text = fc.string({ unit: fc.constantFrom(...'01248 -/.,⅜"e'), maxLength: 6 });
    fc.assert(
        fc.property(text, (value) => {
            const inches = parseMeasure(value, 'imperial') ?? 0;
            expect(Number.isFinite(inches) && inches >= 0).toBe(true);
        }),
        { ...OPTIONS, numRuns: 5000 }
    );
});

test.each(['imperial', 'metric'] as const)('a formatted %s measure parses back', (units) => {
    fc.assert(
        fc.property(fc.nat(45_000), (thousandths) => {
            const inches = thousandths / 1000;
            expect(parseMeasure(formatMeasure(inches, units), units)).toBeCloseTo(inches, 4);
        }),
        OPTIONS
    );
});

test.each([
    [142.5, '142 4/8'],
    [141.99, '142'],
    [0.375, '3/8'],
    [0, '0'],
])('formats %d as "%s"', (inches, expectedText) => {
    expect(formatEighths(inches)).toBe(expectedText);
});

test.each([
    ['imperial', 'Enter at most 45 in.'],
    ['metric', 'Enter at most 114.3 cm.'],
] as const)('states the limit of a measure in %s units', (units, expectedMessage) => {
    expect(validateMeasureText('224', 'beam', units)).toBe(expectedMessage);
});
