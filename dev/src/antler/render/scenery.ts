import { applyBoxBlur, createGrayImage, type GrayImage, type Size } from '@leeside/core/antler';

import { clamp } from '../../ground/field';
import type { Random } from '../random';
import {
    paintBlade,
    paintGlyph,
    paintLeaf,
    paintPlant,
    paintStroke,
    paintTree,
    type Stroke,
} from './strokes';
import type { TextureBank, TextureKind } from './textures';

export interface SceneContext {
    random: Random;
    textures: TextureBank;
    size: Size;
    pixelsPerInch: number;
    isInfrared: boolean;
}

const DISTANT_TEXTURE_WEIGHTS = { noise: 2, leaves: 3, weeds: 2, grass: 1.5, woods: 4 };
const GROUND_TEXTURE_WEIGHTS = { noise: 2, leaves: 3, weeds: 2, grass: 5, woods: 0.5 };
/** Densities count objects in a square of this side, in inches. */
const DENSITY_SIDE = 45;
const MAX_DENSITY_AREA = 8;

/** Draws how many objects of the given mean density fall in the photo. */
export function drawObjectCount(
    { random, size, pixelsPerInch }: SceneContext,
    density: number
): number {
    const area = (size.width * size.height) / (pixelsPerInch * DENSITY_SIDE) ** 2;
    return Math.round(density * Math.min(area, MAX_DENSITY_AREA) * random.drawUniform(0.3, 1.7));
}

function drawSurface(
    context: SceneContext,
    weights: Record<TextureKind, number>,
    mean: number,
    contrast: number
): Float32Array {
    const { random, textures, size, pixelsPerInch } = context;
    const scale = Math.max(0.6, Math.sqrt(pixelsPerInch) * random.drawLogUniform(0.3, 1.5));
    const patch = textures.drawPatch(
        random,
        random.drawWeighted(weights),
        size,
        scale * random.drawUniform(1, 1.4),
        scale
    );
    // Real scenes are skewed: sunlit leaves in deep shade, or dark twigs against the sky.
    const skew = random.drawUniform(0, 2) * (0.55 - mean);
    const hasSkyGaps = !context.isInfrared && random.drawBoolean(0.08);
    const skyThreshold = hasSkyGaps ? random.drawUniform(0, 1.5) : Infinity;
    for (let index = 0; index < patch.length; index++) {
        const value = patch[index];
        patch[index] = Math.min(
            mean + contrast * (value + skew * Math.abs(value)) + Math.max(value - skyThreshold, 0),
            1.1
        );
    }
    return patch;
}

/** Paints woods or sky above a ragged horizon and ground below it, under uneven light. */
function paintLandscape(context: SceneContext): GrayImage {
    const { random, textures, size, isInfrared } = context;
    const distantMean = isInfrared
        ? random.drawLogUniform(0.02, 0.3)
        : random.drawLogUniform(0.12, 0.9);
    const groundMean = isInfrared ? random.drawUniform(0.08, 0.55) : random.drawUniform(0.2, 0.78);
    const distant = drawSurface(
        context,
        DISTANT_TEXTURE_WEIGHTS,
        distantMean,
        isInfrared ? distantMean * random.drawUniform(0, 0.45) : random.drawUniform(0, 0.22)
    );
    const ground = drawSurface(
        context,
        GROUND_TEXTURE_WEIGHTS,
        groundMean,
        isInfrared ? groundMean * random.drawUniform(0.08, 0.35) : random.drawUniform(0.02, 0.16)
    );
    const variation = textures.drawPatch(random, 'noise', size, random.drawLogUniform(2, 8));
    const horizon = size.height * random.drawUniform(-0.2, 1.3);
    const blendHeight = size.height * random.drawLogUniform(isInfrared ? 0.15 : 0.02, 0.7);
    const slope = random.drawNormal(0, 0.08);
    const raggedness = size.height * random.drawLogUniform(0.005, 0.25);
    const unevenness = random.drawUniform(0, 0.2);
    const image = createGrayImage(size);
    for (let y = 0, index = 0; y < size.height; y++) {
        for (let x = 0; x < size.width; x++, index++) {
            const offset = y - horizon + slope * x + raggedness * variation[index];
            const groundFraction = clamp(0.5 + offset / blendHeight, 0, 1);
            image.data[index] =
                (distant[index] + (ground[index] - distant[index]) * groundFraction) *
                (1 + unevenness * variation[index]);
        }
    }
    return image;
}

/** `length` and `radius` are in inches. */
function drawStroke(
    context: SceneContext,
    angleDeviation: number,
    length: number,
    radius: number
): Stroke {
    const { random, size, pixelsPerInch, isInfrared } = context;
    const scale = pixelsPerInch * random.drawLogUniform(0.5, 1.8);
    return {
        x: random.drawUniform(0, size.width),
        y: random.drawUniform(0.3, 1) * size.height + (length * scale) / 2,
        angle: random.drawNormal(0, angleDeviation),
        length: length * scale,
        radius: radius * scale,
        luminance: isInfrared ? random.drawUniform(0.1, 1) : random.drawUniform(0, 0.95),
    };
}

function paintFence(image: GrayImage, context: SceneContext): void {
    const { random, pixelsPerInch } = context;
    const wire = drawStroke(context, 0.03, 0, random.drawLogUniform(0.06, 0.3));
    const spacing = Math.max(4, pixelsPerInch * random.drawUniform(3, 10));
    const top = random.drawUniform(0, 0.6) * image.height;
    for (let y = top; y < image.height; y += spacing) {
        paintStroke(image, {
            ...wire,
            x: 0,
            y,
            angle: wire.angle + Math.PI / 2,
            length: image.width,
        });
    }
    for (let x = 0; x < image.width; x += spacing) {
        paintStroke(image, { ...wire, x, y: image.height, length: image.height - top });
    }
}

/** Paints grass, saplings and leaves. A `density` of 1 is light brush. */
export function paintBrush(image: GrayImage, context: SceneContext, density: number): void {
    const { random } = context;
    for (let count = drawObjectCount(context, 5 * density); count > 0; count--) {
        paintBlade(image, random, drawStroke(context, 0.35, 18, 0.16));
    }
    for (let count = drawObjectCount(context, 0.55 * density); count > 0; count--) {
        paintTree(image, random, drawStroke(context, 0.5, 36, 0.3), 2);
    }
    for (let count = drawObjectCount(context, 3 * density); count > 0; count--) {
        paintLeaf(image, random, drawStroke(context, 3, 3, 0.55));
    }
    for (let count = drawObjectCount(context, 0.45 * density); count > 0; count--) {
        paintPlant(image, random, drawStroke(context, 0.4, 18, 0.15));
    }
    if (random.drawBoolean(0.2)) {
        paintStroke(image, drawStroke(context, 0.15, 150, 0.9 * Math.min(density, 4)));
    }
}

export function paintBackground(context: SceneContext, isThicket: boolean): GrayImage {
    const { random, pixelsPerInch, isInfrared } = context;
    const image = paintLandscape(context);
    if (isThicket || random.drawBoolean(0.35)) {
        paintBrush(image, context, random.drawLogUniform(1, isThicket ? 9 : 5));
    }
    if (random.drawBoolean(0.06)) {
        paintFence(image, context);
    }
    // A long lens throws the background out of focus. A trail camera does not.
    const blurRadius = Math.round(pixelsPerInch * random.drawLogUniform(0.2, 1.3));
    return random.drawBoolean(isInfrared || isThicket ? 0.08 : 0.35)
        ? applyBoxBlur(applyBoxBlur(image, blurRadius), blurRadius)
        : image;
}

/** Paints a trail camera's strip of date and temperature. */
export function paintInfoBar(image: GrayImage, random: Random, maxHeight: number): void {
    const height = Math.round(Math.min(random.drawLogUniform(5, 40), maxHeight));
    const top = random.drawBoolean(0.8) ? image.height - height : 0;
    const luminance = random.drawBoolean(0.7) ? 1 : 0;
    if (random.drawBoolean(0.8)) {
        image.data.fill(1 - luminance, top * image.width, (top + height) * image.width);
    }
    const radius = height * random.drawUniform(0.03, 0.08);
    for (
        let x = random.drawUniform(0, image.width / 2);
        x < image.width;
        x += height * (random.drawBoolean(0.8) ? 0.55 : 1.2)
    ) {
        paintGlyph(image, random, {
            x,
            y: top + height * 0.8,
            angle: 0,
            length: height * 0.6,
            radius,
            luminance,
        });
    }
}
