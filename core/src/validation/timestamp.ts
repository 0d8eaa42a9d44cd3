const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const TIMESTAMP_PATTERN =
    /^((?:19|2\d)\d\d-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

/** Checks a `YYYY-MM-DD` date. `Date.parse` alone would roll February 30 over into March. */
export function isCalendarDate(text: string): boolean {
    const timeMs = DATE_PATTERN.test(text) ? Date.parse(text) : NaN;
    return !Number.isNaN(timeMs) && new Date(timeMs).toISOString().startsWith(text);
}

/** Checks an ISO 8601 instant. It must state its UTC offset, or it would depend on the reader. */
export function isTimestamp(value: unknown): value is string {
    const match = typeof value === 'string' ? TIMESTAMP_PATTERN.exec(value) : null;
    return match !== null && isCalendarDate(match[1]) && !Number.isNaN(Date.parse(match[0]));
}
