import { createGrayImage, resizeImage, type GrayImage, type Size } from '@leeside/core/antler';

import { Random } from '../random';
import { paintBlade, paintPlant, paintStroke, paintTree, type Stroke } from './strokes';

const TEXTURE_KINDS = ['noise', 'leaves', 'weeds', 'grass', 'woods'] as const;
export type TextureKind = (typeof TEXTURE_KINDS)[number];

const TEXTURE_SIDE = 384;
const TEXTURE_SIZE = { width: TEXTURE_SIDE, height: TEXTURE_SIDE };
const VARIANT_COUNT = 40;

/** Rescales `image` in place to a mean of 0 and a deviation of 1. */
function standardizeImage(image: GrayImage): GrayImage {
    const { data } = image;
    let [sum, squareSum] = [0, 0];
    for (let index = 0; index < data.length; index++) {
        sum += data[index];
        squareSum += data[index] ** 2;
    }
    const mean = sum / data.length;
    const deviation = Math.sqrt(squareSum / data.length - mean ** 2);
    for (let index = 0; index < data.length; index++) {
        data[index] = (data[index] - mean) / deviation;
    }
    return image;
}

function createFractalNoise(random: Random): GrayImage {
    const image = createGrayImage(TEXTURE_SIZE);
    const persistence = random.drawUniform(0.65, 1.1);
    for (let side = 6, gain = 1; side <= TEXTURE_SIDE; side *= 2, gain *= persistence) {
        const lattice = createGrayImage({ width: side, height: side });
        for (let index = 0; index < lattice.data.length; index++) {
            lattice.data[index] = random.drawUniform(-gain, gain);
        }
        const octave = resizeImage(lattice, TEXTURE_SIZE).data;
        for (let index = 0; index < octave.length; index++) {
            image.data[index] += octave[index];
        }
    }
    return standardizeImage(image);
}

function createTexture(random: Random, kind: TextureKind): GrayImage {
    const image = createFractalNoise(random);
    const illumination = image.data.slice();
    const baseGain = random.drawUniform(0.2, 1);
    for (let index = 0; index < image.data.length; index++) {
        image.data[index] *= baseGain;
    }
    const clumping = random.drawUniform(0.1, 1);
    function drawStroke(angleDeviation: number, length: number, radius: number): Stroke {
        const x = random.drawUniform(0, TEXTURE_SIDE);
        const y = random.drawUniform(0, TEXTURE_SIDE + length / 2);
        const light =
            illumination[Math.min(Math.floor(y), TEXTURE_SIDE - 1) * TEXTURE_SIDE + Math.floor(x)];
        const size = random.drawLogUniform(0.4, 1.8);
        return {
            x,
            y,
            angle: random.drawNormal(0, angleDeviation),
            length: length * size,
            radius: radius * size,
            luminance: random.drawNormal(light * clumping, 1.2),
        };
    }
    if (kind === 'leaves') {
        const radius = random.drawLogUniform(0.8, 4);
        const length = radius * random.drawUniform(0.5, 5);
        for (let count = random.drawUniform(6000, 22000) / radius ** 1.6; count > 0; count--) {
            paintStroke(image, drawStroke(3, length, radius));
        }
    } else if (kind === 'grass') {
        const length = random.drawLogUniform(8, 60);
        const disorder = random.drawLogUniform(0.12, 1.2);
        for (let count = random.drawUniform(15000, 90000) / length; count > 0; count--) {
            paintBlade(image, random, drawStroke(disorder, length, 0.5 + length / 80));
        }
    } else if (kind === 'weeds') {
        const length = random.drawLogUniform(30, 110);
        const disorder = random.drawLogUniform(0.3, 2);
        for (let count = random.drawUniform(4000, 18000) / length; count > 0; count--) {
            paintPlant(image, random, drawStroke(disorder, length, 0.6));
        }
    } else if (kind === 'woods') {
        const disorder = random.drawLogUniform(0.08, 1.2);
        const radius = random.drawLogUniform(1, 3.5);
        for (let count = random.drawLogUniform(12, 90); count > 0; count--) {
            paintTree(image, random, drawStroke(disorder, 130, radius), 3);
            if (random.drawBoolean(0.3)) {
                paintStroke(image, drawStroke(0.05, 400, radius * 1.6));
            }
        }
    }
    return standardizeImage(image);
}

/** Maps `count` pixels to texture coordinates, reflecting at the texture's edges. */
function listCoordinates(random: Random, count: number, scale: number): Float32Array {
    const limit = TEXTURE_SIDE - 1.01;
    const start = random.drawUniform(0, 2 * limit);
    return new Float32Array(count).map((_, index) =>
        Math.abs(((start + index / scale) % (2 * limit)) - limit)
    );
}

/** Procedural textures, each painted on first use and then shared between renders. */
export class TextureBank {
    private readonly textures = new Map<number, GrayImage>();

    constructor(private readonly seed: number) {}

    /** Returns a random patch, magnified by the scales, with a deviation of about 1. */
    drawPatch(
        random: Random,
        kind: TextureKind,
        { width, height }: Size,
        scaleX: number,
        scaleY = scaleX
    ): Float32Array {
        const { data } = this.getTexture(kind, random.drawInteger(0, VARIANT_COUNT - 1));
        const columns = listCoordinates(random, width, scaleX);
        const rows = listCoordinates(random, height, scaleY);
        const patch = new Float32Array(width * height);
        for (let y = 0; y < height; y++) {
            const row = rows[y] | 0;
            const rowFraction = rows[y] - row;
            for (let x = 0; x < width; x++) {
                const column = columns[x] | 0;
                const fraction = columns[x] - column;
                const upper = row * TEXTURE_SIDE + column;
                const lower = upper + TEXTURE_SIDE;
                const upperValue = data[upper] + (data[upper + 1] - data[upper]) * fraction;
                const lowerValue = data[lower] + (data[lower + 1] - data[lower]) * fraction;
                patch[y * width + x] = upperValue + (lowerValue - upperValue) * rowFraction;
            }
        }
        return patch;
    }

    private getTexture(kind: TextureKind, variant: number): GrayImage {
        const key = TEXTURE_KINDS.indexOf(kind) * VARIANT_COUNT + variant;
        // Negative seeds keep the textures independent of the scenes, whose seeds are positive.
        const texture =
            this.textures.get(key) ?? createTexture(new Random(-1 - this.seed - key), kind);
        this.textures.set(key, texture);
        return texture;
    }
}
