import { randomUUID } from 'expo-crypto';
import { createStore, del, entries, set } from 'idb-keyval';
import type { TilePack, TilePackStore, TileRegion } from '../services/tiles/tile-pack';
import { listTileUrls } from '../services/tiles/tile-pyramid';
import { Mutex } from './mutex';
import { deleteTilesExcept, fetchTile, readTiles, writeTile } from './web/tiles';

const REQUEST_TIMEOUT_MS = 30_000;
/** Leaves a weak connection to the visible map and the write queue most of the time. */
const REQUEST_INTERVAL_MS = 100;

const packDatabase = createStore('leeside-tile-packs', 'packs');
/** Packs download one after another, one tile at a time. */
const downloadMutex = new Mutex();
/** The downloads that are running or waiting for their turn, by pack id. */
const downloads = new Map<string, AbortController>();

function listRegionUrls({ urlTemplate, pyramid }: TileRegion): string[] {
    return listTileUrls(urlTemplate, pyramid);
}

async function downloadMissingTiles(region: TileRegion, signal: AbortSignal): Promise<void> {
    const urls = listRegionUrls(region);
    const tiles = await readTiles(urls);
    for (const url of urls.filter((_, index) => !tiles[index])) {
        const tile = await fetchTile(url, {
            priority: 'low',
            signal: AbortSignal.any([signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]),
        });
        signal.throwIfAborted();
        await writeTile(url, tile);
        await new Promise((resolve) => setTimeout(resolve, REQUEST_INTERVAL_MS));
    }
}

/** A failed request or a full disk ends the download, which leaves the pack `inactive`. */
function startDownload(packId: string, region: TileRegion): void {
    if (downloads.has(packId)) return;
    const controller = new AbortController();
    downloads.set(packId, controller);
    void downloadMutex
        .runExclusive(() => downloadMissingTiles(region, controller.signal))
        .catch(() => undefined)
        .finally(() => downloads.delete(packId));
}

async function readPack([id, region]: [string, TileRegion]): Promise<TilePack> {
    const incompleteState = downloads.has(id) ? 'active' : 'inactive';
    const urls = listRegionUrls(region);
    const tiles = (await readTiles(urls)).filter((tile) => tile !== undefined);
    return {
        id,
        region,
        state: tiles.length === urls.length ? 'complete' : incompleteState,
        progressPct: (100 * tiles.length) / urls.length,
        byteCount: tiles.reduce((sum, tile) => sum + tile.size, 0),
    };
}

async function deleteUnusedTiles(): Promise<void> {
    const packs = await entries<string, TileRegion>(packDatabase);
    await deleteTilesExcept(new Set(packs.flatMap(([, region]) => listRegionUrls(region))));
}

/** Packs in IndexedDB. A pack's progress is counted from the tiles that are stored. */
export const tilePackStore: TilePackStore = {
    listPacks: async () =>
        Promise.all((await entries<string, TileRegion>(packDatabase)).map(readPack)),

    async createPack(region) {
        const packId = randomUUID();
        await set(packId, region, packDatabase);
        startDownload(packId, region);
    },

    resumePack({ id, region }) {
        startDownload(id, region);
        return Promise.resolve();
    },

    async deletePack({ id }) {
        downloads.get(id)?.abort();
        await del(id, packDatabase);
        await deleteUnusedTiles();
    },

    clearSessionData: deleteUnusedTiles,
};
