import type { UnitSystem } from '../model';
import type { PlanInputs } from '../plan';

export interface ReminderSettings {
    areSitRemindersEnabled: boolean;
    /** The time from a reminder to the start of its sit. */
    leadMinutes: number;
    areMorningAlertsEnabled: boolean;
}

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
    areSitRemindersEnabled: true,
    leadMinutes: 60,
    areMorningAlertsEnabled: false,
};

/** A sit that the user chose or claimed. */
export interface PlannedSit {
    standId: string;
    startMs: number;
}

/** One local notification. */
export interface Reminder {
    /** Stays the same when the time or the text changes. */
    id: string;
    triggerMs: number;
    title: string;
    body: string;
    /** True when it must sound through a Sleep Focus, as before a dawn sit. */
    isTimeSensitive: boolean;
    /** The stand that a tap opens. */
    standId: string;
}

export interface ReminderInputs extends PlanInputs {
    units: UnitSystem;
    settings: ReminderSettings;
    chosenSits: readonly PlannedSit[];
}
