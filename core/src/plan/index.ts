export * from './assessment';
export * from './claims';
export * from './recommendation';
export * from './runner-up';
export * from './sit-scorer';
export * from './sit-window';
export * from './types';
export * from './wording';
