import { type Bounds, getBoundsCenter, MAX_GRID_CELLS } from '@leeside/core/geo';
import { type Raster, type ValueRange } from '@leeside/core/terrain';
import { Injectable } from '@nestjs/common';
import { EnginePool } from '../run/engine-pool';
import type { UpstreamClient, UpstreamRequest } from '../upstream/upstream-client';
import { hasTiffSignature } from './geotiff';

/** A coverage service chooses its own resolution, which can be finer than the grid's. */
const MAX_PIXEL_COUNT = 4 * MAX_GRID_CELLS;

export interface SourcedRaster {
    raster: Raster;
    /** The provider's display name. */
    source: string;
}

function hasValidPixel({ values, noData }: Raster, { min, max }: ValueRange): boolean {
    for (let index = 0; index < values.length; index++) {
        if (values[index] !== noData && values[index] >= min && values[index] <= max) return true;
    }
    return false;
}

@Injectable()
export class RasterFetcher {
    constructor(private readonly enginePool: EnginePool) {}

    /** Fetches a GeoTIFF, and checks that it covers the center of `bounds` and has valid pixels. */
    async fetchRaster(
        client: UpstreamClient,
        request: UpstreamRequest,
        bounds: Bounds,
        range: ValueRange
    ): Promise<Raster> {
        const raster = await client.get(request, {
            mediaTypes: 'image/tiff, */*',
            hasSignature: hasTiffSignature,
            parse: (bytes) =>
                this.enginePool.decodeRaster({ bytes, maxPixelCount: MAX_PIXEL_COUNT }),
        });
        const { lat, lon } = getBoundsCenter(bounds);
        const { west, south, east, north } = raster.bounds;
        if (lon < west || lon > east || lat < south || lat > north) {
            throw client.createError('invalid', 'The raster lies outside the requested bounds.');
        }
        if (!hasValidPixel(raster, range)) {
            throw client.createError('notCovered', `No pixel is in [${range.min}, ${range.max}].`);
        }
        return raster;
    }
}
