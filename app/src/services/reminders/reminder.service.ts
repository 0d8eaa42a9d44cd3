import type { Reminder } from '@leeside/core/reminder';
import { Mutex } from '../../storage/mutex';
import { notifier } from './notifier';
import type { NotificationPermission } from './types';

export interface ReminderStatus {
    /** Undefined until the system has answered. */
    permission: NotificationPermission | undefined;
    /** True when the last call to the system failed. */
    hasFailed: boolean;
}

const mutex = new Mutex();
const listeners = new Set<() => void>();
let status: ReminderStatus = { permission: undefined, hasFailed: false };

function updateStatus(changes: Partial<ReminderStatus>): void {
    status = { ...status, ...changes };
    listeners.forEach((listener) => listener());
}

export function getReminderStatus(): ReminderStatus {
    return status;
}

export function subscribeToReminderStatus(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

function storePermission(request: Promise<NotificationPermission>): Promise<void> {
    return request.then(
        (permission) => updateStatus({ permission }),
        () => updateStatus({ hasFailed: true })
    );
}

/** Runs changes in call order, so that none can schedule a reminder after a sign-out. */
function changeSchedule(change: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(change).then(
        () => updateStatus({ hasFailed: false }),
        () => updateStatus({ hasFailed: true })
    );
}

// None of these rejects: a failure sets `hasFailed`.

export function refreshReminderPermission(): Promise<void> {
    return storePermission(notifier.getPermission());
}

export function requestReminderPermission(): Promise<void> {
    return storePermission(notifier.requestPermission());
}

export function replaceReminders(reminders: readonly Reminder[]): Promise<void> {
    return changeSchedule(() => notifier.replaceReminders(reminders));
}

export function clearReminders(): Promise<void> {
    return changeSchedule(() => notifier.clearReminders());
}
