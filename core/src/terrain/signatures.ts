import type { CompassPoint, LatLon, UnitSystem } from '../model';
import type {
    CellExplanation,
    FlowArrow,
    HourConditions,
    LocalWind,
    ModelId,
    ScentPlume,
    StandSuggestion,
    TerrainAnalysis,
    TerrainInput,
} from './types';

export declare function analyzeTerrain(input: TerrainInput): TerrainAnalysis;
export declare function encodeAnalysis(analysis: TerrainAnalysis): Uint8Array;
export declare function decodeAnalysis(bytes: Uint8Array): TerrainAnalysis;
export declare function scoreLayer(
    analysis: TerrainAnalysis,
    modelId: ModelId,
    conditions: HourConditions
): Uint8Array;
export declare function scoreCell(
    analysis: TerrainAnalysis,
    modelId: ModelId,
    conditions: HourConditions,
    cellIndex: number
): number | null;
export declare function explainCell(
    analysis: TerrainAnalysis,
    modelId: ModelId,
    conditions: HourConditions,
    cellIndex: number,
    units: UnitSystem
): CellExplanation;
export declare function getLocalWind(
    analysis: TerrainAnalysis,
    conditions: HourConditions,
    cellIndex: number
): LocalWind | null;
export declare function listFlowArrows(
    analysis: TerrainAnalysis,
    conditions: HourConditions,
    maxCount: number
): FlowArrow[];
export declare function traceScentPlume(
    analysis: TerrainAnalysis,
    conditions: HourConditions,
    origin: LatLon
): ScentPlume | null;
export declare function suggestStands(analysis: TerrainAnalysis): StandSuggestion[];
export declare function suggestWinds(analysis: TerrainAnalysis, location: LatLon): CompassPoint[];
