export { expect } from '@playwright/test';
export type { Account } from '../../dev/src/api-client';
export * from './actions';
export * from './builders';
export * from './fixtures';
