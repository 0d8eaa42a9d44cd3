import { getBounds, getOffsetM, toLatLon } from '@leeside/core/geo';
import type { LineString, Polygon, Position } from '@leeside/core/model';
import Svg, { Polyline } from 'react-native-svg';
import { usePalette } from '../../theme';

const SIZE_POINTS = 88;
const STROKE_WIDTH = 3;

interface ShapeOutlineProps {
    shape: Polygon | LineString;
    /** Also kept in frame, so that two outlines side by side share one scale. */
    otherShape: Polygon | LineString;
}

function listPositions(shape: Polygon | LineString): Position[] {
    return shape.type === 'Polygon' ? shape.coordinates[0] : shape.coordinates;
}

export function ShapeOutline({ shape, otherShape }: ShapeOutlineProps) {
    const palette = usePalette();
    const { west, south, east, north } = getBounds([shape, otherShape].flatMap(listPositions));
    const origin = { lat: north, lon: west };
    const extent = getOffsetM(origin, { lat: south, lon: east });
    const scale = (SIZE_POINTS - 2 * STROKE_WIDTH) / Math.max(extent.eastM, -extent.northM, 1);
    const points = listPositions(shape).map((position) => {
        const { eastM, northM } = getOffsetM(origin, toLatLon(position));
        return `${STROKE_WIDTH + eastM * scale},${STROKE_WIDTH - northM * scale}`;
    });
    return (
        <Svg aria-hidden width={SIZE_POINTS} height={2 * STROKE_WIDTH - extent.northM * scale}>
            <Polyline
                points={points.join(' ')}
                fill="none"
                stroke={palette.heading}
                strokeWidth={STROKE_WIDTH}
                strokeLinejoin="round"
                strokeLinecap="round"
            />
        </Svg>
    );
}
