import { getField, type AnyRecord, type FieldValues } from './collections';
import { isDeepEqual } from './json';

interface UpdatePlan {
    /** The fields that the user changed. */
    fields: FieldValues;
    /** The version to send. An outdated one makes the server answer with its copy. */
    baseVersion: number;
}

/**
 * Compares a form's `values` with `base`, the record it opened with, and `current`, the record now.
 * `ownChanges` holds what this device has already saved, which never counts as a conflict.
 */
export function planUpdate(
    values: object,
    base: AnyRecord,
    current: AnyRecord,
    ownChanges: FieldValues = {}
): UpdatePlan {
    const fields: FieldValues = {};
    let isConflict = false;
    for (const [field, value] of Object.entries(values)) {
        const currentValue = getField(current, field);
        const isOwnChange = isDeepEqual(ownChanges[field], currentValue);
        const baseValue = isOwnChange ? currentValue : getField(base, field);
        if (isDeepEqual(value, baseValue) || isDeepEqual(value, currentValue)) continue;
        fields[field] = value;
        isConflict ||= !isDeepEqual(baseValue, currentValue);
    }
    return { fields, baseVersion: (isConflict ? base : current).version ?? 0 };
}
