import type { UnitSystem } from '../model';
import type { PlanClaim } from '../plan';
import { formatWind, getWeatherNotice, type HourScore, type WindMatch } from '../score';
import { floorToHour, formatClockTime, MINUTE_MS } from '../time';
import type { PlannedSit, Reminder, ReminderInputs, ReminderSettings } from './types';

const WIND_VERDICTS: Record<WindMatch, string> = {
    good: 'right for this stand',
    marginal: 'on the edge for this stand',
    wrong: 'wrong for this stand. Consider another',
    unknown: 'check it before you walk in',
};

/** Sits at one stand that start in the same hour share a reminder. */
export function getSitReminderId({ standId, startMs }: PlannedSit): string {
    return `sit-${standId}-${floorToHour(startMs)}`;
}

export function getSitReminderTime({ startMs }: PlannedSit, settings: ReminderSettings): number {
    return startMs - settings.leadMinutes * MINUTE_MS;
}

export function listClaimedSits(claims: readonly PlanClaim[]): PlannedSit[] {
    return claims
        .filter(({ isOwn }) => isOwn)
        .map(({ stand, interval }) => ({ standId: stand.id, startMs: interval.startMs }));
}

function describeHour(hour: HourScore, units: UnitSystem): string {
    return `${formatWind(hour.weatherHour, units)}: ${WIND_VERDICTS[hour.windMatch]}.`;
}

/** Returns null when the sit's stand is deleted, archived or no longer shared with the user. */
function createSitReminder(sit: PlannedSit, inputs: ReminderInputs): Reminder | null {
    for (const { stands, standScorer } of inputs.scorers) {
        const stand = stands.find(({ id }) => id === sit.standId);
        if (!stand) continue;

        const { forecast, property } = standScorer.inputs;
        const triggerMs = getSitReminderTime(sit, inputs.settings);
        const hour = standScorer.scoreHour(stand, floorToHour(sit.startMs));
        // The text is fixed when it is scheduled, so it names the age of its forecast.
        const forecastAge =
            hour.weatherHour && getWeatherNotice(forecast, triggerMs, property.timeZone);
        return {
            id: getSitReminderId(sit),
            triggerMs,
            title: `${stand.name} at ${formatClockTime(sit.startMs, property.timeZone)}`,
            body: [describeHour(hour, inputs.units), forecastAge].filter(Boolean).join(' '),
            isTimeSensitive: true,
            standId: stand.id,
        };
    }
    return null;
}

export function listSitReminders(inputs: ReminderInputs): Reminder[] {
    // Claims come last, so that a claim's start replaces that of a chosen sit in the same hour.
    const sits = [...inputs.chosenSits, ...listClaimedSits(inputs.claims)];
    const sitsById = new Map(sits.map((sit) => [getSitReminderId(sit), sit]));
    return [...sitsById.values()].flatMap((sit) => createSitReminder(sit, inputs) ?? []);
}
