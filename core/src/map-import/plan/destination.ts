import {
    type Bounds,
    containsPoint,
    createRectangle,
    expandBounds,
    getBounds,
    getBoundsCenter,
    intersectsBounds,
    validateBoundary,
} from '../../geo';
import type { FeatureFields, Polygon, Position, PropertyFields, StandFields } from '../../model';
import { listBoundaryCandidates } from '../items/outline';
import type { BoundaryItem, MapItem } from '../types';
import { createFootprint, isSameFootprint } from './duplicates';

const BOX_MARGIN_M = 100;

type NamedBoundary = Pick<PropertyFields, 'name' | 'boundary'>;

/** The new or existing property that receives the items. */
export interface Destination extends NamedBoundary {
    /** Only the owner can add stands. */
    isOwner: boolean;
    stands: readonly Pick<StandFields, 'name' | 'lat' | 'lon'>[];
    features: readonly Pick<FeatureFields, 'name' | 'geometry'>[];
}

export function findDefaultBoundary(items: readonly MapItem[]): BoundaryItem | undefined {
    return listBoundaryCandidates(items).find(({ kind }) => kind === 'boundary');
}

export function getItemBounds(items: readonly MapItem[]): Bounds {
    return getBounds(
        items.flatMap(({ bounds }): Position[] => [
            [bounds.west, bounds.south],
            [bounds.east, bounds.north],
        ])
    );
}

/** Returns a rectangle around all items that have a kind, if it is a valid boundary. */
export function createBoxBoundary(items: readonly MapItem[]): Polygon | undefined {
    const keptItems = items.filter(({ kind }) => kind !== null);
    const bounds = getItemBounds(keptItems.length > 0 ? keptItems : items);
    const box = createRectangle(expandBounds(bounds, BOX_MARGIN_M));
    return validateBoundary(box) ? undefined : box;
}

export function isSameBoundary(first: NamedBoundary, second: NamedBoundary): boolean {
    return isSameFootprint(
        createFootprint(first.name, first.boundary),
        createFootprint(second.name, second.boundary)
    );
}

export function isBoundaryOf({ name, enclosure }: MapItem, property: NamedBoundary): boolean {
    const boundary = enclosure?.asBoundary.polygon;
    return boundary !== undefined && isSameBoundary({ name, boundary }, property);
}

/**
 * Returns the property whose boundary is in the file. Failing that, it returns the one under the
 * file's own boundary or, for a file with none, the one that holds the most items.
 */
export function findMatchingProperty<Property extends NamedBoundary>(
    items: readonly MapItem[],
    properties: readonly Property[]
): Property | undefined {
    const candidates = listBoundaryCandidates(items);
    const imported = properties.find((property) =>
        candidates.some((item) => isBoundaryOf(item, property))
    );
    if (imported) return imported;

    const fileBoundary = findDefaultBoundary(items);
    const countedItems = fileBoundary ? [fileBoundary] : items;
    const counts = properties.map(({ boundary }) => {
        const bounds = getBounds(boundary.coordinates[0]);
        return countedItems.filter(
            (item) =>
                intersectsBounds(item.bounds, bounds) &&
                containsPoint(boundary, getBoundsCenter(item.bounds))
        ).length;
    });
    const maxCount = Math.max(...counts);
    return maxCount > 0 ? properties[counts.indexOf(maxCount)] : undefined;
}
