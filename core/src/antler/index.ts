export * from './gross-score';
