import type { Size } from '@leeside/core/antler';
import { useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useStyles } from '../../theme';
import { PhotoImage } from '../Vault';
import { createStyles } from './style';
import { applyPinch, clampTranslation, measurePinch, type Pinch, type Zoom } from './zoom';

interface ZoomablePhotoProps {
    photoId: string;
    viewport: Size;
    /** Until a gesture changes it, a zoomed photo is centered at `DEFAULT_ZOOM_SCALE`. */
    isZoomed: boolean;
    onZoomChange: (isZoomed: boolean) => void;
}

const DEFAULT_ZOOM_SCALE = 3;

/** A photo to pinch and, once zoomed, to drag. A ScrollView would pinch on iOS only. */
export function ZoomablePhoto({ photoId, viewport, isZoomed, onZoomChange }: ZoomablePhotoProps) {
    const styles = useStyles(createStyles);
    const [photoSize, setPhotoSize] = useState(viewport);
    const [gestureZoom, setGestureZoom] = useState<Zoom>();
    const lastPinch = useRef<Pinch>(undefined);
    if (!isZoomed && gestureZoom) setGestureZoom(undefined);
    const zoom = gestureZoom ?? { scale: isZoomed ? DEFAULT_ZOOM_SCALE : 1, x: 0, y: 0 };

    function startGesture() {
        setGestureZoom(zoom);
        onZoomChange(true);
        // Returning true stops Android's scroll views from intercepting the gesture.
        return true;
    }

    /** The midpoint jumps when a finger is added or lifted. */
    function resetPinch() {
        lastPinch.current = undefined;
    }

    function moveGesture({ nativeEvent }: GestureResponderEvent) {
        const to = measurePinch(nativeEvent.touches, viewport);
        const from = lastPinch.current ?? to;
        lastPinch.current = to;
        setGestureZoom((current = zoom) =>
            clampTranslation(applyPinch(current, from, to), photoSize, viewport)
        );
    }

    const endGesture = () => onZoomChange(zoom.scale > 1);
    const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];

    return (
        <View
            testID="photo-viewport"
            onStartShouldSetResponder={({ nativeEvent }) =>
                isZoomed || nativeEvent.touches.length > 1
            }
            onResponderGrant={startGesture}
            onResponderStart={resetPinch}
            onResponderMove={moveGesture}
            onResponderEnd={resetPinch}
            onResponderRelease={endGesture}
            onResponderTerminate={endGesture}
            style={[styles.viewport, viewport]}
        >
            <PhotoImage
                photoId={photoId}
                size="full"
                contentFit="contain"
                onLoad={({ source }) => setPhotoSize(source)}
                style={[styles.page, { transform }]}
            />
        </View>
    );
}
