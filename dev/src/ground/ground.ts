import type { Bounds } from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';

/** The gap value of `canopyPct` and `landClass`. */
export const COVER_NO_DATA = 255;

/** The NLCD classes that generated ground uses. */
export const LAND_CLASSES = {
    water: 11,
    farmstead: 22,
    deciduousForest: 41,
    evergreenForest: 42,
    shrub: 52,
    grass: 71,
    hay: 81,
    crops: 82,
    woodyWetland: 90,
} as const;

export interface Cover {
    canopyPct: number;
    landClass: number;
}

/** A linear feature that is too narrow for a 30 m raster and appears only on map tiles. */
export interface GroundLine {
    kind: 'creek' | 'road';
    widthM: number;
    points: LatLon[];
}

export interface Ground {
    /** Returns NaN in a gap. */
    getElevationM(point: LatLon): number;
    getCover(point: LatLon): Cover;
    listLines(bounds: Bounds): GroundLine[];
}
