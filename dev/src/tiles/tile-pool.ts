import { availableParallelism } from 'node:os';
import path from 'node:path';
import Piscina from 'piscina';
import type { Site } from '../ground/site-ground';
import { DEV_DIRECTORY } from '../paths';
import type { TileAddress } from './tile';

const MAX_CACHED_TILE_COUNT = 2000;
const THREAD_IDLE_TIMEOUT_MS = 30 * 60 * 1000;

/** Renders tiles on worker threads, so that they never delay another response, and caches them. */
export class TilePool {
    private readonly threads: Piscina<TileAddress, Uint8Array>;
    private readonly cache = new Map<string, Promise<Uint8Array>>();

    constructor(sites: Site[]) {
        this.threads = new Piscina({
            filename: path.join(DEV_DIRECTORY, 'dist/tiles/tile-worker.js'),
            name: 'handleTileTask',
            workerData: sites,
            minThreads: 0,
            maxThreads: Math.min(4, Math.ceil(availableParallelism() / 2)),
            idleTimeout: THREAD_IDLE_TIMEOUT_MS,
        });
    }

    getTile(address: TileAddress): Promise<Uint8Array> {
        const key = [address.layer, address.zoom, address.row, address.column].join('/');
        const cachedTile = this.cache.get(key);
        if (cachedTile) return cachedTile;

        const tile = this.threads.run(address);
        tile.catch(() => this.cache.delete(key));
        this.cache.set(key, tile);
        if (this.cache.size > MAX_CACHED_TILE_COUNT) {
            const [oldestKey] = this.cache.keys();
            this.cache.delete(oldestKey);
        }
        return tile;
    }

    close(): Promise<void> {
        return this.threads.destroy();
    }
}
