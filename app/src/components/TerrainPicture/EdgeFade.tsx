import type { Bounds } from '@leeside/core/geo';
import { useId } from 'react';
import { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../../theme';
import { PICTURE_COLORS } from '../../theme/map-colors';
import { type Frame, projectBounds } from './frame';

const FADE_WIDTH = 40;
/** Covers the contour lines that close along the edge. */
const OVERHANG = 2;

/** Fades the relief into the background wherever the scouted ground ends inside the picture. */
export function EdgeFade({ bounds, frame }: { bounds: Bounds; frame: Frame }) {
    const id = useId();
    const { ground } = PICTURE_COLORS[usePalette().scheme];
    const { x, y, width, height } = projectBounds(frame, bounds);
    const area = {
        x: x - OVERHANG,
        y: y - OVERHANG,
        width: width + 2 * OVERHANG,
        height: height + 2 * OVERHANG,
    };
    const gradients = [
        { id: `${id}-x`, x2: 1, y2: 0, fraction: FADE_WIDTH / area.width },
        { id: `${id}-y`, x2: 0, y2: 1, fraction: FADE_WIDTH / area.height },
    ];

    return gradients.map(({ fraction, ...gradient }) => (
        <G key={gradient.id}>
            <Defs>
                <LinearGradient x1={0} y1={0} {...gradient}>
                    <Stop offset={0} stopColor={ground} />
                    <Stop offset={fraction} stopColor={ground} stopOpacity={0} />
                    <Stop offset={1 - fraction} stopColor={ground} stopOpacity={0} />
                    <Stop offset={1} stopColor={ground} />
                </LinearGradient>
            </Defs>
            <Rect {...area} fill={`url(#${gradient.id})`} />
        </G>
    ));
}
