import type { Bounds } from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';
import { fromPlanePoint, PLANE_SIZE_M, type PlanePoint, toPlanePoint } from '../ground/plane';

/** Twice the nominal 256, so that tiles stay sharp on a phone's screen. */
export const TILE_SIZE_PX = 512;
/** The USGS services respond with 404 above this zoom. */
export const MAX_TILE_ZOOM = 16;

export type TileLayer = 'topo' | 'satellite';

export interface TileAddress {
    layer: TileLayer;
    zoom: number;
    column: number;
    row: number;
}

/** Converts between positions and pixels, measured from the tile's top left corner. */
export interface TileProjection {
    zoom: number;
    bounds: Bounds;
    metersPerPixel: number;
    /** The tile's top left corner on the plane. */
    origin: PlanePoint;
    toLatLon(x: number, y: number): LatLon;
    toPixel(point: LatLon): PlanePoint;
}

export function createTileProjection({ zoom, column, row }: TileAddress): TileProjection {
    const sizeM = PLANE_SIZE_M / 2 ** zoom;
    const metersPerPixel = sizeM / TILE_SIZE_PX;
    const origin = { x: column * sizeM - PLANE_SIZE_M / 2, y: PLANE_SIZE_M / 2 - row * sizeM };
    const toLatLon = (x: number, y: number) =>
        fromPlanePoint({ x: origin.x + x * metersPerPixel, y: origin.y - y * metersPerPixel });
    const { lat: north, lon: west } = toLatLon(0, 0);
    const { lat: south, lon: east } = toLatLon(TILE_SIZE_PX, TILE_SIZE_PX);
    return {
        zoom,
        bounds: { west, south, east, north },
        metersPerPixel,
        origin,
        toLatLon,
        toPixel(point) {
            const { x, y } = toPlanePoint(point);
            return { x: (x - origin.x) / metersPerPixel, y: (origin.y - y) / metersPerPixel };
        },
    };
}
