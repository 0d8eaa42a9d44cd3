import {
    createRectangle,
    expandBounds,
    findCellIndex,
    getBounds,
    getCellCenter,
    getCentroid,
    getDistanceM,
    toPosition,
} from '../geo';
import type { LatLon } from '../model';
import { CellStatus, type TerrainAnalysis, type TerrainFeature } from '../terrain';
import { forEachCellInPolygon, forEachCellOnLine } from '../terrain/kernels/rasterize';
import { isWalkable, type WalkGround } from './walk-ground';

/** Parking on a road or in a yard may lie this far from walkable ground inside the boundary. */
export const MAX_PARKING_GAP_M = 200;
/** A stand on a bank or a property line may have its own cell in the water or outside. */
const MAX_STAND_GAP_M = 60;

/** An end of the walk, and the walkable cell that a straight line joins it to. */
export interface Endpoint {
    location: LatLon;
    cell: number;
}

export interface ParkingEndpoint extends Endpoint {
    parking: TerrainFeature;
}

/** Ignores the cell of `start`, since a point on a bank can lie in a cell of water. */
function crossesWater({ spec, layers }: TerrainAnalysis, start: LatLon, end: LatLon): boolean {
    const startCell = findCellIndex(spec, start);
    const cells: number[] = [];
    forEachCellOnLine(spec, [start, end].map(toPosition), (cell) => cells.push(cell));
    return cells.some((cell) => cell !== startCell && layers.status[cell] === CellStatus.water);
}

function findEndpoint(ground: WalkGround, location: LatLon, maxGapM: number): Endpoint | null {
    const { spec } = ground.analysis;
    const searchArea = createRectangle(expandBounds(getBounds([toPosition(location)]), maxGapM));
    let endpoint: Endpoint | null = null;
    let minGapM = maxGapM;
    forEachCellInPolygon(spec, searchArea, (cell) => {
        if (!isWalkable(ground, cell)) return;
        const center = getCellCenter(spec, cell);
        const gapM = getDistanceM(location, center);
        if (gapM >= minGapM || crossesWater(ground.analysis, location, center)) return;
        minGapM = gapM;
        endpoint = { location, cell };
    });
    return endpoint;
}

export function findStandEndpoint(ground: WalkGround, stand: LatLon): Endpoint | null {
    return findEndpoint(ground, stand, MAX_STAND_GAP_M);
}

/** Lists the usable parking zones, nearest to `stand` first. */
export function listParkingEndpoints(ground: WalkGround, stand: LatLon): ParkingEndpoint[] {
    const getStandDistanceM = ({ location }: Endpoint) => getDistanceM(location, stand);
    return ground.features
        .flatMap((feature) => {
            if (feature.kind !== 'parking' || feature.geometry.type !== 'Polygon') return [];
            const endpoint = findEndpoint(ground, getCentroid(feature.geometry), MAX_PARKING_GAP_M);
            return endpoint ? [{ ...endpoint, parking: feature }] : [];
        })
        .sort((first, second) => getStandDistanceM(first) - getStandDistanceM(second));
}
