import type { Random } from '../random';
import type { Anatomy } from './anatomy';
import { createRing, tracePath, type Ring, type Tube } from './tube';
import {
    addScaled,
    createRotation,
    createVector,
    interpolateVectors,
    Z_AXIS,
    type Vector,
} from './vector';

/** Each section holds x, y, half height and half width, in inches from the base of the neck. */
const TORSO_SECTIONS = [
    [-37, 0, 0.5, 0.5],
    [-35, -1, 5, 4],
    [-30, -1.5, 7.3, 6],
    [-23, -2.2, 7.3, 6.5],
    [-15, -3.2, 8.3, 7],
    [-7, -2.8, 8.6, 6.2],
    [-1, -2.5, 7.6, 5.3],
    [2.8, -2.5, 4.8, 3.6],
    [4, -2.5, 0.5, 0.5],
];
const FORELEG_SECTIONS = [
    [0, 3, 2, 0.5],
    [0, -3, 4, 2.2],
    [-0.8, -9, 2.2, 1.5],
    [-0.3, -16, 0.95, 0.85],
    [-0.2, -18, 1.05, 0.95],
    [-0.3, -20, 0.7, 0.6],
    [-0.3, -27, 0.7, 0.65],
    [0.7, -30, 1, 0.85],
];
const HIND_LEG_SECTIONS = [
    [0, 4, 3, 0.5],
    [0, -2, 5.8, 2.9],
    [0, -8, 4, 2],
    [-4, -14, 1.5, 0.9],
    [-5.2, -16.5, 1.4, 1],
    [-5, -19, 0.85, 0.65],
    [-4.2, -27, 0.75, 0.65],
    [-3, -30, 1, 0.85],
];
const NECK_RADII = [5.6, 4.6, 3.8, 3.25, 2.85, 2.55, 2];
const THROAT_PATCH_INDEX = 4;
const TAIL_RADII = [1, 1.7, 1.9, 1.4, 0.2];

function createBodyTube(rings: Ring[], getAlbedo: Tube['getAlbedo'], segmentCount: number): Tube {
    return { part: 'body', rings, widthAxis: Z_AXIS, segmentCount, getAlbedo };
}

function buildLeg(random: Random, anatomy: Anatomy, sections: number[][], joint: Vector): Tube {
    const swing = createRotation({ pitch: random.drawNormal(0, 11) });
    const rings = sections.map(([x, y, halfHeight, halfWidth], index) => {
        const girth = index < 3 ? anatomy.bodyGirth : anatomy.legGirth;
        const center = addScaled(joint, swing(createVector(x, y * anatomy.legLength, 0)));
        return createRing(center, halfHeight * girth, halfWidth * girth);
    });
    return createBodyTube(rings, () => 1, 8);
}

/** Builds the torso, legs and tail. Their origin is the base of the neck. */
export function buildBody(random: Random, anatomy: Anatomy): Tube[] {
    const { bodyGirth, whiteAlbedo } = anatomy;
    const backShade = random.drawUniform(0, 0.25);
    const torso = createBodyTube(
        TORSO_SECTIONS.map(([x, y, halfHeight, halfWidth]) =>
            createRing(createVector(x, y, 0), halfHeight * bodyGirth, halfWidth * bodyGirth)
        ),
        (_, elevation) => (elevation < -0.9 ? whiteAlbedo : 1 - backShade * elevation),
        12
    );
    const legs = [-3.6 * bodyGirth, 3.6 * bodyGirth].flatMap((z) => [
        buildLeg(random, anatomy, FORELEG_SECTIONS, createVector(-3, -2.5, z)),
        buildLeg(random, anatomy, HIND_LEG_SECTIONS, createVector(-30, -2.5, z)),
    ]);
    const tailRise = random.drawBoolean(0.2) ? 2 : -3;
    const tailPath = tracePath(createVector(-35, 2.5, 0), 11, 4, (fraction) =>
        createVector(fraction - 1.2, tailRise * fraction, 0)
    );
    const tail = createBodyTube(
        tailPath.map((point, index) =>
            createRing(point, TAIL_RADII[index] * 0.6, TAIL_RADII[index])
        ),
        (_, elevation) => (elevation < -0.5 ? 0.8 : whiteAlbedo),
        6
    );
    return [torso, ...legs, tail];
}

/** Joins `base` to `top` along a sagging curve, with the white throat patch under the jaw. */
export function buildNeck(anatomy: Anatomy, base: Vector, top: Vector, widthAxis: Vector): Tube {
    const control = addScaled(interpolateVectors(base, top, 0.55), createVector(0, -2, 0));
    const rings = NECK_RADII.map((radius, index) => {
        const fraction = index / (NECK_RADII.length - 1);
        const center = interpolateVectors(
            interpolateVectors(base, control, fraction),
            interpolateVectors(control, top, fraction),
            fraction
        );
        const girth = 1 + (anatomy.neckGirth - 1) * (index === 0 || fraction === 1 ? 0.4 : 1);
        return createRing(center, radius * girth * 1.08, radius * girth * 0.88);
    });
    const getAlbedo: Tube['getAlbedo'] = (index, elevation) =>
        index === THROAT_PATCH_INDEX && elevation < -0.6 ? anatomy.whiteAlbedo : 1;
    return { ...createBodyTube(rings, getAlbedo, 12), widthAxis };
}
