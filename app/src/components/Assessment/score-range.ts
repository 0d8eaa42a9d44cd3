import type { OutlookWeek } from '@leeside/core/outlook';

const SCORE_STEP = 10;

/**
 * Returns the outlook chart's vertical range. Weeks differ by a small part of their score, so the
 * range starts at a round number at least half a step below the lowest mark.
 */
export function getScoreRange(weeks: readonly Pick<OutlookWeek, 'score' | 'forecast'>[]) {
    const scores = weeks.flatMap(({ score, forecast }) => [score, forecast?.score ?? score]);
    const minScore = Math.max(0, Math.floor(Math.min(...scores) / SCORE_STEP - 0.5) * SCORE_STEP);
    return { minScore, maxScore: Math.max(minScore + SCORE_STEP, ...scores) };
}
