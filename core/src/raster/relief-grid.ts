import { type Bounds, CELL_SIZE_M, type GridSpec } from '../geo';
import type { TerrainAnalysis, TerrainLayers } from '../terrain';

/** The part of a `TerrainAnalysis` that relief is drawn from. */
export interface ReliefSource extends Pick<TerrainAnalysis, 'spec' | 'elevationM'> {
    layers: Pick<TerrainLayers, 'status' | 'coverPct'>;
}

export interface ReliefGrid extends ReliefSource {
    cellSizeM: number;
}

/**
 * Copies the cells that overlap `bounds`, skipping cells evenly so that neither side has more than
 * `maxSideCells`. This keeps the cost of a picture the same for any size of property.
 */
export function sampleReliefGrid(
    source: ReliefSource,
    bounds: Bounds,
    maxSideCells: number
): ReliefGrid {
    const { spec } = source;
    const cellWidthDeg = (spec.east - spec.west) / spec.columnCount;
    const cellHeightDeg = (spec.north - spec.south) / spec.rowCount;
    const startColumn = Math.max(0, Math.floor((bounds.west - spec.west) / cellWidthDeg));
    const startRow = Math.max(0, Math.floor((spec.north - bounds.north) / cellHeightDeg));
    const endColumn = Math.min(
        spec.columnCount,
        Math.ceil((bounds.east - spec.west) / cellWidthDeg)
    );
    const endRow = Math.min(spec.rowCount, Math.ceil((spec.north - bounds.south) / cellHeightDeg));
    const longSideCells = Math.max(endColumn - startColumn, endRow - startRow);
    const stride = Math.max(1, Math.ceil(longSideCells / maxSideCells));
    const columnCount = Math.ceil((endColumn - startColumn) / stride);
    const rowCount = Math.ceil((endRow - startRow) / stride);

    const elevationM = new Float32Array(columnCount * rowCount);
    const status = new Uint8Array(elevationM.length);
    const coverPct = new Uint8Array(elevationM.length);
    const centerOffset = Math.floor(stride / 2);
    for (let row = 0; row < rowCount; row++) {
        const sourceRow = Math.min(startRow + row * stride + centerOffset, spec.rowCount - 1);
        for (let column = 0; column < columnCount; column++) {
            const sourceColumn = Math.min(
                startColumn + column * stride + centerOffset,
                spec.columnCount - 1
            );
            const sourceIndex = sourceRow * spec.columnCount + sourceColumn;
            const index = row * columnCount + column;
            elevationM[index] = source.elevationM[sourceIndex];
            status[index] = source.layers.status[sourceIndex];
            coverPct[index] = source.layers.coverPct[sourceIndex];
        }
    }

    const sampledSpec: GridSpec = {
        west: spec.west + startColumn * cellWidthDeg,
        east: spec.west + (startColumn + columnCount * stride) * cellWidthDeg,
        north: spec.north - startRow * cellHeightDeg,
        south: spec.north - (startRow + rowCount * stride) * cellHeightDeg,
        columnCount,
        rowCount,
    };
    return {
        spec: sampledSpec,
        cellSizeM: CELL_SIZE_M * stride,
        elevationM,
        layers: { status, coverPct },
    };
}
