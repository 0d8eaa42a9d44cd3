/** A field rule, shared by forms and the API. Returns display text, or undefined when valid. */
export type FieldRule = (value: unknown) => string | undefined;

export const MAX_NAME_LENGTH = 60;

/** Matches control characters other than tab and line breaks, and unpaired surrogates. */
const UNSTORABLE_CHARACTER = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

/** Checks free text, which may be empty. Length is counted in code points, after trimming. */
export function validateText(value: unknown, maxLength: number): string | undefined {
    if (typeof value !== 'string') return 'Enter some text.';
    if ([...value.trim()].length > maxLength) return `Use at most ${maxLength} characters.`;
    if (UNSTORABLE_CHARACTER.test(value)) return 'This has hidden characters in it. Type it again.';
    return undefined;
}

export function validateName(value: unknown): string | undefined {
    if (typeof value !== 'string' || value.trim() === '') return 'Enter a name.';
    return validateText(value, MAX_NAME_LENGTH);
}
