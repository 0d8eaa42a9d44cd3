import { createStore, delMany, get, getMany, keys, set } from 'idb-keyval';

/** Blobs by URL. An empty Blob records that the server has no such tile. */
const tileDatabase = createStore('leeside-tiles', 'tiles');

/** Rejects any response but an image or a 404, such as a captive portal's page. */
export async function fetchTile(url: string, options: RequestInit): Promise<Blob> {
    const response = await fetch(url, options);
    if (response.status === 404) return new Blob();
    const tile = await response.blob();
    if (response.ok && tile.type.startsWith('image/')) return tile;
    throw new Error(`Expected an image from ${url}, got status ${response.status}, ${tile.type}`);
}

/** Returns the stored tile, and uses the network only when there is none. */
export async function loadTile(url: string, signal: AbortSignal): Promise<Blob> {
    const storedTile = await get<Blob>(url, tileDatabase).catch(() => undefined);
    const tile = storedTile?.size ? storedTile : await fetchTile(url, { signal });
    if (tile.size === 0) throw new Error(`No tile exists at ${url}`);
    return tile;
}

export function readTiles(urls: string[]): Promise<(Blob | undefined)[]> {
    return getMany(urls, tileDatabase);
}

export function writeTile(url: string, tile: Blob): Promise<void> {
    return set(url, tile, tileDatabase);
}

export async function deleteTilesExcept(keptUrls: Set<string>): Promise<void> {
    const unusedUrls = (await keys<string>(tileDatabase)).filter((url) => !keptUrls.has(url));
    await delMany(unusedUrls, tileDatabase);
}
