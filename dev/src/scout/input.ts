import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { decodeGeoTiff } from '@leeside/api/terrain/geotiff';
import { createGridSpec, validateBoundary } from '@leeside/core/geo';
import type { Polygon } from '@leeside/core/model';
import { buildTerrainGrid, type Raster, type TerrainInput } from '@leeside/core/terrain';

/** Reads and parses a file, and names it in any error. */
async function parseFile<T>(
    filePath: string,
    parse: (bytes: Buffer) => T | Promise<T>
): Promise<T> {
    try {
        return await parse(await readFile(filePath));
    } catch (cause) {
        const reason = cause instanceof Error ? cause.message : String(cause);
        throw new Error(`Cannot use ${filePath}: ${reason}`, { cause });
    }
}

function parseBoundary(bytes: Buffer): Polygon {
    const value: unknown = JSON.parse(bytes.toString('utf8'));
    const problem = validateBoundary(value);
    if (problem) throw new Error(problem);
    return value as Polygon;
}

async function readOptionalRaster(filePath: string): Promise<Raster | null> {
    return existsSync(filePath) ? parseFile(filePath, decodeGeoTiff) : null;
}

export async function readTerrainInput(
    siteDirectory: string,
    boundaryPath: string
): Promise<TerrainInput> {
    const boundary = await parseFile(boundaryPath, parseBoundary);
    const grid = buildTerrainGrid(createGridSpec(boundary), {
        canopy: await parseFile(path.join(siteDirectory, 'cover.tif'), decodeGeoTiff),
        elevation: await readOptionalRaster(path.join(siteDirectory, 'elevation.tif')),
        landClass: await readOptionalRaster(path.join(siteDirectory, 'landcover.tif')),
    });
    return { grid, boundary, features: [] };
}
