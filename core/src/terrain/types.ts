import type { Bounds, GridSpec } from '../geo';
import type { CompassPoint, FeatureFields, LatLon, Polygon, Position } from '../model';
import type { TerrainLayers, WindLayers } from './layers';

/** A north-up raster in EPSG:4326. `bounds` are outer pixel edges; row 0 is the northernmost. */
export interface Raster {
    bounds: Bounds;
    columnCount: number;
    rowCount: number;
    values: ArrayLike<number>;
    noData: number | null;
}

export interface TerrainGrid {
    spec: GridSpec;
    /** NaN marks a gap. */
    elevationM: Float32Array;
    /** `NO_DATA` marks a gap. */
    canopyPct: Uint8Array;
    /** NLCD classes, where `NO_DATA` marks a gap, or null if the source was unavailable. */
    landClass: Uint8Array | null;
}

export type TerrainFeature = Pick<FeatureFields, 'kind' | 'name' | 'geometry'>;

export interface TerrainInput {
    grid: TerrainGrid;
    boundary: Polygon;
    features: readonly TerrainFeature[];
}

export interface Corridor {
    /** 1 is the likeliest route. */
    rank: number;
    /** Display text, such as "Corridor 1". */
    name: string;
    /** Display text, such as "North saddle to Beans". No two in an analysis are the same. */
    title: string;
    /** From bedding to food. */
    path: Position[];
    lengthM: number;
    /** Display text without units, such as "From Thicket, east through a saddle to Beans." */
    description: string;
}

/** Everything that the ground fixes. Scores for an hour are derived from it on demand. */
export interface TerrainAnalysis {
    spec: GridSpec;
    boundary: Polygon;
    /** The trails and zones that the analysis read. */
    features: TerrainFeature[];
    corridors: Corridor[];
    isFoodInferred: boolean;
    isBeddingInferred: boolean;
    /** NaN marks a gap. */
    elevationM: Float32Array;
    layers: TerrainLayers;
}

/** The part of an analysis that determines the local wind. */
export interface WindResponse {
    spec: GridSpec;
    layers: WindLayers;
}

/** A view of one cell of an analysis. */
export interface TerrainCell {
    row: number;
    col: number;
    elevM: number;
    slopeDeg: number;
    /** The bearing that the slope faces, or 0 on level ground. */
    aspectDeg: number;
    coverPct: number;
}

export const MODEL_IDS = [
    'windThermal',
    'movement',
    'bedding',
    'buckBedding',
    'standPlacement',
] as const;
export type ModelId = (typeof MODEL_IDS)[number];

export const MODEL_LABELS: Record<ModelId, string> = {
    windThermal: 'Wind & Thermal Flow',
    movement: 'Deer Movement',
    bedding: 'Deer Bedding',
    buckBedding: 'Mature Buck Bedding',
    standPlacement: 'Stand Placement',
};

/** The value of a cell without a score in a layer from `scoreLayer`. */
export const UNSCORED = 255;

export interface HourConditions {
    /** The instant that sets the sun's position, and with it the thermals. */
    timeMs: number;
    windFromDeg: number | null;
    windMph: number | null;
}

export interface FactorExplanation {
    /** Unique within an explanation. Always present: slope, aspect, cover, funnel and wind. */
    id: string;
    label: string;
    /** 0 to 100. */
    value: number;
    /** The weights of an explanation sum to 1. */
    weight: number;
    /** `value * weight`, apportioned to integers that sum to the score. */
    points: number;
    /** What was measured, in the user's units, such as "14°" or "65 yd wide". */
    measurement: string;
    sentence: string;
}

export interface CellExplanation {
    /** Null for an unscored cell, which has no factors. */
    score: number | null;
    /** One sentence on what the spot is, or on why it has no score. */
    summary: string;
    factors: FactorExplanation[];
    notices: string[];
}

/** The velocity of the air in each cell: positive `eastMph` moves toward the east. */
export interface WindField {
    eastMph: Float32Array;
    northMph: Float32Array;
}

export interface LocalWind {
    fromDeg: number;
    mph: number;
    /** True on lee ground where the flow separates, so that `fromDeg` is unreliable. */
    isSwirling: boolean;
    thermal: 'downhill' | 'uphill' | 'none';
}

export interface ScentContact {
    kind: 'bedding' | 'sanctuary' | 'corridor';
    /** The name of a zone or corridor, or "likely bedding". */
    name: string;
    distanceM: number;
}

export interface ScentPlume {
    polygon: Polygon;
    /** The bearing from the origin to the far end of the plume. */
    towardDeg: number;
    isSwirling: boolean;
    /** True in still air, where `polygon` is a circle and `towardDeg` has no meaning. */
    isPooling: boolean;
    /** Nearest first. */
    contacts: ScentContact[];
    /** Display text for the ground that the plume mostly crosses, such as "the pasture". */
    groundName: string;
}

export interface StandSuggestion {
    location: LatLon;
    /** A name for the stand, such as "North Saddle". */
    name: string;
    /** The mean Stand Placement score over `goodWinds`. */
    score: number;
    reason: string;
    goodWinds: CompassPoint[];
}
