import { encodePng, renderRelief, sampleReliefGrid } from '@leeside/core/raster';
import type { TerrainAnalysis } from '@leeside/core/terrain';
import { useMemo } from 'react';
import { usePalette } from '../../theme';
import { ImageLayer } from './ImageLayer';
import { usePngUri } from './usePngUri';

/** Keeps every cell of a square property of up to about 6,000 acres. */
const MAX_SIDE_CELLS = 200;

/** Hillshade and cover from the property's own grid. It shows wherever a tile is missing. */
export function ReliefLayer({ analysis }: { analysis: TerrainAnalysis }) {
    const { scheme } = usePalette();
    const grid = useMemo(
        () => sampleReliefGrid(analysis, analysis.spec, MAX_SIDE_CELLS),
        [analysis]
    );
    const png = useMemo(() => encodePng(renderRelief(grid, scheme)), [grid, scheme]);
    const uri = usePngUri(png);
    return <ImageLayer uri={uri} bounds={grid.spec} level="relief" />;
}
