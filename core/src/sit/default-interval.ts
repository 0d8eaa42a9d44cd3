import type { ScorableStand, StandScorer } from '../score';
import { addDays, getLocalDate, HOUR_MS, MINUTE_MS, type TimeInterval } from '../time';

const TYPICAL_DURATION_MS = 3 * HOUR_MS;
const MIN_ELAPSED_MS = 30 * MINUTE_MS;
const TIME_STEP_MS = 5 * MINUTE_MS;

function floorToStep(timeMs: number): number {
    return Math.floor(timeMs / TIME_STEP_MS) * TIME_STEP_MS;
}

/**
 * Guesses the sit that a hunter is logging at `nowMs`: the first or last three hours of legal
 * light, whichever began most recently, cut off at `nowMs`.
 */
export function getDefaultSitInterval(
    scorer: StandScorer,
    stand: ScorableStand,
    nowMs: number
): TimeInterval {
    const today = getLocalDate(nowMs, scorer.inputs.property.timeZone);
    const startsNewestFirst = [today, addDays(today, -1)].flatMap((date) => {
        const { legalLight } = scorer.getDaylight(stand, date);
        return legalLight ? [legalLight.endMs - TYPICAL_DURATION_MS, legalLight.startMs] : [];
    });
    const startMs =
        startsNewestFirst.find((candidateMs) => nowMs - candidateMs >= MIN_ELAPSED_MS) ??
        nowMs - TYPICAL_DURATION_MS;
    return {
        startMs: floorToStep(startMs),
        endMs: floorToStep(Math.min(startMs + TYPICAL_DURATION_MS, nowMs)),
    };
}
