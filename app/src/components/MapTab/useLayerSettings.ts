import type { ModelId } from '@leeside/core/terrain';
import { useStoredValue } from '../../hooks/useStoredValue';

export const OVERLAY_IDS = ['plumes', 'flow', 'corridors', 'suggestions'] as const;
export type OverlayId = (typeof OVERLAY_IDS)[number];

export const DEFAULT_MODEL_ID: ModelId = 'standPlacement';

/** Each layer comes with only the overlays that help to read it, which keeps the map clear. */
const OVERLAYS_BY_MODEL: Record<ModelId, OverlayId[]> = {
    windThermal: ['plumes', 'flow'],
    movement: ['plumes', 'corridors'],
    bedding: ['plumes'],
    buckBedding: ['plumes'],
    standPlacement: ['plumes', 'suggestions'],
};

interface StoredLayerSettings {
    /** Null shows the base map without scores. */
    modelId: ModelId | null;
    overlayIds: OverlayId[];
}

export interface LayerSettings extends StoredLayerSettings {
    selectModel: (modelId: ModelId | null) => void;
    toggleOverlay: (overlayId: OverlayId) => void;
}

function createSettings(modelId: ModelId | null): StoredLayerSettings {
    return { modelId, overlayIds: modelId ? OVERLAYS_BY_MODEL[modelId] : [] };
}

export function useLayerSettings(): LayerSettings {
    const [storedSettings, setStoredSettings] = useStoredValue<StoredLayerSettings>('map-layers');
    const { modelId, overlayIds } = storedSettings ?? createSettings(DEFAULT_MODEL_ID);

    function saveSettings(settings: StoredLayerSettings) {
        // The choice takes effect even when it cannot be written to disk.
        setStoredSettings(settings).catch(() => undefined);
    }

    return {
        modelId,
        overlayIds,
        selectModel: (nextModelId) => saveSettings(createSettings(nextModelId)),
        toggleOverlay: (overlayId) =>
            saveSettings({
                modelId,
                overlayIds: overlayIds.includes(overlayId)
                    ? overlayIds.filter((id) => id !== overlayId)
                    : [...overlayIds, overlayId],
            }),
    };
}
