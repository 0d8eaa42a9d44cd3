import {
    createPolygon,
    findCellIndex,
    getDestination,
    normalizeBearing,
    RADIANS_PER_DEGREE,
    SCENT_CONE_LENGTH_M,
    toPosition,
} from '../../geo';
import type { LatLon, Polygon } from '../../model';
import { smoothstep } from '../kernels/curve';
import { CellStatus, DOWNHILL_SCALE } from '../layers';
import type { HourConditions, ScentPlume, TerrainAnalysis } from '../types';
import { getCellVelocity, measureCellAir, STILL_AIR_MPH } from './airflow';
import { type AmbientAir, resolveAmbientAir } from './ambient-air';
import { MIN_SWIRL } from './local-wind';
import { findMainGroundName, listScentContacts } from './scent-contacts';

const STEP_M = 20;
/** The trace ends where a step gains less distance than this: the air pools or turns back. */
const MIN_ADVANCE_M = 4;
/** Scent spreads at least this far, even where the air stops. */
const POOL_RADIUS_M = 60;
/** Growth of the half-width per meter: 14° in a steady wind, more in light or swirling air. */
const STEADY_SPREAD = 0.25;
const LIGHT_AIR_SPREAD = 0.2;
const SWIRL_SPREAD = 0.55;
const MAX_THERMAL_SPREAD = 0.6;
const ARC_STEP_DEG = 10;

/** The plume at one distance from its origin. Bearings are clockwise and not wrapped. */
interface PlumeArc {
    radiusM: number;
    centerDeg: number;
    startDeg: number;
    endDeg: number;
}

/**
 * Follows the local air from `origin` for the length of the scent cone. Returns null when the
 * hour's wind is unknown, or `origin` is off the grid or has no elevation.
 */
export function traceScentPlume(
    analysis: TerrainAnalysis,
    conditions: HourConditions,
    origin: LatLon
): ScentPlume | null {
    return tracePlumeInAir(analysis, resolveAmbientAir(analysis.spec, conditions), origin);
}

export function tracePlumeInAir(
    analysis: TerrainAnalysis,
    air: AmbientAir,
    origin: LatLon
): ScentPlume | null {
    const originCell = findCellIndex(analysis.spec, origin);
    if (!air.isWindKnown || originCell === null) return null;
    if (analysis.layers.status[originCell] === CellStatus.elevationGap) return null;

    const arcs = extendToPool(traceArcs(analysis, air, origin));
    const distancesByCell = new Map([[originCell, 0]]);
    for (const arc of arcs) {
        for (const point of listArcPoints(origin, arc, STEP_M / arc.radiusM / RADIANS_PER_DEGREE)) {
            const cell = findCellIndex(analysis.spec, point);
            if (cell !== null && !distancesByCell.has(cell)) distancesByCell.set(cell, arc.radiusM);
        }
    }
    return {
        polygon: createOutline(origin, arcs),
        towardDeg: normalizeBearing(arcs[arcs.length - 1].centerDeg),
        isSwirling: measureCellAir(analysis, air, originCell, 'swirl') >= MIN_SWIRL,
        isPooling: isFullCircle(arcs[0]),
        contacts: listScentContacts(analysis, distancesByCell),
        groundName: findMainGroundName(analysis, [...distancesByCell.keys()]),
    };
}

/** The radius grows from arc to arc, so that the outline cannot cross itself. */
function traceArcs(analysis: TerrainAnalysis, air: AmbientAir, origin: LatLon): PlumeArc[] {
    const { spec, layers } = analysis;
    const arcs: PlumeArc[] = [];
    const position = { eastM: 0, northM: 0 };
    const heading = { east: 0, north: 0 };
    const halfWidth = { leftM: 0, rightM: 0 };
    let radiusM = 0;
    let centerDeg = 0;

    while (radiusM < SCENT_CONE_LENGTH_M) {
        const cell = findCellIndex(spec, getDestination(origin, centerDeg, radiusM));
        if (cell === null) break;
        const { eastMph, northMph } = getCellVelocity(layers, air, cell);
        const mph = Math.hypot(eastMph, northMph);
        if (mph < STILL_AIR_MPH) break;

        // Momentum carries the trace down a draw, where the two sides drain toward each other.
        const east = heading.east / 2 + eastMph / mph;
        const north = heading.north / 2 + northMph / mph;
        heading.east = east / Math.hypot(east, north);
        heading.north = north / Math.hypot(east, north);
        position.eastM += STEP_M * heading.east;
        position.northM += STEP_M * heading.north;
        const distanceM = Math.hypot(position.eastM, position.northM);
        if (distanceM < radiusM + MIN_ADVANCE_M) break;

        const spread =
            STEADY_SPREAD +
            LIGHT_AIR_SPREAD * smoothstep(5, 1, mph) +
            (SWIRL_SPREAD * measureCellAir(analysis, air, cell, 'swirl')) / 100;
        // The thermal along the ground drags one side of the plume across the wind.
        const downhillRightward =
            (layers.downhillEast[cell] * heading.north -
                layers.downhillNorth[cell] * heading.east) /
            DOWNHILL_SCALE;
        const rightwardDrift = (downhillRightward * air.groundFlowMph) / mph;
        halfWidth.leftM += STEP_M * (spread + getThermalSpread(-rightwardDrift));
        halfWidth.rightM += STEP_M * (spread + getThermalSpread(rightwardDrift));

        const bearingDeg = Math.atan2(position.eastM, position.northM) / RADIANS_PER_DEGREE;
        centerDeg += normalizeBearing(bearingDeg - centerDeg + 180) - 180;
        // A sliver of a last step would let the chords of the far end cut across the sides.
        radiusM = distanceM > SCENT_CONE_LENGTH_M - STEP_M / 2 ? SCENT_CONE_LENGTH_M : distanceM;
        arcs.push({
            radiusM,
            centerDeg,
            startDeg: centerDeg - Math.atan2(halfWidth.leftM, distanceM) / RADIANS_PER_DEGREE,
            endDeg: centerDeg + Math.atan2(halfWidth.rightM, distanceM) / RADIANS_PER_DEGREE,
        });
    }
    return arcs;
}

function getThermalSpread(drift: number): number {
    return Math.max(0, Math.min(MAX_THERMAL_SPREAD, drift));
}

/** Extends a short trace to `POOL_RADIUS_M`. An empty trace becomes a full circle. */
function extendToPool(arcs: PlumeArc[]): PlumeArc[] {
    const extended = [...arcs];
    let last = arcs.at(-1) ?? { radiusM: 0, centerDeg: 0, startDeg: -180, endDeg: 180 };
    while (last.radiusM < POOL_RADIUS_M) {
        last = { ...last, radiusM: last.radiusM + STEP_M };
        extended.push(last);
    }
    return extended;
}

function isFullCircle({ startDeg, endDeg }: PlumeArc): boolean {
    return endDeg - startDeg === 360;
}

function listArcPoints(origin: LatLon, arc: PlumeArc, maxStepDeg: number): LatLon[] {
    const spanDeg = arc.endDeg - arc.startDeg;
    const stepCount = Math.ceil(spanDeg / maxStepDeg);
    return Array.from({ length: stepCount + 1 }, (_, step) =>
        getDestination(origin, arc.startDeg + (spanDeg * step) / stepCount, arc.radiusM)
    );
}

function createOutline(origin: LatLon, arcs: PlumeArc[]): Polygon {
    const farEnd = listArcPoints(origin, arcs[arcs.length - 1], ARC_STEP_DEG);
    if (isFullCircle(arcs[0])) return createPolygon(farEnd.slice(1).map(toPosition));
    const innerArcs = arcs.slice(0, -1);
    const leftSide = innerArcs.map((arc) => getDestination(origin, arc.startDeg, arc.radiusM));
    const rightSide = innerArcs.map((arc) => getDestination(origin, arc.endDeg, arc.radiusM));
    return createPolygon([origin, ...leftSide, ...farEnd, ...rightSide.reverse()].map(toPosition));
}
