import sharp from 'sharp';
import type { Ground } from '../ground';
import { Canvas } from './canvas';
import { createOverviewSvg } from './overview';
import { paintSatellite } from './satellite-painter';
import { createTileProjection, TILE_SIZE_PX, type TileAddress } from './tile';
import { paintTopo } from './topo-painter';

const MIN_GROUND_ZOOM = 11;
const PAINTERS = { topo: paintTopo, satellite: paintSatellite };
/** Full chroma resolution keeps one-pixel contours their own color. */
const JPEG_OPTIONS = { quality: 90, chromaSubsampling: '4:4:4' };

/** Returns the tile at `address` as a JPEG. */
export function renderTile(ground: Ground, address: TileAddress): Promise<Buffer> {
    const projection = createTileProjection(address);
    if (address.zoom < MIN_GROUND_ZOOM) {
        const svg = createOverviewSvg(address.layer, projection);
        return sharp(Buffer.from(svg)).jpeg(JPEG_OPTIONS).toBuffer();
    }
    const canvas = new Canvas();
    PAINTERS[address.layer](canvas, ground, projection);
    return sharp(canvas.pixels, { raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 3 } })
        .jpeg(JPEG_OPTIONS)
        .toBuffer();
}
