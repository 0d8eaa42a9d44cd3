export * from './ReminderNotice';
export * from './ReminderScheduler';
export * from './ReminderSettingsCard';
export * from './SitReminderCard';
export * from './useReminderTaps';
