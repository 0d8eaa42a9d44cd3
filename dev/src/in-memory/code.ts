import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '@leeside/core/validation';

export function generateCode(): string {
    return Array.from(
        { length: CODE_LENGTH },
        () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]
    ).join('');
}
