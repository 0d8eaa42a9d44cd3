import type { Stand } from '@leeside/core/model';
import type { HourConditions, TerrainAnalysis } from '@leeside/core/terrain';
import { useDeferredValue, useMemo } from 'react';
import type { MapViewport } from '../Map';
import { traceStandScents } from './stand-scent';
import { selectDetailedStands, selectPinnedStands } from './stand-selection';
import type { LayerSettings } from './useLayerSettings';
import { useScoreImage } from './useScoreImage';

interface MapContentInputs {
    analysis: TerrainAnalysis | undefined;
    conditions: HourConditions;
    settings: LayerSettings;
    stands: readonly Stand[];
    viewport: MapViewport | null;
}

export type MapContent = ReturnType<typeof useMapContent>;

/**
 * Computes what the map draws for an hour and a layer. The work is deferred, so that the screen
 * and its controls respond at once, and a fast drag of the slider skips the hours in between.
 */
export function useMapContent({ settings, stands, viewport, ...inputs }: MapContentInputs) {
    const analysis = useDeferredValue(inputs.analysis ?? null);
    const conditions = useDeferredValue(inputs.conditions);
    const modelId = useDeferredValue(settings.modelId);
    const overlayIds = useDeferredValue(settings.overlayIds);

    const { uri: scoreImageUri, bandMinimums } = useScoreImage(analysis, modelId, conditions);
    const detailedStands = useMemo(
        () => selectDetailedStands(stands, viewport),
        [stands, viewport]
    );
    const pinnedStands = useMemo(
        () => selectPinnedStands(detailedStands, viewport),
        [detailedStands, viewport]
    );
    const scents = useMemo(
        () => (analysis ? traceStandScents(analysis, conditions, detailedStands) : []),
        [analysis, conditions, detailedStands]
    );
    return useMemo(
        () => ({
            analysis,
            conditions,
            overlayIds,
            scoreImageUri,
            bandMinimums,
            pinnedStands,
            scents,
        }),
        [analysis, conditions, overlayIds, scoreImageUri, bandMinimums, pinnedStands, scents]
    );
}
