import { getNearestCompassPoint } from '@leeside/core/geo';
import type { Stand, UnitSystem } from '@leeside/core/model';
import {
    type HourConditions,
    type ScentContact,
    type ScentPlume,
    type TerrainAnalysis,
    traceScentPlume,
} from '@leeside/core/terrain';
import { formatDistance } from '@leeside/core/units';

export interface StandScent {
    stand: Stand;
    plume: ScentPlume;
}

/** Traces each stand's plume. A stand without one, as when the wind is unknown, is left out. */
export function traceStandScents(
    analysis: TerrainAnalysis,
    conditions: HourConditions,
    stands: readonly Stand[]
): StandScent[] {
    return stands.flatMap((stand) => {
        const plume = traceScentPlume(analysis, conditions, stand);
        return plume ? [{ stand, plume }] : [];
    });
}

export function describeDrift({
    towardDeg,
    groundName,
    isSwirling,
    isPooling,
}: ScentPlume): string {
    if (isPooling) return 'The air is still, so scent pools around the stand.';
    const drift = `Scent drifts ${getNearestCompassPoint(towardDeg)} over ${groundName}.`;
    return isSwirling ? `${drift} The air swirls here, so it can go any way.` : drift;
}

export function describeContact({ name, distanceM }: ScentContact, units: UnitSystem): string {
    return distanceM < 1
        ? `Starts in ${name}`
        : `Reaches ${name} at ${formatDistance(distanceM, units)}`;
}
