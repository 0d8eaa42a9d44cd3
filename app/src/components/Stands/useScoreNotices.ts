import type { Property } from '@leeside/core/model';
import { getWeatherNotice, NO_RUN_NOTICE } from '@leeside/core/score';
import type { ComponentProps } from 'react';
import { useForecast } from '../../hooks/useForecast';
import { useNow } from '../../hooks/useNow';
import { useScouting } from '../../hooks/useScouting';
import { useTerrainAnalysis } from '../../hooks/useTerrainAnalysis';
import type { Notice } from '../Common';

export type ScoreNotice = ComponentProps<typeof Notice>;

function useTerrainNotice(propertyId: string): string | null {
    const { doneRun, isActive, isOutdated } = useScouting(propertyId);
    const analysis = useTerrainAnalysis(propertyId);
    if (!analysis) {
        const advice = doneRun || isActive ? 'Check the run' : 'Run scouting';
        return `${NO_RUN_NOTICE} ${advice} on the Map tab.`;
    }
    return isOutdated && !isActive
        ? 'The map has changed since the last run. Run scouting again to update these scores.'
        : null;
}

/** Returns a notice for each input of the property's stand scores that is missing or stale. */
export function useScoreNotices({ id, timeZone }: Property): ScoreNotice[] {
    const weather = getWeatherNotice(useForecast(id), useNow(), timeZone);
    const terrain = useTerrainNotice(id);
    const notices: ScoreNotice[] = [];
    if (weather) notices.push({ tone: 'warning', icon: 'weather-cloudy-clock', message: weather });
    if (terrain) notices.push({ tone: 'info', icon: 'terrain', message: terrain });
    return notices;
}
