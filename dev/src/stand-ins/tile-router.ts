import { getBoundsCenter } from '@leeside/core/geo';
import { Router } from 'express';
import { createTileProjection, MAX_TILE_ZOOM, type TileAddress } from '../tiles/tile';
import type { TilePool } from '../tiles/tile-pool';
import { createInterceptor, sendMaintenancePage, sendUnavailablePage } from './faults';
import type { Scenario } from './scenario';

/** Timbered hills in Wisconsin. */
const REPEATED_TILE = { zoom: 15, column: 8116, row: 11977 };

function parseTileAddress(requestPath: string): TileAddress | null {
    const [, layer, ...numbers] = /^\/(\w+)\/(\d+)\/(\d+)\/(\d+)$/.exec(requestPath) ?? [];
    if (layer !== 'topo' && layer !== 'satellite') return null;
    const [zoom, row, column] = numbers.map(Number);
    const isInRange = zoom <= MAX_TILE_ZOOM && Math.max(row, column) < 2 ** zoom;
    return isInRange ? { layer, zoom, row, column } : null;
}

/** The USGS base maps, at `/{layer}/{z}/{y}/{x}`. */
export function createTileRouter(
    scenario: Scenario,
    tilePool: TilePool,
    repeatsOneTile = false
): Router {
    const intercept = createInterceptor(scenario, 'tiles', {
        down: sendUnavailablePage,
        nonsense: sendMaintenancePage,
    });
    return Router().get('/*address', async (request, response) => {
        response.set('Access-Control-Allow-Origin', '*');
        const address = parseTileAddress(request.path);
        if (!address) {
            response.sendStatus(404);
            return;
        }
        if (await intercept(response, getBoundsCenter(createTileProjection(address).bounds)))
            return;
        const tile = await tilePool.getTile({ ...address, ...(repeatsOneTile && REPEATED_TILE) });
        response.type('jpeg').send(Buffer.from(tile));
    });
}
