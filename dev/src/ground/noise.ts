import { createNoise2D, type NoiseFunction2D } from 'simplex-noise';

/** Hashes three integers to a number in [0, 1), with the MurmurHash3 finalizer. */
export function hashToUnit(x: number, y: number, seed: number): number {
    let hash = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y, 0x165667b1) ^ Math.imul(seed, 0x9e3779b1);
    hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

export function createRandom(seed: number): () => number {
    let index = 0;
    return () => hashToUnit(index++, 0, seed);
}

/** Returns simplex noise in [-1, 1] whose features are about `wavelength` apart. */
export function createNoise(seed: number, wavelength: number): NoiseFunction2D {
    const sampleNoise = createNoise2D(createRandom(seed));
    return (x, y) => sampleNoise(x / wavelength, y / wavelength);
}
