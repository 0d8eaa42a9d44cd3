import {
    type ChoiceOverrides,
    createWindSuggester,
    type MapItem,
    placeItems,
    planImport,
    type WindSuggester,
} from '@leeside/core/map-import';
import { useCallback, useMemo } from 'react';
import { useFeatures } from '../../../hooks/useFeatures';
import { useIncrementalResult } from '../../../hooks/useIncrementalResult';
import { useLimitUsage } from '../../../hooks/useLimitUsage';
import { useStands } from '../../../hooks/useStands';
import { useTerrainAnalysis } from '../../../hooks/useTerrainAnalysis';
import type { ImportTarget } from '../destination/useDestinationForm';

/** `plan` is undefined until the items have been compared with the property, between frames. */
export function useImportPlan(items: MapItem[], target: ImportTarget, overrides: ChoiceOverrides) {
    const stands = useStands(target.id);
    const features = useFeatures(target.id);
    const analysis = useTerrainAnalysis(target.id);
    const { remainingCount } = useLimitUsage('stands', target.id);

    const placements = useIncrementalResult(
        useCallback(
            () => placeItems(items, { ...target, stands, features }),
            [items, target, stands, features]
        )
    );
    const plan = useMemo(
        () => placements && planImport(placements, overrides, remainingCount),
        [placements, overrides, remainingCount]
    );

    const suggestWithFeatures = useMemo(() => createWindSuggester(analysis), [analysis]);
    const suggestWinds = useCallback<WindSuggester>(
        (location) => suggestWithFeatures(location, [...features, ...(plan?.features ?? [])]),
        [suggestWithFeatures, features, plan]
    );
    return { plan, suggestWinds };
}
