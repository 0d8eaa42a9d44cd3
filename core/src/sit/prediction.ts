import type { HuntLog, HuntLogFields } from '../model';
import { type ScorableStand, type ScoreInputs, StandScorer } from '../score';
import { floorToHour, listHours, type TimeInterval } from '../time';
import { getSitInterval } from './history';

export type SitPrediction = Pick<HuntLogFields, 'forecast' | 'predictedScore'>;

function getMiddleHour({ startMs, endMs }: TimeInterval): number {
    return floorToHour((startMs + endMs) / 2);
}

function getPredictedHour(sit: HuntLog): number {
    return sit.forecast ? Date.parse(sit.forecast.hourStart) : getMiddleHour(getSitInterval(sit));
}

/**
 * Returns the forecast and score to store with a sit: those of its middle hour, or nulls when no
 * cached forecast covers it. An edited sit keeps what it stored while that hour is still part of
 * it, since the cache may by then hold newer weather or none.
 */
export function getSitPrediction(
    inputs: ScoreInputs,
    stand: ScorableStand,
    interval: TimeInterval,
    editedSit?: HuntLog
): SitPrediction {
    if (editedSit && listHours(interval).includes(getPredictedHour(editedSit))) {
        return { forecast: editedSit.forecast, predictedScore: editedSit.predictedScore };
    }

    // A sit adds no pressure to its own prediction.
    const hunts = inputs.hunts.filter((hunt) => hunt.id !== editedSit?.id);
    const hour = new StandScorer({ ...inputs, hunts }).scoreHour(stand, getMiddleHour(interval));
    return hour.weatherHour
        ? { forecast: hour.weatherHour, predictedScore: hour.score }
        : { forecast: null, predictedScore: null };
}
