import type { GridSpec } from '@leeside/core/geo';
import { encodePng, renderScores } from '@leeside/core/raster';
import { useMemo } from 'react';
import { usePalette } from '../../../theme';
import { ImageLayer } from '../../Map';
import type { LayerScores } from '../useLayerScores';

export function ScoreLayer({ scores, bandMinimums, grid }: LayerScores & { grid: GridSpec }) {
    const { scheme } = usePalette();
    const png = useMemo(
        () => encodePng(renderScores(scores, grid, bandMinimums, scheme)),
        [scores, grid, bandMinimums, scheme]
    );
    return <ImageLayer png={png} bounds={grid} level="scores" />;
}
