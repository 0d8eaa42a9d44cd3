import type { HuntLog, HuntLogFields } from '../model';
import { type ScorableStand, type ScoreInputs, StandScorer } from '../score';
import { floorToHour, listHours, type TimeInterval } from '../time';

export type SitPrediction = Pick<HuntLogFields, 'forecast' | 'predictedScore'>;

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
    const storedHour = editedSit?.forecast;
    if (storedHour && listHours(interval).includes(Date.parse(storedHour.hourStart))) {
        return { forecast: storedHour, predictedScore: editedSit.predictedScore };
    }

    // A sit adds no pressure to its own prediction.
    const hunts = inputs.hunts.filter((hunt) => hunt.id !== editedSit?.id);
    const middleHourMs = floorToHour((interval.startMs + interval.endMs) / 2);
    const hour = new StandScorer({ ...inputs, hunts }).scoreHour(stand, middleHourMs);
    return hour.weatherHour
        ? { forecast: hour.weatherHour, predictedScore: hour.score }
        : { forecast: null, predictedScore: null };
}
