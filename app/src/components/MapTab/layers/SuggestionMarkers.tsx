import { getDistanceM } from '@leeside/core/geo';
import type { Stand } from '@leeside/core/model';
import { type StandSuggestion, suggestStands, type TerrainAnalysis } from '@leeside/core/terrain';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { Icon } from '../../Common';
import { MapMarker } from '../../Map';
import { createStyles } from '../style';

/** A site this close to a stand is already hunted. */
const OCCUPIED_RADIUS_M = 100;

interface SuggestionMarkersProps {
    analysis: TerrainAnalysis;
    stands: readonly Stand[];
    onPress: (suggestion: StandSuggestion) => void;
}

export function SuggestionMarkers({ analysis, stands, onPress }: SuggestionMarkersProps) {
    const styles = useStyles(createStyles);
    const suggestions = useMemo(() => suggestStands(analysis), [analysis]);
    const unoccupiedSuggestions = useMemo(
        () =>
            suggestions.filter(({ location }) =>
                stands.every((stand) => getDistanceM(stand, location) > OCCUPIED_RADIUS_M)
            ),
        [suggestions, stands]
    );

    return unoccupiedSuggestions.map((suggestion) => (
        <MapMarker
            key={`${suggestion.location.lat},${suggestion.location.lon}`}
            location={suggestion.location}
            accessibilityLabel={`Suggested site: ${suggestion.name}`}
            onPress={() => onPress(suggestion)}
        >
            <View style={styles.suggestionPin}>
                <Icon name="star" size={18} color="onControl" />
            </View>
        </MapMarker>
    ));
}
