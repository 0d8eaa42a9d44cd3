import { CellFlag } from '../terrain';
import { CostGrid } from '../terrain/kernels/cost-grid';
import { smoothstep } from '../terrain/kernels/curve';
import { getNeighborOffsets } from '../terrain/kernels/grid-size';
import type { ScentModel } from './scent-model';
import { isWalkable, type WalkGround } from './walk-ground';

/** Costs are per cell of distance. */
const TRAIL_COST = 1;
const OFF_TRAIL_COST = 2;
const STEEP_COST = 30;
const STEEP_START_DEG = 15;
const STEEP_END_DEG = 45;
/** A step through a cell on the boundary line can clip the neighbor's corner. */
const BOUNDARY_COST = 30;
/** The cost when all of a walker's scent lands on deer ground. */
const SCENT_COST = 50;
/** Deer see and hear a walker in the next cell, whatever the wind. */
const INFERRED_ADJACENT_COST = 4;
const DRAWN_ADJACENT_COST = 10;
const INFERRED_CROSSING_COST = 14;
const DRAWN_CROSSING_COST = 120;
const SANCTUARY_COST = 600;

export function createWalkCosts(ground: WalkGround, scent: ScentModel): CostGrid {
    const { analysis, flags, inferredFlags, boundaryCells, trailPointByCell } = ground;
    const neighborOffsets = getNeighborOffsets(analysis.spec);
    const { avoidedFlags } = scent;
    // The search is narrowest when the cheapest cell costs exactly 1.
    const minCost = trailPointByCell.size > 0 ? TRAIL_COST : OFF_TRAIL_COST;

    function getFootingCost(cell: number): number {
        if (trailPointByCell.has(cell)) return TRAIL_COST;
        const slopeDeg = analysis.layers.slopeDeg[cell];
        const steepCost = STEEP_COST * smoothstep(STEEP_START_DEG, STEEP_END_DEG, slopeDeg) ** 2;
        return OFF_TRAIL_COST + steepCost + (boundaryCells.has(cell) ? BOUNDARY_COST : 0);
    }

    function getIntrusionCost(cell: number): number {
        if (flags[cell] & CellFlag.sanctuary) return SANCTUARY_COST;
        if (flags[cell] & avoidedFlags & ~inferredFlags) return DRAWN_CROSSING_COST;
        if (flags[cell] & avoidedFlags) return INFERRED_CROSSING_COST;
        let adjacentFlags = 0;
        for (let direction = 0; direction < neighborOffsets.length; direction++) {
            adjacentFlags |= flags[cell + neighborOffsets[direction]] & avoidedFlags;
        }
        if (adjacentFlags & ~inferredFlags) return DRAWN_ADJACENT_COST;
        return adjacentFlags ? INFERRED_ADJACENT_COST : 0;
    }

    function computeCost(cell: number): number {
        if (!isWalkable(ground, cell)) return Infinity;
        const exposure = scent.measureExposure(cell);
        // The square root makes even a trace of scent on a drawn zone worth a detour.
        const exposureCost =
            SCENT_COST * (scent.isDeerGroundDrawn ? Math.sqrt(exposure) : exposure);
        return (getFootingCost(cell) + getIntrusionCost(cell) + exposureCost) / minCost;
    }

    return new CostGrid(analysis.spec, computeCost);
}
