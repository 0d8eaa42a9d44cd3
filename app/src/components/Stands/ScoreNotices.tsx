import type { Property } from '@leeside/core/model';
import { getWeatherNotice, NO_RUN_NOTICE } from '@leeside/core/score';
import { useForecast } from '../../hooks/useForecast';
import { useNow } from '../../hooks/useNow';
import { useScouting } from '../../hooks/useScouting';
import { useTerrainAnalysis } from '../../hooks/useTerrainAnalysis';
import { Notice } from '../Common';

function useTerrainNotice(propertyId: string): string | null {
    const { doneRun, isActive, isOutdated } = useScouting(propertyId);
    const analysis = useTerrainAnalysis(propertyId);
    if (!analysis) {
        return doneRun || isActive
            ? NO_RUN_NOTICE
            : `${NO_RUN_NOTICE} Run scouting on the Map tab.`;
    }
    return isOutdated && !isActive
        ? 'The map has changed since the last run. Run scouting again to update these scores.'
        : null;
}

/** Names each input of the property's stand scores that is missing or stale. */
export function ScoreNotices({ property }: { property: Property }) {
    const weatherNotice = getWeatherNotice(useForecast(property.id), useNow(), property.timeZone);
    const terrainNotice = useTerrainNotice(property.id);
    return (
        <>
            {weatherNotice !== null && (
                <Notice icon="weather-cloudy-clock" message={weatherNotice} />
            )}
            {terrainNotice !== null && (
                <Notice tone="info" icon="terrain" message={terrainNotice} />
            )}
        </>
    );
}
