import { chooseBandMinimums } from '@leeside/core/raster';
import {
    type HourConditions,
    type ModelId,
    scoreLayer,
    type TerrainAnalysis,
} from '@leeside/core/terrain';
import { useMemo } from 'react';

export interface LayerScores {
    scores: Uint8Array;
    bandMinimums: number[];
}

export function useLayerScores(
    analysis: TerrainAnalysis | undefined,
    modelId: ModelId | null,
    conditions: HourConditions
): LayerScores | undefined {
    return useMemo(() => {
        if (!analysis || !modelId) return undefined;
        const scores = scoreLayer(analysis, modelId, conditions);
        return { scores, bandMinimums: chooseBandMinimums(scores, analysis.layers.insideBoundary) };
    }, [analysis, modelId, conditions]);
}
