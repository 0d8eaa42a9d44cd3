import { getVertices, type GridSpec } from '../geo';
import type { Position } from '../model';
import type { TerrainFeature } from '../terrain';
import { forEachCellOnLine } from '../terrain/kernels/rasterize';

export interface TrailPoint {
    vertices: Position[];
    /** A fractional index into `vertices`. */
    offset: number;
}

/** Returns, for each cell that a trail runs through, a point of that trail in the cell. */
export function locateTrailPoints(
    spec: GridSpec,
    features: readonly TerrainFeature[]
): Map<number, TrailPoint> {
    const pointByCell = new Map<number, TrailPoint>();
    for (const { kind, geometry } of features) {
        if (kind !== 'trail') continue;
        const vertices = getVertices(geometry);
        forEachCellOnLine(spec, vertices, (cell, startOffset, endOffset) =>
            pointByCell.set(cell, { vertices, offset: (startOffset + endOffset) / 2 })
        );
    }
    return pointByCell;
}

export function interpolatePosition(start: Position, end: Position, share: number): Position {
    return [start[0] + (end[0] - start[0]) * share, start[1] + (end[1] - start[1]) * share];
}

export function getTrailPosition({ vertices, offset }: TrailPoint): Position {
    return interpolatePosition(
        vertices[Math.floor(offset)],
        vertices[Math.ceil(offset)],
        offset % 1
    );
}

/** Lists the vertices passed on the way from `start` to `end`, or none on different trails. */
export function listVerticesBetween(start: TrailPoint, end: TrailPoint): Position[] {
    if (start.vertices !== end.vertices) return [];
    if (start.offset > end.offset) return listVerticesBetween(end, start).reverse();
    return start.vertices.slice(Math.floor(start.offset) + 1, Math.ceil(end.offset));
}
