import {
    CELL_SIZE_M,
    createGridSpec,
    createPolygon,
    createSquare,
    findCellIndex,
    getCellCount,
    getMetersPerDegree,
    getOffsetM,
    SQUARE_METERS_PER_ACRE,
    toLatLon,
    toPosition,
} from '@leeside/core/geo';
import type { FeatureKind, LatLon, Position } from '@leeside/core/model';
import {
    analyzeTerrain,
    type HourConditions,
    type ModelId,
    scoreCell,
    type TerrainAnalysis,
    type TerrainFeature,
    type TerrainInput,
} from '@leeside/core/terrain';

/** Built ground is described in meters east (`x`) and north (`y`) of this point. */
const ORIGIN: LatLon = { lat: 40, lon: -90 };
const BOUNDARY_SIDE_M = 1030;

export const BOUNDARY = createSquare(ORIGIN, BOUNDARY_SIDE_M ** 2 / SQUARE_METERS_PER_ACRE);
/** 68 x 68 cells, whose centers lie at odd multiples of 15 m. */
export const SPEC = createGridSpec(BOUNDARY);

export const BEFORE_DAWN_MS = Date.parse('2026-11-07T05:00:00-06:00');
export const NOON_MS = Date.parse('2026-11-07T12:00:00-06:00');
export const AFTER_SUNSET_MS = Date.parse('2026-11-07T17:15:00-06:00');

export const TIMBER = { canopyPct: 85, landClass: 41 };
export const CROPS = { canopyPct: 0, landClass: 82 };
export const PASTURE = { canopyPct: 0, landClass: 81 };
export const BRUSH = { canopyPct: 0, landClass: 52 };
export const ROAD = { canopyPct: 0, landClass: 21 };
export const WATER = { canopyPct: 0, landClass: 11 };

export interface GroundPlan {
    /** Level by default. */
    getElevationM?: (x: number, y: number) => number;
    /** Unbroken timber by default. */
    getCover?: (x: number, y: number) => typeof TIMBER;
    features?: TerrainFeature[];
}

export function buildInput(plan: GroundPlan): TerrainInput {
    const { getElevationM = () => 200, getCover = () => TIMBER, features = [] } = plan;
    const points = Array.from({ length: getCellCount(SPEC) }, (_, cell) => ({
        x: ((cell % SPEC.columnCount) + 0.5 - SPEC.columnCount / 2) * CELL_SIZE_M,
        y: (SPEC.rowCount / 2 - Math.floor(cell / SPEC.columnCount) - 0.5) * CELL_SIZE_M,
    }));
    const grid = {
        spec: SPEC,
        elevationM: Float32Array.from(points, ({ x, y }) => getElevationM(x, y)),
        canopyPct: Uint8Array.from(points, ({ x, y }) => getCover(x, y).canopyPct),
        landClass: Uint8Array.from(points, ({ x, y }) => getCover(x, y).landClass),
    };
    return { grid, boundary: BOUNDARY, features };
}

export function analyzeGround(plan: GroundPlan): TerrainAnalysis {
    return analyzeTerrain(buildInput(plan));
}

export function getLocation(x: number, y: number): LatLon {
    const scale = getMetersPerDegree(ORIGIN.lat);
    return { lat: ORIGIN.lat + y / scale.lat, lon: ORIGIN.lon + x / scale.lon };
}

export function toPoint(position: Position): { x: number; y: number } {
    const { eastM, northM } = getOffsetM(ORIGIN, toLatLon(position));
    return { x: eastM, y: northM };
}

export function getCell(x: number, y: number): number {
    const cellIndex = findCellIndex(SPEC, getLocation(x, y));
    if (cellIndex === null) throw new RangeError(`(${x}, ${y}) is outside the grid.`);
    return cellIndex;
}

export function buildZone(
    kind: FeatureKind,
    name: string,
    x: number,
    y: number,
    sideM = 120
): TerrainFeature {
    // prettier-ignore
    const corners = [[-1, -1], [1, -1], [1, 1], [-1, 1]];
    const vertices = corners.map(([east, north]) =>
        toPosition(getLocation(x + (east * sideM) / 2, y + (north * sideM) / 2))
    );
    return { kind, name, geometry: createPolygon(vertices) };
}

export function buildConditions(
    windFromDeg: number | null,
    windMph: number | null,
    timeMs = BEFORE_DAWN_MS
): HourConditions {
    return { timeMs, windFromDeg, windMph };
}

export const WEST_WIND = buildConditions(270, 10);

export function getScore(
    analysis: TerrainAnalysis,
    modelId: ModelId,
    x: number,
    y: number,
    conditions = WEST_WIND
): number {
    const score = scoreCell(analysis, modelId, conditions, getCell(x, y));
    if (score === null) throw new Error(`(${x}, ${y}) has no ${modelId} score.`);
    return score;
}

export function getBellHeight(distanceM: number, sigmaM: number): number {
    return Math.exp(-(distanceM ** 2) / (2 * sigmaM ** 2));
}

/** Runs north to south along x = 0, with flanks of up to 24°. */
export const RIDGE: GroundPlan = { getElevationM: (x) => 200 + 110 * getBellHeight(x, 150) };

/** The same ridge, with a 30 m dip at the origin. */
export const SADDLE: GroundPlan = {
    getElevationM: (x, y) => 200 + (110 - 30 * getBellHeight(y, 120)) * getBellHeight(x, 150),
};

/** Rises toward the east at 17°. */
export const HILLSIDE: GroundPlan = { getElevationM: (x) => 500 + 0.3 * x };

/** Rises toward the east at 22°, with a level shelf 90 m wide along x = 15. */
export const BENCH: GroundPlan = {
    getElevationM: (x) => 600 + 0.4 * (Math.min(x + 30, 0) + Math.max(x - 60, 0)),
};

/** Two woodlots in a crop field, joined from x = -180 to 180 by timber `widthM` wide. */
export function planNeck(widthM: number): GroundPlan {
    return {
        getCover: (x, y) => {
            const halfWidthM = Math.abs(x) < 180 ? widthM / 2 : 300;
            return Math.abs(x) < 660 && Math.abs(y) < halfWidthM ? TIMBER : CROPS;
        },
    };
}
