function isObject(value: unknown): value is Record<string, unknown> {
    return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function getItemKey(item: unknown, index: number): unknown {
    return isObject(item) && 'id' in item ? item.id : index;
}

function shareArray(previous: unknown[], next: unknown[]): unknown[] {
    const previousItems = new Map(previous.map((item, index) => [getItemKey(item, index), item]));
    const items = next.map((item, index) =>
        shareStructure(previousItems.get(getItemKey(item, index)), item)
    );
    const isEqual =
        items.length === previous.length && items.every((item, index) => item === previous[index]);
    return isEqual ? previous : items;
}

function shareObject(previous: Record<string, unknown>, next: Record<string, unknown>): object {
    const entries = Object.entries(next).map(
        ([key, value]) => [key, shareStructure(previous[key], value)] as const
    );
    const isEqual =
        entries.length === Object.keys(previous).length &&
        entries.every(([key, value]) => key in previous && value === previous[key]);
    return isEqual ? previous : Object.fromEntries(entries);
}

/**
 * Returns a value equal to the JSON value `next` that reuses every equal part of `previous`, so
 * that memoized selectors and components skip what did not change. Array items are matched by id.
 */
export function shareStructure<T>(previous: unknown, next: T): T {
    if (previous === next) return next;
    if (Array.isArray(previous) && Array.isArray(next)) return shareArray(previous, next) as T;
    return isObject(previous) && isObject(next) ? (shareObject(previous, next) as T) : next;
}

export function isDeepEqual(first: unknown, second: unknown): boolean {
    return shareStructure(first, second) === first;
}

/** Returns `value` as it reads back from disk. The store freezes the copy, not the caller's value. */
export function cloneJson<T>(value: T): T {
    return JSON.parse(JSON.stringify(value)) as T;
}
