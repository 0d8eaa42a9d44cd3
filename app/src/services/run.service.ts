import { decodeAnalysis, expandAnalysis, type TerrainAnalysis } from '@leeside/core/terrain';
import { MINUTE_MS } from '@leeside/core/time';
import { terrainFilesChanged, type TerrainFile } from '../store/downloads.slice';
import { selectDoneRun, selectRecords } from '../store/selectors';
import { coalesceCalls } from './sync/coalesce-calls';
import type { ServiceContext } from './sync/context';
import { shareStructure } from './sync/json';

const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;
/** A binary in a newer format never decodes, and must not be downloaded on every sync. */
const MAX_DOWNLOADS_PER_LAUNCH = 2;

/** Keeps the binary of each property's newest finished run, as `<propertyId>.<runId>.bin`. */
export class TerrainCache {
    /** Completed downloads, by run id. */
    private readonly downloadCounts = new Map<string, number>();

    constructor(private readonly context: ServiceContext) {}

    /** Publishes which binaries are on disk. */
    async loadFileIndex(): Promise<void> {
        const { store } = this.context;
        const files = await this.listTerrainFiles();
        const index = Object.fromEntries(files.map((file) => [file.propertyId, file]));
        const { terrainFiles } = store.getState().downloads;
        store.dispatch(terrainFilesChanged(shareStructure(terrainFiles, index)));
    }

    /** Downloads the missing binaries, and deletes those of properties that are gone. */
    readonly refreshTerrain = coalesceCalls(async () => {
        const properties = selectRecords(this.context.store.getState(), 'properties');
        await this.deleteFiles((file) => !properties.some(({ id }) => id === file.propertyId));
        for (const { id } of properties) {
            // The next sync retries a failed download, and the other properties do not wait for it.
            await this.downloadTerrain(id).catch(() => undefined);
        }
    });

    /** Deletes a file that does not decode, so that the next sync downloads it again. */
    async readAnalysis(fileName: string): Promise<TerrainAnalysis | undefined> {
        const bytes = await this.context.storage.files.readFile(fileName);
        try {
            return bytes && decodeAnalysis(bytes);
        } catch {
            await this.deleteFiles((file) => file.fileName === fileName);
            return undefined;
        }
    }

    /** The previous run's binary stays in use until the new one is on disk. */
    private async downloadTerrain(propertyId: string): Promise<void> {
        const { callApi, storage, store } = this.context;
        const run = selectDoneRun(store.getState(), propertyId);
        if (!run) return;
        const downloadCount = this.downloadCounts.get(run.id) ?? 0;
        if (downloadCount >= MAX_DOWNLOADS_PER_LAUNCH) return;
        if (!(await this.listTerrainFiles()).some((file) => file.runId === run.id)) {
            const { body } = await callApi<Uint8Array>({
                method: 'GET',
                path: `/runs/${run.id}/terrain`,
                responseType: 'bytes',
                timeoutMs: DOWNLOAD_TIMEOUT_MS,
            });
            // Inflating megabytes is slow on Hermes, so it happens here and not at each launch.
            await storage.files.writeFile(`${propertyId}.${run.id}.bin`, expandAnalysis(body));
            this.downloadCounts.set(run.id, downloadCount + 1);
        }
        await this.deleteFiles((file) => file.propertyId === propertyId && file.runId !== run.id);
    }

    private async deleteFiles(shouldDelete: (file: TerrainFile) => boolean): Promise<void> {
        for (const { fileName } of (await this.listTerrainFiles()).filter(shouldDelete)) {
            await this.context.storage.files.deleteFile(fileName);
        }
        await this.loadFileIndex();
    }

    private async listTerrainFiles(): Promise<TerrainFile[]> {
        return (await this.context.storage.files.listFiles()).map((file) => {
            const [propertyId, runId] = file.fileName.split('.');
            return { ...file, propertyId, runId };
        });
    }
}
