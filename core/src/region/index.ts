export * from './state-lookup';
export * from './states';
export * from './time-zone';
export * from './us-coordinate-parser';
