import type { ReliefGrid } from '@leeside/core/raster';
import { useCallback } from 'react';
import { G, Path } from 'react-native-svg';
import { useIncrementalResult } from '../../hooks/useIncrementalResult';
import { usePalette } from '../../theme';
import { PICTURE_COLORS } from '../../theme/map-colors';
import { PATH_UNITS_PER_CELL, traceContourPaths } from './contour-paths';
import { type Frame, projectBounds } from './frame';

/** The result carries its `spec` because it stays in view while those of a new grid are traced. */
function* traceContours(grid: ReliefGrid) {
    return { spec: grid.spec, paths: yield* traceContourPaths(grid) };
}

/** Contour lines, traced in the background because they cost more than the rest of the picture. */
export function Contours({ grid, frame }: { grid: ReliefGrid; frame: Frame }) {
    const { scheme } = usePalette();
    const contours = useIncrementalResult(useCallback(() => traceContours(grid), [grid]));
    if (!contours) return null;

    const { x, y, width } = projectBounds(frame, contours.spec);
    const scale = width / contours.spec.columnCount / PATH_UNITS_PER_CELL;
    return (
        <G
            transform={`translate(${x} ${y}) scale(${scale})`}
            fill="none"
            stroke={PICTURE_COLORS[scheme].contour}
        >
            {contours.paths.map(({ elevationM, isIndex, pathData }) => (
                <Path key={elevationM} d={pathData} strokeWidth={(isIndex ? 1.3 : 0.6) / scale} />
            ))}
        </G>
    );
}
