import { findCellIndex, getBoundsCenter, getVertices, toPosition } from '@leeside/core/geo';
import type { LatLon, Polygon as GeoPolygon, Property } from '@leeside/core/model';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import Svg, { Circle, G, Polygon } from 'react-native-svg';
import { useHasStoredTerrain, useTerrainAnalysis } from '../../hooks/useTerrainAnalysis';
import { useStyles } from '../../theme';
import { MAP_COLORS } from '../../theme/map-colors';
import {
    type Frame,
    frameBoundary,
    frameFocus,
    frameScent,
    projectPosition,
    type Size,
} from './frame';
import { Relief } from './Relief';
import { createStyles } from './style';
import { UnscoutedGround } from './UnscoutedGround';

interface TerrainPictureProps {
    property: Pick<Property, 'id' | 'boundary'>;
    /** A point to mark and zoom in on. */
    focus?: LatLon;
    /** Where scent drifts from `focus`. */
    scent?: GeoPolygon;
}

function projectPolygon(frame: Frame, polygon: GeoPolygon): string {
    return getVertices(polygon)
        .map((position) => projectPosition(frame, position).join(','))
        .join(' ');
}

function FocusMark({ center: [cx, cy] }: { center: [number, number] }) {
    return (
        <G fill={MAP_COLORS.stand}>
            <Circle cx={cx} cy={cy} r={26} fillOpacity={0.25} />
            <Circle cx={cx} cy={cy} r={10} stroke={MAP_COLORS.lightCasing} strokeWidth={3} />
        </G>
    );
}

const Drawing = memo(function Drawing(props: TerrainPictureProps & Size) {
    const { property, focus, scent, width, height } = props;
    const { id, boundary } = property;
    // Deferred, so that the screen appears before the relief is computed.
    const analysis = useDeferredValue(useTerrainAnalysis(id) ?? null, null);
    const isLoading = useHasStoredTerrain(id) && analysis === null;
    const { lat, lon } = focus ?? {};
    const frame = useMemo(() => {
        const size = { width, height };
        if (scent) return frameScent(size, scent);
        if (lat !== undefined && lon !== undefined) return frameFocus(size, { lat, lon });
        return frameBoundary(size, boundary, analysis?.spec);
    }, [width, height, boundary, analysis, lat, lon, scent]);
    // After a boundary edit, the last run can cover other ground altogether.
    const hasRelief =
        analysis !== null && findCellIndex(analysis.spec, focus ?? getBoundsCenter(frame)) !== null;
    const boundaryPoints = projectPolygon(frame, boundary);

    return (
        <Svg width={width} height={height}>
            {hasRelief && <Relief analysis={analysis} frame={frame} />}
            {!hasRelief && !isLoading && <UnscoutedGround boundaryPoints={boundaryPoints} />}
            <G fill="none" strokeLinejoin="round">
                <Polygon points={boundaryPoints} stroke={MAP_COLORS.lightCasing} strokeWidth={5} />
                <Polygon points={boundaryPoints} stroke={MAP_COLORS.boundary} strokeWidth={3} />
            </G>
            {scent && (
                <Polygon
                    points={projectPolygon(frame, scent)}
                    fill={MAP_COLORS.scentPlumeFill}
                    fillOpacity={0.5}
                    stroke={MAP_COLORS.scentPlume}
                    strokeWidth={2}
                    strokeDasharray="4 3"
                />
            )}
            {focus && <FocusMark center={projectPosition(frame, toPosition(focus))} />}
        </Svg>
    );
});

/** A still, decorative picture of a property's ground, which fills its parent. */
export function TerrainPicture(props: TerrainPictureProps) {
    const styles = useStyles(createStyles);
    const [size, setSize] = useState<Size | null>(null);

    function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
        // A screen that is covered by another reports a size of zero on web.
        if (layout.width > 0 && layout.height > 0) setSize(layout);
    }

    return (
        <View aria-hidden onLayout={handleLayout} style={styles.picture}>
            {size && <Drawing {...props} width={size.width} height={size.height} />}
        </View>
    );
}
