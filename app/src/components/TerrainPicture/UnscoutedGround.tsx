import { Fragment, useId } from 'react';
import { Defs, G, Path, Pattern, Polygon } from 'react-native-svg';
import { usePalette } from '../../theme';
import { PICTURE_COLORS } from '../../theme/map-colors';

/** How far each ring lies outside the boundary, in points, outermost first. */
const RING_OFFSETS = [150, 118, 90, 66, 46, 30, 18, 9];
const GRID_TICK = { spacing: 18, pathData: 'M6.5 9h5M9 6.5v5' };

/**
 * Survey ticks inside the boundary and rings around it, for a property whose terrain is not known
 * yet. Each ring is the edge that remains when a wide stroke is covered by a slightly narrower one.
 */
export function UnscoutedGround({ boundaryPoints }: { boundaryPoints: string }) {
    const colors = PICTURE_COLORS[usePalette().scheme];
    const patternId = useId();
    return (
        <G fill="none" strokeLinejoin="round">
            {RING_OFFSETS.map((offset) => (
                <Fragment key={offset}>
                    <Polygon
                        points={boundaryPoints}
                        stroke={colors.contour}
                        strokeWidth={2 * offset + 1.5}
                    />
                    <Polygon
                        points={boundaryPoints}
                        stroke={colors.ground}
                        strokeWidth={2 * offset}
                    />
                </Fragment>
            ))}
            <Polygon points={boundaryPoints} fill={colors.parcel} />
            <Defs>
                <Pattern
                    id={patternId}
                    patternUnits="userSpaceOnUse"
                    width={GRID_TICK.spacing}
                    height={GRID_TICK.spacing}
                >
                    <Path d={GRID_TICK.pathData} stroke={colors.contour} />
                </Pattern>
            </Defs>
            <Polygon points={boundaryPoints} fill={`url(#${patternId})`} />
        </G>
    );
}
