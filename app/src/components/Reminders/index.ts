export * from './ReminderNotice';
export * from './ReminderScheduler';
export * from './ReminderSettingsCard';
export * from './SitReminderCard';
export * from './useActiveClaims';
export * from './useReminderTaps';
