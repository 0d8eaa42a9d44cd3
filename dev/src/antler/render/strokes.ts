import type { GrayImage } from '@leeside/core/antler';

import type { Random } from '../random';

/** A line with round caps, in pixels. An `angle` of 0 radians points up. */
export interface Stroke {
    x: number;
    y: number;
    angle: number;
    length: number;
    radius: number;
    luminance: number;
}

export function paintStroke({ width, height, data }: GrayImage, stroke: Stroke): void {
    const { x, y, length, radius, luminance } = stroke;
    const directionX = Math.sin(stroke.angle);
    const directionY = -Math.cos(stroke.angle);
    const reach = radius + 0.5;
    const left = Math.max(Math.ceil(x + Math.min(directionX * length, 0) - reach), 0) | 0;
    const right = Math.min(x + Math.max(directionX * length, 0) + reach, width - 1);
    const top = Math.max(Math.ceil(y + Math.min(directionY * length, 0) - reach), 0) | 0;
    const bottom = Math.min(y + Math.max(directionY * length, 0) + reach, height - 1);
    const maxOpacity = Math.min(2 * radius, 1);
    for (let row = top; row <= bottom; row++) {
        for (let column = left; column <= right; column++) {
            const across = (column - x) * directionY - (row - y) * directionX;
            if (across > reach || across < -reach) {
                continue;
            }
            const along = (column - x) * directionX + (row - y) * directionY;
            const beyond = along < 0 ? along : along > length ? along - length : 0;
            const opacity = reach - Math.sqrt(across * across + beyond * beyond);
            if (opacity > 0) {
                const index = row * width + column;
                data[index] +=
                    (luminance - data[index]) * (opacity < maxOpacity ? opacity : maxOpacity);
            }
        }
    }
}

function continueStroke(stroke: Stroke, turn: number, taper: number): Stroke {
    const { x, y, angle, length, radius, luminance } = stroke;
    return {
        x: x + Math.sin(angle) * length,
        y: y - Math.cos(angle) * length,
        angle: angle + turn,
        length,
        radius: radius * taper,
        luminance,
    };
}

/** Paints a curved, tapering blade of grass. */
export function paintBlade(image: GrayImage, random: Random, blade: Stroke): void {
    const segmentCount = 4;
    const turn = random.drawNormal(0, 0.22);
    let segment = { ...blade, length: blade.length / segmentCount };
    for (let index = 0; index < segmentCount; index++) {
        paintStroke(image, segment);
        segment = continueStroke(segment, turn, 0.8);
    }
}

/** Paints a leaf that is pointed at both ends. */
export function paintLeaf(image: GrayImage, random: Random, leaf: Stroke): void {
    const tapers = [2, 1.25, 0.8, 0.6, 0.4, 0];
    const turn = random.drawNormal(0, 0.1);
    let segment = { ...leaf, length: leaf.length / tapers.length, radius: leaf.radius * 0.4 };
    for (const taper of tapers) {
        paintStroke(image, segment);
        segment = continueStroke(segment, turn, taper);
    }
}

/** Paints a weed with leaves along the upper part of its stem. */
export function paintPlant(image: GrayImage, random: Random, stem: Stroke): void {
    const nodeCount = random.drawInteger(4, 9);
    const leafLength = stem.length * random.drawUniform(0.1, 0.45);
    const radius = leafLength * random.drawUniform(0.05, 0.2);
    let segment = { ...stem, length: stem.length / nodeCount };
    for (let node = 0; node < nodeCount; node++) {
        paintStroke(image, segment);
        segment = continueStroke(segment, random.drawNormal(0, 0.14), 0.92);
        for (let count = node === 0 ? 0 : random.drawInteger(1, 3); count > 0; count--) {
            const angle = segment.angle + random.drawSign() * random.drawUniform(0.4, 1.9);
            const length = leafLength * random.drawUniform(0.6, 1.2);
            const luminance = stem.luminance * random.drawUniform(0.7, 1.2);
            paintLeaf(image, random, { ...segment, angle, length, radius, luminance });
        }
    }
}

/** Paints a straight or looping mark that resembles a printed character. */
export function paintGlyph(image: GrayImage, random: Random, glyph: Stroke): void {
    const isLoop = random.drawBoolean(0.65);
    let segment = { ...glyph, length: glyph.length / 3 };
    for (let index = 0; index < (isLoop ? 9 : 3); index++) {
        paintStroke(image, segment);
        segment = continueStroke(
            segment,
            isLoop && index > 0 ? random.drawUniform(0.3, 1.5) : 0,
            1
        );
    }
}

/** Paints a crooked limb that forks `depth` more times. */
export function paintTree(image: GrayImage, random: Random, limb: Stroke, depth: number): void {
    const segmentCount = 5;
    let segment = { ...limb, length: limb.length / segmentCount };
    for (let index = 0; index < segmentCount; index++) {
        paintStroke(image, segment);
        segment = continueStroke(segment, random.drawNormal(0, 0.16), 0.84);
        if (depth > 0 && random.drawBoolean(0.6)) {
            const fork = {
                ...segment,
                angle: segment.angle + random.drawSign() * random.drawUniform(0.35, 1.1),
                length: limb.length * random.drawUniform(0.3, 0.7),
                radius: segment.radius * 0.65,
            };
            paintTree(image, random, fork, depth - 1);
        }
    }
}
