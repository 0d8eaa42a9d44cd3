import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import {
    getReminderStatus,
    refreshReminderPermission,
    requestReminderPermission,
    subscribeToReminderStatus,
} from '../services/reminders/reminder.service';

/** Only `requestPermission` prompts, so the question comes in context. It never rejects. */
export function useReminderStatus() {
    const status = useSyncExternalStore(subscribeToReminderStatus, getReminderStatus);

    useEffect(() => {
        void refreshReminderPermission();
        // The user can change the permission in system settings while the app is suspended.
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') void refreshReminderPermission();
        });
        return () => subscription.remove();
    }, []);

    return { ...status, requestPermission: requestReminderPermission };
}
