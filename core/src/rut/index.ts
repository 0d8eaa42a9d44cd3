export * from './calendars';
export * from './format';
export * from './season';
export * from './timing';
export * from './types';
