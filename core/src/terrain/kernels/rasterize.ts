import { getCellCount, type GridSpec } from '../../geo';
import type { LineString, Polygon, Position } from '../../model';

/** A smaller piece of a segment is rounding error, where it passes through the corner of a cell. */
const MIN_PIECE_SHARE = 1e-7;

type CellVisitor = (cellIndex: number) => void;

/** Converts to fractional cell coordinates, in which the center of cell 0 is (0.5, 0.5). */
function toGridPoint(spec: GridSpec, [lon, lat]: Position): { x: number; y: number } {
    return {
        x: ((lon - spec.west) / (spec.east - spec.west)) * spec.columnCount,
        y: ((spec.north - lat) / (spec.north - spec.south)) * spec.rowCount,
    };
}

/** Visits each run of cells in a row whose centers are inside `polygon`. `endCell` is exclusive. */
function forEachSpanInPolygon(
    spec: GridSpec,
    polygon: Polygon,
    visit: (startCell: number, endCell: number) => void
): void {
    const { columnCount, rowCount } = spec;
    const ring = polygon.coordinates[0].map((position) => toGridPoint(spec, position));
    const rowCoordinates = ring.map((point) => point.y);
    const endRow = Math.min(rowCount, Math.max(...rowCoordinates));
    for (let row = Math.max(0, Math.floor(Math.min(...rowCoordinates))); row < endRow; row++) {
        const y = row + 0.5;
        const crossings: number[] = [];
        for (let index = 1; index < ring.length; index++) {
            const start = ring[index - 1];
            const end = ring[index];
            if (y < Math.min(start.y, end.y) || y >= Math.max(start.y, end.y)) continue;
            crossings.push(start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x));
        }
        crossings.sort((first, second) => first - second);
        for (let index = 1; index < crossings.length; index += 2) {
            const startColumn = Math.max(0, Math.round(crossings[index - 1]));
            const endColumn = Math.min(columnCount, Math.round(crossings[index]));
            const rowStart = row * columnCount;
            if (startColumn < endColumn) visit(rowStart + startColumn, rowStart + endColumn);
        }
    }
}

/** Visits each cell whose center is inside `polygon`. */
export function forEachCellInPolygon(spec: GridSpec, polygon: Polygon, visit: CellVisitor): void {
    forEachSpanInPolygon(spec, polygon, (startCell, endCell) => {
        for (let cell = startCell; cell < endCell; cell++) visit(cell);
    });
}

/** Returns 1 for each cell whose center is inside `polygon`, and 0 for the others. */
export function rasterizePolygon(spec: GridSpec, polygon: Polygon): Uint8Array {
    const mask = new Uint8Array(getCellCount(spec));
    forEachSpanInPolygon(spec, polygon, (startCell, endCell) => mask.fill(1, startCell, endCell));
    return mask;
}

/** Lists the shares of the way from `start` to `end` at which an integer from 0 to `max` lies. */
function listGridCrossings(start: number, end: number, max: number): number[] {
    const shares: number[] = [];
    const firstLine = Math.max(0, Math.floor(Math.min(start, end)) + 1);
    const lastLine = Math.min(max, Math.ceil(Math.max(start, end)) - 1);
    for (let line = firstLine; line <= lastLine; line++)
        shares.push((line - start) / (end - start));
    return shares;
}

/**
 * Cuts each segment of `line` at the cell edges, and visits the pieces in order. `startOffset` and
 * `endOffset` are the ends of the piece, as fractional vertex indexes.
 */
export function forEachCellOnLine(
    spec: GridSpec,
    line: Position[],
    visit: (cellIndex: number, startOffset: number, endOffset: number) => void
): void {
    const { columnCount, rowCount } = spec;
    const points = line.map((position) => toGridPoint(spec, position));
    for (let index = 0; index < points.length - 1; index++) {
        const start = points[index];
        const end = points[index + 1];
        const endShares = [
            ...listGridCrossings(start.x, end.x, columnCount),
            ...listGridCrossings(start.y, end.y, rowCount),
            1,
        ].sort((first, second) => first - second);
        let startShare = 0;
        for (const endShare of endShares) {
            if (endShare - startShare < MIN_PIECE_SHARE) continue;
            const share = (startShare + endShare) / 2;
            const column = Math.floor(start.x + (end.x - start.x) * share);
            const row = Math.floor(start.y + (end.y - start.y) * share);
            if (column >= 0 && column < columnCount && row >= 0 && row < rowCount) {
                visit(row * columnCount + column, index + startShare, index + endShare);
            }
            startShare = endShare;
        }
    }
}

/**
 * Visits, possibly more than once, each cell under a line or inside a polygon. A polygon too small
 * to hold a cell center takes the cells under its outline.
 */
export function forEachCellInShape(
    spec: GridSpec,
    geometry: LineString | Polygon,
    visit: CellVisitor
): void {
    if (geometry.type === 'LineString') {
        forEachCellOnLine(spec, geometry.coordinates, visit);
        return;
    }
    let cellCount = 0;
    forEachCellInPolygon(spec, geometry, (cellIndex) => {
        cellCount++;
        visit(cellIndex);
    });
    if (cellCount === 0) forEachCellOnLine(spec, geometry.coordinates[0], visit);
}
