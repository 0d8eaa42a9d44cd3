import {
    addScaled,
    normalizeVector,
    ORIGIN,
    X_AXIS,
    Z_AXIS,
    type Rotation,
    type Vector,
} from './vector';

export type Part = 'rack' | 'head' | 'body' | 'prop';

/** An elliptical cross-section. */
export interface Ring {
    center: Vector;
    halfHeight: number;
    halfWidth: number;
}

/** A surface lofted through rings: the one primitive that every scene is made of. */
export interface Tube {
    part: Part;
    rings: Ring[];
    /** The direction of the first ring's width. */
    widthAxis: Vector;
    segmentCount: number;
    /** `elevation` runs from -1 on the ring's underside to 1 on its top. */
    getAlbedo: (ringIndex: number, elevation: number) => number;
}

export function createRing(center: Vector, halfHeight: number, halfWidth = halfHeight): Ring {
    return { center, halfHeight, halfWidth };
}

export function createSphere(part: Part, center: Vector, radius: number, albedo: number): Tube {
    const rings = [-1, -0.8, -0.3, 0.3, 0.8, 1].map((offset) =>
        createRing(addScaled(center, X_AXIS, offset * radius), radius * Math.sqrt(1 - offset ** 2))
    );
    return { part, rings, widthAxis: Z_AXIS, segmentCount: 8, getAlbedo: () => albedo };
}

/** Returns a polyline of exactly `length`, in equal steps along `getDirection(fraction)`. */
export function tracePath(
    start: Vector,
    length: number,
    stepCount: number,
    getDirection: (fraction: number) => Vector
): Vector[] {
    const points = [start];
    for (let step = 0; step < stepCount; step++) {
        const direction = normalizeVector(getDirection((step + 0.5) / stepCount));
        points.push(addScaled(points[step], direction, length / stepCount));
    }
    return points;
}

export function transformTubes(
    tubes: Tube[],
    rotate: Rotation,
    offset = ORIGIN,
    scale = 1
): Tube[] {
    return tubes.map((tube) => ({
        ...tube,
        widthAxis: rotate(tube.widthAxis),
        rings: tube.rings.map(({ center, halfHeight, halfWidth }) =>
            createRing(
                addScaled(offset, rotate(center), scale),
                halfHeight * scale,
                halfWidth * scale
            )
        ),
    }));
}
