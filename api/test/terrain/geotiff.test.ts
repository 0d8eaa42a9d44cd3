import { writeArrayBuffer } from 'geotiff';
import { decodeGeoTiff } from '../../src/terrain/geotiff';

const VALUES = new Float32Array([1.5, 2, 3, 4, 5, 6]);

/** Encodes 3 x 2 pixels of half a degree, whose origin is 44° N, 91° W. */
function encodeTiff(tags: object = {}, values = VALUES): Buffer {
    return Buffer.from(
        writeArrayBuffer(values, {
            width: 3,
            height: 2,
            ModelTiepoint: [0, 0, 0, -91, 44, 0],
            ModelPixelScale: [0.5, 0.5, 0],
            GTModelTypeGeoKey: 2,
            GeographicTypeGeoKey: 4326,
            ...tags,
        })
    );
}

describe('decodeGeoTiff', () => {
    it('reads the size, bounds and values', async () => {
        await expect(decodeGeoTiff(encodeTiff())).resolves.toEqual({
            bounds: { west: -91, south: 43, east: -89.5, north: 44 },
            columnCount: 3,
            rowCount: 2,
            values: VALUES,
            noData: null,
        });
    });

    it('reads a Buffer that is a view of a larger one', async () => {
        const view = Buffer.concat([Buffer.alloc(3), encodeTiff()]).subarray(3);
        await expect(decodeGeoTiff(view)).resolves.toMatchObject({ values: VALUES });
    });

    it('reads the nodata tag', async () => {
        const raster = await decodeGeoTiff(encodeTiff({ GDAL_NODATA: '-9999\0' }));
        expect(raster.noData).toBe(-9999);
    });

    it('shifts the bounds of a PixelIsPoint raster by half a pixel', async () => {
        const raster = await decodeGeoTiff(encodeTiff({ GTRasterTypeGeoKey: 2 }));
        expect(raster.bounds).toEqual({ west: -91.25, south: 43.25, east: -89.75, north: 44.25 });
    });

    it('reads an omitted block as a gap, not as zero', async () => {
        const raster = await decodeGeoTiff(encodeTiff({ StripByteCounts: [0] }));
        expect(Array.from(raster.values)).toEqual(Array(6).fill(NaN));
    });

    it('rejects projected coordinates', async () => {
        const bytes = encodeTiff({ GTModelTypeGeoKey: 1 });
        await expect(decodeGeoTiff(bytes)).rejects.toThrow('geographic coordinates');
    });

    it('rejects a color image', async () => {
        await expect(decodeGeoTiff(encodeTiff({}, new Float32Array(18)))).rejects.toThrow(
            '3 bands'
        );
    });

    it('rejects more than maxPixelCount pixels', async () => {
        await expect(decodeGeoTiff(encodeTiff(), 5)).rejects.toThrow('exceeds 5 pixels');
    });

    it('rejects a truncated file', async () => {
        await expect(decodeGeoTiff(encodeTiff().subarray(0, -4))).rejects.toThrow('bounds');
    });
});
