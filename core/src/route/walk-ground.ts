import { containsPoint, toLatLon } from '../geo';
import { CellFlag, CellStatus, type TerrainAnalysis, type TerrainFeature } from '../terrain';
import { rasterizeFeatures } from '../terrain/ground/zones';
import { clearBorder } from '../terrain/kernels/grid-size';
import { forEachCellOnLine, rasterizePolygon } from '../terrain/kernels/rasterize';
import { FOOTPRINT_RADIUS_CELLS } from './scent-footprint';
import { getTrailPosition, locateTrailPoints, type TrailPoint } from './trails';
import type { WalkRequest } from './types';

const CLIFF_SLOPE_DEG = 45;

/** The scouted terrain under the current boundary, trails and zones. */
export interface WalkGround {
    analysis: TerrainAnalysis;
    features: readonly TerrainFeature[];
    /** A union of `CellFlag` bits. */
    flags: Uint8Array;
    /** The bits of `flags` that come from the scouting run instead of a drawn zone. */
    inferredFlags: number;
    /** 1 where the cell's center, or the trail through the cell, is inside the boundary. */
    isInside: Uint8Array;
    /** The cells that the boundary line runs through. */
    boundaryCells: Set<number>;
    trailPointByCell: Map<number, TrailPoint>;
}

export function* buildWalkGround(request: WalkRequest): Generator<void, WalkGround> {
    const { analysis, boundary, features } = request;
    const { spec } = analysis;
    const zones = mergeZones(analysis, features);
    yield;
    const isInside = rasterizePolygon(spec, boundary);
    const boundaryCells = new Set<number>();
    forEachCellOnLine(spec, boundary.coordinates[0], (cell) => boundaryCells.add(cell));
    yield;
    const trailPointByCell = locateTrailPoints(spec, features);
    for (const cell of boundaryCells) {
        const trailPoint = trailPointByCell.get(cell);
        if (!trailPoint) continue;
        if (containsPoint(boundary, toLatLon(getTrailPosition(trailPoint)))) isInside[cell] = 1;
        else trailPointByCell.delete(cell);
    }
    // Keeps every scent footprint on the grid when the boundary has grown since the run.
    clearBorder(spec, isInside, FOOTPRINT_RADIUS_CELLS);
    return { analysis, features, ...zones, isInside, boundaryCells, trailPointByCell };
}

/** A drawn trail implies a bridge, a ford or a cut, so it crosses water and cliffs. */
export function isWalkable(ground: WalkGround, cell: number): boolean {
    const { status, slopeDeg } = ground.analysis.layers;
    if (!ground.isInside[cell] || Number.isNaN(ground.analysis.elevationM[cell])) return false;
    const isObstacle = status[cell] === CellStatus.water || slopeDeg[cell] >= CLIFF_SLOPE_DEG;
    return !isObstacle || ground.trailPointByCell.has(cell);
}

/** As in a scouting run, drawn bedding or food replaces the inferred ground of its kind. */
function mergeZones(analysis: TerrainAnalysis, features: readonly TerrainFeature[]) {
    const scoutedFlags = analysis.layers.flags;
    const { flags, drawnFlags } = rasterizeFeatures(analysis.spec, features);
    const availableFlags =
        (analysis.isFoodInferred ? CellFlag.food : 0) |
        (analysis.isBeddingInferred ? CellFlag.bedding : 0);
    const inferredFlags = availableFlags & ~drawnFlags;
    for (let cell = 0; cell < flags.length; cell++) {
        flags[cell] |= scoutedFlags[cell] & inferredFlags;
    }
    return { flags, inferredFlags };
}
