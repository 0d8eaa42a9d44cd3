import { type StyleProp, Text, View, type ViewStyle } from 'react-native';
import { usePalette, useStyles } from '../../theme';
import { MapSource } from './MapSource';
import { MapView } from './MapView';
import { createStyles } from './style';
import type { MapPadding, MapViewProps } from './types';
import { useBaseMap } from './useBaseMap';

/** Kept clear around fitted bounds in addition to `padding`. */
const FIT_MARGIN = 24;

interface MapCanvasProps extends Omit<MapViewProps, 'fitPadding' | 'backgroundColor'> {
    /** How far controls cover each edge, in points. The camera and attribution keep clear of it. */
    padding?: Partial<MapPadding>;
    /** Replaces the camera's margin above `padding.bottom`, where buttons float there. */
    bottomMargin?: number;
    style?: StyleProp<ViewStyle>;
}

/** A north-up map that fills its parent. Its children are layers and markers only. */
export function MapCanvas({
    padding: { top = 0, right = 0, bottom = 0, left = 0 } = {},
    bottomMargin = FIT_MARGIN,
    style,
    children,
    ...viewProps
}: MapCanvasProps) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    const tiles = useBaseMap();
    const fitPadding = {
        top: top + FIT_MARGIN,
        right: right + FIT_MARGIN,
        bottom: bottom + bottomMargin,
        left: left + FIT_MARGIN,
    };

    return (
        <View style={[styles.canvas, style]}>
            <MapView {...viewProps} fitPadding={fitPadding} backgroundColor={palette.page}>
                {tiles && <MapSource key={String(tiles.source.tiles)} {...tiles} level="tiles" />}
                {children}
            </MapView>
            {tiles?.source.attribution ? (
                <Text maxFontSizeMultiplier={1.3} style={[styles.attribution, { bottom, left }]}>
                    {tiles.source.attribution}
                </Text>
            ) : null}
        </View>
    );
}
