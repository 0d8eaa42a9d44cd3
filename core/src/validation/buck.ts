import type { BuckYearFields } from '../model';
import { isIntegerInRange, isNumberInRange } from './number';

export const MIN_BUCK_YEAR = 1900;
const MAX_BUCK_YEAR = 2100;
export const MAX_TINE_COUNT = 20;
const MAX_ESTIMATE = 1000;

/** The largest value of each measure, in inches. All are beyond any whitetail on record. */
export const MAX_MEASURES = { spread: 45, beam: 45, tine: 30, circumference: 20 } as const;
export type MeasureKind = keyof typeof MAX_MEASURES;

export function validateBuckYear(value: unknown): string | undefined {
    return isIntegerInRange(value, MIN_BUCK_YEAR, MAX_BUCK_YEAR)
        ? undefined
        : `Enter a year from ${MIN_BUCK_YEAR} to ${MAX_BUCK_YEAR}.`;
}

export function validateEstimatedScore(value: unknown): string | undefined {
    return isNumberInRange(value, 0, MAX_ESTIMATE)
        ? undefined
        : `An estimated score must be from 0 to ${MAX_ESTIMATE} inches.`;
}

export function validateConfidence(value: unknown): string | undefined {
    return isNumberInRange(value, 0, 1) ? undefined : 'The confidence must be from 0 to 1.';
}

/** Checks the score against its range. Each is checked alone by `validateEstimatedScore`. */
export function validateEstimateRange({
    estScore = null,
    estLow = null,
    estHigh = null,
}: Partial<BuckYearFields>): string | undefined {
    if (estLow === null && estHigh === null) return undefined;
    if (estScore === null || estLow === null || estHigh === null) {
        return 'A range needs its score, its low end and its high end.';
    }
    return isNumberInRange(estScore, estLow, estHigh)
        ? undefined
        : 'The estimated score must be inside its range.';
}

function hasExactKeys(value: unknown, keys: string[]): value is Record<string, unknown> {
    if (typeof value !== 'object' || value === null) return false;
    return Object.keys(value).length === keys.length && keys.every((key) => key in value);
}

function isMeasure(value: unknown, kind: MeasureKind): boolean {
    return isNumberInRange(value, 0, MAX_MEASURES[kind]);
}

function isMeasureList(value: unknown, kind: MeasureKind): value is number[] {
    return Array.isArray(value) && value.every((item) => isMeasure(item, kind));
}

function isAntler(value: unknown): boolean {
    return (
        hasExactKeys(value, ['beamLength', 'tineLengths', 'circumferences']) &&
        isMeasure(value.beamLength, 'beam') &&
        isMeasureList(value.tineLengths, 'tine') &&
        value.tineLengths.length <= MAX_TINE_COUNT &&
        isMeasureList(value.circumferences, 'circumference') &&
        value.circumferences.length === 4
    );
}

export function validateRackMeasurements(value: unknown): string | undefined {
    const isValid =
        hasExactKeys(value, ['insideSpread', 'left', 'right']) &&
        isMeasure(value.insideSpread, 'spread') &&
        isAntler(value.left) &&
        isAntler(value.right);
    return isValid
        ? undefined
        : 'A tape sheet needs the spread, and each side’s beam, tines and four circumferences.';
}
