import { type Bounds, getBoundsCenter, type GridSpec, MAX_GRID_CELLS } from '@leeside/core/geo';
import { type Raster, type ValueRange } from '@leeside/core/terrain';
import type { ResponseFormat, UpstreamClient, UpstreamRequest } from '../upstream/upstream-client';
import { decodeGeoTiff, hasTiffSignature } from './geotiff';

/** A coverage service chooses its own resolution, which can be finer than the grid's. */
const MAX_PIXEL_COUNT = 4 * MAX_GRID_CELLS;

const GEOTIFF_FORMAT: ResponseFormat<Raster> = {
    mediaTypes: 'image/tiff, */*',
    hasSignature: hasTiffSignature,
    parse: (body) => decodeGeoTiff(body, MAX_PIXEL_COUNT),
};

export interface SourcedRaster {
    raster: Raster;
    /** The provider's display name. */
    source: string;
}

/** Fetches a GeoTIFF, and checks that it covers the center of `bounds` and has valid pixels. */
export async function fetchRaster(
    client: UpstreamClient,
    request: UpstreamRequest,
    bounds: Bounds,
    range: ValueRange
): Promise<Raster> {
    const raster = await client.get(request, GEOTIFF_FORMAT);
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

function hasValidPixel({ values, noData }: Raster, { min, max }: ValueRange): boolean {
    for (let index = 0; index < values.length; index++) {
        if (values[index] !== noData && values[index] >= min && values[index] <= max) return true;
    }
    return false;
}

/** Builds an ArcGIS ImageServer request for one pixel per cell of `grid`. */
export function createExportImageRequest(
    grid: GridSpec,
    params: Record<string, string>
): UpstreamRequest {
    return {
        path: '/exportImage',
        params: new URLSearchParams({
            bbox: [grid.west, grid.south, grid.east, grid.north].join(),
            bboxSR: '4326',
            imageSR: '4326',
            size: `${grid.columnCount},${grid.rowCount}`,
            // By default the server widens the box until pixels are square in degrees.
            adjustAspectRatio: 'false',
            format: 'tiff',
            compression: 'None',
            f: 'image',
            ...params,
        }),
    };
}
