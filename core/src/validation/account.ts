import { strToU8 } from 'fflate';

const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores input past 72 bytes. */
const MAX_PASSWORD_BYTES = 72;

const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;

export function normalizeEmail(email: string): string {
    return email.trim().toLowerCase();
}

export function validateEmail(value: unknown): string | undefined {
    const email = typeof value === 'string' ? normalizeEmail(value) : '';
    if (email === '') return 'Enter your e-mail address.';
    const isValid = email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
    return isValid ? undefined : 'Enter an address like name@example.com.';
}

export function validatePassword(value: unknown): string | undefined {
    if (typeof value !== 'string' || value.length < MIN_PASSWORD_LENGTH) {
        return `Use a password of at least ${MIN_PASSWORD_LENGTH} characters.`;
    }
    return strToU8(value).length > MAX_PASSWORD_BYTES ? 'Use a shorter password.' : undefined;
}
