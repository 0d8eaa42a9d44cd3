import type { Reminder } from '@leeside/core/reminder';

/** `denied` means that only the system settings can grant it. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** The device's local notifications. */
export interface Notifier {
    getPermission(): Promise<NotificationPermission>;
    requestPermission(): Promise<NotificationPermission>;
    /** Makes the pending notifications equal to `reminders`. Calls must not overlap. */
    replaceReminders(reminders: readonly Reminder[]): Promise<void>;
    /** Removes pending and delivered notifications. */
    clearReminders(): Promise<void>;
    /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
    subscribeToTaps(listener: (standId: string) => void): () => void;
}
