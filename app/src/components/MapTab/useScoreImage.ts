import {
    chooseBandMinimums,
    encodePng,
    type RasterTheme,
    renderScores,
} from '@leeside/core/raster';
import {
    type HourConditions,
    type ModelId,
    scoreLayer,
    type TerrainAnalysis,
} from '@leeside/core/terrain';
import { useMemo } from 'react';
import { usePalette } from '../../theme';
import { useBaseMapChoice, usePngUri } from '../Map';

/** Timber is dark on the satellite map in either theme, so it takes the colors for a dark map. */
export function useScoreTheme(): RasterTheme {
    const { scheme } = usePalette();
    return useBaseMapChoice().baseMap === 'satellite' ? 'dark' : scheme;
}

/** Scores a model for one hour, and returns its image and the scores that its legend shows. */
export function useScoreImage(
    analysis: TerrainAnalysis | null,
    modelId: ModelId | null,
    conditions: HourConditions
) {
    const theme = useScoreTheme();
    const image = useMemo(() => {
        if (!analysis || !modelId) return undefined;
        const scores = scoreLayer(analysis, modelId, conditions);
        const bandMinimums = chooseBandMinimums(scores, analysis.layers.insideBoundary);
        const png = encodePng(renderScores(scores, analysis.spec, bandMinimums, theme));
        return { png, bandMinimums };
    }, [analysis, modelId, conditions, theme]);
    return { uri: usePngUri(image?.png), bandMinimums: image?.bandMinimums };
}
