import {
    validateEmail,
    validateGoodWinds,
    validateName,
    validatePassword,
} from '../../src/validation';

describe('validateName', () => {
    it.each(["Grandpa's <b>Oak</b>", '🦌'.repeat(60), ` ${'a'.repeat(60)} `])(
        'accepts %j',
        (name) => {
            expect(validateName(name)).toBeUndefined();
        }
    );

    it.each([
        ['   ', /Enter a name/],
        [null, /Enter a name/],
        ['a'.repeat(61), /at most 60/],
        ['a\u0000b', /hidden characters/],
        ['a\ud800b', /hidden characters/],
    ])('rejects %j', (name, expectedMessage) => {
        expect(validateName(name)).toMatch(expectedMessage);
    });
});

describe('validateEmail', () => {
    it('ignores case and surrounding spaces', () => {
        expect(validateEmail(' Sam.Lee+deer@Example.COM ')).toBeUndefined();
    });

    it.each(['sam', 'sam@example', 'a@example.com, b@example.com', 'a\n@example.com'])(
        'rejects %j',
        (email) => {
            expect(validateEmail(email)).toMatch(/like name@example.com/);
        }
    );
});

describe('validatePassword', () => {
    it('rejects 7 characters', () => {
        expect(validatePassword('1234567')).toMatch(/at least 8/);
    });

    it('rejects more than 72 bytes, which bcrypt would truncate', () => {
        expect(validatePassword('é'.repeat(37))).toMatch(/shorter/);
    });
});

describe('validateGoodWinds', () => {
    it.each([
        [[], /at least one/],
        [['NWW'], /16 compass points/],
        [['N', 'N'], /once/],
    ])('rejects %j', (goodWinds, expectedMessage) => {
        expect(validateGoodWinds(goodWinds)).toMatch(expectedMessage);
    });
});
