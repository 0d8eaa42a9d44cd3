import Piscina from 'piscina';
import { createGeneratedGround } from '../ground';
import { overlaySites, type Site } from '../ground/site-ground';
import { renderTile } from './render-tile';
import type { TileAddress } from './tile';

const ground = overlaySites(Piscina.workerData as Site[], createGeneratedGround());

export function handleTileTask(address: TileAddress): Promise<Uint8Array> {
    return renderTile(ground, address);
}
