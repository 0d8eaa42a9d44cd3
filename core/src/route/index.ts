export * from './plan-walk';
export * from './types';
export * from './wording';
