import type { Claim, Stand } from '../model';
import { formatWind, getWeatherNotice, type HourScore, listForecastDates } from '../score';
import {
    addDays,
    formatClockTime,
    getLocalDate,
    HOUR_MS,
    listHours,
    type LocalDate,
    resolveLocalTime,
    type TimeInterval,
} from '../time';
import type { Reminder, ReminderInputs, ReminderProperty } from './types';

export const MIN_MORNING_ALERT_SCORE = 90;

const MORNING_DURATION_MS = 3 * HOUR_MS;
const ALERT_TIME = '19:00';

interface Morning {
    date: LocalDate;
    property: ReminderProperty;
    stand: Stand;
    interval: TimeInterval;
    firstHour: HourScore;
    score: number;
}

function isClaimed({ stand, interval }: Morning, claims: readonly Claim[]): boolean {
    return claims.some(
        ({ standId, start, end }) =>
            standId === stand.id &&
            Date.parse(start) < interval.endMs &&
            Date.parse(end) > interval.startMs
    );
}

/** Returns null unless the wind is right for the stand all morning. */
function scoreMorning(property: ReminderProperty, stand: Stand, date: LocalDate): Morning | null {
    const { legalLight } = property.scorer.getDaylight(stand, date);
    if (!legalLight) return null;
    const interval = { ...legalLight, endMs: legalLight.startMs + MORNING_DURATION_MS };
    const hours = listHours(interval).map((startMs) => property.scorer.scoreHour(stand, startMs));
    if (hours.some(({ windMatch }) => windMatch !== 'good')) return null;
    const score = Math.round(hours.reduce((sum, hour) => sum + hour.score, 0) / hours.length);
    return { date, property, stand, interval, firstHour: hours[0], score };
}

function listMornings(property: ReminderProperty, nowMs: number): Morning[] {
    const { forecast } = property.scorer.inputs;
    const { timeZone } = property.scorer.inputs.property;
    const [, ...laterDates] = listForecastDates(forecast, getLocalDate(nowMs, timeZone), timeZone);
    return laterDates.flatMap((date) =>
        property.stands.flatMap((stand) => scoreMorning(property, stand, date) ?? [])
    );
}

function createMorningAlert(morning: Morning, { units }: ReminderInputs): Reminder {
    const { date, property, stand, interval, firstHour, score } = morning;
    const { forecast } = property.scorer.inputs;
    const { timeZone } = property.scorer.inputs.property;
    const triggerMs = resolveLocalTime(addDays(date, -1), ALERT_TIME, timeZone);
    const sentences = [
        `${formatWind(firstHour.weatherHour, units)} at ${property.name}.`,
        `Legal light starts at ${formatClockTime(interval.startMs, timeZone)}.`,
        getWeatherNotice(forecast, triggerMs, timeZone),
    ];
    return {
        id: `morning-${date}`,
        triggerMs,
        title: `Tomorrow morning: ${stand.name}, ${score}`,
        body: sentences.filter(Boolean).join(' '),
        isTimeSensitive: false,
        standId: stand.id,
    };
}

/** Lists at most one alert a day, for the best stand that no other member has claimed. */
export function listMorningAlerts(inputs: ReminderInputs): Reminder[] {
    const otherClaims = inputs.claims.filter(({ userId }) => userId !== inputs.userId);
    const mornings = inputs.properties
        .flatMap((property) => listMornings(property, inputs.nowMs))
        .filter(({ score }) => score >= MIN_MORNING_ALERT_SCORE)
        .filter((morning) => !isClaimed(morning, otherClaims))
        .sort((first, second) => second.score - first.score);

    const bestMorningByDate = new Map<LocalDate, Morning>();
    for (const morning of mornings) {
        if (!bestMorningByDate.has(morning.date)) bestMorningByDate.set(morning.date, morning);
    }
    return [...bestMorningByDate.values()].map((morning) => createMorningAlert(morning, inputs));
}
