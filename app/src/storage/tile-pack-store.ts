import {
    OfflineManager,
    type OfflinePack,
    TransformRequestManager,
} from '@maplibre/maplibre-react-native';
import type {
    StyleRequest,
    TilePack,
    TilePackStore,
    TileRegion,
} from '../services/tiles/tile-pack';

/** A pack takes map zooms, and the map draws a 256-point tile one level below the tile's own zoom. */
const MAP_ZOOM_OFFSET = -1;

/** The header with which each download was last started. */
const authorizationByPackId = new Map<string, string>();

/** MapLibre retries failed requests itself, and progress is read through `status`. */
const ignoreEvent = () => undefined;

/** The pattern is anchored to this URL, so that the token never reaches a tile server. */
function authorizeStyleRequest({ url, authorization }: StyleRequest): void {
    TransformRequestManager.addHeader({
        id: url,
        // Both Java and ICU read the text between \Q and \E literally.
        match: `^\\Q${url}\\E`,
        name: 'Authorization',
        value: authorization,
    });
}

async function readPack(pack: OfflinePack): Promise<TilePack> {
    const { state, percentage, completedResourceSize } = await pack.status();
    return {
        id: pack.id,
        region: pack.metadata.region as TileRegion,
        state,
        progressPct: percentage,
        byteCount: completedResourceSize,
    };
}

/** MapLibre's offline packs. The map reads their tiles for any source with the same URL template. */
export const tilePackStore: TilePackStore = {
    listPacks: async () => Promise.all((await OfflineManager.getPacks()).map(readPack)),

    async createPack(region, styleRequest) {
        const { bounds, minZoom, maxZoom } = region.pyramid;
        authorizeStyleRequest(styleRequest);
        const { id } = await OfflineManager.createPack(
            {
                // A pack reuses any stored style with its URL, so the URL follows the tile server.
                mapStyle: `${styleRequest.url}&tiles=${encodeURIComponent(region.urlTemplate)}`,
                bounds: [bounds.west, bounds.south, bounds.east, bounds.north],
                minZoom: minZoom + MAP_ZOOM_OFFSET,
                maxZoom: maxZoom + MAP_ZOOM_OFFSET,
                metadata: { region },
            },
            ignoreEvent,
            ignoreEvent
        );
        authorizationByPackId.set(id, styleRequest.authorization);
    },

    async resumePack({ id, state }, styleRequest) {
        authorizeStyleRequest(styleRequest);
        const pack = await OfflineManager.getPack(id);
        // MapLibre never retries a 401, so a new token needs a restart. Nothing else restarts a
        // download, because pausing drops up to 63 tiles that are not yet written.
        const hasNewToken = authorizationByPackId.get(id) !== styleRequest.authorization;
        if (state === 'active' && hasNewToken) await pack.pause();
        await pack.resume();
        authorizationByPackId.set(id, styleRequest.authorization);
    },

    async deletePack({ id }) {
        OfflineManager.removeListener(id);
        await OfflineManager.deletePack(id);
    },

    async clearSessionData() {
        TransformRequestManager.clearHeaders();
        authorizationByPackId.clear();
        // The tiles of a deleted pack stay in the ambient cache, with those that were only viewed.
        await OfflineManager.clearAmbientCache();
    },
};
