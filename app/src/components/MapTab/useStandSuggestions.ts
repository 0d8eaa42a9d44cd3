import {
    computeStandSuggestions,
    type StandSuggestion,
    type TerrainAnalysis,
} from '@leeside/core/terrain';
import { useCallback } from 'react';
import { useIncrementalResult } from '../../hooks/useIncrementalResult';

const NO_SUGGESTIONS: StandSuggestion[] = [];
const suggestionsByAnalysis = new WeakMap<TerrainAnalysis, StandSuggestion[]>();

function* loadSuggestions(analysis: TerrainAnalysis) {
    const suggestions =
        suggestionsByAnalysis.get(analysis) ?? (yield* computeStandSuggestions(analysis));
    suggestionsByAnalysis.set(analysis, suggestions);
    return suggestions;
}

/** Each site needs a plume for every wind, so they are found once per run, in the background. */
export function useStandSuggestions(analysis: TerrainAnalysis): StandSuggestion[] {
    const createTask = useCallback(() => loadSuggestions(analysis), [analysis]);
    return useIncrementalResult(createTask) ?? NO_SUGGESTIONS;
}
