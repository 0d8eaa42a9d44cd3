import { findCellIndex, getPathLengthM, type GridSpec, toLatLon } from '../geo';
import type { Position } from '../model';
import { MINUTE_MS } from '../time';
import { interpolatePosition } from './trails';
import type { WalkLeg } from './types';
import type { WalkGround } from './walk-ground';

const MAX_STEP_M = 15;
/** A quiet pace with gear: about 2.2 mph on a trail and 1.5 mph off it. */
const TRAIL_METERS_PER_MINUTE = 60;
const OFF_TRAIL_METERS_PER_MINUTE = 40;
/** Naismith's rule. */
const CLIMB_METERS_PER_MINUTE = 10;

/** A short piece of a route, and the cell under its midpoint. */
export interface Step {
    start: Position;
    end: Position;
    lengthM: number;
    cell: number;
}

export function splitIntoSteps(spec: GridSpec, path: Position[]): Step[] {
    return path.slice(1).flatMap((end, segmentIndex) => {
        const start = path[segmentIndex];
        const segmentLengthM = getPathLengthM([start, end]);
        const stepCount = Math.ceil(segmentLengthM / MAX_STEP_M);
        const lengthM = segmentLengthM / stepCount;
        const getPosition = (index: number) => interpolatePosition(start, end, index / stepCount);
        const steps: Step[] = [];
        for (let index = 0; index < stepCount; index++) {
            const cell = findCellIndex(spec, toLatLon(getPosition(index + 0.5)));
            if (cell === null) continue;
            steps.push({ start: getPosition(index), end: getPosition(index + 1), lengthM, cell });
        }
        return steps;
    });
}

function sumLengthM(steps: Step[]): number {
    return steps.reduce((sum, { lengthM }) => sum + lengthM, 0);
}

export function measureEffort(
    { analysis, trailPointByCell }: WalkGround,
    steps: Step[]
): Pick<WalkLeg, 'distanceM' | 'trailDistanceM' | 'climbM' | 'durationMs'> {
    const distanceM = sumLengthM(steps);
    const trailDistanceM = sumLengthM(steps.filter(({ cell }) => trailPointByCell.has(cell)));
    const { elevationM } = analysis;
    let climbM = 0;
    for (let index = 1; index < steps.length; index++) {
        const riseM = elevationM[steps[index].cell] - elevationM[steps[index - 1].cell];
        if (riseM > 0) climbM += riseM;
    }
    const minutes =
        trailDistanceM / TRAIL_METERS_PER_MINUTE +
        (distanceM - trailDistanceM) / OFF_TRAIL_METERS_PER_MINUTE +
        climbM / CLIMB_METERS_PER_MINUTE;
    const durationMs = Math.max(1, Math.ceil(minutes)) * MINUTE_MS;
    return { distanceM, trailDistanceM, climbM, durationMs };
}
