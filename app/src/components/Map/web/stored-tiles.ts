import { addProtocol, type RequestTransformFunction } from 'maplibre-gl';
import { loadTile } from '../../../storage/web/tiles';

const PROTOCOL = 'stored-tile';
const URL_PREFIX = `${PROTOCOL}://`;

addProtocol(PROTOCOL, async ({ url }, { signal }) => {
    const tile = await loadTile(url.slice(URL_PREFIX.length), signal);
    return { data: await tile.arrayBuffer() };
});

/** Sends the map's tile requests through the tiles that are stored for offline use. */
export const redirectTileRequest: RequestTransformFunction = (url, resourceType) => ({
    url: String(resourceType) === 'Tile' ? URL_PREFIX + url : url,
});
