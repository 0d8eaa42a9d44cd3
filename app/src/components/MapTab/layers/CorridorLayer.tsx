import { toLatLon } from '@leeside/core/geo';
import { type Corridor, getCorridorMidpoint } from '@leeside/core/terrain';
import { useMemo } from 'react';
import { Text, View } from 'react-native';
import { useStyles } from '../../../theme';
import { MAP_COLORS } from '../../../theme/map-colors';
import { CasedLine, createFeatureCollection, MapMarker } from '../../Map';
import { createStyles } from '../style';

interface CorridorLayerProps {
    corridors: Corridor[];
    onPress: (corridor: Corridor) => void;
}

export function CorridorLayer({ corridors, onPress }: CorridorLayerProps) {
    const styles = useStyles(createStyles);
    const shape = useMemo(
        () =>
            createFeatureCollection(
                corridors.map(({ path }) => ({ type: 'LineString', coordinates: path }))
            ),
        [corridors]
    );
    return (
        <>
            <CasedLine shape={shape} color={MAP_COLORS.corridor} />
            {corridors.map((corridor) => (
                <MapMarker
                    key={corridor.rank}
                    location={toLatLon(getCorridorMidpoint(corridor))}
                    accessibilityLabel={corridor.name}
                    onPress={() => onPress(corridor)}
                >
                    <View style={styles.corridorBadge}>
                        <Text allowFontScaling={false} style={styles.corridorRank}>
                            {corridor.rank}
                        </Text>
                    </View>
                </MapMarker>
            ))}
        </>
    );
}
