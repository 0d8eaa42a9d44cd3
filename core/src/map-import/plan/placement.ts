import { containsPoint, createGridSpec, intersectsBounds, toLatLon, toPosition } from '../../geo';
import type { Task } from '../task';
import type { MapItem } from '../types';
import { createDefaultChoice, getGeometryAs, type ItemChoice } from './choices';
import { type Destination, isBoundaryOf } from './destination';
import { createFootprint, type Footprint, isSameFootprint } from './duplicates';

export const LEFT_OUT_REASONS = {
    existing: 'Already on this property.',
    repeated: 'Listed twice in the file.',
    remote: 'Too far from this property.',
    outside: 'Outside the boundary.',
    notOwner: 'Only the owner can add stands.',
    overLimit: 'Past the free plan’s stand limit.',
    extraParcel: 'A property has one boundary. Import the file again to make this its own.',
    unrecognized: 'Doesn’t look like a stand, trail or zone.',
    unchecked: 'You left it out.',
} as const;

/** How an item relates to the destination, whatever the user chooses. Reasons are display text. */
export interface Placement {
    item: MapItem;
    defaultChoice: ItemChoice;
    /** Why the item cannot be imported at all. */
    blockReason?: string;
    /** Why the item cannot be a stand. */
    standBlockReason?: string;
}

function listExistingFootprints({ stands, features }: Destination): Footprint[] {
    return [
        ...stands.map((stand) =>
            createFootprint(stand.name, { type: 'Point', coordinates: toPosition(stand) })
        ),
        ...features.map(({ name, geometry }) => createFootprint(name, geometry)),
    ];
}

/** An earlier import may have saved the item in its own shape or as a zone. */
function isAlreadySaved(item: MapItem, existing: Footprint[]): boolean {
    if (existing.length === 0) return false;
    const zone = getGeometryAs(item, 'food');
    const footprints = zone ? [item, createFootprint(item.name, zone)] : [item];
    return footprints.some((first) => existing.some((second) => isSameFootprint(first, second)));
}

/** Returns a placement for every item but the destination's own boundary. */
export function* placeItems(
    items: readonly MapItem[],
    destination: Destination
): Task<Placement[]> {
    const scoutedBounds = createGridSpec(destination.boundary);
    const existing = listExistingFootprints(destination);
    const itemKeys = new Set<string>();

    function findBlockReason(item: MapItem): string | undefined {
        // An export of Leeside comes back whole, with its distant and its identical records.
        if (!item.isKindDeclared) {
            if (!intersectsBounds(item.bounds, scoutedBounds)) {
                return LEFT_OUT_REASONS[item.kind === 'boundary' ? 'extraParcel' : 'remote'];
            }
            const key = JSON.stringify([item.name, item.kind, item.geometry]);
            if (itemKeys.has(key)) return LEFT_OUT_REASONS.repeated;
            itemKeys.add(key);
        }
        return isAlreadySaved(item, existing) ? LEFT_OUT_REASONS.existing : undefined;
    }

    function findStandBlockReason({ geometry }: MapItem): string | undefined {
        if (geometry.type !== 'Point') return undefined;
        if (!destination.isOwner) return LEFT_OUT_REASONS.notOwner;
        const isInside = containsPoint(destination.boundary, toLatLon(geometry.coordinates));
        return isInside ? undefined : LEFT_OUT_REASONS.outside;
    }

    const placements: Placement[] = [];
    let hasFoundBoundary = false;
    for (const item of items) {
        yield;
        if (!hasFoundBoundary && isBoundaryOf(item, destination)) {
            hasFoundBoundary = true;
            continue;
        }
        const blockReason = findBlockReason(item);
        const standBlockReason = blockReason ?? findStandBlockReason(item);
        placements.push({
            item,
            defaultChoice: createDefaultChoice(item),
            blockReason,
            standBlockReason,
        });
    }
    return placements;
}
