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
    /** Displayed under the pin. */
    name?: string;
}

export function StandMarker({ name, ...markerProps }: StandMarkerProps) {
    const styles = useStyles(createStyles);
    return (
        <MapMarker
            {...markerProps}
            accessibilityLabel={name ? `Stand: ${name}` : 'Stand'}
            offsetY={name ? (MARKER_LABEL.height + MARKER_LABEL.gap) / 2 : 0}
        >
            <View style={styles.marker}>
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
