import { CELL_SIZE_M, RADIANS_PER_DEGREE } from '../../geo';
import { applyMeanFilter } from '../kernels/filters';
import { fillGaps } from '../kernels/gap-fill';
import type { GridSize } from '../kernels/grid-size';

/** Each level of the scale space is the previous level under a mean filter of this radius. */
const LEVEL_RADII_CELLS = [1, 2, 4, 8, 16];
/** The smoothing that bilinear resampling has already applied. */
const RESAMPLING_VARIANCE_CELLS = 1 / 6;
const HORN_DIVISOR_M = 8 * CELL_SIZE_M;
const DEGREES_PER_RADIAN = 1 / RADIANS_PER_DEGREE;

/** Whole degrees up to 83°, by the grade times `SLOPE_TABLE_STEPS`. It saves an arctangent. */
const SLOPE_TABLE_STEPS = 2048;
const SLOPE_BY_GRADE = new Uint8Array(8 * SLOPE_TABLE_STEPS);
for (let slopeDeg = 1; slopeDeg < 90; slopeDeg++) {
    const minGrade = Math.tan((slopeDeg - 0.5) * RADIANS_PER_DEGREE);
    SLOPE_BY_GRADE.fill(slopeDeg, Math.round(minGrade * SLOPE_TABLE_STEPS));
}

export interface ScaleLevel {
    elevationM: Float32Array;
    /** The standard deviation of the accumulated smoothing kernel. */
    sigmaM: number;
}

export interface Gradient {
    /** Rise over run toward the east. */
    gradeEast: Float32Array;
    gradeNorth: Float32Array;
}

export interface Relief extends Gradient {
    /** Gap-free elevation from unsmoothed (index 0) to a sigma of about 330 m. */
    levels: ScaleLevel[];
}

export function computeRelief(size: GridSize, elevationWithGapsM: Float32Array): Relief {
    let elevationM = fillGaps(size, elevationWithGapsM);
    let varianceCells = RESAMPLING_VARIANCE_CELLS;
    const levels = [{ elevationM, sigmaM: Math.sqrt(varianceCells) * CELL_SIZE_M }];
    for (const radius of LEVEL_RADII_CELLS) {
        elevationM = applyMeanFilter(size, elevationM, radius);
        varianceCells += (radius * (radius + 1)) / 3;
        levels.push({ elevationM, sigmaM: Math.sqrt(varianceCells) * CELL_SIZE_M });
    }
    return { levels, ...computeGradient(size, levels[0].elevationM) };
}

/** Applies Horn's 3 x 3 operator, which `gdaldem` also uses, to gap-free elevation. */
export function computeGradient(size: GridSize, elevationM: Float32Array): Gradient {
    const { columnCount, rowCount } = size;
    const gradeEast = new Float32Array(elevationM.length);
    const gradeNorth = new Float32Array(elevationM.length);
    for (let row = 0, cell = 0; row < rowCount; row++) {
        const north = row > 0 ? -columnCount : 0;
        const south = row < rowCount - 1 ? columnCount : 0;
        for (let column = 0; column < columnCount; column++, cell++) {
            const west = column > 0 ? -1 : 0;
            const east = column < columnCount - 1 ? 1 : 0;
            const northeastRise = elevationM[cell + north + east] - elevationM[cell + south + west];
            const southeastRise = elevationM[cell + south + east] - elevationM[cell + north + west];
            const eastRise = elevationM[cell + east] - elevationM[cell + west];
            const northRise = elevationM[cell + north] - elevationM[cell + south];
            gradeEast[cell] = (2 * eastRise + northeastRise + southeastRise) / HORN_DIVISOR_M;
            gradeNorth[cell] = (2 * northRise + northeastRise - southeastRise) / HORN_DIVISOR_M;
        }
    }
    return { gradeEast, gradeNorth };
}

export function getSlopeDeg(gradeEast: number, gradeNorth: number): number {
    const grade = Math.sqrt(gradeEast * gradeEast + gradeNorth * gradeNorth);
    return Math.atan(grade) * DEGREES_PER_RADIAN;
}

export function computeSlopeLayer({ gradeEast, gradeNorth }: Gradient): Uint8Array {
    const slopeDeg = new Uint8Array(gradeEast.length);
    for (let cell = 0; cell < slopeDeg.length; cell++) {
        const east = gradeEast[cell];
        const north = gradeNorth[cell];
        const index = (Math.sqrt(east * east + north * north) * SLOPE_TABLE_STEPS) | 0;
        slopeDeg[cell] = SLOPE_BY_GRADE[Math.min(index, SLOPE_BY_GRADE.length - 1)];
    }
    return slopeDeg;
}
