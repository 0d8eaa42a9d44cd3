import { CELL_SIZE_M, expandBounds } from '@leeside/core/geo';
import { encodePng, renderRelief, sampleReliefGrid } from '@leeside/core/raster';
import type { TerrainAnalysis } from '@leeside/core/terrain';
import { useMemo } from 'react';
import { Image } from 'react-native-svg';
import { usePalette } from '../../theme';
import { usePngUri } from '../Map/usePngUri';
import { Contours } from './Contours';
import { EdgeFade } from './EdgeFade';
import { type Frame, projectBounds } from './frame';

const MAX_SIDE_CELLS = 110;

/** Shaded cover with contour lines, as children of an `Svg` the size of `frame`. */
export function Relief({ analysis, frame }: { analysis: TerrainAnalysis; frame: Frame }) {
    const { scheme } = usePalette();
    const grid = useMemo(
        // Contours close along the grid's edge, which the margin keeps out of the picture.
        () => sampleReliefGrid(analysis, expandBounds(frame, CELL_SIZE_M), MAX_SIDE_CELLS),
        [analysis, frame]
    );
    const uri = usePngUri(useMemo(() => encodePng(renderRelief(grid, scheme)), [grid, scheme]));

    const { spec } = grid;
    // Sampled cells are larger than the run's, so they can overhang its east and south edges.
    const scoutedBounds = {
        ...analysis.spec,
        east: Math.max(analysis.spec.east, spec.east),
        south: Math.min(analysis.spec.south, spec.south),
    };

    return (
        <>
            {uri && (
                <Image href={{ uri }} {...projectBounds(frame, spec)} preserveAspectRatio="none" />
            )}
            <Contours grid={grid} frame={frame} />
            <EdgeFade bounds={scoutedBounds} frame={frame} />
        </>
    );
}
