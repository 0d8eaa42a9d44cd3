import { getVertices } from '@leeside/core/geo';
import {
    getGeometryAs,
    type ImportPlan,
    type ItemChoice,
    type MapItem,
    type WindBasis,
} from '@leeside/core/map-import';
import type { UnitSystem } from '@leeside/core/model';
import { formatCount, formatNumber } from '@leeside/core/units';
import { describeFeature, formatFeatureSize } from '../../Features';

export const WIND_BASIS_LABELS: Record<WindBasis, string> = {
    terrain: 'Suggested from scouting',
    zones: 'Suggested from nearby zones',
    coldFront: 'A guess: common fall winds',
};

export const WIND_BASIS_EXPLANATIONS: Record<WindBasis, string> = {
    terrain: 'From your scouting run: these keep the most scent off likely bedding and travel.',
    zones: 'These carry scent away from the bedding and food zones nearby. Terrain isn’t counted until you run scouting.',
    coldFront:
        'These are common fall winds, and say nothing about this spot. Set your own, or run scouting later for a better suggestion.',
};

/** Describes a trail or a zone, with any change that importing makes to its shape. */
export function describeShape(item: MapItem, { kind }: ItemChoice, units: UnitSystem): string {
    const geometry = (kind && getGeometryAs(item, kind)) ?? item.geometry;
    if (geometry.type === 'Point' || kind === 'stand') return '';
    if (kind === null) return formatFeatureSize(geometry, units);

    const description = describeFeature({ kind, geometry }, units);
    if (item.geometry.type === 'Point') return `${description} around the pin`;
    const vertexCount = getVertices(geometry).length;
    // A closed line loses only its repeated last point when it becomes a zone.
    return vertexCount < item.vertexCount - 1
        ? `${description} · thinned from ${formatNumber(item.vertexCount)} to ${vertexCount} points`
        : description;
}

export function getSaveTitle({ stands, features }: ImportPlan, isNewProperty: boolean): string {
    const itemCount = stands.length + features.length;
    if (itemCount === 0) return isNewProperty ? 'Import the boundary' : 'Finish without importing';
    const items = formatCount(itemCount, 'item');
    return stands.some(({ goodWinds }) => goodWinds.length === 0)
        ? `Confirm winds and import ${items}`
        : `Import ${items}`;
}
