import { toLatLon, toPosition } from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';
import { Marker, ViewAnnotation, type ViewAnnotationRef } from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState } from 'react';
import { type NativeSyntheticEvent, View } from 'react-native';
import { useStyles } from '../../theme';
import { createStyles } from './style';
import type { MapMarkerProps } from './types';

export function MapMarker({
    location,
    offsetY = 0,
    accessibilityLabel,
    onPress,
    onDrag,
    onDragEnd,
    children,
}: MapMarkerProps) {
    const styles = useStyles(createStyles);
    const annotationRef = useRef<ViewAnnotationRef>(null);
    // While dragging, the native view owns its position and `location` must not move it.
    const [dragOrigin, setDragOrigin] = useState<LatLon | null>(null);
    // Remounting after a drag returns the marker to `location` when the caller rejects the drop.
    const [dragCount, setDragCount] = useState(0);

    // Android draws an annotation from a bitmap, which goes stale when `children` change.
    useEffect(() => {
        if (!dragOrigin) annotationRef.current?.refresh();
    }, [children, dragOrigin]);

    function handlePress(event: NativeSyntheticEvent<unknown>) {
        // The event would otherwise bubble to the map's own `onPress`.
        event.stopPropagation();
        onPress?.();
    }

    const content = (
        <View
            accessible
            accessibilityRole={onPress ? 'button' : 'image'}
            accessibilityLabel={accessibilityLabel}
            onAccessibilityTap={onPress}
            collapsable={false}
            style={onDragEnd ? styles.dragTarget : styles.pressTarget}
        >
            {children}
        </View>
    );

    if (!onDragEnd) {
        return (
            <Marker lngLat={toPosition(location)} offset={[0, offsetY]} onPress={handlePress}>
                {content}
            </Marker>
        );
    }

    return (
        <ViewAnnotation
            key={dragCount}
            ref={annotationRef}
            draggable
            offset={[0, offsetY]}
            lngLat={toPosition(dragOrigin ?? location)}
            onPress={handlePress}
            onDragStart={() => setDragOrigin(location)}
            onDrag={(event) => onDrag?.(toLatLon(event.nativeEvent.lngLat))}
            onDragEnd={(event) => {
                setDragOrigin(null);
                setDragCount((count) => count + 1);
                onDragEnd(toLatLon(event.nativeEvent.lngLat));
            }}
        >
            {content}
        </ViewAnnotation>
    );
}
