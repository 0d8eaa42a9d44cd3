import { getAcres, getCellCount, type GridSpec, SQUARE_METERS_PER_ACRE } from '../../geo';
import type { FeatureKind, Polygon } from '../../model';
import { computeDistanceLayer } from '../kernels/distance-transform';
import { forEachCellInShape, rasterizePolygon } from '../kernels/rasterize';
import { isDeveloped } from '../land-class';
import { CellFlag, type TerrainLayers } from '../layers';
import type { TerrainFeature, TerrainGrid, TerrainInput } from '../types';

export const BEDDING_KINDS: readonly FeatureKind[] = ['bedding', 'sanctuary'];

const FLAGS_BY_KIND: Record<FeatureKind, number> = {
    trail: CellFlag.access,
    parking: CellFlag.access,
    food: CellFlag.foodZone | CellFlag.food,
    bedding: CellFlag.beddingZone | CellFlag.bedding,
    sanctuary: CellFlag.sanctuary | CellFlag.beddingZone | CellFlag.bedding,
};

export interface Inference {
    isFoodInferred: boolean;
    isBeddingInferred: boolean;
}

interface Zones {
    layers: Pick<TerrainLayers, 'insideBoundary' | 'flags' | 'accessDistance'>;
    inference: Inference;
}

/** Rasterizes the boundary and the features. A zone that misses the grid counts as not drawn. */
export function rasterizeZones({ grid, boundary, features }: TerrainInput): Zones {
    const { spec } = grid;
    const insideBoundary = rasterizePolygon(spec, boundary);
    const { flags, drawnFlags } = rasterizeFeatures(spec, features);
    const accessDistance = computeAccessDistance(grid, flags);
    return {
        layers: { insideBoundary, flags, accessDistance },
        inference: {
            isFoodInferred: !(drawnFlags & CellFlag.foodZone),
            isBeddingInferred: !(drawnFlags & CellFlag.beddingZone),
        },
    };
}

/** Returns the `CellFlag` bits that `features` set in each cell, and the union of them all. */
export function rasterizeFeatures(spec: GridSpec, features: readonly TerrainFeature[]) {
    const flags = new Uint8Array(getCellCount(spec));
    let drawnFlags = 0;
    for (const { kind, geometry } of features) {
        forEachCellInShape(spec, geometry, (cell) => {
            flags[cell] |= FLAGS_BY_KIND[kind];
            drawnFlags |= flags[cell];
        });
    }
    return { flags, drawnFlags };
}

/** Mapped roads and houses disturb a buck as drawn trails and parking do. */
function computeAccessDistance({ spec, landClass }: TerrainGrid, flags: Uint8Array): Uint8Array {
    const sources = flags.slice();
    if (landClass) {
        for (let cell = 0; cell < sources.length; cell++) {
            if (isDeveloped(landClass[cell])) sources[cell] = CellFlag.access;
        }
    }
    return computeDistanceLayer(spec, sources, CellFlag.access);
}

/** Returns the side of a square with the boundary's area. */
export function getBoundarySideM(boundary: Polygon): number {
    return Math.sqrt(getAcres(boundary) * SQUARE_METERS_PER_ACRE);
}
