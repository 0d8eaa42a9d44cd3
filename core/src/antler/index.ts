export * from './estimate';
export * from './frame';
export * from './gross-score';
export * from './image';
export * from './refinement';
export * from './traits';
