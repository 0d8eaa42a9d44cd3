import { createGrayImage, type GrayImage, type Size } from '@leeside/core/antler';

import type { Part, Tube } from '../scene/tube';
import {
    addScaled,
    computeCross,
    computeDot,
    measureDistance,
    normalizeVector,
    ORIGIN,
} from '../scene/vector';
import { projectPoint, type Camera } from './camera';
import type { Lighting, Shader } from './lighting';

/** Antialiased images of the tubes. `luminance` is premultiplied by `coverage`. */
export interface Layer {
    luminance: GrayImage;
    coverage: GrayImage;
    rackMask: GrayImage;
    headMask: GrayImage;
}

interface Vertex {
    x: number;
    y: number;
    depth: number;
    luminance: number;
}

interface SampleBuffer extends Size {
    depths: Float32Array;
    luminances: Float32Array;
    /** 0 where no triangle was drawn. */
    partCodes: Uint8Array;
}

const SAMPLES_PER_SIDE = 2;
/** How much nearer to the camera, in inches, a surface must be to cast a shadow. */
const SHADOW_DEPTH_BIAS = 1.8;
const PART_CODES: Record<Part, number> = { rack: 1, head: 2, body: 3, prop: 4 };

function buildVertexRings(tube: Tube, camera: Camera, shade: Shader): Vertex[][] {
    const { rings, segmentCount, part } = tube;
    const angles = Array.from(
        { length: segmentCount },
        (_, index) => (2 * Math.PI * index) / segmentCount
    );
    const sines = angles.map(Math.sin);
    const cosines = angles.map(Math.cos);
    let widthAxis = tube.widthAxis;
    return rings.map(({ center, halfHeight, halfWidth }, ringIndex) => {
        const previous = rings[Math.max(ringIndex - 1, 0)];
        const next = rings[Math.min(ringIndex + 1, rings.length - 1)];
        const tangent = normalizeVector(addScaled(next.center, previous.center, -1));
        // Parallel transport keeps the surface from twisting.
        widthAxis = normalizeVector(addScaled(widthAxis, tangent, -computeDot(widthAxis, tangent)));
        const heightAxis = computeCross(widthAxis, tangent);
        const taper =
            (previous.halfWidth - next.halfWidth) / measureDistance(previous.center, next.center);
        const axialNormal = addScaled(
            ORIGIN,
            tangent,
            taper * ((halfWidth + halfHeight) / 2 + 0.01)
        );
        return sines.map((sine, index) => {
            const cosine = cosines[index];
            const point = addScaled(
                addScaled(center, widthAxis, cosine * halfWidth),
                heightAxis,
                sine * halfHeight
            );
            const normal = normalizeVector(
                addScaled(
                    addScaled(axialNormal, widthAxis, cosine * halfHeight),
                    heightAxis,
                    sine * halfWidth
                )
            );
            const { x, y, z } = projectPoint(camera, point);
            return {
                x: x * SAMPLES_PER_SIDE - 0.5,
                y: y * SAMPLES_PER_SIDE - 0.5,
                depth: z,
                luminance: tube.getAlbedo(ringIndex, sine) * shade(part, normal, z),
            };
        });
    });
}

function fillTriangle(
    buffer: SampleBuffer,
    a: Vertex,
    b: Vertex,
    c: Vertex,
    partCode: number
): void {
    const area = (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
    const isFrontFacing = area > 0;
    if (!isFrontFacing) {
        return;
    }
    const { width, height, depths, luminances, partCodes } = buffer;
    const left = Math.max(Math.ceil(Math.min(a.x, b.x, c.x)), 0);
    const right = Math.min(Math.floor(Math.max(a.x, b.x, c.x)), width - 1);
    const top = Math.max(Math.ceil(Math.min(a.y, b.y, c.y)), 0);
    const bottom = Math.min(Math.floor(Math.max(a.y, b.y, c.y)), height - 1);
    const stepB = (c.y - a.y) / area;
    const stepC = (a.y - b.y) / area;
    for (let y = top; y <= bottom; y++) {
        let weightB = (left - a.x) * stepB - ((y - a.y) * (c.x - a.x)) / area;
        let weightC = (left - a.x) * stepC + ((y - a.y) * (b.x - a.x)) / area;
        const end = (y * width + right) | 0;
        for (let index = (y * width + left) | 0; index <= end; index++) {
            if (weightB >= 0 && weightC >= 0 && weightB + weightC <= 1) {
                const depth =
                    a.depth + weightB * (b.depth - a.depth) + weightC * (c.depth - a.depth);
                if (partCodes[index] === 0 || depth > depths[index]) {
                    depths[index] = depth;
                    partCodes[index] = partCode;
                    luminances[index] =
                        a.luminance +
                        weightB * (b.luminance - a.luminance) +
                        weightC * (c.luminance - a.luminance);
                }
            }
            weightB += stepB;
            weightC += stepC;
        }
    }
}

/** Darkens each sample that has a nearer surface beside it, in the direction of the light. */
function castShadows(buffer: SampleBuffer, lighting: Lighting, samplesPerInch: number): void {
    const { width, depths, luminances, partCodes } = buffer;
    const { shadowOffset, shadowGain } = lighting;
    const offset =
        Math.ceil(shadowOffset.y * samplesPerInch) * width -
        Math.round(shadowOffset.x * samplesPerInch);
    for (
        let index = Math.max(offset, 0) | 0, caster = 0;
        index < depths.length;
        index++, caster++
    ) {
        if (partCodes[caster] !== 0 && depths[caster] > depths[index] + SHADOW_DEPTH_BIAS) {
            luminances[index] *= shadowGain;
        }
    }
}

function resolveSamples({ width, height, partCodes, luminances }: SampleBuffer, size: Size): Layer {
    const [luminance, coverage, rackMask, headMask] = Array.from({ length: 4 }, () =>
        createGrayImage(size)
    );
    const weight = 1 / SAMPLES_PER_SIDE ** 2;
    for (let y = 0; y < height; y++) {
        const rowOffset = Math.floor(y / SAMPLES_PER_SIDE) * size.width;
        for (let x = 0; x < width; x++) {
            const partCode = partCodes[y * width + x];
            if (partCode !== 0) {
                const index = (rowOffset + x / SAMPLES_PER_SIDE) | 0;
                luminance.data[index] += weight * Math.min(luminances[y * width + x], 1.3);
                coverage.data[index] += weight;
                rackMask.data[index] += partCode === PART_CODES.rack ? weight : 0;
                headMask.data[index] += partCode === PART_CODES.head ? weight : 0;
            }
        }
    }
    return { luminance, coverage, rackMask, headMask };
}

/** Draws Gouraud-shaded tubes through a supersampled depth buffer. */
export function rasterizeTubes(
    tubes: Tube[],
    camera: Camera,
    lighting: Lighting,
    size: Size
): Layer {
    const width = size.width * SAMPLES_PER_SIDE;
    const height = size.height * SAMPLES_PER_SIDE;
    const buffer = {
        width,
        height,
        depths: new Float32Array(width * height),
        luminances: new Float32Array(width * height),
        partCodes: new Uint8Array(width * height),
    };
    for (const tube of tubes) {
        const rings = buildVertexRings(tube, camera, lighting.shade);
        const partCode = PART_CODES[tube.part];
        for (let ringIndex = 1; ringIndex < rings.length; ringIndex++) {
            const start = rings[ringIndex - 1];
            const end = rings[ringIndex];
            for (let index = 0; index < tube.segmentCount; index++) {
                const nextIndex = (index + 1) % tube.segmentCount;
                fillTriangle(buffer, start[index], start[nextIndex], end[index], partCode);
                fillTriangle(buffer, start[nextIndex], end[nextIndex], end[index], partCode);
            }
        }
    }
    castShadows(buffer, lighting, camera.pixelsPerInch * SAMPLES_PER_SIDE);
    return resolveSamples(buffer, size);
}
