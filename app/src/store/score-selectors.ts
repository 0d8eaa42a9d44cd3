import type { Property } from '@leeside/core/model';
import { SitScorer } from '@leeside/core/plan';
import { StandScorer } from '@leeside/core/score';
import type { TerrainAnalysis } from '@leeside/core/terrain';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecords } from './selectors';
import type { RootState } from './store';

export interface PlanProperty {
    property: Property;
    scorer: SitScorer;
}

function selectPropertyArgument(_state: RootState, property: Property): Property {
    return property;
}

/** Every screen gets the same scorer, and so its cached results, until one of its inputs changes. */
export const selectStandScorer = createSelector(
    selectPropertyArgument,
    (state: RootState, { id }: Property) => state.downloads.forecasts[id],
    (_state: RootState, _property: Property, analysis: TerrainAnalysis | undefined) => analysis,
    (state: RootState) => selectRecords(state, 'hunts'),
    (property, forecast, analysis, hunts) =>
        new StandScorer({ property, forecast, analysis, hunts })
);

/** Pairs a property with its sit scorer, which omits the stands that the server refused. */
export const selectPlanProperty = createSelector(
    selectPropertyArgument,
    selectStandScorer,
    (state: RootState) => selectRecords(state, 'stands'),
    (property, standScorer, allStands): PlanProperty => {
        const stands = allStands.filter(
            ({ propertyId, syncState }) => propertyId === property.id && syncState !== 'refused'
        );
        return { property, scorer: new SitScorer(standScorer, stands) };
    }
);
