import { shallowEqual } from 'react-redux';
import { type PlanProperty, selectPlanProperty } from '../store/score-selectors';
import { useAppSelector } from './useAppSelector';
import { useProperties } from './useProperties';
import { useTerrainAnalyses } from './useTerrainAnalysis';

/** Pairs each property with its sit scorer, without the records that the server refused. */
export function usePlanProperties({ needsTerrain = true } = {}): PlanProperty[] {
    const properties = useProperties().filter(({ syncState }) => syncState !== 'refused');
    const analyses = useTerrainAnalyses(needsTerrain ? properties.map(({ id }) => id) : []);
    return useAppSelector(
        (state) =>
            properties.map((property) =>
                selectPlanProperty(state, property, analyses[property.id])
            ),
        shallowEqual
    );
}
