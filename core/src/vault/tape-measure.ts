import type { UnitSystem } from '../model';
import { CENTIMETERS_PER_INCH } from '../units';
import { MAX_MEASURES, type MeasureKind } from '../validation/buck';

const VULGAR_FRACTIONS: Record<string, string> = {
    '⅛': '1/8',
    '¼': '1/4',
    '⅜': '3/8',
    '½': '1/2',
    '⅝': '5/8',
    '¾': '3/4',
    '⅞': '7/8',
};
const DECIMAL_PATTERN = /^(\d{1,4}([.,]\d*)?|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d{1,4})[\s\u2010-\u2015-]+)?(\d{1,2})\s*[/⁄]\s*(2|4|8|16)$/;
const UNIT_SUFFIX_PATTERNS = { imperial: /(["”″]|in\.?|inch|inches)$/i, metric: /cm$/i };

export const MEASURE_UNIT_LABELS: Record<UnitSystem, string> = { imperial: 'in', metric: 'cm' };

function parseMixedNumber(text: string): number | undefined {
    if (DECIMAL_PATTERN.test(text)) return Number(text.replace(',', '.'));
    const match = FRACTION_PATTERN.exec(text);
    if (!match) return undefined;
    const [, whole = '0', numerator, denominator] = match;
    const fraction = Number(numerator) / Number(denominator);
    // "43/8" is 4 3/8 with its space missing far more often than it is 5 3/8.
    return fraction < 1 ? Number(whole) + fraction : undefined;
}

/** Parses "22 3/8", "22-3/8", "22.375" or "22⅜" in the user's unit, and returns inches. */
export function parseMeasure(text: string, units: UnitSystem): number | undefined {
    const numberText = text
        .trim()
        .replace(UNIT_SUFFIX_PATTERNS[units], '')
        .replace(/[⅛¼⅜½⅝¾⅞]/, (character) => ` ${VULGAR_FRACTIONS[character]}`)
        .trim();
    const value = parseMixedNumber(numberText);
    return value !== undefined && units === 'metric' ? value / CENTIMETERS_PER_INCH : value;
}

/** Formats to the nearest eighth. Score sheets leave eighths unreduced: "22 4/8". */
export function formatEighths(inches: number): string {
    const eighthCount = Math.round(inches * 8);
    const whole = Math.floor(eighthCount / 8);
    const numerator = eighthCount % 8;
    if (numerator === 0) return String(whole);
    return whole === 0 ? `${numerator}/8` : `${whole} ${numerator}/8`;
}

/** Formats in the user's unit, precisely enough that an edited sheet keeps its other measures. */
export function formatMeasure(inches: number, units: UnitSystem): string {
    const value = Number((units === 'metric' ? inches * CENTIMETERS_PER_INCH : inches).toFixed(4));
    return units === 'imperial' && Number.isInteger(value * 8)
        ? formatEighths(value)
        : String(value);
}

export function validateMeasureText(
    text: string,
    kind: MeasureKind,
    units: UnitSystem
): string | undefined {
    const inches = parseMeasure(text, units);
    if (inches === undefined) return `Write it like ${units === 'metric' ? '11.5' : '4 3/8'}.`;
    const limit = `${formatMeasure(MAX_MEASURES[kind], units)} ${MEASURE_UNIT_LABELS[units]}`;
    return inches > MAX_MEASURES[kind] ? `Enter at most ${limit}.` : undefined;
}
