import type { Property } from '@leeside/core/model';
import { StandScorer } from '@leeside/core/score';
import { useMemo } from 'react';
import { useForecast } from './useForecast';
import { useHunts } from './useHunts';
import { useTerrainAnalysis } from './useTerrainAnalysis';

/** Returns a scorer over the property's cached data. Its identity changes only with that data. */
export function useStandScorer(property: Property): StandScorer {
    const forecast = useForecast(property.id);
    const analysis = useTerrainAnalysis(property.id);
    const hunts = useHunts(property.id);
    return useMemo(
        () => new StandScorer({ property, forecast, analysis, hunts }),
        [property, forecast, analysis, hunts]
    );
}
