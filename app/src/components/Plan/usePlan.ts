import type { Property, Stand } from '@leeside/core/model';
import { type PlanInputs, SitScorer } from '@leeside/core/plan';
import { StandScorer } from '@leeside/core/score';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useForecasts } from '../../hooks/useForecast';
import { useNow } from '../../hooks/useNow';
import { useTerrainAnalyses } from '../../hooks/useTerrainAnalysis';
import type { Local } from '../../services/sync/overlay';
import { selectRecords } from '../../store/selectors';
import { usePlanClaims } from './claims/usePlanClaims';

export interface PlanProperty {
    property: Property;
    scorer: SitScorer;
}

export interface Plan extends PlanInputs {
    properties: PlanProperty[];
}

function omitRefused<Item>(records: Local<Item>[]): Item[] {
    return records.filter(({ syncState }) => syncState !== 'refused');
}

/** The selectors compare shallowly, so that a new claim leaves the scorers' caches intact. */
function usePlanProperties(): PlanProperty[] {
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
    const analyses = useTerrainAnalyses(properties.map(({ id }) => id));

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

/** Collects the plan's inputs from the device's cache. */
export function usePlan(): Plan {
    const properties = usePlanProperties();
    const claims = usePlanClaims();
    const nowMs = useNow();
    return useMemo(
        () => ({ properties, scorers: properties.map(({ scorer }) => scorer), claims, nowMs }),
        [properties, claims, nowMs]
    );
}

export function getPlanProperty({ properties }: Plan, { propertyId }: Stand): PlanProperty {
    const match = properties.find(({ property }) => property.id === propertyId);
    if (!match) throw new RangeError(`The plan has no property with id ${propertyId}.`);
    return match;
}
