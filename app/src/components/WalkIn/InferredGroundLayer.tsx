import { encodePng, type Rgba, renderScores } from '@leeside/core/raster';
import type { DeerGround } from '@leeside/core/route';
import { CellFlag, type TerrainAnalysis } from '@leeside/core/terrain';
import { useMemo } from 'react';
import { INFERRED_GROUND_COLORS } from '../../theme/map-colors';
import { ImageLayer, usePngUri } from '../Map';

/** Draws the cells that have `flag` as a single score band, which gives them a curved outline. */
function renderFlaggedCells({ spec, layers }: TerrainAnalysis, flag: number, color: Rgba) {
    const scores = layers.flags.map((flags) => (flags & flag ? 100 : 0));
    const image = renderScores(scores, spec, [50], 'light');
    return encodePng({ ...image, palette: [image.palette[0], color] });
}

interface InferredGroundLayerProps {
    analysis: TerrainAnalysis;
    kind: DeerGround;
}

export function InferredGroundLayer({ analysis, kind }: InferredGroundLayerProps) {
    const png = useMemo(
        () => renderFlaggedCells(analysis, CellFlag[kind], INFERRED_GROUND_COLORS[kind]),
        [analysis, kind]
    );
    return <ImageLayer uri={usePngUri(png)} bounds={analysis.spec} level="scores" />;
}
