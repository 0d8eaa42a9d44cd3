import { listReminders } from '@leeside/core/reminder';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useReminderStatus } from '../../hooks/useReminderStatus';
import { useSession } from '../../hooks/useSession';
import { useSessionContext } from '../../hooks/useSessionContext';
import { clearReminders, replaceReminders } from '../../services/reminders/reminder.service';
import { useReminderInputs } from './useReminderInputs';

function UserReminderScheduler() {
    const { clock } = useSessionContext().auth.platform;
    const { permission } = useReminderStatus();
    const inputs = useReminderInputs();

    useEffect(() => {
        if (permission === undefined) return;
        function updateSchedule() {
            const nowMs = clock.getTimeMs();
            const reminders = permission === 'granted' ? listReminders({ ...inputs, nowMs }) : [];
            void replaceReminders(reminders);
        }

        updateSchedule();
        // Retries a failure, and fills the slots of the reminders delivered since the last update.
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') updateSchedule();
        });
        return () => subscription.remove();
    }, [clock, permission, inputs]);

    return null;
}

/** Keeps the device's notifications equal to the user's reminders, and clears them at sign-out. */
export function ReminderScheduler() {
    const { status } = useSession();
    useEffect(() => {
        if (status === 'signedOut') void clearReminders();
    }, [status]);
    return status === 'signedIn' ? <UserReminderScheduler /> : null;
}
