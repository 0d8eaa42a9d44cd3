export { MIN_MORNING_ALERT_SCORE } from './morning-alerts';
export * from './schedule';
export { getSitReminderId, getSitReminderTime, listClaimedSits } from './sit-reminders';
export * from './types';
