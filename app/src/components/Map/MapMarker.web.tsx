import { toPosition } from '@leeside/core/geo';
import { Marker } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';
import { useStyles } from '../../theme';
import { createStyles } from './style';
import type { MapMarkerProps } from './types';
import { fromLngLat } from './web/gestures';
import { useWebMap } from './web/WebMapContext';

export function MapMarker({
    location: { lat, lon },
    offsetY = 0,
    accessibilityLabel,
    onPress,
    onDrag,
    onDragEnd,
    children,
}: MapMarkerProps) {
    const styles = useStyles(createStyles);
    const { map } = useWebMap();
    const [marker] = useState(() => new Marker({ element: document.createElement('div') }));
    const [isDragging, setIsDragging] = useState(false);
    const isDraggable = onDragEnd !== undefined;

    const handleDrag = useEffectEvent(() => {
        setIsDragging(true);
        onDrag?.(fromLngLat(marker.getLngLat()));
    });
    const handleDragEnd = useEffectEvent(() => {
        setIsDragging(false);
        onDragEnd?.(fromLngLat(marker.getLngLat()));
    });

    useEffect(() => {
        if (!isDragging) marker.setLngLat(toPosition({ lat, lon }));
    }, [marker, lat, lon, isDragging]);

    useEffect(() => {
        marker.addTo(map);
        const subscriptions = [
            marker.on('drag', () => handleDrag()),
            marker.on('dragend', () => handleDragEnd()),
        ];
        return () => {
            subscriptions.forEach((subscription) => subscription.unsubscribe());
            marker.remove();
        };
    }, [marker, map]);

    useEffect(() => {
        marker.setDraggable(isDraggable).setOffset([0, offsetY]);
    }, [marker, isDraggable, offsetY]);

    const targetStyle = isDraggable ? styles.dragTarget : styles.pressTarget;
    const content = onPress ? (
        <Pressable
            role="button"
            aria-label={accessibilityLabel}
            onPress={onPress}
            style={({ pressed }) => [targetStyle, pressed && styles.pressed]}
        >
            {children}
        </Pressable>
    ) : (
        <View role="img" aria-label={accessibilityLabel} style={targetStyle}>
            {children}
        </View>
    );
    return createPortal(content, marker.getElement());
}
