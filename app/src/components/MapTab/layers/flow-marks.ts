import { CELL_SIZE_M, getCellCenter, getDestination, toPosition } from '@leeside/core/geo';
import type { LatLon, Position } from '@leeside/core/model';
import {
    getLocalWind,
    type HourConditions,
    type LocalWind,
    type TerrainAnalysis,
} from '@leeside/core/terrain';
import type { MultiLineString } from 'geojson';
import { getMetersPerPoint, type MapViewport } from '../../Map';

// Sizes are in screen points.
const MARK_SPACING = 36;
const MIN_ARROW_LENGTH = 11;
const MAX_ARROW_LENGTH = 28;
const ARROWHEAD_LENGTH = 6;
const SWIRL_RADIUS = 8;

const ARROWHEAD_ANGLE_DEG = 32;
const MAX_ARROW_MPH = 15;
const SWIRL_SWEEP_DEG = 600;
const SWIRL_STEP_DEG = 30;

function createArrow(center: LatLon, wind: LocalWind, metersPerPoint: number): Position[][] {
    const strength = Math.min(1, wind.mph / MAX_ARROW_MPH);
    const length = MIN_ARROW_LENGTH + (MAX_ARROW_LENGTH - MIN_ARROW_LENGTH) * strength;
    const halfLengthM = (length * metersPerPoint) / 2;
    const tail = getDestination(center, wind.fromDeg, halfLengthM);
    const tip = getDestination(center, wind.fromDeg + 180, halfLengthM);
    const [leftBarb, rightBarb] = [-ARROWHEAD_ANGLE_DEG, ARROWHEAD_ANGLE_DEG].map((angleDeg) =>
        getDestination(tip, wind.fromDeg + angleDeg, ARROWHEAD_LENGTH * metersPerPoint)
    );
    return [[tail, tip].map(toPosition), [leftBarb, tip, rightBarb].map(toPosition)];
}

function createSpiral(center: LatLon, metersPerPoint: number): Position[] {
    const positions: Position[] = [];
    for (let angleDeg = 0; angleDeg <= SWIRL_SWEEP_DEG; angleDeg += SWIRL_STEP_DEG) {
        const radiusM = (angleDeg / SWIRL_SWEEP_DEG) * SWIRL_RADIUS * metersPerPoint;
        positions.push(toPosition(getDestination(center, angleDeg, radiusM)));
    }
    return positions;
}

/** Lists every `stride`th cell of one grid axis between two fractions of its length. */
function listVisibleCells(
    cellCount: number,
    startFraction: number,
    endFraction: number,
    stride: number
): number[] {
    // Multiples of `stride`, so that the marks stay on the same cells while the map pans.
    const start = Math.max(0, Math.floor((startFraction * cellCount) / stride)) * stride;
    const end = Math.min(cellCount, endFraction * cellCount + stride);
    const cells: number[] = [];
    for (let cell = start + Math.floor(stride / 2); cell < end; cell += stride) cells.push(cell);
    return cells;
}

/** Draws the local wind in view as evenly spaced arrows, and as spirals where it swirls. */
export function createFlowMarks(
    analysis: TerrainAnalysis,
    conditions: HourConditions,
    viewport: MapViewport
): MultiLineString {
    const { spec } = analysis;
    const { bounds } = viewport;
    const metersPerPoint = getMetersPerPoint(viewport);
    const stride = Math.ceil((MARK_SPACING * metersPerPoint) / CELL_SIZE_M);
    const rows = listVisibleCells(
        spec.rowCount,
        (spec.north - bounds.north) / (spec.north - spec.south),
        (spec.north - bounds.south) / (spec.north - spec.south),
        stride
    );
    const columns = listVisibleCells(
        spec.columnCount,
        (bounds.west - spec.west) / (spec.east - spec.west),
        (bounds.east - spec.west) / (spec.east - spec.west),
        stride
    );

    const coordinates: Position[][] = [];
    for (const row of rows) {
        for (const column of columns) {
            const cellIndex = row * spec.columnCount + column;
            const wind = getLocalWind(analysis, conditions, cellIndex);
            if (!wind || wind.mph === 0) continue;
            const center = getCellCenter(spec, cellIndex);
            if (wind.isSwirling) coordinates.push(createSpiral(center, metersPerPoint));
            else coordinates.push(...createArrow(center, wind, metersPerPoint));
        }
    }
    return { type: 'MultiLineString', coordinates };
}
