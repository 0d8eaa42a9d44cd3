import { type Drainage, DRAINAGE_SIZE, getRiverRow } from './drainage';
import { DRAINAGE_CELL_SIZE_M, fromDrainagePoint, toDrainagePoint } from './drainage-projection';
import { interpolate, wrapIndex } from './field';
import type { GroundLine } from './ground';
import { PARCEL_SIZE_M } from './land-cover';
import { CREEK_AREA, getHilliness } from './landform';
import { fromPlanePoint, type PlanePoint } from './plane';

const SECTION_SIZE_M = 4 * PARCEL_SIZE_M;
const RIVER_WIDTH_M = 52;
const ROAD_WIDTH_M = 11;
const CURVE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

function interpolatePoint(start: PlanePoint, end: PlanePoint, fraction: number): PlanePoint {
    return { x: interpolate(start.x, end.x, fraction), y: interpolate(start.y, end.y, fraction) };
}

/** Returns the quadratic B-spline segment that rounds the corner at `corner`. */
function roundCorner(previous: PlanePoint, corner: PlanePoint, next: PlanePoint): PlanePoint[] {
    return CURVE_FRACTIONS.map((fraction) =>
        interpolatePoint(
            interpolatePoint(previous, corner, (1 + fraction) / 2),
            interpolatePoint(corner, next, fraction / 2),
            fraction
        )
    );
}

function getCellIndex({ x, y }: PlanePoint): number {
    return wrapIndex(y, DRAINAGE_SIZE) * DRAINAGE_SIZE + wrapIndex(x, DRAINAGE_SIZE);
}

/** Returns the adjacent cell that `cell` drains to, in unwrapped grid coordinates. */
function getDownstreamCell(cell: PlanePoint, { receivers }: Drainage): PlanePoint {
    const receiver = receivers[getCellIndex(cell)];
    const getStep = (difference: number) => wrapIndex(difference + 1, DRAINAGE_SIZE) - 1;
    return {
        x: cell.x + getStep((receiver % DRAINAGE_SIZE) - cell.x),
        y: cell.y + getStep(Math.floor(receiver / DRAINAGE_SIZE) - cell.y),
    };
}

function createCreek(drainagePoints: PlanePoint[], widthM: number): GroundLine {
    const points = drainagePoints.map((point) => fromPlanePoint(fromDrainagePoint(point)));
    return { kind: 'creek', widthM, points };
}

/** Lists short pieces of every watercourse that passes within `radiusM` of `center`. */
export function listCreeks(center: PlanePoint, radiusM: number, drainage: Drainage): GroundLine[] {
    const centerCell = toDrainagePoint(center);
    // The shears of the projection stretch a distance by less than half.
    const radius = (1.5 * radiusM) / DRAINAGE_CELL_SIZE_M + 4;
    const creeks: GroundLine[] = [];
    for (let x = Math.floor(centerCell.x - radius); x <= centerCell.x + radius; x++) {
        const riverRow = Math.round(getRiverRow(x));
        for (let y = Math.floor(centerCell.y - radius); y <= centerCell.y + radius; y++) {
            if (wrapIndex(y, DRAINAGE_SIZE) === riverRow) {
                const points = CURVE_FRACTIONS.map((fraction) => ({
                    x: x + fraction - 0.5,
                    y: y - riverRow + getRiverRow(x + fraction),
                }));
                creeks.push(createCreek(points, RIVER_WIDTH_M));
            }
            const area = drainage.areas[getCellIndex({ x, y })];
            if (area >= CREEK_AREA) {
                const corner = getDownstreamCell({ x, y }, drainage);
                const points = roundCorner({ x, y }, corner, getDownstreamCell(corner, drainage));
                creeks.push(createCreek(points, 3 * (area / CREEK_AREA) ** 0.3));
            }
        }
    }
    return creeks;
}

/** Lists the section-line roads within `radiusM` of `center`. Only farmland has them. */
export function listRoads(center: PlanePoint, radiusM: number): GroundLine[] {
    const getFirstLine = (middle: number) =>
        Math.floor((middle - radiusM) / SECTION_SIZE_M) * SECTION_SIZE_M;
    const roads: GroundLine[] = [];
    for (let x = getFirstLine(center.x); x <= center.x + radiusM; x += SECTION_SIZE_M) {
        for (let y = getFirstLine(center.y); y <= center.y + radiusM; y += SECTION_SIZE_M) {
            if (getHilliness({ x, y }) >= 0.5) continue;
            const corners = [
                { x, y: y + SECTION_SIZE_M },
                { x, y },
                { x: x + SECTION_SIZE_M, y },
            ];
            roads.push({ kind: 'road', widthM: ROAD_WIDTH_M, points: corners.map(fromPlanePoint) });
        }
    }
    return roads;
}
