import FlatQueue from 'flatqueue';
import { createNoise4D } from 'simplex-noise';
import { wrapIndex } from './field';
import { createRandom, hashToUnit } from './noise';

/** Cells on each side of the square drainage grid, which wraps on both axes. */
export const DRAINAGE_SIZE = 288;

const CELL_COUNT = DRAINAGE_SIZE ** 2;
const EROSION_PASS_COUNT = 22;
/** The exponent of the stream power law: channel slope falls as drained area to this power. */
const CONCAVITY = 0.52;
/** Below this drained area, in cells, ground is a hillside of uniform slope. */
const HILLSLOPE_AREA = 9;
const COLUMN_STEPS = [1, 0, -1, 0, 1, 1, -1, -1];
const ROW_STEPS = [0, 1, 0, -1, 1, -1, 1, -1];

export interface Drainage {
    /** The cell that each cell drains to. A river cell drains to itself. */
    receivers: Int32Array;
    /** The number of cells that drain through each cell. */
    areas: Float32Array;
    /** Height above the river, in cells of travel up a hillside. */
    heights: Float32Array;
}

/** Returns the row at which the river crosses `column`. */
export function getRiverRow(column: number): number {
    const angle = (2 * Math.PI * column) / DRAINAGE_SIZE;
    const meander = 4 * Math.sin(7 * angle + 2) + 2.5 * Math.sin(12 * angle);
    return DRAINAGE_SIZE / 2 + 34 * Math.sin(angle) + 13 * Math.sin(3 * angle + 1) + meander;
}

function getNeighbor(index: number, direction: number): number {
    const column = wrapIndex((index % DRAINAGE_SIZE) + COLUMN_STEPS[direction], DRAINAGE_SIZE);
    const row = wrapIndex(Math.floor(index / DRAINAGE_SIZE) + ROW_STEPS[direction], DRAINAGE_SIZE);
    return row * DRAINAGE_SIZE + column;
}

/** Samples 4D noise on a torus, so that the result wraps on both axes. */
function createWrappingNoise(seed: number, wavelengthCells: number): Float32Array {
    const sampleNoise = createNoise4D(createRandom(seed));
    const radius = DRAINAGE_SIZE / wavelengthCells / (2 * Math.PI);
    const circle = Array.from({ length: DRAINAGE_SIZE }, (_, index) => {
        const angle = (2 * Math.PI * index) / DRAINAGE_SIZE;
        return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
    });
    return new Float32Array(CELL_COUNT).map((_, index) => {
        const across = circle[index % DRAINAGE_SIZE];
        const down = circle[Math.floor(index / DRAINAGE_SIZE)];
        return sampleNoise(across.x, across.y, down.x, down.y);
    });
}

/** Grows a spanning tree outward from the river, through the lowest `resistance` first. */
function growChannels(resistance: Float32Array): Int32Array {
    const receivers = new Int32Array(CELL_COUNT).fill(-1);
    const depths = new Float32Array(CELL_COUNT);
    const queue = new FlatQueue<number>();
    for (let column = 0; column < DRAINAGE_SIZE; column += 0.25) {
        const index = Math.round(getRiverRow(column)) * DRAINAGE_SIZE + Math.floor(column);
        receivers[index] = index;
        queue.push(index, -Infinity);
    }
    for (let index = queue.pop(); index !== undefined; index = queue.pop()) {
        for (let direction = 0; direction < 8; direction++) {
            const neighbor = getNeighbor(index, direction);
            if (receivers[neighbor] !== -1) continue;
            receivers[neighbor] = index;
            depths[neighbor] = depths[index] + 1;
            const jitter = 2 * hashToUnit(neighbor, 0, 1);
            queue.push(neighbor, resistance[neighbor] + jitter + depths[neighbor] / 45);
        }
    }
    return receivers;
}

/** Returns every cell index, each before the index of its receiver. */
function sortDownstream(receivers: Int32Array): Int32Array {
    const donorCounts = new Uint8Array(CELL_COUNT);
    for (let index = 0; index < CELL_COUNT; index++) {
        if (receivers[index] !== index) donorCounts[receivers[index]]++;
    }
    const order = new Int32Array(CELL_COUNT);
    let length = 0;
    for (let index = 0; index < CELL_COUNT; index++) {
        if (donorCounts[index] === 0) order[length++] = index;
    }
    for (let position = 0; position < length; position++) {
        const receiver = receivers[order[position]];
        if (receiver !== order[position] && --donorCounts[receiver] === 0) {
            order[length++] = receiver;
        }
    }
    return order;
}

/** Returns the heights at which erosion along `receivers` balances uplift. */
function solveSteadyState(receivers: Int32Array, resistance: Float32Array): Drainage {
    const order = sortDownstream(receivers);
    const areas = new Float32Array(CELL_COUNT).fill(1);
    for (const index of order) {
        if (receivers[index] !== index) areas[receivers[index]] += areas[index];
    }
    const heights = new Float32Array(CELL_COUNT);
    for (const index of order.reverse()) {
        const offset = Math.abs(receivers[index] - index);
        if (offset === 0) continue;
        const distance = offset === 1 || offset % DRAINAGE_SIZE === 0 ? 1 : Math.SQRT2;
        const isChannel = areas[index] > HILLSLOPE_AREA;
        const slope = isChannel ? (HILLSLOPE_AREA / areas[index]) ** CONCAVITY : 1;
        heights[index] =
            heights[receivers[index]] + distance * slope * (1 + 0.35 * resistance[index]);
    }
    return { receivers, areas, heights };
}

/** Routes each cell downhill. Random weights keep channels off the eight grid directions. */
function routeDownhill(heights: Float32Array, neighbors: Int32Array): Int32Array {
    return new Int32Array(CELL_COUNT).map((_, index) => {
        let receiver = index;
        let steepestSlope = 0;
        for (let direction = 0; direction < 8; direction++) {
            const neighbor = neighbors[index * 8 + direction];
            const drop = heights[index] - heights[neighbor];
            if (drop <= 0) continue;
            const weight = 1 + 0.6 * hashToUnit(index, direction, 2);
            const slope = drop * weight * (direction < 4 ? 1 : Math.SQRT1_2);
            if (slope > steepestSlope) {
                receiver = neighbor;
                steepestSlope = slope;
            }
        }
        return receiver;
    });
}

/** Erodes a landscape around one river into branching valleys. The result is always the same. */
export function simulateDrainage(): Drainage {
    const resistance = createWrappingNoise(3, 26);
    const neighbors = new Int32Array(CELL_COUNT * 8).map((_, slot) =>
        getNeighbor(Math.floor(slot / 8), slot % 8)
    );
    let drainage = solveSteadyState(growChannels(resistance), resistance);
    for (let pass = 0; pass < EROSION_PASS_COUNT; pass++) {
        drainage = solveSteadyState(routeDownhill(drainage.heights, neighbors), resistance);
    }
    return drainage;
}
