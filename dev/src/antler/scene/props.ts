import type { Random } from '../random';
import { createRing, createSphere, tracePath, transformTubes, type Ring, type Tube } from './tube';
import {
    addScaled,
    createRotation,
    createVector,
    normalizeVector,
    Z_AXIS,
    type Vector,
} from './vector';

function createProp(rings: Ring[], albedo: number, segmentCount: number): Tube {
    return { part: 'prop', rings, widthAxis: Z_AXIS, segmentCount, getAlbedo: () => albedo };
}

function drawDirection(random: Random, deviation: number): Vector {
    return createVector(
        random.drawNormal(0, deviation),
        random.drawNormal(0, deviation),
        random.drawNormal(0, deviation / 4)
    );
}

/** A forked, bare limb shaded like an antler, so that shading alone cannot identify a rack. */
export function buildBareBranch(random: Random, start: Vector): Tube[] {
    const albedo = random.drawLogUniform(0.3, 1.8);
    function buildLimb(base: Vector, length: number, radius: number): Tube {
        const direction = addScaled(createVector(0, 0.6, 0), drawDirection(random, 0.6));
        const bend = drawDirection(random, 0.6);
        const points = tracePath(base, length, 6, (fraction) =>
            addScaled(addScaled(direction, bend, fraction), drawDirection(random, 0.12))
        );
        return createProp(
            points.map((point, index) => createRing(point, radius * (1 - index / 7.5))),
            albedo,
            5
        );
    }
    const stem = buildLimb(start, random.drawUniform(18, 55), random.drawLogUniform(0.3, 1.2));
    const twigs = Array.from({ length: random.drawInteger(1, 5) }, () => {
        const { center, halfWidth } = stem.rings[random.drawInteger(1, 5)];
        return buildLimb(center, random.drawUniform(5, 22), halfWidth * 0.8);
    });
    return [stem, ...twigs];
}

/** Scatters an animal's own parts around `center`: the right pieces in the wrong arrangement. */
export function scrambleTubes(random: Random, tubes: Tube[], center: Vector): Tube[] {
    const keptFraction = random.drawUniform(0.3, 1);
    const scatter = random.drawUniform(3, 10);
    return tubes
        .filter(({ part }) => random.drawBoolean(part === 'body' ? keptFraction / 3 : keptFraction))
        .flatMap((tube) => {
            const rotate = createRotation({
                yaw: random.drawNormal(0, 30),
                pitch: random.drawNormal(0, 80),
            });
            const position = addScaled(center, drawDirection(random, scatter));
            const offset = addScaled(position, rotate(tube.rings[0].center), -1);
            return transformTubes([{ ...tube, part: 'prop' }], rotate, offset);
        });
}

/** A pole, a log or a part of a feeder. */
export function buildCylinder(random: Random, center: Vector): Tube {
    const isPole = random.drawBoolean();
    const radius = isPole ? random.drawUniform(0.4, 1.6) : random.drawLogUniform(1.5, 9);
    const halfLength = isPole ? random.drawUniform(20, 70) : radius * random.drawUniform(1, 4);
    const axis = normalizeVector(
        addScaled(createVector(0, isPole ? 4 : 0.2, 0), drawDirection(random, 1))
    );
    const endRadius = isPole ? radius : radius * random.drawUniform(0.4, 1.1);
    const rings = [
        [-1.02, 0],
        [-1, radius],
        [-0.9, radius],
        [0.9, endRadius],
        [1, endRadius],
        [1.02, 0],
    ].map(([offset, ringRadius]) =>
        createRing(addScaled(center, axis, offset * halfLength), ringRadius)
    );
    return createProp(rings, random.drawLogUniform(0.3, 1.4), random.drawBoolean(0.3) ? 4 : 10);
}

/** A kneeling hunter who reaches toward the origin, as in a harvest photo. */
export function buildHunter(random: Random): Tube[] {
    const collar = createVector(
        random.drawNormal(0, 14),
        random.drawUniform(4, 20),
        -random.drawUniform(20, 32)
    );
    const albedo = random.drawLogUniform(0.3, 1.5);
    const torso = [
        [-40, 10],
        [-20, 9],
        [-5, 10],
        [-1, 7],
        [1, 2.4],
        [4, 2.4],
    ].map(([y, radius]) =>
        createRing(addScaled(collar, createVector(0, y, 0)), radius, radius * 0.6)
    );
    const skinAlbedo = random.drawUniform(0.7, 1.8);
    const arms = [-1, 1].flatMap((sideSign) => {
        const shoulder = addScaled(collar, createVector(sideSign * 8, -4, 0));
        const elbow = addScaled(shoulder, createVector(sideSign * 4, -11, 5));
        const hand = createVector(
            sideSign * random.drawUniform(3, 8),
            random.drawUniform(-8, 3),
            -7
        );
        const rings = [createRing(shoulder, 3), createRing(elbow, 2.6), createRing(hand, 1.5)];
        return [createProp(rings, albedo, 8), createSphere('prop', hand, 1.8, skinAlbedo)];
    });
    return [
        createProp(torso, albedo, 10),
        createSphere('prop', addScaled(collar, createVector(0, 5.5, 1)), 3.7, skinAlbedo),
        createSphere('prop', addScaled(collar, createVector(0, 7.8, 0.8)), 3.7, albedo),
        ...arms,
    ];
}
