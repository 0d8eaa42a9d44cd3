import type { LatLon, Polygon } from '../model';
import { getMetersPerDegree } from './distance';
import { type Bounds, expandBounds, getBounds, getBoundsCenter } from './polygon';

export const CELL_SIZE_M = 30;
/** Deer ignore property lines, so the grid extends this far beyond the boundary. */
const GRID_MARGIN_M = 500;

/**
 * A north-up raster in EPSG:4326 whose cells measure `CELL_SIZE_M` on each side at its center
 * latitude. The bounds are outer cell edges. Row 0 is the northernmost, and a cell's index is
 * `row * columnCount + column`.
 */
export interface GridSpec extends Bounds {
    columnCount: number;
    rowCount: number;
}

export function createGridSpec(boundary: Polygon): GridSpec {
    const bounds = expandBounds(getBounds(boundary.coordinates[0]), GRID_MARGIN_M);
    const center = getBoundsCenter(bounds);
    const scale = getMetersPerDegree(center.lat);
    const cellWidthDeg = CELL_SIZE_M / scale.lon;
    const cellHeightDeg = CELL_SIZE_M / scale.lat;
    const columnCount = Math.ceil((bounds.east - bounds.west) / cellWidthDeg);
    const rowCount = Math.ceil((bounds.north - bounds.south) / cellHeightDeg);
    return {
        west: center.lon - (columnCount * cellWidthDeg) / 2,
        south: center.lat - (rowCount * cellHeightDeg) / 2,
        east: center.lon + (columnCount * cellWidthDeg) / 2,
        north: center.lat + (rowCount * cellHeightDeg) / 2,
        columnCount,
        rowCount,
    };
}

export function getCellCount(grid: GridSpec): number {
    return grid.columnCount * grid.rowCount;
}

export function getCellCenter(grid: GridSpec, cellIndex: number): LatLon {
    const row = Math.floor(cellIndex / grid.columnCount);
    const column = cellIndex % grid.columnCount;
    return {
        lat: grid.north - ((row + 0.5) * (grid.north - grid.south)) / grid.rowCount,
        lon: grid.west + ((column + 0.5) * (grid.east - grid.west)) / grid.columnCount,
    };
}

/** Returns the index of the cell under `point`, or null outside the grid. */
export function findCellIndex(grid: GridSpec, point: LatLon): number | null {
    const row = Math.floor(((grid.north - point.lat) / (grid.north - grid.south)) * grid.rowCount);
    const column = Math.floor(
        ((point.lon - grid.west) / (grid.east - grid.west)) * grid.columnCount
    );
    const isInside = row >= 0 && row < grid.rowCount && column >= 0 && column < grid.columnCount;
    return isInside ? row * grid.columnCount + column : null;
}
