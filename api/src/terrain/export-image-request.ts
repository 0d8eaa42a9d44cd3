import type { GridSpec } from '@leeside/core/geo';
import type { UpstreamRequest } from '../upstream/upstream-client';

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
