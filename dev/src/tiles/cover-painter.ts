import type { Cover, Ground, GroundLine } from '../ground';
import type { Canvas, Color, Stroke } from './canvas';
import { TILE_SIZE_PX, type TileProjection } from './tile';

const BLOCK_SIZE_PX = 4;
const CORNERS_PER_SIDE = TILE_SIZE_PX / BLOCK_SIZE_PX + 1;
const MIN_VISIBLE_WIDTH_PX = 0.35;

/**
 * Fills `canvas` with the color of the ground's cover. Only a block whose corners differ in color
 * is sampled pixel by pixel.
 */
export function paintCover(
    canvas: Canvas,
    ground: Ground,
    projection: TileProjection,
    getColor: (cover: Cover) => Color
): void {
    const sampleColor = (x: number, y: number) =>
        getColor(ground.getCover(projection.toLatLon(x, y)));
    const sampleCornerRow = (y: number) =>
        new Uint32Array(CORNERS_PER_SIDE).map((_, index) => sampleColor(index * BLOCK_SIZE_PX, y));

    let upperCorners = sampleCornerRow(0);
    for (let top = 0; top < TILE_SIZE_PX; top += BLOCK_SIZE_PX) {
        const lowerCorners = sampleCornerRow(top + BLOCK_SIZE_PX);
        for (let block = 0; block < CORNERS_PER_SIDE - 1; block++) {
            const color = upperCorners[block];
            const isUniform =
                color === upperCorners[block + 1] &&
                color === lowerCorners[block] &&
                color === lowerCorners[block + 1];
            for (let y = top; y < top + BLOCK_SIZE_PX; y++) {
                for (let x = block * BLOCK_SIZE_PX; x < (block + 1) * BLOCK_SIZE_PX; x++) {
                    canvas.blendPixel(x, y, isUniform ? color : sampleColor(x + 0.5, y + 0.5), 1);
                }
            }
        }
        upperCorners = lowerCorners;
    }
}

/** Projects the visible lines of one `kind`, each widened by `extraWidthPx`. */
export function projectLines(
    lines: GroundLine[],
    kind: GroundLine['kind'],
    projection: TileProjection,
    extraWidthPx: number
): Stroke[] {
    const minWidthM = MIN_VISIBLE_WIDTH_PX * projection.metersPerPixel;
    return lines
        .filter((line) => line.kind === kind && line.widthM >= minWidthM)
        .map((line) => ({
            points: line.points.map((point) => projection.toPixel(point)),
            widthPx: line.widthM / projection.metersPerPixel + extraWidthPx,
        }));
}
