import { getOffsetM } from '@leeside/core/geo';
import type { Stand } from '@leeside/core/model';
import { getMetersPerPoint, type MapViewport } from '../Map';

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
    const { west, south, east, north } = viewport.bounds;
    const visibleStands = stands.filter(
        ({ lat, lon }) => lat >= south && lat <= north && lon >= west && lon <= east
    );
    return visibleStands.length <= MAX_DETAILED_STANDS ? visibleStands : [];
}

/** Returns the stands whose pin would not overlap the pin of an earlier one. */
export function selectPinnedStands(
    stands: readonly Stand[],
    viewport: MapViewport | null
): readonly Stand[] {
    if (!viewport) return stands;
    const metersPerPoint = getMetersPerPoint(viewport);
    const pinnedStands: Stand[] = [];
    for (const stand of stands) {
        const hasOverlap = pinnedStands.some((other) => {
            const { eastM, northM } = getOffsetM(stand, other);
            return (
                Math.abs(eastM) < PIN_FOOTPRINT.width * metersPerPoint &&
                Math.abs(northM) < PIN_FOOTPRINT.height * metersPerPoint
            );
        });
        if (!hasOverlap) pinnedStands.push(stand);
    }
    return pinnedStands;
}
