import type { Forecast, LatLon, Polygon, Position } from '../model';
import type { HourConditions, TerrainAnalysis, TerrainFeature } from '../terrain';
import type { TimeInterval } from '../time';

export interface WalkRequest {
    analysis: TerrainAnalysis;
    /** The current boundary, trails and zones, which may be newer than those of `analysis`. */
    boundary: Polygon;
    features: readonly TerrainFeature[];
    forecast: Forecast | undefined;
    stand: LatLon;
    /** From the time to be settled in the stand to the end of the sit. */
    interval: TimeInterval;
    /** A hunter who is already late gets the way in for this time. */
    nowMs: number;
}

/** Where deer are: on food while the sun is down, and in bedding while it is up. */
export const DEER_GROUNDS = ['food', 'bedding'] as const;
export type DeerGround = (typeof DEER_GROUNDS)[number];

export interface WalkRisk {
    /** `crossing` walks through a zone, and `scent` passes upwind of one. */
    kind: 'crossing' | 'scent' | 'steep';
    /** Display text: a zone's name, or ground such as "likely bedding" or "the crop field". */
    groundName: string;
}

/** All the parts of a leg that share one risk. */
export interface RiskyStretch extends WalkRisk {
    paths: Position[][];
    lengthM: number;
}

export interface WalkLeg {
    /** In walking order. */
    path: Position[];
    distanceM: number;
    trailDistanceM: number;
    climbM: number;
    /** A whole number of minutes. */
    durationMs: number;
    departureMs: number;
    /** The time and forecast wind that the leg was routed for. */
    conditions: HourConditions;
    deerGround: DeerGround;
    /** The ground that the leg avoids and that comes from the scouting run, as none is drawn. */
    inferredGrounds: DeerGround[];
    /** In the order in which they are first met. */
    riskyStretches: RiskyStretch[];
}

export interface Walk {
    status: 'found';
    parking: TerrainFeature;
    wayIn: WalkLeg;
    wayOut: WalkLeg;
}

export interface WalkFailure {
    status: 'noParking' | 'parkingTooFar' | 'standOutsideBoundary' | 'standUnscouted' | 'blocked';
}

export type WalkResult = Walk | WalkFailure;
