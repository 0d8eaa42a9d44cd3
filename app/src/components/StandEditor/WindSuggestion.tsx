import type { CompassPoint, LatLon } from '@leeside/core/model';
import { formatWindList } from '@leeside/core/score';
import { suggestWinds } from '@leeside/core/terrain';
import { useMemo } from 'react';
import { useTerrainAnalysis } from '../../hooks/useTerrainAnalysis';
import { Notice, Typography } from '../Common';

interface WindSuggestionProps {
    propertyId: string;
    location: LatLon | null;
    onAccept: (winds: CompassPoint[]) => void;
}

/** Offers the winds that carry scent away from likely bedding and travel at `location`. */
export function WindSuggestion({ propertyId, location, onAccept }: WindSuggestionProps) {
    const analysis = useTerrainAnalysis(propertyId);
    const winds = useMemo(
        () => (analysis && location ? suggestWinds(analysis, location) : []),
        [analysis, location]
    );

    if (winds.length > 0) {
        return (
            <Notice
                tone="info"
                icon="weather-windy"
                message={`Suggested here: ${formatWindList(winds)}`}
                action={{ title: 'Use these', onPress: () => onAccept(winds) }}
            />
        );
    }
    if (!analysis) {
        return <Typography variant="caption">Run scouting to get suggested winds.</Typography>;
    }
    return (
        <Typography variant="caption">
            {location
                ? 'Scouting has no winds to suggest for this spot.'
                : 'Place the stand to get suggested winds.'}
        </Typography>
    );
}
