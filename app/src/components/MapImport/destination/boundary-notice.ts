import { getAcres, getVertices, MAX_BOUNDARY_VERTICES } from '@leeside/core/geo';
import type { BoundaryItem, MapItem } from '@leeside/core/map-import';
import type { UnitSystem } from '@leeside/core/model';
import { formatArea, formatNumber } from '@leeside/core/units';
import type { BoundaryOption } from './useDestinationForm';

function describeAreaChange(fromAcres: number, toAcres: number, units: UnitSystem): string {
    const change = formatArea(Math.abs(toAcres - fromAcres), units);
    if (change === formatArea(0, units)) return `the same ${formatArea(fromAcres, units)}`;
    return `${change} ${toAcres > fromAcres ? 'more' : 'less'}`;
}

function describeSimplification({ enclosure }: BoundaryItem, units: UnitSystem): string {
    const { polygon } = enclosure.asBoundary;
    const cause =
        enclosure.vertexCount > MAX_BOUNDARY_VERTICES
            ? `has ${formatNumber(enclosure.vertexCount)} corners, and the limit is ${MAX_BOUNDARY_VERTICES}`
            : 'has small loops in it';
    const change = describeAreaChange(enclosure.acres, getAcres(polygon), units);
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
