import { getAcres, getPathLengthM } from '@leeside/core/geo';
import type { FeatureFields, Polygon, UnitSystem } from '@leeside/core/model';
import { formatArea, formatDistance } from '@leeside/core/units';
import { getRemoteDistanceM } from './feature-geometry';
import { FEATURE_KIND_LABELS } from './feature-kinds';

type FeatureShape = Pick<FeatureFields, 'kind' | 'geometry'>;

/** About the smallest areas that `formatArea` displays: 0.1 acre and 0.1 ha. */
const MIN_DISPLAYED_ACRES: Record<UnitSystem, number> = { imperial: 0.1, metric: 0.247 };

/** Formats the length of a trail or the area of a zone. */
export function formatFeatureSize(geometry: FeatureShape['geometry'], units: UnitSystem): string {
    if (geometry.type === 'LineString') {
        return formatDistance(getPathLengthM(geometry.coordinates), units);
    }
    const acres = getAcres(geometry);
    const minAcres = MIN_DISPLAYED_ACRES[units];
    return acres < minAcres ? `under ${formatArea(minAcres, units)}` : formatArea(acres, units);
}

/** Returns text such as "Food · 3.2 acres". */
export function describeFeature({ kind, geometry }: FeatureShape, units: UnitSystem): string {
    return `${FEATURE_KIND_LABELS[kind]} · ${formatFeatureSize(geometry, units)}`;
}

/** Returns text such as "12 mi off the property", or undefined within reach of scouting. */
export function describeRemoteness(
    geometry: FeatureShape['geometry'],
    boundary: Polygon,
    units: UnitSystem
): string | undefined {
    const distanceM = getRemoteDistanceM(geometry, boundary);
    if (distanceM === undefined) return undefined;
    return `${formatDistance(distanceM, units)} off the property`;
}
