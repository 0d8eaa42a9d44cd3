import { toLatLon } from '../../geo';
import type { FeatureFields, StandFields } from '../../model';
import { getGeometryAs, type ItemChoice } from './choices';
import { LEFT_OUT_REASONS, type Placement } from './placement';

/** The user's changes to the default choices, by item id. */
export type ChoiceOverrides = Partial<Record<string, Partial<ItemChoice>>>;

export interface PlanEntry extends Placement {
    choice: ItemChoice;
    /** Display text. Undefined when the item will be saved. */
    leftOutReason?: string;
}

/** `id` is the id of the item. `goodWinds` is empty while the suggested winds apply. */
export type PlannedStand = Omit<StandFields, 'propertyId'> & { id: string };
export type PlannedFeature = Omit<FeatureFields, 'propertyId'> & { id: string };

export interface ImportPlan {
    entries: PlanEntry[];
    stands: PlannedStand[];
    features: PlannedFeature[];
}

function findLeftOutReason(placement: Placement, choice: ItemChoice): string | undefined {
    const { item, defaultChoice, blockReason, standBlockReason } = placement;
    if (blockReason) return blockReason;
    if (choice.isIncluded && choice.kind !== null) {
        return choice.kind === 'stand' ? standBlockReason : undefined;
    }
    if (defaultChoice.isIncluded) return LEFT_OUT_REASONS.unchecked;
    if (item.kind !== 'boundary') return LEFT_OUT_REASONS.unrecognized;
    return item.enclosure?.asBoundary.error ?? LEFT_OUT_REASONS.extraParcel;
}

/** Decides what is saved. Of the chosen stands, the first `maxStandCount` in the file are. */
export function planImport(
    placements: readonly Placement[],
    overrides: ChoiceOverrides,
    maxStandCount: number
): ImportPlan {
    const plan: ImportPlan = { entries: [], stands: [], features: [] };
    for (const placement of placements) {
        const { id } = placement.item;
        const choice = { ...placement.defaultChoice, ...overrides[id] };
        const { kind, name, standType, goodWinds } = choice;
        const isOverLimit = kind === 'stand' && plan.stands.length >= maxStandCount;
        const leftOutReason =
            findLeftOutReason(placement, choice) ??
            (isOverLimit ? LEFT_OUT_REASONS.overLimit : undefined);
        plan.entries.push({ ...placement, choice, leftOutReason });
        if (leftOutReason || kind === null) continue;

        const geometry = getGeometryAs(placement.item, kind);
        if (geometry?.type === 'Point') {
            const location = toLatLon(geometry.coordinates);
            plan.stands.push({ id, name, type: standType, goodWinds, ...location });
        } else if (geometry && kind !== 'stand') {
            plan.features.push({ id, name, kind, geometry });
        } else {
            throw new Error(`Item ${id} cannot have kind "${kind}". See listPossibleKinds.`);
        }
    }
    return plan;
}
