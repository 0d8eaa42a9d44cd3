import type { Stand } from '@leeside/core/model';
import type { MapViewport } from '../Map';
import { isInView, selectSpacedPoints } from './marker-spacing';

/** Each pin is a native view and each plume a trace, so a crowd of stands is drawn as dots. */
const MAX_DETAILED_STANDS = 20;
/** The space that a pin and a typical name take up, in points. */
const PIN_FOOTPRINT = { width: 72, height: 48 };

/** Returns the stands in view, or none when there are too many to show in detail. */
export function selectDetailedStands(
    stands: readonly Stand[],
    viewport: MapViewport | null
): readonly Stand[] {
    if (stands.length <= MAX_DETAILED_STANDS) return stands;
    if (!viewport) return [];
    const visibleStands = stands.filter((stand) => isInView(stand, viewport));
    return visibleStands.length <= MAX_DETAILED_STANDS ? visibleStands : [];
}

/** Returns the stands whose pin would not overlap the pin of an earlier one. */
export function selectPinnedStands(
    stands: readonly Stand[],
    viewport: MapViewport | null
): readonly Stand[] {
    return viewport ? selectSpacedPoints(stands, viewport, PIN_FOOTPRINT) : stands;
}
