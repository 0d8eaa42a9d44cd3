import {
    type AssessedSit,
    describeScent,
    describeTiming,
    findTopSit,
    type SitScorer,
} from '../plan';
import { getWeatherNotice } from '../score';
import { addDays, type LocalDate, resolveLocalTime } from '../time';
import type { Reminder, ReminderInputs } from './types';

export const MIN_MORNING_ALERT_SCORE = 90;

const ALERT_TIME = '19:00';

interface Morning {
    scorer: SitScorer;
    sit: AssessedSit;
}

function createMorningAlert({ scorer, sit }: Morning, { units }: ReminderInputs): Reminder {
    const triggerMs = resolveLocalTime(addDays(sit.date, -1), ALERT_TIME, sit.timeZone);
    const sentences = [
        describeTiming(sit, triggerMs),
        describeScent(scorer, sit, units),
        getWeatherNotice(scorer.standScorer.inputs.forecast, triggerMs, sit.timeZone),
    ];
    return {
        id: `morning-${sit.date}`,
        triggerMs,
        title: `Tomorrow morning: ${sit.stand.name}, ${sit.score}`,
        body: sentences.filter(Boolean).join(' '),
        isTimeSensitive: false,
        standId: sit.stand.id,
    };
}

/** Lists at most one alert a day, for the best morning that the plan has no warning about. */
export function listMorningAlerts(inputs: ReminderInputs): Reminder[] {
    const bestMorningByDate = new Map<LocalDate, Morning>();
    for (const scorer of inputs.scorers) {
        for (const date of scorer.listDates(inputs.nowMs).slice(1)) {
            const sit = findTopSit(scorer, { date, period: 'morning' }, inputs.claims);
            if (sit?.rating !== 'good' || sit.score < MIN_MORNING_ALERT_SCORE) continue;
            const bestScore = bestMorningByDate.get(date)?.sit.score ?? 0;
            if (sit.score > bestScore) bestMorningByDate.set(date, { scorer, sit });
        }
    }
    return [...bestMorningByDate.values()].map((morning) => createMorningAlert(morning, inputs));
}
