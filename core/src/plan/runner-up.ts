import type { UnitSystem } from '../model';
import { FACTOR_WEIGHTS_PCT, type ScoreFactors } from '../score';
import { formatCount } from '../units';
import { averageOverSit } from './sit-scorer';
import { type AssessedSit, SIT_RATINGS } from './types';
import { describeWarning } from './wording';

type FactorId = keyof ScoreFactors;

const DEFICIT_PHRASES: Record<FactorId, string> = {
    terrain: 'weaker ground in this wind',
    weather: 'worse weather',
    wind: 'more time in a marginal wind',
    pressure: 'more sits in the past week',
};

function findLargestDeficit(winner: AssessedSit, runnerUp: AssessedSit): FactorId {
    const getDeficit = (id: FactorId) =>
        FACTOR_WEIGHTS_PCT[id] *
        (averageOverSit(winner, (hour) => hour[id]) - averageOverSit(runnerUp, (hour) => hour[id]));
    const factorIds = Object.keys(DEFICIT_PHRASES) as FactorId[];
    return factorIds.reduce((largest, id) => (getDeficit(id) > getDeficit(largest) ? id : largest));
}

/** Says why `runnerUp` ranks below `winner`. */
export function explainRunnerUp(
    winner: AssessedSit,
    runnerUp: AssessedSit,
    units: UnitSystem
): string {
    const ratingGap = SIT_RATINGS.indexOf(runnerUp.rating) - SIT_RATINGS.indexOf(winner.rating);
    if (ratingGap > 0) return describeWarning(runnerUp.warnings[0], runnerUp, units);

    const scoreGap = winner.score - runnerUp.score;
    if (ratingGap < 0 || scoreGap < 0) return 'A better sit than the one you have claimed.';
    if (scoreGap === 0) return 'Just as good. Take the easier walk.';
    const phrase = DEFICIT_PHRASES[findLargestDeficit(winner, runnerUp)];
    return `${formatCount(scoreGap, 'point')} behind: ${phrase}.`;
}
