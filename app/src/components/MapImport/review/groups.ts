import type { PlanEntry } from '@leeside/core/map-import';

export const GROUP_LABELS = {
    stands: 'Stands',
    trails: 'Trails',
    zones: 'Zones',
    leftOut: 'Left out',
} as const;

export type Group = keyof typeof GROUP_LABELS;

export const GROUPS = Object.keys(GROUP_LABELS) as Group[];

/** An entry that is left out by choice stays in its group, where it can be checked again. */
function getEntryGroup({ choice, blockReason }: PlanEntry): Group {
    if (blockReason) return 'leftOut';
    if (choice.kind === 'stand') return 'stands';
    return choice.kind === 'trail' ? 'trails' : 'zones';
}

export function findFirstGroup(entries: PlanEntry[]): Group {
    const usedGroups = new Set(entries.map(getEntryGroup));
    return GROUPS.find((group) => usedGroups.has(group)) ?? 'leftOut';
}

/** False for a stand that no choice but another kind can bring in. */
export function isSelectable({ choice, standBlockReason }: PlanEntry): boolean {
    return choice.kind !== 'stand' || standBlockReason === undefined;
}

/** Lists the guessed entries first. Checking one does not move it. */
export function listGroupEntries(entries: PlanEntry[], group: Group): PlanEntry[] {
    function getRank(entry: PlanEntry): number {
        if (!isSelectable(entry)) return 2;
        return entry.defaultChoice.isIncluded ? 0 : 1;
    }
    return entries
        .filter((entry) => getEntryGroup(entry) === group)
        .sort((first, second) => getRank(first) - getRank(second));
}
