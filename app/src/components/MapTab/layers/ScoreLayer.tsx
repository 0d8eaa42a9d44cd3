import { encodePng, renderScores } from '@leeside/core/raster';
import {
    type HourConditions,
    type ModelId,
    scoreLayer,
    type TerrainAnalysis,
} from '@leeside/core/terrain';
import { useMemo } from 'react';
import { usePalette } from '../../../theme';
import { ImageLayer } from '../../Map';

interface ScoreLayerProps {
    analysis: TerrainAnalysis;
    modelId: ModelId;
    conditions: HourConditions;
}

export function ScoreLayer({ analysis, modelId, conditions }: ScoreLayerProps) {
    const { scheme } = usePalette();
    const png = useMemo(() => {
        const scores = scoreLayer(analysis, modelId, conditions);
        return encodePng(renderScores(scores, analysis.spec, scheme));
    }, [analysis, modelId, conditions, scheme]);
    return <ImageLayer png={png} bounds={analysis.spec} level="scores" />;
}
