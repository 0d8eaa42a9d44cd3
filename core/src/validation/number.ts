export function isNumberInRange(value: unknown, min: number, max: number): value is number {
    return typeof value === 'number' && value >= min && value <= max;
}

export function isIntegerInRange(value: unknown, min: number, max: number): value is number {
    return isNumberInRange(value, min, max) && Number.isInteger(value);
}
