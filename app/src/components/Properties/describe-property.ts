import type { Property, UnitSystem } from '@leeside/core/model';
import { findStateByCode } from '@leeside/core/region';
import { formatArea } from '@leeside/core/units';

/** Returns the state and the area as one line: "Wisconsin · 240 acres". */
export function describeProperty({ state, acres }: Property, units: UnitSystem): string {
    return `${findStateByCode(state)?.name ?? state} · ${formatArea(acres, units)}`;
}
