import { containsPoint, getDistanceM } from '../geo';
import { findWeatherHour } from '../score';
import { getHourConditions, type HourConditions } from '../terrain';
import type { CostPath } from '../terrain/kernels/path-finder';
import { floorToHour, MINUTE_MS } from '../time';
import { findStandEndpoint, listParkingEndpoints, type ParkingEndpoint } from './endpoints';
import { LegRouter } from './leg-router';
import type { WalkRequest, WalkResult } from './types';
import { buildWalkGround } from './walk-ground';

/** The time to climb into the stand and hang gear. */
export const STAND_SETUP_MS = 5 * MINUTE_MS;
/** Progress along the straight line, for choosing each leg's weather before it is routed. */
const ESTIMATED_METERS_PER_MINUTE = 30;

interface RoundTrip {
    truck: ParkingEndpoint;
    pathIn: CostPath;
    pathOut: CostPath;
}

function getConditions({ forecast }: WalkRequest, timeMs: number): HourConditions {
    return { ...getHourConditions(floorToHour(timeMs), findWeatherHour(forecast, timeMs)), timeMs };
}

/**
 * Plans the way to a stand and back to the same truck, from the parking zone whose round trip costs
 * least. Yields regularly, so that the caller can keep the screen responsive.
 */
export function* planWalk(request: WalkRequest): Generator<void, WalkResult> {
    const { analysis, boundary, features, interval } = request;
    if (!features.some(({ kind }) => kind === 'parking')) return { status: 'noParking' };
    if (!containsPoint(boundary, request.stand)) return { status: 'standOutsideBoundary' };

    const ground = yield* buildWalkGround(request);
    const stand = findStandEndpoint(ground, request.stand);
    if (!stand) {
        const isScouted = containsPoint(analysis.boundary, request.stand);
        return { status: isScouted ? 'blocked' : 'standUnscouted' };
    }
    const trucks = listParkingEndpoints(ground, stand.location);
    if (trucks.length === 0) return { status: 'parkingTooFar' };

    const straightDistanceM = getDistanceM(trucks[0].location, stand.location);
    const halfDurationMs = (MINUTE_MS * straightDistanceM) / ESTIMATED_METERS_PER_MINUTE / 2;
    const arrivalMs = interval.startMs - STAND_SETUP_MS;
    const earliestDepartureMs = Math.min(request.nowMs, interval.endMs);
    const timeInMs = Math.max(arrivalMs - halfDurationMs, earliestDepartureMs + halfDurationMs);
    const routerIn = new LegRouter(ground, getConditions(request, timeInMs));
    const routerOut = new LegRouter(
        ground,
        getConditions(request, interval.endMs + halfDurationMs)
    );

    let bestTrip: RoundTrip | null = null;
    let bestCost = Infinity;
    for (const truck of trucks) {
        const pathIn = yield* routerIn.findPath(truck, stand, bestCost);
        if (!pathIn) continue;
        const pathOut = yield* routerOut.findPath(stand, truck, bestCost - pathIn.cost);
        if (!pathOut) continue;
        bestTrip = { truck, pathIn, pathOut };
        bestCost = pathIn.cost + pathOut.cost;
    }
    if (!bestTrip) return { status: 'blocked' };

    const legIn = routerIn.buildLeg(bestTrip.truck, stand, bestTrip.pathIn);
    yield;
    const legOut = routerOut.buildLeg(stand, bestTrip.truck, bestTrip.pathOut);
    return {
        status: 'found',
        parking: bestTrip.truck.parking,
        wayIn: { ...legIn, departureMs: arrivalMs - legIn.durationMs },
        wayOut: { ...legOut, departureMs: interval.endMs },
    };
}
