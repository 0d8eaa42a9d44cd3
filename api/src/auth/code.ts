import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '@leeside/core/validation';

/** Generates an invite code or a recovery code. */
export function generateCode(): string {
    const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
    return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}
