import { clamp } from '../ground/field';
import type { PlanePoint } from '../ground/plane';
import { TILE_SIZE_PX } from './tile';

/** An RGB color as `0xRRGGBB`. */
export type Color = number;

export interface Stroke {
    points: PlanePoint[];
    widthPx: number;
}

/** Raises `coverage` to the anti-aliased coverage of a segment with round ends. */
function coverSegment(coverage: Float32Array, start: PlanePoint, end: PlanePoint, widthPx: number) {
    const reach = widthPx / 2 + 0.5;
    const left = Math.max(0, Math.floor(Math.min(start.x, end.x) - reach));
    const right = Math.min(TILE_SIZE_PX, Math.max(start.x, end.x) + reach);
    const top = Math.max(0, Math.floor(Math.min(start.y, end.y) - reach));
    const bottom = Math.min(TILE_SIZE_PX, Math.max(start.y, end.y) + reach);
    const runX = end.x - start.x;
    const runY = end.y - start.y;
    const lengthSquared = runX * runX + runY * runY || 1;
    for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) {
            const offsetX = x + 0.5 - start.x;
            const offsetY = y + 0.5 - start.y;
            const along = clamp((offsetX * runX + offsetY * runY) / lengthSquared, 0, 1);
            const distance = Math.sqrt(
                (offsetX - along * runX) ** 2 + (offsetY - along * runY) ** 2
            );
            const index = y * TILE_SIZE_PX + x;
            coverage[index] = clamp(reach - distance, coverage[index], 1);
        }
    }
}

/** The RGB pixels of one tile. */
export class Canvas {
    readonly pixels = new Uint8ClampedArray(TILE_SIZE_PX ** 2 * 3);

    blendPixel(x: number, y: number, color: Color, opacity: number): void {
        const { pixels } = this;
        const offset = (y * TILE_SIZE_PX + x) * 3;
        pixels[offset] += ((color >> 16) - pixels[offset]) * opacity;
        pixels[offset + 1] += (((color >> 8) & 0xff) - pixels[offset + 1]) * opacity;
        pixels[offset + 2] += ((color & 0xff) - pixels[offset + 2]) * opacity;
    }

    /** Draws the union of `strokes`, so that their joints are not blended twice. */
    drawStrokes(strokes: Stroke[], color: Color): void {
        if (strokes.length === 0) return;
        const coverage = new Float32Array(TILE_SIZE_PX ** 2);
        for (const { points, widthPx } of strokes) {
            for (let index = 1; index < points.length; index++) {
                coverSegment(coverage, points[index - 1], points[index], widthPx);
            }
        }
        for (let y = 0; y < TILE_SIZE_PX; y++) {
            for (let x = 0; x < TILE_SIZE_PX; x++) {
                const opacity = coverage[y * TILE_SIZE_PX + x];
                if (opacity > 0) this.blendPixel(x, y, color, opacity);
            }
        }
    }
}
