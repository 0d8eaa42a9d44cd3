import { toLatLon, toPosition } from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';
import { Marker, ViewAnnotation, type ViewAnnotationRef } from '@maplibre/maplibre-react-native';
import { useEffect, useReducer, useRef, useState } from 'react';
import { type NativeSyntheticEvent, Platform, View } from 'react-native';
import { useStyles } from '../../theme';
import { createStyles } from './style';
import type { MapMarkerProps } from './types';

/** Android runs a view command before the view updates of the same frame. */
export const BITMAP_REFRESH_DELAY_MS = 50;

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
    const [annotationKey, remountAnnotation] = useReducer((key: number) => key + 1, 0);

    // Android draws an annotation from a bitmap, which goes stale when `children` change.
    useEffect(() => {
        if (Platform.OS !== 'android' || !annotationRef.current || dragOrigin) return undefined;
        const timer = setTimeout(() => annotationRef.current?.refresh(), BITMAP_REFRESH_DELAY_MS);
        return () => clearTimeout(timer);
    }, [children, dragOrigin]);

    function handlePress(event: NativeSyntheticEvent<unknown>) {
        // The event would otherwise bubble to the map's own `onPress`.
        event.stopPropagation();
        // iOS selects a pressed annotation, and reports any later deselection as a map press.
        if (Platform.OS === 'ios') remountAnnotation();
        onPress?.();
    }

    const content = (
        <View
            accessible
            accessibilityRole={onPress ? 'button' : 'image'}
            accessibilityLabel={accessibilityLabel}
            collapsable={false}
            style={onDragEnd ? styles.dragTarget : styles.pressTarget}
        >
            {children}
        </View>
    );

    // On Android a Marker is a live view, but it cannot be dragged.
    if (Platform.OS === 'android' && !onDragEnd) {
        return (
            <Marker lngLat={toPosition(location)} offset={[0, offsetY]} onPress={handlePress}>
                {content}
            </Marker>
        );
    }

    return (
        <ViewAnnotation
            key={annotationKey}
            ref={annotationRef}
            // VoiceOver reads an annotation's title, and not its children.
            title={accessibilityLabel}
            draggable={onDragEnd !== undefined}
            offset={[0, offsetY]}
            lngLat={toPosition(dragOrigin ?? location)}
            onPress={handlePress}
            onDragStart={() => setDragOrigin(location)}
            onDrag={(event) => onDrag?.(toLatLon(event.nativeEvent.lngLat))}
            onDragEnd={(event) => {
                setDragOrigin(null);
                // Returns the marker to `location` when the caller rejects the drop.
                remountAnnotation();
                onDragEnd?.(toLatLon(event.nativeEvent.lngLat));
            }}
        >
            {content}
        </ViewAnnotation>
    );
}
