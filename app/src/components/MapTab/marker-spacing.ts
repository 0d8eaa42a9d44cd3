import { getOffsetM } from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';
import { getMetersPerPoint, type MapViewport } from '../Map';

export function isInView({ lat, lon }: LatLon, { bounds }: MapViewport): boolean {
    return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

/**
 * Returns the points whose marker would overlap neither an earlier one nor one of `occupiedPoints`.
 * `footprint` is the size of a marker, in screen points.
 */
export function selectSpacedPoints<Point extends LatLon>(
    points: readonly Point[],
    viewport: MapViewport,
    footprint: { width: number; height: number },
    occupiedPoints: readonly LatLon[] = []
): Point[] {
    const metersPerPoint = getMetersPerPoint(viewport);
    const spacedPoints: Point[] = [];
    for (const point of points) {
        const overlapsPoint = (other: LatLon) => {
            const { eastM, northM } = getOffsetM(point, other);
            return (
                Math.abs(eastM) < footprint.width * metersPerPoint &&
                Math.abs(northM) < footprint.height * metersPerPoint
            );
        };
        if (!occupiedPoints.some(overlapsPoint) && !spacedPoints.some(overlapsPoint)) {
            spacedPoints.push(point);
        }
    }
    return spacedPoints;
}
