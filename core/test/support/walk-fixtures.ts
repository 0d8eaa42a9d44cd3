import {
    containsPoint,
    createScentCone,
    getBounds,
    getCellCenter,
    getPathLengthM,
    toLatLon,
    toPosition,
} from '@leeside/core/geo';
import type { Forecast, Polygon, Position } from '@leeside/core/model';
import { planWalk, type Walk, type WalkRequest, type WalkResult } from '@leeside/core/route';
import { completeTask } from '@leeside/core/task';
import type { TerrainFeature } from '@leeside/core/terrain';
import { analyzeGround, BOUNDARY, buildZone, getLocation, SPEC, toPoint } from './built-ground';
import { buildForecast, resolveTime } from './score-fixtures';

/** In before dawn, out by day. */
export const MORNING_SIT = { startMs: resolveTime('05:55'), endMs: resolveTime('09:00') };
/** In by day, out after dusk. */
export const EVENING_SIT = { startMs: resolveTime('13:45'), endMs: resolveTime('17:20') };

export const SOUTH_PARKING = buildZone('parking', 'South Gate', 15, -465, 20);
const LEVEL_TIMBER = analyzeGround({});

export function buildWind(windFromDeg: number, windMph = 8): Forecast {
    return buildForecast(() => ({ windFromDeg, windMph }));
}

export function toPositions(points: number[][]): Position[] {
    return points.map(([x, y]) => toPosition(getLocation(x, y)));
}

export function buildTrail(points: number[][]): TerrainFeature {
    const geometry = { type: 'LineString' as const, coordinates: toPositions(points) };
    return { kind: 'trail', name: 'Logging Road', geometry };
}

const DEFAULT_REQUEST: WalkRequest = {
    analysis: LEVEL_TIMBER,
    boundary: BOUNDARY,
    features: [SOUTH_PARKING],
    forecast: buildWind(270),
    stand: getLocation(15, 465),
    interval: EVENING_SIT,
    nowMs: resolveTime('04:00'),
};

/** By default the stand is 930 m due north of the truck, in level timber and a west wind. */
export function requestWalk(overrides: Partial<WalkRequest> = {}): WalkResult {
    return completeTask(planWalk({ ...DEFAULT_REQUEST, ...overrides }));
}

export function findWalk(overrides: Partial<WalkRequest> = {}): Walk {
    const result = requestWalk(overrides);
    if (result.status !== 'found') throw new Error(`planWalk returned ${result.status}.`);
    return result;
}

/** Returns the midpoints and lengths of pieces of `path` that are at most `spacingM` long. */
export function samplePath(path: Position[], spacingM = 5) {
    return path.slice(1).flatMap((end, index) => {
        const start = path[index];
        const segmentLengthM = getPathLengthM([start, end]);
        const count = Math.ceil(segmentLengthM / spacingM);
        return Array.from({ length: count }, (_, step) => {
            const share = (step + 0.5) / count;
            const position: Position = [
                start[0] + (end[0] - start[0]) * share,
                start[1] + (end[1] - start[1]) * share,
            ];
            return { ...toLatLon(position), ...toPoint(position), lengthM: segmentLengthM / count };
        });
    });
}

/** Returns the `x` at which `path` passes `y` = 0. */
export function getCrossingX(path: Position[]): number {
    return samplePath(path).sort((first, second) => Math.abs(first.y) - Math.abs(second.y))[0].x;
}

export function entersZone(path: Position[], { geometry }: TerrainFeature): boolean {
    return samplePath(path).some((point) => containsPoint(geometry as Polygon, point));
}

/**
 * Sums, over each meter walked, the number of `cells` under the map's scent cone. It uses nothing
 * from the router: no local wind, footprint or cost.
 */
export function measureScent(path: Position[], windFromDeg: number, cells: number[]): number {
    const centers = cells.map((cell) => getCellCenter(SPEC, cell));
    return samplePath(path, 40).reduce((sum, origin) => {
        const cone = createScentCone(origin, windFromDeg);
        const { west, south, east, north } = getBounds(cone.coordinates[0]);
        const scentedCenters = centers
            .filter(({ lat, lon }) => lat >= south && lat <= north && lon >= west && lon <= east)
            .filter((center) => containsPoint(cone, center));
        return sum + scentedCenters.length * origin.lengthM;
    }, 0);
}
