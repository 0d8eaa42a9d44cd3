const MAX_NUMBER_LENGTH = 10;

/**
 * Returns a key that orders names without regard to case, and "Stand 2" before "Stand 10". On
 * Hermes, `Intl.Collator` would make a slow native call for each comparison.
 */
function getSortKey(name: string): string {
    return name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(MAX_NUMBER_LENGTH, '0'));
}

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
    return items
        .map((item) => ({ item, key: getSortKey(item.name) }))
        .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
        .map(({ item }) => item);
}
