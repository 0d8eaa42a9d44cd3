/** In inches. An animal faces +x, with +y up and +z to its right. */
export interface Vector {
    x: number;
    y: number;
    z: number;
}

export type Rotation = (vector: Vector) => Vector;

export function createVector(x: number, y: number, z: number): Vector {
    return { x, y, z };
}

export const ORIGIN = createVector(0, 0, 0);
export const X_AXIS = createVector(1, 0, 0);
export const Z_AXIS = createVector(0, 0, 1);

export function addScaled(start: Vector, step: Vector, factor = 1): Vector {
    return createVector(
        start.x + step.x * factor,
        start.y + step.y * factor,
        start.z + step.z * factor
    );
}

export function computeDot(first: Vector, second: Vector): number {
    return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function computeCross(first: Vector, second: Vector): Vector {
    return createVector(
        first.y * second.z - first.z * second.y,
        first.z * second.x - first.x * second.z,
        first.x * second.y - first.y * second.x
    );
}

export function measureDistance(start: Vector, end: Vector): number {
    const offset = addScaled(end, start, -1);
    return Math.sqrt(computeDot(offset, offset));
}

export function normalizeVector(vector: Vector): Vector {
    return addScaled(ORIGIN, vector, 1 / (Math.sqrt(computeDot(vector, vector)) || 1));
}

export function interpolateVectors(start: Vector, end: Vector, fraction: number): Vector {
    return addScaled(start, addScaled(end, start, -1), fraction);
}

/** Rolls about x, then pitches +x toward +y, then yaws +x toward +z. Angles are in degrees. */
export function createRotation({ yaw = 0, pitch = 0, roll = 0 }): Rotation {
    const radians = [yaw, pitch, roll].map((degrees) => (degrees * Math.PI) / 180);
    const [yawSine, pitchSine, rollSine] = radians.map(Math.sin);
    const [yawCosine, pitchCosine, rollCosine] = radians.map(Math.cos);
    return ({ x, y, z }) => {
        const rolledY = y * rollCosine - z * rollSine;
        const rolledZ = y * rollSine + z * rollCosine;
        const pitchedX = x * pitchCosine - rolledY * pitchSine;
        return createVector(
            pitchedX * yawCosine - rolledZ * yawSine,
            x * pitchSine + rolledY * pitchCosine,
            pitchedX * yawSine + rolledZ * yawCosine
        );
    };
}
