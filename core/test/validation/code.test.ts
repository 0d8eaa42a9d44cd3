import fc from 'fast-check';
import {
    CODE_ALPHABET,
    CODE_LENGTH,
    formatCode,
    normalizeCode,
    validateCode,
} from '../../src/validation';

test('normalizeCode reverses formatCode in either case', () => {
    const codes = fc.string({
        unit: fc.constantFrom(...CODE_ALPHABET),
        minLength: CODE_LENGTH,
        maxLength: CODE_LENGTH,
    });

    fc.assert(
        fc.property(codes, (code) => {
            expect(normalizeCode(formatCode(code).toLowerCase())).toBe(code);
        }),
        { seed: 1 }
    );
});

test.each(['ABCD2346', ' abcd 2346\n', 'abcd–2346'])('validateCode accepts %j', (code) => {
    expect(validateCode(code)).toBeUndefined();
});

test.each(['', 'ABCD234', 'ABCD23467', 'ABCD234!', 23462346])('validateCode refuses %j', (code) => {
    expect(validateCode(code)).toBe('Enter the 8 letters and numbers of the code.');
});
