import type { GridSpec } from '@leeside/core/geo';
import {
    analyzeTerrain,
    buildTerrainGrid,
    encodeAnalysis,
    type TerrainInput,
    type TerrainRasters,
} from '@leeside/core/terrain';

export interface EngineTask extends Omit<TerrainInput, 'grid'> {
    spec: GridSpec;
    rasters: TerrainRasters;
}

/** Returns the run binary. Piscina calls this on a worker thread. */
export function executeEngineTask({ spec, rasters, ...input }: EngineTask): Uint8Array {
    const analysis = analyzeTerrain({ ...input, grid: buildTerrainGrid(spec, rasters) });
    return encodeAnalysis(analysis);
}
