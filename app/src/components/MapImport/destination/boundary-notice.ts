import { getAcres, getVertices, MAX_BOUNDARY_VERTICES } from '@leeside/core/geo';
import type { BoundaryItem, MapItem } from '@leeside/core/map-import';
import type { UnitSystem } from '@leeside/core/model';
import { formatArea, formatNumber } from '@leeside/core/units';
import type { BoundaryOption } from './useDestinationForm';

function describeAreaChange(changeAcres: number, units: UnitSystem): string {
    const amount = formatArea(Math.abs(changeAcres), units);
    if (amount === formatArea(0, units)) return 'the same area';
    return `${amount} ${changeAcres > 0 ? 'more' : 'less'}`;
}

function describeSimplification({ enclosure }: BoundaryItem, units: UnitSystem): string {
    const { polygon } = enclosure.asBoundary;
    const cause =
        enclosure.vertexCount > MAX_BOUNDARY_VERTICES
            ? `has ${formatNumber(enclosure.vertexCount)} corners, and the limit is ${MAX_BOUNDARY_VERTICES}`
            : 'has small loops in it';
    const change = describeAreaChange(getAcres(polygon) - enclosure.acres, units);
    return `This outline ${cause}. Simplified to ${getVertices(polygon).length} corners, it covers ${change}.`;
}

/** Returns what the user must know before accepting `option` as the boundary, if anything. */
export function getBoundaryNotice(
    option: BoundaryOption | undefined,
    items: readonly MapItem[],
    units: UnitSystem
): string | undefined {
    if (option?.item) {
        const { isSimplified } = option.item.enclosure.asBoundary;
        return isSimplified ? describeSimplification(option.item, units) : undefined;
    }
    const nextStep = option
        ? 'The box stands in for your boundary. Move its corners later, under Edit property.'
        : 'No boundary was found. If none is listed, draw the property first, then import into it.';
    const invalid = items.find(
        ({ kind, enclosure }) => kind === 'boundary' && enclosure?.asBoundary.error
    );
    return invalid
        ? `${invalid.name} can’t be the boundary. ${invalid.enclosure?.asBoundary.error} ${nextStep}`
        : nextStep;
}
