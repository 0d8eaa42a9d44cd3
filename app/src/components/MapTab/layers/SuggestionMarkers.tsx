import { getDistanceM } from '@leeside/core/geo';
import type { Stand } from '@leeside/core/model';
import type { StandSuggestion, TerrainAnalysis } from '@leeside/core/terrain';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { Icon } from '../../Common';
import { MapMarker, type MapViewport } from '../../Map';
import { selectSpacedPoints } from '../marker-spacing';
import { createStyles } from '../style';
import { useStandSuggestions } from '../useStandSuggestions';

/** A site this close to a stand is already hunted. */
const OCCUPIED_RADIUS_M = 100;
/** A star that would cover a stand's pin or name waits for a closer view. */
const STAR_FOOTPRINT = { width: 44, height: 44 };

interface SuggestionMarkersProps {
    analysis: TerrainAnalysis;
    stands: readonly Stand[];
    viewport: MapViewport | null;
    onPress: (suggestion: StandSuggestion) => void;
}

export const SuggestionMarkers = memo(function SuggestionMarkers({
    analysis,
    stands,
    viewport,
    onPress,
}: SuggestionMarkersProps) {
    const styles = useStyles(createStyles);
    const suggestions = useStandSuggestions(analysis);
    const unoccupiedSuggestions = useMemo(
        () =>
            suggestions.filter(({ location }) =>
                stands.every((stand) => getDistanceM(stand, location) > OCCUPIED_RADIUS_M)
            ),
        [suggestions, stands]
    );
    const stars = unoccupiedSuggestions.map((suggestion) => ({
        ...suggestion.location,
        suggestion,
    }));
    const spacedStars = viewport
        ? selectSpacedPoints(stars, viewport, STAR_FOOTPRINT, stands)
        : stars;

    return spacedStars.map(({ suggestion }) => (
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
});
