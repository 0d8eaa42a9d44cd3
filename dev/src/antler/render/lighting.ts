import type { Random } from '../random';
import type { Part } from '../scene/tube';
import { computeDot, createVector, normalizeVector, type Vector } from '../scene/vector';

/** Returns the luminance of a surface of albedo 1. `depth` is in inches toward the camera. */
export type Shader = (part: Part, normal: Vector, depth: number) => number;

export interface Lighting {
    shade: Shader;
    /** From a shadow to the surface that casts it, in inches across the picture. */
    shadowOffset: Vector;
    shadowGain: number;
}

/** A flash beside the lens: flat, often overexposed, and fading with distance. */
function createInfraredShader(random: Random): Shader {
    const coat = random.drawUniform(0.3, 1.05);
    const levels = {
        head: coat,
        body: coat * random.drawUniform(0.8, 1.05),
        rack: coat * random.drawUniform(0.7, 1.45),
        prop: coat * 0.75,
    };
    const edgeShade = random.drawUniform(0.25, 0.8);
    const falloff = random.drawUniform(0, 0.014);
    const flash = normalizeVector(
        createVector(random.drawNormal(0, 0.2), random.drawNormal(0.05, 0.2), 1)
    );
    return (part, normal, depth) =>
        levels[part] *
        (1 - edgeShade * (1 - Math.max(computeDot(normal, flash), 0))) *
        Math.max(1 + falloff * depth, 0.3);
}

/** Sky light plus a sun from any side, from overcast to backlit. */
function createDaylightShader(random: Random): Shader {
    const coat = random.drawBoolean(0.1)
        ? random.drawUniform(0.08, 0.25)
        : random.drawUniform(0.25, 0.68);
    const levels = {
        head: coat,
        body: coat * random.drawUniform(0.8, 1.1),
        rack: coat * random.drawUniform(0.6, 2.1),
        prop: random.drawUniform(0.2, 0.55),
    };
    const sun = normalizeVector(
        createVector(
            random.drawNormal(0, 1),
            random.drawUniform(0.1, 1.2),
            random.drawNormal(0.4, 0.6)
        )
    );
    const sunGain = random.drawBoolean(0.4)
        ? random.drawUniform(0, 0.25)
        : random.drawUniform(0.25, 1.4);
    const skyGain = random.drawUniform(0.05, 0.45);
    // Fur scatters light at grazing angles, so an outline can be lighter or darker than the coat.
    const rimGain = random.drawNormal(0, 0.2);
    return (part, normal) =>
        levels[part] *
        (1 -
            0.42 * sunGain +
            skyGain * normal.y +
            sunGain * Math.sqrt(Math.max(computeDot(normal, sun), 0)) +
            rimGain * (1 - Math.abs(normal.z)));
}

export function drawLighting(random: Random, isInfrared: boolean): Lighting {
    const shadowLength = isInfrared ? 0.4 : random.drawUniform(0.6, 3);
    return {
        shade: isInfrared ? createInfraredShader(random) : createDaylightShader(random),
        shadowOffset: createVector(shadowLength * random.drawNormal(0, 0.6), shadowLength, 0),
        shadowGain: random.drawUniform(0.45, 1),
    };
}
