import { METERS_PER_FOOT } from '@leeside/core/units';
import { type Cover, COVER_NO_DATA, type Ground, LAND_CLASSES } from '../ground';
import type { Canvas, Color } from './canvas';
import { paintCover, projectLines } from './cover-painter';
import { paintRelief } from './relief-painter';
import type { TileProjection } from './tile';

const COLORS = {
    paper: 0xebe3cd,
    hay: 0xe6e1c1,
    grass: 0xe2d8b6,
    farmstead: 0xdfd2ae,
    brush: 0xd3d5aa,
    timber: 0xbcc793,
    water: 0xa9cbc6,
    creek: 0x6fa5ab,
    road: 0xfdfcf8,
    roadCasing: 0xc9b2a6,
    contour: 0x8a6a45,
    shadow: 0x4a5a48,
    light: 0xfffbe8,
};

const CONTOUR_INTERVALS_FT: Partial<Record<number, number>> = { 13: 50, 14: 20, 15: 20, 16: 20 };

function getCoverColor({ landClass, canopyPct }: Cover): Color {
    if (landClass === LAND_CLASSES.water) return COLORS.water;
    if (landClass === LAND_CLASSES.farmstead) return COLORS.farmstead;
    if (canopyPct === COVER_NO_DATA) return COLORS.paper;
    if (canopyPct >= 35) return COLORS.timber;
    if (canopyPct >= 15) return COLORS.brush;
    if (landClass === LAND_CLASSES.hay) return COLORS.hay;
    return landClass === LAND_CLASSES.grass ? COLORS.grass : COLORS.paper;
}

export function paintTopo(canvas: Canvas, ground: Ground, projection: TileProjection): void {
    const intervalFt = CONTOUR_INTERVALS_FT[projection.zoom];
    paintCover(canvas, ground, projection, getCoverColor);
    paintRelief(canvas, ground, projection, {
        shadowColor: COLORS.shadow,
        lightColor: COLORS.light,
        shadowStrength: 1,
        lightStrength: 1.3,
        contours: intervalFt
            ? { intervalM: intervalFt * METERS_PER_FOOT, color: COLORS.contour }
            : undefined,
    });

    const lines = ground.listLines(projection.bounds);
    const channels = projectLines(lines, 'creek', projection, -2);
    canvas.drawStrokes(projectLines(lines, 'creek', projection, 0.6), COLORS.creek);
    canvas.drawStrokes(
        channels.filter((stroke) => stroke.widthPx > 0),
        COLORS.water
    );
    canvas.drawStrokes(projectLines(lines, 'road', projection, 3), COLORS.roadCasing);
    canvas.drawStrokes(projectLines(lines, 'road', projection, 0.8), COLORS.road);
}
