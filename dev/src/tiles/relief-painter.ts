import type { Ground } from '../ground';
import { clamp, interpolate } from '../ground/field';
import type { Canvas, Color } from './canvas';
import { TILE_SIZE_PX, type TileProjection } from './tile';

const SAMPLE_SPACING_PX = 4;
/** Includes one sample beyond each edge, so that gradients match across tiles. */
const SAMPLES_PER_SIDE = TILE_SIZE_PX / SAMPLE_SPACING_PX + 3;
const CONTOURS_PER_INDEX_LINE = 5;

export interface ReliefStyle {
    shadowColor: Color;
    lightColor: Color;
    /** The opacity of the shadow per unit of slope that faces away from the light. */
    shadowStrength: number;
    lightStrength: number;
    contours?: { intervalM: number; color: Color };
}

function sampleElevations(ground: Ground, projection: TileProjection): Float64Array {
    return new Float64Array(SAMPLES_PER_SIDE ** 2).map((_, index) => {
        const x = ((index % SAMPLES_PER_SIDE) - 1) * SAMPLE_SPACING_PX;
        const y = (Math.floor(index / SAMPLES_PER_SIDE) - 1) * SAMPLE_SPACING_PX;
        return ground.getElevationM(projection.toLatLon(x, y));
    });
}

/** Returns the change in elevation per pixel between the samples `step` indexes to either side. */
function differentiateSamples(elevations: Float64Array, step: number): Float64Array {
    const rises = new Float64Array(elevations.length);
    for (let index = step; index < elevations.length - step; index++) {
        rises[index] =
            (elevations[index + step] - elevations[index - step]) / (2 * SAMPLE_SPACING_PX);
    }
    return rises;
}

function interpolateAtPixel(samples: Float64Array, x: number, y: number): number {
    const sampleX = (x + 0.5) / SAMPLE_SPACING_PX + 1;
    const sampleY = (y + 0.5) / SAMPLE_SPACING_PX + 1;
    const column = Math.floor(sampleX);
    const row = Math.floor(sampleY);
    const upper = row * SAMPLES_PER_SIDE + column;
    const lower = upper + SAMPLES_PER_SIDE;
    return interpolate(
        interpolate(samples[upper], samples[upper + 1], sampleX - column),
        interpolate(samples[lower], samples[lower + 1], sampleX - column),
        sampleY - row
    );
}

/** Anti-aliases a contour by the pixel's horizontal distance from it. */
function getContourOpacity(elevationM: number, risePerPixel: number, intervalM: number): number {
    const level = Math.round(elevationM / intervalM);
    const distancePx = Math.abs(elevationM - level * intervalM) / risePerPixel;
    return level % CONTOURS_PER_INDEX_LINE === 0
        ? 0.7 * clamp(1.5 - distancePx, 0, 1)
        : 0.46 * clamp(1.05 - distancePx, 0, 1);
}

/** Draws hillshade, lit from the north-west, and contours. Gaps in elevation are left blank. */
export function paintRelief(
    canvas: Canvas,
    ground: Ground,
    projection: TileProjection,
    { shadowColor, lightColor, shadowStrength, lightStrength, contours }: ReliefStyle
): void {
    const elevations = sampleElevations(ground, projection);
    const eastRises = differentiateSamples(elevations, 1);
    const southRises = differentiateSamples(elevations, SAMPLES_PER_SIDE);
    for (let y = 0; y < TILE_SIZE_PX; y++) {
        for (let x = 0; x < TILE_SIZE_PX; x++) {
            const eastRise = interpolateAtPixel(eastRises, x, y);
            const southRise = interpolateAtPixel(southRises, x, y);
            const litSlope = ((eastRise + southRise) * Math.SQRT1_2) / projection.metersPerPixel;
            if (Number.isNaN(litSlope)) continue;

            const exposure = litSlope / (1 + Math.abs(litSlope));
            if (exposure > 0) canvas.blendPixel(x, y, lightColor, exposure * lightStrength);
            else canvas.blendPixel(x, y, shadowColor, -exposure * shadowStrength);

            if (!contours) continue;
            const opacity = getContourOpacity(
                interpolateAtPixel(elevations, x, y),
                Math.sqrt(eastRise * eastRise + southRise * southRise),
                contours.intervalM
            );
            if (opacity > 0) canvas.blendPixel(x, y, contours.color, opacity);
        }
    }
}
