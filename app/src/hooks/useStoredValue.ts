import { useCallback } from 'react';
import { useAppSelector } from './useAppSelector';
import { useUserData } from './useUserData';

/**
 * Returns a JSON value that is kept on this device for the signed-in user, and its setter. The
 * setter takes effect at once and resolves once the value is on disk; `undefined` deletes it.
 * `key` can become part of a file name, so it must not contain a slash.
 */
export function useStoredValue<T>(
    key: string
): [T | undefined, (value: T | undefined) => Promise<void>] {
    const { values } = useUserData();
    const value = useAppSelector((state) => state.values[key] as T | undefined);
    const setValue = useCallback(
        (next: T | undefined) => values.setValue(key, next),
        [values, key]
    );
    return [value, setValue];
}
