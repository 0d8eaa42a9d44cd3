import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createGridSpec, createSquare, getCellCount } from '@leeside/core/geo';
import { encodeGeoTiff } from '../../src/stand-ins/raster-export';

export const SITE_GRID = createGridSpec(createSquare({ lat: 38, lon: -85 }, 40));
export const SITE_CANOPY_PCT = 42;
export const SITE_GAP_INDEX = 10 * SITE_GRID.columnCount + 10;

/** Every cell has a different elevation, so a shifted or flipped raster cannot match. */
export const SITE_ELEVATIONS_M = new Float32Array(getCellCount(SITE_GRID)).map((_, index) =>
    index === SITE_GAP_INDEX ? NaN : 1000 + index
);

/** Writes one site, with elevation and canopy but no land classes, into `sitesDirectory`. */
export async function writeSiteFiles(sitesDirectory: string): Promise<void> {
    const siteDirectory = path.join(sitesDirectory, 'test-site');
    const canopy = new Uint8Array(getCellCount(SITE_GRID)).fill(SITE_CANOPY_PCT);
    await mkdir(siteDirectory);
    await writeFile(path.join(siteDirectory, 'cover.tif'), encodeGeoTiff(SITE_GRID, canopy));
    await writeFile(
        path.join(siteDirectory, 'elevation.tif'),
        encodeGeoTiff(SITE_GRID, SITE_ELEVATIONS_M)
    );
}
