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
        await OfflineManager.createPack(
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
    },

    async resumePack({ id, state, byteCount }, styleRequest) {
        authorizeStyleRequest(styleRequest);
        const pack = await OfflineManager.getPack(id);
        // MapLibre never retries a 4xx, so a pack whose style was refused has to be restarted.
        if (state === 'active' && byteCount === 0) await pack.pause();
        await pack.resume();
    },

    async deletePack({ id }) {
        OfflineManager.removeListener(id);
        await OfflineManager.deletePack(id);
    },

    async clearSessionData() {
        TransformRequestManager.clearHeaders();
        // The tiles of a deleted pack stay in the ambient cache, with those that were only viewed.
        await OfflineManager.clearAmbientCache();
    },
};
