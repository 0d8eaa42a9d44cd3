import { createCurveTable, type Knots, scaleKnots } from '../kernels/curve';
import { applyMaxFilter, spreadPeaks } from '../kernels/filters';
import { getNeighborOffsets, type GridSize } from '../kernels/grid-size';
import { MIN_COVER_PCT } from '../land-class';
import { CellFlag, CellStatus, DISTANCE_STEP_M } from '../layers';
import { scoreGround } from '../scoring/factor';
import { getModel } from '../scoring/models';
import type { RoutingLayers, TravelLayers } from './habitat';
import type { Inference } from './zones';

/** By how much a trip from bedding to food through a cell exceeds the shortest such trip. */
// prettier-ignore
const ROUTE_STRENGTH_BY_DETOUR = scaleKnots(DISTANCE_STEP_M, [[0, 75], [800, 0]]);
const BESIDE_CORRIDOR_STRENGTH = 85;
const BEDDING_ZONE_RISK = 100;
const INFERRED_BEDDING_RISK = 85;
/** Applies where a corridor runs through cover. Deer cross the open parts mostly after dark. */
const CORRIDOR_RISK = 60;
// prettier-ignore
const RISK_BY_TRAVEL: Knots = [[45, 0], [85, 55]];

/** Computes the layers that depend on the corridors, and sets their flag in `layers.flags`. */
export function computeTravel(
    size: GridSize,
    layers: RoutingLayers,
    inference: Inference,
    routes: number[][]
): TravelLayers {
    const offsets = getNeighborOffsets(size);
    const routeStrength = computeDirectness(layers);
    for (const cell of routes.flat()) {
        layers.flags[cell] |= CellFlag.corridor;
        routeStrength[cell] = 100;
        for (const offset of offsets) {
            const neighbor = cell + offset;
            routeStrength[neighbor] = Math.max(routeStrength[neighbor], BESIDE_CORRIDOR_STRENGTH);
        }
    }
    const travel = scoreGround(
        getModel(inference, 'movement'),
        Object.assign(layers, { routeStrength })
    );
    return {
        routeStrength,
        nearbyTravel: computeNearbyTravel(size, travel),
        scentRisk: spreadPeaks(size, computeScentRisk(layers, travel)),
    };
}

function computeDirectness({ beddingDistance, foodDistance }: RoutingLayers): Uint8Array {
    const strengthByDetour = createCurveTable(ROUTE_STRENGTH_BY_DETOUR);
    const routeStrength = new Uint8Array(foodDistance.length);
    // A saturated distance means that there is no bedding, or no food, within a deer's daily range.
    const maxTrip = 255;
    let minTrip = maxTrip;
    for (let cell = 0; cell < routeStrength.length; cell++) {
        minTrip = Math.min(minTrip, beddingDistance[cell] + foodDistance[cell]);
    }
    for (let cell = 0; cell < routeStrength.length; cell++) {
        const trip = beddingDistance[cell] + foodDistance[cell];
        if (trip < maxTrip) routeStrength[cell] = strengthByDetour[trip - minTrip];
    }
    return routeStrength;
}

/** The best travel within one cell (a bow shot), with a quarter from the cell itself. */
function computeNearbyTravel(size: GridSize, travel: Uint8Array): Uint8Array {
    const nearbyTravel = applyMaxFilter(size, travel);
    for (let cell = 0; cell < travel.length; cell++) {
        nearbyTravel[cell] = (3 * nearbyTravel[cell] + travel[cell] + 2) >> 2;
    }
    return nearbyTravel;
}

function computeScentRisk(layers: RoutingLayers, travel: Uint8Array): Uint8Array {
    const { status, flags, concealmentPct } = layers;
    const { water } = CellStatus;
    const { beddingZone, bedding, corridor } = CellFlag;
    const riskByTravel = createCurveTable(RISK_BY_TRAVEL);
    const risk = new Uint8Array(travel.length);
    for (let cell = 0; cell < risk.length; cell++) {
        if (status[cell] === water) continue;
        const cellFlags = flags[cell];
        if (cellFlags & beddingZone) risk[cell] = BEDDING_ZONE_RISK;
        else if (cellFlags & bedding) risk[cell] = INFERRED_BEDDING_RISK;
        else if (cellFlags & corridor && concealmentPct[cell] >= MIN_COVER_PCT) {
            risk[cell] = CORRIDOR_RISK;
        } else risk[cell] = riskByTravel[travel[cell]];
    }
    return risk;
}
