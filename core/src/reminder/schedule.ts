import { listMorningAlerts } from './morning-alerts';
import { listSitReminders } from './sit-reminders';
import type { Reminder, ReminderInputs } from './types';

/** iOS keeps at most this many pending local notifications for an app. */
const MAX_SCHEDULED_REMINDERS = 64;

/** Lists the reminders that should be pending at `nowMs`, soonest first. */
export function listReminders(inputs: ReminderInputs): Reminder[] {
    const { nowMs, settings } = inputs;
    return [
        ...(settings.areSitRemindersEnabled ? listSitReminders(inputs) : []),
        ...(settings.areMorningAlertsEnabled ? listMorningAlerts(inputs) : []),
    ]
        .filter(({ triggerMs }) => triggerMs > nowMs)
        .sort((first, second) => first.triggerMs - second.triggerMs)
        .slice(0, MAX_SCHEDULED_REMINDERS);
}
