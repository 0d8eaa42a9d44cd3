import type { TerrainAnalysis } from '@leeside/core/terrain';
import type { AppStore } from '../store/store';
import type { TerrainCache } from './run.service';
import { coalesceCalls } from './sync/coalesce-calls';

/** How many decoded analyses stay in memory after the last screen that showed them closes. */
const MAX_IDLE_ENTRY_COUNT = 2;

/**
 * Holds the decoded analyses that screens are subscribed to. They are megabytes of typed arrays,
 * so they live outside the Redux store and are read from disk on demand.
 */
export class AnalysisCache {
    private readonly entries = new Map<string, { fileName: string; analysis: TerrainAnalysis }>();
    private readonly subscriptions = new Set<{ propertyIds: string[]; listener: () => void }>();

    constructor(
        private readonly store: AppStore,
        private readonly terrainCache: TerrainCache
    ) {
        let previousFiles = store.getState().downloads.terrainFiles;
        store.subscribe(() => {
            const { terrainFiles } = store.getState().downloads;
            if (terrainFiles !== previousFiles) void this.refreshEntries();
            previousFiles = terrainFiles;
        });
    }

    getAnalysis(propertyId: string): TerrainAnalysis | undefined {
        return this.entries.get(propertyId)?.analysis;
    }

    /** Keeps the analyses of `propertyIds` loaded until the returned function is called. */
    subscribe(propertyIds: string[], listener: () => void): () => void {
        const subscription = { propertyIds, listener };
        this.subscriptions.add(subscription);
        void this.refreshEntries();
        return () => {
            this.subscriptions.delete(subscription);
            void this.refreshEntries();
        };
    }

    private readonly refreshEntries = coalesceCalls(async () => {
        const activeIds = new Set([...this.subscriptions].flatMap((item) => item.propertyIds));
        const idleIds = [...this.entries.keys()].filter((id) => !activeIds.has(id));
        for (const id of idleIds.slice(0, -MAX_IDLE_ENTRY_COUNT)) this.entries.delete(id);
        for (const id of activeIds) await this.loadEntry(id);
    });

    private async loadEntry(propertyId: string): Promise<void> {
        const fileName = this.store.getState().downloads.terrainFiles[propertyId]?.fileName;
        if (fileName === this.entries.get(propertyId)?.fileName) return;
        const analysis =
            fileName && (await this.terrainCache.readAnalysis(fileName).catch(() => undefined));
        if (analysis) this.entries.set(propertyId, { fileName, analysis });
        else this.entries.delete(propertyId);
        for (const { listener } of this.subscriptions) listener();
    }
}
