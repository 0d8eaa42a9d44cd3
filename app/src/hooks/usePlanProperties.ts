import type { Property } from '@leeside/core/model';
import { SitScorer } from '@leeside/core/plan';
import { StandScorer } from '@leeside/core/score';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from './useAppSelector';
import { useForecasts } from './useForecast';
import { useTerrainAnalyses } from './useTerrainAnalysis';
import type { Local } from '../services/sync/overlay';
import { selectRecords } from '../store/selectors';

export interface PlanProperty {
    property: Property;
    scorer: SitScorer;
}

function omitRefused<Item>(records: Local<Item>[]): Item[] {
    return records.filter(({ syncState }) => syncState !== 'refused');
}

/**
 * Pairs each property with its sit scorer, without the records that the server refused. The
 * selectors compare shallowly, so that a write to another collection keeps the scorers' caches.
 */
export function usePlanProperties({ needsTerrain = true } = {}): PlanProperty[] {
    const properties = useAppSelector(
        (state) => omitRefused(selectRecords(state, 'properties')),
        shallowEqual
    );
    const stands = useAppSelector(
        (state) => omitRefused(selectRecords(state, 'stands')),
        shallowEqual
    );
    const hunts = useAppSelector((state) => selectRecords(state, 'hunts'), shallowEqual);
    const forecasts = useForecasts();
    const analyses = useTerrainAnalyses(needsTerrain ? properties.map(({ id }) => id) : []);

    return useMemo(
        () =>
            properties.map((property) => {
                const forecast = forecasts[property.id];
                const analysis = analyses[property.id];
                const scorer = new SitScorer(
                    new StandScorer({ property, forecast, analysis, hunts }),
                    stands.filter((stand) => stand.propertyId === property.id)
                );
                return { property, scorer };
            }),
        [properties, stands, hunts, forecasts, analyses]
    );
}
