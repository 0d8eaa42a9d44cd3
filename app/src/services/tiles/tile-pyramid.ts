import { type Bounds, expandBounds, getBounds, RADIANS_PER_DEGREE } from '@leeside/core/geo';
import type { Polygon } from '@leeside/core/model';

/** Tiles are kept this far beyond a boundary, which takes in the road to it. */
export const TILE_MARGIN_M = 800;
/** The limit for one base map of one property. A square of 20,000 acres fits at full detail. */
export const MAX_PYRAMID_TILE_COUNT = 1200;
const MIN_TILE_ZOOM = 10;

/** The Web Mercator tiles that cover `bounds` at each zoom from `minZoom` to `maxZoom`. */
export interface TilePyramid {
    bounds: Bounds;
    minZoom: number;
    maxZoom: number;
}

function getTileColumn(lon: number, zoom: number): number {
    return Math.floor(((lon + 180) / 360) * 2 ** zoom);
}

function getTileRow(lat: number, zoom: number): number {
    const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
    return Math.floor(((1 - mercatorY / Math.PI) / 2) * 2 ** zoom);
}

function listIntegers(first: number, last: number): number[] {
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function listLevels({ bounds, minZoom, maxZoom }: TilePyramid) {
    return listIntegers(minZoom, maxZoom).map((zoom) => ({
        zoom,
        columns: listIntegers(getTileColumn(bounds.west, zoom), getTileColumn(bounds.east, zoom)),
        rows: listIntegers(getTileRow(bounds.north, zoom), getTileRow(bounds.south, zoom)),
    }));
}

function countTiles(pyramid: TilePyramid): number {
    return listLevels(pyramid).reduce(
        (sum, { columns, rows }) => sum + columns.length * rows.length,
        0
    );
}

/** Drops the finest zoom levels of a boundary whose tiles would exceed the limit. */
export function planTilePyramid(boundary: Polygon, sourceMaxZoom: number): TilePyramid {
    const bounds = expandBounds(getBounds(boundary.coordinates[0]), TILE_MARGIN_M);
    const pyramid = { bounds, minZoom: MIN_TILE_ZOOM, maxZoom: sourceMaxZoom };
    while (countTiles(pyramid) > MAX_PYRAMID_TILE_COUNT) pyramid.maxZoom--;
    return pyramid;
}

/** Lists the coarsest level first, so that a partial download already covers all of the ground. */
export function listTileUrls(urlTemplate: string, pyramid: TilePyramid): string[] {
    return listLevels(pyramid).flatMap(({ zoom, columns, rows }) =>
        rows.flatMap((row) =>
            columns.map((column) =>
                urlTemplate
                    .replace('{z}', String(zoom))
                    .replace('{x}', String(column))
                    .replace('{y}', String(row))
            )
        )
    );
}
