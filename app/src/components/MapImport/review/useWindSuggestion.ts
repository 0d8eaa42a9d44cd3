import { toLatLon } from '@leeside/core/geo';
import type { MapItem, WindSuggester, WindSuggestion } from '@leeside/core/map-import';
import { useMemo } from 'react';

/** Returns the winds to suggest for a pin, computed only while `isNeeded` is true. */
export function useWindSuggestion(
    { geometry }: MapItem,
    suggestWinds: WindSuggester,
    isNeeded: boolean
): WindSuggestion | undefined {
    return useMemo(
        () =>
            isNeeded && geometry.type === 'Point'
                ? suggestWinds(toLatLon(geometry.coordinates))
                : undefined,
        [geometry, suggestWinds, isNeeded]
    );
}
