import type { Stand } from '@leeside/core/model';
import { planWalk, type WalkResult } from '@leeside/core/route';
import type { TimeInterval } from '@leeside/core/time';
import { useCallback, useState } from 'react';
import { useFeatures } from '../../hooks/useFeatures';
import { useForecast } from '../../hooks/useForecast';
import { useIncrementalResult } from '../../hooks/useIncrementalResult';
import { useNow } from '../../hooks/useNow';
import { useProperty } from '../../hooks/useProperty';
import { useTerrainAnalysis } from '../../hooks/useTerrainAnalysis';

/**
 * Plans the walk for a sit in the background. Returns undefined until it is ready, and for as long
 * as the device has no scouting results for the property.
 */
export function useWalk(
    { id, propertyId, lat, lon }: Stand,
    { startMs, endMs }: TimeInterval
): WalkResult | undefined {
    const boundary = useProperty(propertyId)?.boundary;
    const features = useFeatures(propertyId);
    const analysis = useTerrainAnalysis(propertyId);
    const forecast = useForecast(propertyId);
    // Read once, so that the route does not move under a hunter who is following it.
    const [nowMs] = useState(useNow());
    const sitKey = `${id} ${startMs} ${endMs}`;

    const createTask = useCallback(
        function* () {
            if (!analysis || !boundary) return undefined;
            const sit = { stand: { lat, lon }, interval: { startMs, endMs }, nowMs };
            const walk = yield* planWalk({ analysis, boundary, features, forecast, ...sit });
            return { sitKey, walk };
        },
        [analysis, boundary, features, forecast, lat, lon, startMs, endMs, nowMs, sitKey]
    );
    const result = useIncrementalResult(createTask);
    // The last result outlives its inputs, and another sit's time to leave would mislead.
    return result?.sitKey === sitKey ? result.walk : undefined;
}
