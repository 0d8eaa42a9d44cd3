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
                data[index] += (luminance - data[index]) * (opacity < maxOpacity ? opacity : maxOpacity);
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
