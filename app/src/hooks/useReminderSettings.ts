import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from '@leeside/core/reminder';
import { useStoredValue } from './useStoredValue';

export function useReminderSettings() {
    const [settings = DEFAULT_REMINDER_SETTINGS, setSettings] =
        useStoredValue<ReminderSettings>('reminder-settings');
    const updateSettings = (changes: Partial<ReminderSettings>) =>
        setSettings({ ...settings, ...changes });
    return { settings, updateSettings };
}
