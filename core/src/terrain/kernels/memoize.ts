/** Caches `compute` by the identity of its argument, for as long as that argument is reachable. */
export function memoizeWeakly<Key extends object, Value>(
    compute: (key: Key) => Value
): (key: Key) => Value {
    const cache = new WeakMap<Key, Value>();
    return (key) => {
        let value = cache.get(key);
        if (value === undefined) {
            value = compute(key);
            cache.set(key, value);
        }
        return value;
    };
}
