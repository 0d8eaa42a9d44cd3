import { CELL_SIZE_M } from '../../geo';
import { smoothstep } from '../kernels/curve';
import type { GridSize } from '../kernels/grid-size';
import { Landform, type TerrainLayers } from '../layers';
import type { Relief } from './relief';

/** The scale level whose curvature defines landforms: a sigma of about 50 m. */
const SHAPE_LEVEL = 2;
/** The scale level that gives the trend of the surrounding hillside: a sigma of about 90 m. */
const HILLSIDE_LEVEL = 3;
/** Converts a second difference to a bend: the rise from curvature alone, 100 m away. */
const BEND_SCALE = (100 / CELL_SIZE_M) ** 2 / 2;
const GRADE_SCALE = 1 / (2 * CELL_SIZE_M);
/** A swale that stands out on a plain is noise on a mountain, so the full bend grows with grade. */
const FULL_BEND_ON_LEVEL_M = 4;
const FULL_BEND_PER_GRADE_M = 45;
const MAX_AXIS_DISTANCE_CELLS = 4;
const BENCH_REACH_CELLS = 4;
const BENCH_REACH_M = BENCH_REACH_CELLS * CELL_SIZE_M;
const MAX_BENCH_GRADE = 0.3;
const MIN_HILLSIDE_GRADE = 0.05;
const MIN_NAMED_STRENGTH = 0.5;

type LandformLayers = Pick<
    TerrainLayers,
    'landform' | 'travelLandformStrength' | 'beddingLandformStrength'
>;

export function computeLandforms(size: GridSize, relief: Relief): LandformLayers {
    const { columnCount, rowCount } = size;
    const shapeM = relief.levels[SHAPE_LEVEL].elevationM;
    const { hillsideGrades, benchStrengths } = measureHillsides(size, relief);
    const landform = new Uint8Array(shapeM.length);
    const travelLandformStrength = new Uint8Array(shapeM.length);
    const beddingLandformStrength = new Uint8Array(shapeM.length);
    const margin = BENCH_REACH_CELLS;

    for (let row = margin; row < rowCount - margin; row++) {
        const endCell = (row + 1) * columnCount - margin;
        for (let cell = row * columnCount + margin; cell < endCell; cell++) {
            const north = cell - columnCount;
            const south = cell + columnCount;
            // First and second differences per cell, with x east and y north.
            const dx = (shapeM[cell + 1] - shapeM[cell - 1]) / 2;
            const dy = (shapeM[north] - shapeM[south]) / 2;
            const dxx = shapeM[cell + 1] + shapeM[cell - 1] - 2 * shapeM[cell];
            const dyy = shapeM[north] + shapeM[south] - 2 * shapeM[cell];
            const dxy =
                (shapeM[north + 1] - shapeM[north - 1] - shapeM[south + 1] + shapeM[south - 1]) / 4;
            const halfDifference = (dxx - dyy) / 2;
            const eigenvalueSpread = Math.sqrt(halfDifference * halfDifference + dxy * dxy);
            const concaveBendM = BEND_SCALE * (eigenvalueSpread + (dxx + dyy) / 2);
            const convexBendM = BEND_SCALE * (eigenvalueSpread - (dxx + dyy) / 2);

            let saddle = 0;
            if (concaveBendM > 0.5 && convexBendM > 0.5) {
                // One Newton step gives the offset to the point where the ground is level.
                const x = dyy * dx - dxy * dy;
                const y = dxx * dy - dxy * dx;
                const distanceCells = Math.sqrt(x * x + y * y) / (dxy * dxy - dxx * dyy);
                saddle = getSaddleStrength(concaveBendM, convexBendM, distanceCells);
            }

            // Split the squared gradient into its parts across and along the dominant fold.
            const isConvex = convexBendM > concaveBendM;
            const bendM = isConvex ? convexBendM : concaveBendM;
            const squaredRise = dx * dx + dy * dy;
            const skew =
                ((dx * dx - dy * dy) * halfDifference + 2 * dx * dy * dxy) /
                (eigenvalueSpread || 1);
            const squaredRiseAcross = (squaredRise + (isConvex ? -skew : skew)) / 2;

            // The shoulder and the foot of a hill also bend, but are far from any fold's axis.
            const axisDistanceCells =
                (BEND_SCALE * Math.sqrt(Math.abs(squaredRiseAcross))) / (bendM || 1);
            const bench = benchStrengths[cell];
            if (axisDistanceCells >= MAX_AXIS_DISTANCE_CELLS && saddle === 0 && bench === 0)
                continue;

            const fullBendM = FULL_BEND_ON_LEVEL_M + FULL_BEND_PER_GRADE_M * hillsideGrades[cell];
            const bend =
                smoothstep(0, fullBendM, bendM) *
                smoothstep(MAX_AXIS_DISTANCE_CELLS, 1.5, axisDistanceCells);
            // A point is a crest that falls away along its length.
            const gradeAlong =
                Math.sqrt(Math.abs(squaredRise - squaredRiseAcross)) * 2 * GRADE_SCALE;
            const descent = smoothstep(0.03, 0.12, gradeAlong);
            const crest = isConvex ? bend * (0.7 + 0.3 * descent) : 0;

            travelLandformStrength[cell] = 100 * Math.max(saddle, 0.9 * bench, 0.35 * bend) + 0.5;
            beddingLandformStrength[cell] = 100 * Math.max(crest, 0.9 * bench) * (1 - saddle) + 0.5;
            if (saddle >= MIN_NAMED_STRENGTH) landform[cell] = Landform.saddle;
            else if (bench >= MIN_NAMED_STRENGTH) landform[cell] = Landform.bench;
            else if (bend < MIN_NAMED_STRENGTH) landform[cell] = Landform.none;
            else if (!isConvex) landform[cell] = Landform.draw;
            else landform[cell] = descent >= MIN_NAMED_STRENGTH ? Landform.point : Landform.ridge;
        }
    }
    return { landform, travelLandformStrength, beddingLandformStrength };
}

function getSaddleStrength(
    concaveBendM: number,
    convexBendM: number,
    distanceCells: number
): number {
    const proximity = smoothstep(3.5, 1, distanceCells);
    if (proximity === 0) return 0;
    const depth = smoothstep(0.5, 2, Math.min(concaveBendM, convexBendM));
    // A slight hump in a valley floor has the same curvature signs, but crosses no ridge.
    const ridgeShare = smoothstep(0.15, 0.4, convexBendM / concaveBendM);
    return proximity * depth * ridgeShare;
}

/** A bench is gentle ground with steeper ground both above and below it along the fall line. */
function measureHillsides({ columnCount, rowCount }: GridSize, relief: Relief) {
    const { gradeEast, gradeNorth, levels } = relief;
    const { elevationM } = levels[0];
    const hillsideM = levels[HILLSIDE_LEVEL].elevationM;
    const hillsideGrades = new Float32Array(elevationM.length);
    const benchStrengths = new Float32Array(elevationM.length);
    const margin = BENCH_REACH_CELLS;
    for (let row = margin; row < rowCount - margin; row++) {
        const endCell = (row + 1) * columnCount - margin;
        for (let cell = row * columnCount + margin; cell < endCell; cell++) {
            const east = (hillsideM[cell + 1] - hillsideM[cell - 1]) * GRADE_SCALE;
            const north =
                (hillsideM[cell - columnCount] - hillsideM[cell + columnCount]) * GRADE_SCALE;
            const hillsideGrade = Math.sqrt(east * east + north * north);
            hillsideGrades[cell] = hillsideGrade;
            const grade = Math.sqrt(
                gradeEast[cell] * gradeEast[cell] + gradeNorth[cell] * gradeNorth[cell]
            );
            if (hillsideGrade < MIN_HILLSIDE_GRADE || grade > MAX_BENCH_GRADE) continue;

            const reach = BENCH_REACH_CELLS / hillsideGrade;
            const uphillOffset =
                Math.floor(east * reach + 0.5) - Math.floor(north * reach + 0.5) * columnCount;
            const riseM = elevationM[cell + uphillOffset] - elevationM[cell];
            const fallM = elevationM[cell] - elevationM[cell - uphillOffset];
            const gradeContrast = Math.min(riseM, fallM) / BENCH_REACH_M - grade;
            benchStrengths[cell] =
                smoothstep(0.02, 0.1, gradeContrast) * smoothstep(MAX_BENCH_GRADE, 0.15, grade);
        }
    }
    return { hillsideGrades, benchStrengths };
}
