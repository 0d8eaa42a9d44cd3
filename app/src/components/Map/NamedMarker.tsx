import { Text, View } from 'react-native';
import { useStyles } from '../../theme';
import { MapMarker } from './MapMarker';
import { createStyles, MARKER_LABEL } from './style';
import type { MapMarkerProps } from './types';

export interface NamedMarkerProps extends Omit<MapMarkerProps, 'offsetY'> {
    name?: string;
    namePosition?: 'above' | 'below';
}

/** A marker whose child is a pin, with an optional name beside it. */
export function NamedMarker({
    name,
    namePosition = 'below',
    children,
    ...markerProps
}: NamedMarkerProps) {
    const styles = useStyles(createStyles);
    const isNameAbove = namePosition === 'above';
    // Keeps the pin, rather than the pin and name together, centered on the location.
    const nameOffset = name ? (MARKER_LABEL.height + MARKER_LABEL.gap) / 2 : 0;
    return (
        <MapMarker {...markerProps} offsetY={isNameAbove ? -nameOffset : nameOffset}>
            <View style={[styles.marker, isNameAbove && styles.reversedMarker]}>
                {children}
                {name ? (
                    <Text allowFontScaling={false} numberOfLines={1} style={styles.markerLabel}>
                        {name}
                    </Text>
                ) : null}
            </View>
        </MapMarker>
    );
}
