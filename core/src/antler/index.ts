export * from './frame';
export * from './gross-score';
export * from './image';
export * from './traits';
