// Piscina loads this file on a worker thread, and calls its exports by name.
import { getCellCenter, type GridSpec } from '@leeside/core/geo';
import {
    AnalysisFormatError,
    analyzeTerrain,
    buildTerrainGrid,
    decodeAnalysis,
    encodeAnalysis,
    explainCell,
    getTerrainCell,
    type HourConditions,
    type ModelId,
    type Raster,
    scoreLayer,
    type TerrainAnalysis,
    type TerrainInput,
    type TerrainRasters,
    UNSCORED,
} from '@leeside/core/terrain';
import { decodeGeoTiff } from '../terrain/geotiff';
import type { RunCellDto } from './interfaces/run-cell.dto';

export interface RasterTask {
    bytes: Uint8Array;
    maxPixelCount: number;
}

export interface AnalysisTask extends Omit<TerrainInput, 'grid'> {
    spec: GridSpec;
    rasters: TerrainRasters;
}

export interface CellPageTask {
    bytes: Uint8Array;
    model: ModelId;
    conditions: HourConditions;
    offset: number;
    limit: number;
}

export function decodeRaster({ bytes, maxPixelCount }: RasterTask): Promise<Raster> {
    return decodeGeoTiff(bytes, maxPixelCount);
}

export function createRunBinary({ spec, rasters, ...input }: AnalysisTask): Uint8Array {
    return encodeAnalysis(analyzeTerrain({ ...input, grid: buildTerrainGrid(spec, rasters) }));
}

/** Returns null for unreadable `bytes`, because an error's class does not cross threads. */
export function listCells(task: CellPageTask): RunCellDto[] | null {
    try {
        return listScoredCells(decodeAnalysis(task.bytes), task);
    } catch (error) {
        if (error instanceof AnalysisFormatError) return null;
        throw error;
    }
}

/** Returns a page of the scored cells inside the boundary, in row-major order. */
function listScoredCells(
    analysis: TerrainAnalysis,
    { model, conditions, offset, limit }: CellPageTask
): RunCellDto[] {
    const scores = scoreLayer(analysis, model, conditions);
    const cellIndexes = [...scores.keys()].filter(
        (index) => analysis.layers.insideBoundary[index] === 1 && scores[index] !== UNSCORED
    );
    return cellIndexes.slice(offset, offset + limit).flatMap((index) => {
        const cell = getTerrainCell(analysis, index);
        if (!cell) return [];
        const { factors } = explainCell(analysis, model, conditions, index, 'metric');
        return {
            ...cell,
            ...getCellCenter(analysis.spec, index),
            score: scores[index],
            factors: factors.map(({ id, value, weight }) => ({ name: id, value, weight })),
        };
    });
}
