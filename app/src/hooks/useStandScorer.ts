import type { Property } from '@leeside/core/model';
import type { StandScorer } from '@leeside/core/score';
import { selectStandScorer } from '../store/score-selectors';
import { useAppSelector } from './useAppSelector';
import { useTerrainAnalysis } from './useTerrainAnalysis';

/** Returns a scorer over the property's cached data. Its identity changes only with that data. */
export function useStandScorer(property: Property): StandScorer {
    const analysis = useTerrainAnalysis(property.id);
    return useAppSelector((state) => selectStandScorer(state, property, analysis));
}
