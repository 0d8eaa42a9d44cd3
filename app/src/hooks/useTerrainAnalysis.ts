import type { TerrainAnalysis } from '@leeside/core/terrain';
import { useMemo, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from './useAppSelector';
import { useUserData } from './useUserData';

type AnalysesById = Partial<Record<string, TerrainAnalysis>>;

/** Returns each property's newest stored analysis, by property id, as they are read from disk. */
export function useTerrainAnalyses(propertyIds: string[]): AnalysesById {
    const { analyses: cache } = useUserData();
    const idsKey = JSON.stringify(propertyIds);
    const { subscribe, getAnalyses } = useMemo(() => {
        const ids = JSON.parse(idsKey) as string[];
        let analyses: AnalysesById = {};
        return {
            subscribe: (listener: () => void) => cache.subscribe(ids, listener),
            getAnalyses: () => {
                const latest = Object.fromEntries(ids.map((id) => [id, cache.getAnalysis(id)]));
                if (!shallowEqual(analyses, latest)) analyses = latest;
                return analyses;
            },
        };
    }, [cache, idsKey]);
    return useSyncExternalStore(subscribe, getAnalyses);
}

/** Whether the property's analysis is on disk, whether or not it has been read yet. */
export function useHasStoredTerrain(propertyId: string): boolean {
    return useAppSelector((state) => propertyId in state.downloads.terrainFiles);
}

export function useTerrainAnalysis(propertyId: string | undefined): TerrainAnalysis | undefined {
    const analyses = useTerrainAnalyses(propertyId === undefined ? [] : [propertyId]);
    return propertyId === undefined ? undefined : analyses[propertyId];
}
