import type { Bounds } from '@leeside/core/geo';
import type { Raster } from '@leeside/core/terrain';
import { fromArrayBuffer, type GeoTIFFImage } from 'geotiff';

const MODEL_TYPE_GEOGRAPHIC = 2;
const RASTER_TYPE_PIXEL_IS_POINT = 2;
/** Little-endian and big-endian byte order marks, each followed by the number 42. */
const TIFF_SIGNATURES = ['49492a00', '4d4d002a'];

export function hasTiffSignature(bytes: Buffer): boolean {
    return TIFF_SIGNATURES.includes(bytes.toString('hex', 0, 4));
}

/** Decodes a single-band, north-up GeoTIFF whose coordinates are longitude and latitude. */
export async function decodeGeoTiff(bytes: Uint8Array, maxPixelCount = Infinity): Promise<Raster> {
    // A Buffer can be a view of a larger pool, so its bytes are copied to their own ArrayBuffer.
    const tiff = await fromArrayBuffer(new Uint8Array(bytes).buffer);
    const image = await tiff.getImage();
    const columnCount = image.getWidth();
    const rowCount = image.getHeight();
    if (columnCount * rowCount > maxPixelCount) {
        throw new Error(`GeoTIFF of ${columnCount} x ${rowCount} exceeds ${maxPixelCount} pixels.`);
    }
    if (image.getSamplesPerPixel() !== 1) {
        throw new Error(`GeoTIFF has ${image.getSamplesPerPixel()} bands, expected 1.`);
    }
    const bounds = readBounds(image);
    const values = new Float32Array(await image.readRasters({ interleave: true }));
    await maskSparseBlocks(image, values);
    const noData = image.getGDALNoData();
    return {
        bounds,
        columnCount,
        rowCount,
        values,
        noData: noData === null ? null : Math.fround(noData),
    };
}

function readBounds(image: GeoTIFFImage): Bounds {
    const geoKeys = image.getGeoKeys();
    if (geoKeys?.GTModelTypeGeoKey !== MODEL_TYPE_GEOGRAPHIC) {
        throw new Error('GeoTIFF is not in geographic coordinates, expected EPSG:4326.');
    }
    const [west, south, east, north] = image.getBoundingBox();
    if (!(east > west && north > south)) {
        throw new Error('GeoTIFF bounds enclose no area.');
    }
    if (geoKeys.GTRasterTypeGeoKey !== RASTER_TYPE_PIXEL_IS_POINT) {
        return { west, south, east, north };
    }
    // The origin of a PixelIsPoint raster is the center of its first pixel, not the corner.
    const halfWidthDeg = (east - west) / image.getWidth() / 2;
    const halfHeightDeg = (north - south) / image.getHeight() / 2;
    return {
        west: west - halfWidthDeg,
        south: south + halfHeightDeg,
        east: east - halfWidthDeg,
        north: north + halfHeightDeg,
    };
}

/** Sets omitted tiles or strips to NaN. Without a nodata tag, geotiff.js reads them as zero. */
async function maskSparseBlocks(image: GeoTIFFImage, values: Float32Array): Promise<void> {
    const byteCountTag = image.isTiled ? 'TileByteCounts' : 'StripByteCounts';
    const width = image.getWidth();
    const height = image.getHeight();
    const blockWidth = image.getTileWidth();
    const blockHeight = image.getTileHeight();
    let blockIndex = 0;
    for (let top = 0; top < height; top += blockHeight) {
        for (let left = 0; left < width; left += blockWidth, blockIndex++) {
            const byteCount = await image.fileDirectory.loadValueIndexed(byteCountTag, blockIndex);
            if (Number(byteCount) > 0) continue;
            const right = Math.min(left + blockWidth, width);
            for (let row = top; row < Math.min(top + blockHeight, height); row++) {
                values.fill(NaN, row * width + left, row * width + right);
            }
        }
    }
}
