export * from './state-lookup';
export * from './states';
export * from './time-zone';
