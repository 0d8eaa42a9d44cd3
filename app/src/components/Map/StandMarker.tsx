import { Text, View } from 'react-native';
import { useStyles } from '../../theme';
import { Icon } from '../Common';
import { MapMarker } from './MapMarker';
import { createStyles, MARKER_LABEL } from './style';
import type { MapMarkerProps } from './types';

interface StandMarkerProps extends Pick<
    MapMarkerProps,
    'location' | 'onPress' | 'onDrag' | 'onDragEnd'
> {
    name?: string;
    namePosition?: 'above' | 'below';
}

export function StandMarker({ name, namePosition = 'below', ...markerProps }: StandMarkerProps) {
    const styles = useStyles(createStyles);
    const isNameAbove = namePosition === 'above';
    // Keeps the pin, rather than the pin and name together, centered on the location.
    const nameOffset = name ? (MARKER_LABEL.height + MARKER_LABEL.gap) / 2 : 0;
    return (
        <MapMarker
            {...markerProps}
            accessibilityLabel={name ? `Stand: ${name}` : 'Stand'}
            offsetY={isNameAbove ? -nameOffset : nameOffset}
        >
            <View style={[styles.marker, isNameAbove && styles.reversedMarker]}>
                <View style={styles.standPin}>
                    <Icon name="ladder" size={18} color="onControl" />
                </View>
                {name ? (
                    <Text allowFontScaling={false} numberOfLines={1} style={styles.markerLabel}>
                        {name}
                    </Text>
                ) : null}
            </View>
        </MapMarker>
    );
}
