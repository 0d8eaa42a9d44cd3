import { getCellCount, type GridSpec } from '../geo';
import { NO_DATA } from './layers';
import type { Raster, TerrainGrid } from './types';

export interface ValueRange {
    min: number;
    max: number;
}

/** A pixel outside its raster's inclusive range is a gap. */
export const RASTER_VALUE_RANGES: Record<keyof TerrainRasters, ValueRange> = {
    elevation: { min: -500, max: 9000 },
    canopy: { min: 0, max: 100 },
    landClass: { min: 11, max: 95 },
};

export interface TerrainRasters {
    /** Null stands for level ground. */
    elevation: Raster | null;
    canopy: Raster;
    landClass?: Raster | null;
}

/** Resamples source rasters onto `spec`. Cells outside a raster or on invalid pixels are gaps. */
export function buildTerrainGrid(spec: GridSpec, rasters: TerrainRasters): TerrainGrid {
    const { elevation, canopy, landClass } = rasters;
    return {
        spec,
        elevationM: elevation
            ? resampleRaster(spec, elevation, RASTER_VALUE_RANGES.elevation, 'bilinear')
            : new Float32Array(getCellCount(spec)),
        // Interpolation would thin a fencerow one pixel wide until it no longer counts as cover.
        canopyPct: toBytes(resampleRaster(spec, canopy, RASTER_VALUE_RANGES.canopy, 'nearest')),
        landClass: landClass
            ? toBytes(resampleRaster(spec, landClass, RASTER_VALUE_RANGES.landClass, 'nearest'))
            : null,
    };
}

function toBytes(values: Float32Array): Uint8Array {
    return new Uint8Array(values.map((value) => (Number.isNaN(value) ? NO_DATA : value + 0.5)));
}

function assertRasterIsValid({ bounds, columnCount, rowCount, values }: Raster): void {
    if (values.length !== columnCount * rowCount) {
        throw new RangeError(
            `A raster of ${columnCount} x ${rowCount} pixels has ${values.length} values.`
        );
    }
    if (!(bounds.east > bounds.west && bounds.north > bounds.south)) {
        throw new RangeError(`Raster bounds ${JSON.stringify(bounds)} enclose no area.`);
    }
}

function resampleRaster(
    spec: GridSpec,
    raster: Raster,
    { min, max }: ValueRange,
    method: 'nearest' | 'bilinear'
): Float32Array {
    assertRasterIsValid(raster);
    const { bounds, columnCount, rowCount, values, noData } = raster;
    const readPixel = (column: number, row: number): number => {
        if (column < 0 || column >= columnCount || row < 0 || row >= rowCount) return NaN;
        const value = values[row * columnCount + column];
        return value !== noData && value >= min && value <= max ? value : NaN;
    };

    const output = new Float32Array(getCellCount(spec));
    for (let row = 0; row < spec.rowCount; row++) {
        const lat = spec.north - ((row + 0.5) * (spec.north - spec.south)) / spec.rowCount;
        const y = ((bounds.north - lat) / (bounds.north - bounds.south)) * rowCount;
        for (let column = 0; column < spec.columnCount; column++) {
            const lon = spec.west + ((column + 0.5) * (spec.east - spec.west)) / spec.columnCount;
            const x = ((lon - bounds.west) / (bounds.east - bounds.west)) * columnCount;
            const nearest = readPixel(Math.floor(x), Math.floor(y));
            const interpolated = method === 'bilinear' ? interpolatePixels(readPixel, x, y) : NaN;
            output[row * spec.columnCount + column] = Number.isNaN(interpolated)
                ? nearest
                : interpolated;
        }
    }
    return output;
}

/** Interpolates between pixel centers. Returns NaN if any of the four pixels is NaN. */
function interpolatePixels(
    readPixel: (column: number, row: number) => number,
    x: number,
    y: number
): number {
    const column = Math.floor(x - 0.5);
    const row = Math.floor(y - 0.5);
    const eastShare = x - 0.5 - column;
    const southShare = y - 0.5 - row;
    const north = readPixel(column, row) * (1 - eastShare) + readPixel(column + 1, row) * eastShare;
    const south =
        readPixel(column, row + 1) * (1 - eastShare) + readPixel(column + 1, row + 1) * eastShare;
    return north * (1 - southShare) + south * southShare;
}
