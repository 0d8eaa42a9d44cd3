export { OUTLOOK_WIND_MPH } from './typical-day';
export * from './weekly-outlook';
export * from './wind-coverage';
