import { CELL_SIZE_M } from '../../geo';
import { smoothstep } from '../kernels/curve';
import type { GridSize } from '../kernels/grid-size';
import { DOWNHILL_SCALE, RESPONSE_SCALE, type WindLayers } from '../layers';
import type { Relief, ScaleLevel } from './relief';

const FOREST_ROUGHNESS_M = 1;
const FORECAST_HEIGHT_M = 10;
/** A hill deflects the wind that blows at this fraction of its horizontal scale above it. */
const DRIVING_HEIGHT_PER_SIGMA = 0.45;
/** The grade at which slope flow and lee effects have half their strength: about 3°. */
const HALF_STRENGTH_GRADE = 0.05;
/** Drainage is about 5% as deep as its descent, so it reaches stand height over this range. */
const MIN_DRAINAGE_DROP_M = 100;
const FULL_DRAINAGE_DROP_M = 350;
const UPHILL_STEP_CELLS = 2;
const MAX_UPHILL_STEPS = 25;
const MAX_UPHILL_CELLS = UPHILL_STEP_CELLS * MAX_UPHILL_STEPS;

export function computeWindLayers(size: GridSize, relief: Relief): WindLayers {
    return {
        ...computeResponseTensor(size, computePotential(relief.levels)),
        ...computeSlopeFlow(size, relief),
    };
}

function toSignedByte(value: number): number {
    return value > 127 ? 127 : value < -127 ? -127 : Math.floor(value + 0.5);
}

/**
 * In linear potential flow, the perturbation of the wind is the negative Hessian of the terrain
 * filtered by 1/|k|. That filter equals sqrt(2/pi) times the integral of Gaussian blurs over sigma,
 * so a weighted sum of the scale space gives it in linear time, without an FFT's wraparound.
 */
function computePotential(levels: ScaleLevel[]): Float64Array {
    const potential = new Float64Array(levels[0].elevationM.length);
    let bandStartM = 0;
    for (const [index, { elevationM, sigmaM }] of levels.entries()) {
        const nextSigmaM = index + 1 < levels.length ? levels[index + 1].sigmaM : 2 * sigmaM;
        const bandEndM = Math.sqrt(sigmaM * nextSigmaM);
        const logProfileGain =
            Math.log((DRIVING_HEIGHT_PER_SIGMA * sigmaM) / FOREST_ROUGHNESS_M) /
            Math.log(FORECAST_HEIGHT_M / FOREST_ROUGHNESS_M);
        const weightM = Math.sqrt(2 / Math.PI) * (bandEndM - bandStartM) * logProfileGain;
        addScaled(potential, elevationM, weightM);
        bandStartM = bandEndM;
    }
    return potential;
}

function addScaled(sums: Float64Array, values: Float32Array, weight: number): void {
    for (let cell = 0; cell < sums.length; cell++) sums[cell] += weight * values[cell];
}

function computeResponseTensor({ columnCount, rowCount }: GridSize, potential: Float64Array) {
    const responseEastEast = new Int8Array(potential.length);
    const responseEastNorth = new Int8Array(potential.length);
    const responseNorthNorth = new Int8Array(potential.length);
    const scale = -RESPONSE_SCALE / CELL_SIZE_M ** 2;
    for (let row = 1; row < rowCount - 1; row++) {
        for (let cell = row * columnCount + 1; cell < (row + 1) * columnCount - 1; cell++) {
            const north = cell - columnCount;
            const south = cell + columnCount;
            const eastEast = potential[cell + 1] + potential[cell - 1] - 2 * potential[cell];
            const northNorth = potential[north] + potential[south] - 2 * potential[cell];
            const northDifference = potential[north + 1] - potential[north - 1];
            const southDifference = potential[south + 1] - potential[south - 1];
            const eastNorth = (northDifference - southDifference) / 4;
            responseEastEast[cell] = toSignedByte(scale * eastEast);
            responseEastNorth[cell] = toSignedByte(scale * eastNorth);
            responseNorthNorth[cell] = toSignedByte(scale * northNorth);
        }
    }
    return { responseEastEast, responseEastNorth, responseNorthNorth };
}

/** Returns how many uphill steps of `stepCells` from the center of cell `index` stay on one axis. */
function countStepsOnGrid(index: number, stepCells: number, cellCount: number): number {
    const roomCells = stepCells < 0 ? index : cellCount - 1 - index;
    if (roomCells >= MAX_UPHILL_CELLS) return MAX_UPHILL_STEPS;
    return Math.min(MAX_UPHILL_STEPS, (roomCells + 0.49) / Math.abs(stepCells)) | 0;
}

function computeSlopeFlow({ columnCount, rowCount }: GridSize, relief: Relief) {
    const { gradeEast, gradeNorth } = relief;
    const { elevationM } = relief.levels[0];
    const downhillEast = new Int8Array(elevationM.length);
    const downhillNorth = new Int8Array(elevationM.length);
    const drainageStrength = new Uint8Array(elevationM.length);
    for (let row = 0, cell = 0; row < rowCount; row++) {
        for (let column = 0; column < columnCount; column++, cell++) {
            const east = gradeEast[cell];
            const north = gradeNorth[cell];
            const grade = Math.sqrt(east * east + north * north);
            if (grade === 0) continue;
            const scale = -DOWNHILL_SCALE / (grade + HALF_STRENGTH_GRADE);
            downhillEast[cell] = toSignedByte(east * scale);
            downhillNorth[cell] = toSignedByte(north * scale);

            // March straight uphill to the crest that feeds this cell.
            const stepX = east * (UPHILL_STEP_CELLS / grade);
            const stepY = -north * (UPHILL_STEP_CELLS / grade);
            const stepCount = Math.min(
                countStepsOnGrid(column, stepX, columnCount),
                countStepsOnGrid(row, stepY, rowCount)
            );
            let crestM = elevationM[cell];
            const fullDropCrestM = crestM + FULL_DRAINAGE_DROP_M;
            let x = column + 0.5;
            let y = row + 0.5;
            for (let step = 0; step < stepCount && crestM < fullDropCrestM; step++) {
                x += stepX;
                y += stepY;
                const nextM = elevationM[Math.imul(y, columnCount) + (x | 0)];
                if (nextM <= crestM) break;
                crestM = nextM;
            }
            const dropM = crestM - elevationM[cell];
            drainageStrength[cell] =
                100 * smoothstep(MIN_DRAINAGE_DROP_M, FULL_DRAINAGE_DROP_M, dropM);
        }
    }
    return { downhillEast, downhillNorth, drainageStrength };
}
