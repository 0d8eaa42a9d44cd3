import { chooseBandMinimums, encodePng, renderScores } from '@leeside/core/raster';
import {
    type HourConditions,
    type ModelId,
    scoreLayer,
    type TerrainAnalysis,
} from '@leeside/core/terrain';
import { useMemo } from 'react';
import { usePalette } from '../../theme';
import { usePngUri } from '../Map';

/** Scores a model for one hour, and returns its image and the scores that its legend shows. */
export function useScoreImage(
    analysis: TerrainAnalysis | undefined,
    modelId: ModelId | null,
    conditions: HourConditions
) {
    const { scheme } = usePalette();
    const image = useMemo(() => {
        if (!analysis || !modelId) return undefined;
        const scores = scoreLayer(analysis, modelId, conditions);
        const bandMinimums = chooseBandMinimums(scores, analysis.layers.insideBoundary);
        const png = encodePng(renderScores(scores, analysis.spec, bandMinimums, scheme));
        return { png, bandMinimums };
    }, [analysis, modelId, conditions, scheme]);
    return { uri: usePngUri(image?.png), bandMinimums: image?.bandMinimums };
}
