import type { RackMeasurements } from '../model';
import { listScorableTines } from './gross-score';

/** What a hunter can judge by eye. Lengths are in inches. */
export const RACK_TRAITS = ['pointsPerSide', 'insideSpread', 'longestTine'] as const;
export type RackTrait = (typeof RACK_TRAITS)[number];
export type RackTraits = Record<RackTrait, number>;

export function measureRackTraits({ insideSpread, left, right }: RackMeasurements): RackTraits {
    const tines = [left, right].flatMap(listScorableTines);
    // The tip of each beam counts as a point.
    return {
        pointsPerSide: 1 + tines.length / 2,
        insideSpread,
        longestTine: Math.max(0, ...tines),
    };
}
