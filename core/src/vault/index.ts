export * from './photo';
export * from './tape-measure';
export * from './timeline';
