import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { decodeGeoTiff } from '@leeside/api/terrain/geotiff';
import { type Bounds, expandBounds } from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';
import type { Raster } from '@leeside/core/terrain';
import { clampIndex, sampleBicubic } from './field';
import { COVER_NO_DATA, type Ground } from './ground';

/** A gap this wide surrounds each site, so that real and generated ground never meet in a cliff. */
const SITE_MARGIN_M = 5000;

/** Real ground from local files. Its rasters hold NaN in their gaps. */
export interface Site {
    canopy: Raster;
    elevation: Raster | null;
    landClass: Raster | null;
}

async function readRaster(filePath: string): Promise<Raster | null> {
    if (!existsSync(filePath)) return null;
    const raster = await decodeGeoTiff(await readFile(filePath));
    const values = Float32Array.from(raster.values, (value) =>
        value === raster.noData ? NaN : value
    );
    return { ...raster, values, noData: null };
}

/** Loads each subdirectory of `sitesDirectory` that has a `cover.tif`. */
export async function loadSites(sitesDirectory: string): Promise<Site[]> {
    const sites: Site[] = [];
    for (const name of await readdir(sitesDirectory)) {
        const [canopy, elevation, landClass] = await Promise.all(
            ['cover.tif', 'elevation.tif', 'landcover.tif'].map((fileName) =>
                readRaster(path.join(sitesDirectory, name, fileName))
            )
        );
        if (canopy) sites.push({ canopy, elevation, landClass });
    }
    return sites;
}

function isInBounds({ west, south, east, north }: Bounds, { lat, lon }: LatLon): boolean {
    return lon >= west && lon < east && lat > south && lat <= north;
}

function toPixel({ bounds, columnCount, rowCount }: Raster, { lat, lon }: LatLon) {
    return {
        x: ((lon - bounds.west) / (bounds.east - bounds.west)) * columnCount,
        y: ((bounds.north - lat) / (bounds.north - bounds.south)) * rowCount,
    };
}

function sampleNearest(raster: Raster | null, point: LatLon): number {
    if (!raster || !isInBounds(raster.bounds, point)) return NaN;
    const { x, y } = toPixel(raster, point);
    return raster.values[Math.floor(y) * raster.columnCount + Math.floor(x)];
}

function sampleElevation(raster: Raster | null, point: LatLon): number {
    const nearestM = sampleNearest(raster, point);
    if (!raster || Number.isNaN(nearestM)) return NaN;
    const { x, y } = toPixel(raster, point);
    const smoothM = sampleBicubic(raster, x - 0.5, y - 0.5, clampIndex);
    // Falling back to the nearest pixel beside a gap keeps the gap from growing.
    return Number.isNaN(smoothM) ? nearestM : smoothM;
}

function sampleCover(raster: Raster | null, point: LatLon): number {
    const value = sampleNearest(raster, point);
    return Number.isNaN(value) ? COVER_NO_DATA : value;
}

/** Returns ground that reads from `sites` in and around them, and from `fallback` elsewhere. */
export function overlaySites(sites: Site[], fallback: Ground): Ground {
    if (sites.length === 0) return fallback;
    const areas = sites.map((site) => ({
        site,
        bounds: expandBounds(site.canopy.bounds, SITE_MARGIN_M),
    }));
    const findSite = (point: LatLon) => areas.find(({ bounds }) => isInBounds(bounds, point))?.site;
    return {
        getElevationM(point) {
            const site = findSite(point);
            return site ? sampleElevation(site.elevation, point) : fallback.getElevationM(point);
        },
        getCover(point) {
            const site = findSite(point);
            if (!site) return fallback.getCover(point);
            return {
                canopyPct: sampleCover(site.canopy, point),
                landClass: sampleCover(site.landClass, point),
            };
        },
        listLines: (bounds) =>
            fallback.listLines(bounds).filter((line) => !line.points.some(findSite)),
    };
}
