import type { Request } from 'express';

export function getQuery(request: Request): URLSearchParams {
    return new URL(request.originalUrl, 'http://localhost').searchParams;
}

/** Parses a comma-separated list. An entry that is not a number becomes NaN. */
export function parseNumbers(text: string | null | undefined): number[] {
    return (text ?? '').split(',').map((entry) => (entry === '' ? NaN : Number(entry)));
}
