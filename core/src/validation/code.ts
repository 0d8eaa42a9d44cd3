/** Invite codes and recovery codes share one format. */
export const CODE_LENGTH = 8;
/** Omits the characters that are easily confused: 0 and O, 1, I and L, 5 and S, U and V. */
export const CODE_ALPHABET = '2346789ABCDEFGHJKMNPQRTWXYZ';
export const RECOVERY_CODE_LIFETIME_MINUTES = 15;

/** Accepts a code in any case, with spaces or dashes. */
export function normalizeCode(code: string): string {
    return code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

/** Splits a code for display: "ABCD-2346". */
export function formatCode(code: string): string {
    return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

export function validateCode(value: unknown): string | undefined {
    const code = typeof value === 'string' ? normalizeCode(value) : '';
    const isValid = code.length === CODE_LENGTH && /^[A-Z\d]+$/.test(code);
    return isValid ? undefined : `Enter the ${CODE_LENGTH} letters and numbers of the code.`;
}
