export * from './inputs-digest';
