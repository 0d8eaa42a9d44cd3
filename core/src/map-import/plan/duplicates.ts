import { type Bounds, getBounds, getVertices } from '../../geo';
import type { Position } from '../../model';
import type { MapItem } from '../types';

/** About 3 m, which covers the rounding of coordinates between formats. */
const SAME_SPOT_DEG = 0.00003;
/** About 30 m, for a record that kept its name but was adjusted after an earlier import. */
const SAME_NAME_DEG = 0.0003;

export type Footprint = Pick<MapItem, 'name' | 'geometry' | 'bounds'>;

export function createFootprint(name: string, geometry: Footprint['geometry']): Footprint {
    const positions = geometry.type === 'Point' ? [geometry.coordinates] : getVertices(geometry);
    return { name, geometry, bounds: getBounds(positions) };
}

function getMaxEdgeOffsetDeg(first: Bounds, second: Bounds): number {
    return Math.max(
        Math.abs(first.west - second.west),
        Math.abs(first.south - second.south),
        Math.abs(first.east - second.east),
        Math.abs(first.north - second.north)
    );
}

/** Tells apart shapes with equal bounds, such as the two halves of a field split diagonally. */
function getMeanPosition({ geometry }: Footprint): Position {
    if (geometry.type === 'Point') return geometry.coordinates;
    const vertices = getVertices(geometry);
    const getMean = (axis: 0 | 1) =>
        vertices.reduce((sum, vertex) => sum + vertex[axis], 0) / vertices.length;
    return [getMean(0), getMean(1)];
}

/** True for the same shape under any name, and for nearly the same shape under the same name. */
export function isSameFootprint(first: Footprint, second: Footprint): boolean {
    const offsetDeg = getMaxEdgeOffsetDeg(first.bounds, second.bounds);
    if (offsetDeg > SAME_NAME_DEG || first.geometry.type !== second.geometry.type) return false;
    if (first.name === second.name) return true;
    const [firstMean, secondMean] = [first, second].map((footprint) =>
        getBounds([getMeanPosition(footprint)])
    );
    return Math.max(offsetDeg, getMaxEdgeOffsetDeg(firstMean, secondMean)) <= SAME_SPOT_DEG;
}
