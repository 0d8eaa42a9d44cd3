import { createNoise } from './noise';
import type { PlanePoint } from './plane';

export const DRAINAGE_CELL_SIZE_M = 36;

const ROTATION_COSINE = Math.cos(0.47);
const ROTATION_SINE = Math.sin(0.47);
const SHEAR_AMPLITUDE_CELLS = 45;

const sampleShearNoise = createNoise(4, 1700);

function getShear(position: number, axisSeed: number): number {
    return SHEAR_AMPLITUDE_CELLS * sampleShearNoise(position, axisSeed * 5000);
}

/**
 * Maps the plane onto the repeating drainage grid, in cells. A rotation and two slowly varying
 * shears disguise the repetition, and each has an exact inverse.
 */
export function toDrainagePoint({ x, y }: PlanePoint): PlanePoint {
    const rotatedX = (x * ROTATION_COSINE + y * ROTATION_SINE) / DRAINAGE_CELL_SIZE_M;
    const rotatedY = (y * ROTATION_COSINE - x * ROTATION_SINE) / DRAINAGE_CELL_SIZE_M;
    const shearedX = rotatedX + getShear(rotatedY, 1);
    return { x: shearedX, y: rotatedY + getShear(shearedX, 2) };
}

export function fromDrainagePoint({ x, y }: PlanePoint): PlanePoint {
    const rotatedY = y - getShear(x, 2);
    const rotatedX = x - getShear(rotatedY, 1);
    return {
        x: (rotatedX * ROTATION_COSINE - rotatedY * ROTATION_SINE) * DRAINAGE_CELL_SIZE_M,
        y: (rotatedY * ROTATION_COSINE + rotatedX * ROTATION_SINE) * DRAINAGE_CELL_SIZE_M,
    };
}
