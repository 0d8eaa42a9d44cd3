import type { Snapshot } from '@leeside/core/model';
import type { Transport } from '../../src/services/http.service';
import type { BaseMapName } from '../../src/services/tiles/map-style';

export function getTileUrl(baseMap: BaseMapName): string {
    return `http://tiles.test/${baseMap}/{z}/{y}/{x}`;
}

export function buildMapStyle(baseMap: BaseMapName) {
    const attribution = `Synthetic ${baseMap}`;
    return {
        version: 8,
        sources: {
            base: { type: 'raster', tiles: [getTileUrl(baseMap)], maxzoom: 16, attribution },
        },
        layers: [{ id: 'base', type: 'raster', source: 'base' }],
    };
}

/** Serves the map styles and the snapshot that `getSnapshot` returns. Other requests get no reply. */
export function createStyleTransport(getSnapshot: () => Snapshot): Transport {
    return async ({ path }) => {
        if (path === '/sync') return { status: 200, body: getSnapshot() };
        const [, baseMap] = /^\/map\/styles\/(topo|satellite)/.exec(path) ?? [];
        if (!baseMap) throw new Error('Network Error');
        return { status: 200, body: buildMapStyle(baseMap as BaseMapName) };
    };
}
