import { CELL_SIZE_M, type GridSpec } from '../../geo';
import type { FeatureKind } from '../../model';
import { applyMeanFilter } from '../kernels/filters';
import { findSpacedPeaks } from '../kernels/peaks';
import { forEachCellInShape } from '../kernels/rasterize';
import type { TerrainFeature } from '../types';
import type { RoutingLayers } from './habitat';

const MAX_INFERRED_ENDPOINTS = 16;
const PATCH_RADIUS_CELLS = 2;
/** Ground across the line is ranked at this share of its likelihood. */
const OUTSIDE_SHARE = 0.7;

export interface Endpoint {
    cellIndex: number;
    /** The number of accepted corridors that begin or end here. */
    useCount: number;
}

/** Returns the passable cell nearest to the middle of each zone of the given kinds. */
export function listZoneEndpoints(
    spec: GridSpec,
    features: readonly TerrainFeature[],
    kinds: readonly FeatureKind[],
    cellCosts: Float32Array
): Endpoint[] {
    return features
        .filter(({ kind }) => kinds.includes(kind))
        .flatMap(({ geometry }) => {
            const cells: number[] = [];
            forEachCellInShape(spec, geometry, (cell) => {
                if (cellCosts[cell] < Infinity) cells.push(cell);
            });
            return cells.length > 0
                ? [{ cellIndex: findCentralCell(spec, cells), useCount: 0 }]
                : [];
        });
}

function findCentralCell({ columnCount }: GridSpec, cells: number[]): number {
    const getRow = (cell: number) => Math.floor(cell / columnCount);
    const meanRow = cells.reduce((sum, cell) => sum + getRow(cell), 0) / cells.length;
    const meanColumn = cells.reduce((sum, cell) => sum + (cell % columnCount), 0) / cells.length;
    const getSquaredOffset = (cell: number) =>
        (getRow(cell) - meanRow) ** 2 + ((cell % columnCount) - meanColumn) ** 2;
    return cells.reduce((best, cell) =>
        getSquaredOffset(cell) < getSquaredOffset(best) ? cell : best
    );
}

/** Returns the centers of the best patches among the cells that have `flag`. */
export function listInferredEndpoints(
    spec: GridSpec,
    { flags, insideBoundary }: RoutingLayers,
    flag: number,
    likelihood: Uint8Array,
    spacingM: number
): Endpoint[] {
    const quality = applyMeanFilter(spec, new Float32Array(likelihood), PATCH_RADIUS_CELLS);
    for (let cell = 0; cell < quality.length; cell++) {
        if (!(flags[cell] & flag)) quality[cell] = 0;
        else if (!insideBoundary[cell]) quality[cell] *= OUTSIDE_SHARE;
    }
    const peaks = findSpacedPeaks(spec, quality, spacingM / CELL_SIZE_M, MAX_INFERRED_ENDPOINTS);
    return peaks.map((cellIndex) => ({ cellIndex, useCount: 0 }));
}
