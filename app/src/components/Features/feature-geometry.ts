import {
    createGridSpec,
    getBounds,
    getCentroid,
    getDistanceM,
    getPathLengthM,
    getVertices,
    intersectsBounds,
    toLatLon,
} from '@leeside/core/geo';
import type { LatLon, LineString, Polygon, Position } from '@leeside/core/model';

function interpolatePosition(start: Position, end: Position, fraction: number): Position {
    return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

function findPathMidpoint(path: Position[]): LatLon {
    let remainingM = getPathLengthM(path) / 2;
    for (let index = 1; index < path.length; index++) {
        const [start, end] = [path[index - 1], path[index]];
        const segmentM = getPathLengthM([start, end]);
        if (segmentM > remainingM) {
            return toLatLon(interpolatePosition(start, end, remainingM / segmentM));
        }
        remainingM -= segmentM;
    }
    return toLatLon(path[0]);
}

/** The centroid of a concave polygon can lie outside it, so this takes the widest span beside it. */
function findInteriorPoint(polygon: Polygon): LatLon {
    const [ring] = polygon.coordinates;
    const point = getCentroid(polygon);
    const crossingLons = ring
        .slice(1)
        .flatMap((end, index) => {
            const start = ring[index];
            if (start[1] > point.lat === end[1] > point.lat) return [];
            return interpolatePosition(start, end, (point.lat - start[1]) / (end[1] - start[1]))[0];
        })
        .sort((first, second) => first - second);
    let maxWidth = 0;
    for (let index = 1; index < crossingLons.length; index += 2) {
        const width = crossingLons[index] - crossingLons[index - 1];
        if (width > maxWidth) {
            maxWidth = width;
            point.lon = crossingLons[index] - width / 2;
        }
    }
    return point;
}

/** Returns a point on a trail or inside a zone, for its badge. */
export function getBadgeLocation(geometry: LineString | Polygon): LatLon {
    return geometry.type === 'Polygon'
        ? findInteriorPoint(geometry)
        : findPathMidpoint(geometry.coordinates);
}

/**
 * Returns the distance from the middle of `geometry` to the nearest corner of `boundary`, or
 * undefined if its bounds overlap the grid that scouting reads.
 */
export function getRemoteDistanceM(
    geometry: LineString | Polygon,
    boundary: Polygon
): number | undefined {
    const bounds = getBounds(getVertices(geometry));
    if (intersectsBounds(bounds, createGridSpec(boundary))) return undefined;
    const location = getBadgeLocation(geometry);
    return Math.min(
        ...getVertices(boundary).map((vertex) => getDistanceM(location, toLatLon(vertex)))
    );
}
