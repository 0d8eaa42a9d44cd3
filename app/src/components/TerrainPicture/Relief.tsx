import { CELL_SIZE_M, expandBounds } from '@leeside/core/geo';
import { encodePng, renderRelief, sampleReliefGrid } from '@leeside/core/raster';
import type { TerrainAnalysis } from '@leeside/core/terrain';
import { useMemo } from 'react';
import { G, Image, Path } from 'react-native-svg';
import { usePalette } from '../../theme';
import { PICTURE_COLORS } from '../../theme/map-colors';
import { usePngUri } from '../Map/usePngUri';
import { traceContourPaths } from './contour-paths';
import { EdgeFade } from './EdgeFade';
import { type Frame, projectPosition } from './frame';

const MAX_SIDE_CELLS = 110;

/** Shaded cover with contour lines, as children of an `Svg` the size of `frame`. */
export function Relief({ analysis, frame }: { analysis: TerrainAnalysis; frame: Frame }) {
    const { scheme } = usePalette();
    const grid = useMemo(
        // Contours close along the grid's edge, which the margin keeps out of the picture.
        () => sampleReliefGrid(analysis, expandBounds(frame, CELL_SIZE_M), MAX_SIDE_CELLS),
        [analysis, frame]
    );
    const contourPaths = useMemo(() => traceContourPaths(grid), [grid]);
    const uri = usePngUri(useMemo(() => encodePng(renderRelief(grid, scheme)), [grid, scheme]));

    const { spec } = grid;
    const [left, top] = projectPosition(frame, [spec.west, spec.north]);
    const [right, bottom] = projectPosition(frame, [spec.east, spec.south]);
    const pointsPerCell = (right - left) / spec.columnCount;
    // Sampled cells are larger than the run's, so they can overhang its east and south edges.
    const scoutedBounds = {
        ...analysis.spec,
        east: Math.max(analysis.spec.east, spec.east),
        south: Math.min(analysis.spec.south, spec.south),
    };

    return (
        <>
            {uri && (
                <Image
                    href={{ uri }}
                    x={left}
                    y={top}
                    width={right - left}
                    height={bottom - top}
                    preserveAspectRatio="none"
                />
            )}
            <G
                transform={`translate(${left} ${top}) scale(${pointsPerCell})`}
                fill="none"
                stroke={PICTURE_COLORS[scheme].contour}
            >
                {contourPaths.map(({ elevationM, isIndex, pathData }) => (
                    <Path
                        key={elevationM}
                        d={pathData}
                        strokeWidth={(isIndex ? 1.3 : 0.6) / pointsPerCell}
                    />
                ))}
            </G>
            <EdgeFade bounds={scoutedBounds} frame={frame} />
        </>
    );
}
