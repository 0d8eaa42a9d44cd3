import { getCellCenter, getCellCount, type GridSpec } from '@leeside/core/geo';
import { writeArrayBuffer } from 'geotiff';
import type { Cover, Ground } from '../ground';

const MAX_PIXEL_COUNT = 8_000_000;

export function isExportableGrid(grid: GridSpec): boolean {
    const { west, south, east, north, columnCount, rowCount } = grid;
    const hasArea = west >= -180 && west < east && east <= 180 && south < north;
    const hasPixels = [columnCount, rowCount].every(
        (count) => Number.isInteger(count) && count > 0
    );
    return (
        hasArea && south > -90 && north < 90 && hasPixels && getCellCount(grid) <= MAX_PIXEL_COUNT
    );
}

/** Writes no nodata tag, as the real services do not, so a client must test the values. */
export function encodeGeoTiff(grid: GridSpec, values: Float32Array | Uint8Array): Buffer {
    const { west, south, east, north, columnCount, rowCount } = grid;
    return Buffer.from(
        writeArrayBuffer(values, {
            width: columnCount,
            height: rowCount,
            ModelTiepoint: [0, 0, 0, west, north, 0],
            ModelPixelScale: [(east - west) / columnCount, (north - south) / rowCount, 0],
            GTModelTypeGeoKey: 2,
            GTRasterTypeGeoKey: 1,
            GeographicTypeGeoKey: 4326,
        })
    );
}

export function exportElevation(ground: Ground, grid: GridSpec, noData: number): Buffer {
    const values = new Float32Array(getCellCount(grid)).map((_, index) => {
        const elevationM = ground.getElevationM(getCellCenter(grid, index));
        return Number.isNaN(elevationM) ? noData : elevationM;
    });
    return encodeGeoTiff(grid, values);
}

export function exportCover(ground: Ground, grid: GridSpec, band: keyof Cover): Buffer {
    const values = new Uint8Array(getCellCount(grid)).map(
        (_, index) => ground.getCover(getCellCenter(grid, index))[band]
    );
    return encodeGeoTiff(grid, values);
}
