import { type Cover, COVER_NO_DATA, type Ground, LAND_CLASSES } from '../ground';
import { createNoise } from '../ground/noise';
import type { Canvas, Color } from './canvas';
import { paintCover, projectLines } from './cover-painter';
import { paintRelief } from './relief-painter';
import { TILE_SIZE_PX, type TileProjection } from './tile';

const COLORS = {
    gap: 0x8c8f91,
    crops: 0xa8996c,
    hay: 0x74894e,
    grass: 0x8d8f5e,
    farmstead: 0x9a9a84,
    brush: 0x5f6c42,
    deciduous: 0x3f5832,
    evergreen: 0x30492f,
    water: 0x4a777c,
    creek: 0x33493f,
    road: 0xc4bda9,
    shadow: 0x0c170f,
    light: 0xc9d092,
};

/** Covers with a green channel below this value are trees and brush. */
const MAX_CANOPY_GREEN = 0x70;

const sampleCrownNoise = createNoise(30, 15);
const sampleSoilNoise = createNoise(31, 170);

function getCoverColor({ landClass, canopyPct }: Cover): Color {
    if (landClass === LAND_CLASSES.water) return COLORS.water;
    if (landClass === LAND_CLASSES.farmstead) return COLORS.farmstead;
    if (canopyPct === COVER_NO_DATA) return COLORS.gap;
    if (landClass === LAND_CLASSES.evergreenForest) return COLORS.evergreen;
    if (canopyPct >= 35) return COLORS.deciduous;
    if (canopyPct >= 15) return COLORS.brush;
    if (landClass === LAND_CLASSES.crops) return COLORS.crops;
    return landClass === LAND_CLASSES.hay ? COLORS.hay : COLORS.grass;
}

/** Adds tree crowns to the canopy and patches of soil to open ground. */
function paintTexture(canvas: Canvas, { origin, metersPerPixel }: TileProjection): void {
    const crownContrast = Math.min(0.3, 0.9 / metersPerPixel);
    for (let y = 0; y < TILE_SIZE_PX; y++) {
        for (let x = 0; x < TILE_SIZE_PX; x++) {
            const planeX = origin.x + x * metersPerPixel;
            const planeY = origin.y - y * metersPerPixel;
            const isCanopy = canvas.pixels[(y * TILE_SIZE_PX + x) * 3 + 1] < MAX_CANOPY_GREEN;
            const brightness = isCanopy
                ? crownContrast * sampleCrownNoise(planeX, planeY)
                : 0.05 * sampleSoilNoise(planeX, planeY);
            if (brightness > 0) canvas.blendPixel(x, y, COLORS.light, brightness / 2);
            else canvas.blendPixel(x, y, COLORS.shadow, -brightness);
        }
    }
}

export function paintSatellite(canvas: Canvas, ground: Ground, projection: TileProjection): void {
    paintCover(canvas, ground, projection, getCoverColor);
    paintTexture(canvas, projection);
    paintRelief(canvas, ground, projection, {
        shadowColor: COLORS.shadow,
        lightColor: COLORS.light,
        shadowStrength: 1.4,
        lightStrength: 0.5,
    });

    const lines = ground.listLines(projection.bounds);
    canvas.drawStrokes(projectLines(lines, 'creek', projection, 0), COLORS.creek);
    canvas.drawStrokes(projectLines(lines, 'road', projection, 0), COLORS.road);
}
