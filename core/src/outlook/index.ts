export * from './weekly-outlook';
export * from './wind-coverage';
