export * from './account';
export * from './buck';
export * from './common';
export * from './property';
export * from './run';
export * from './snapshot';
export * from './stand';
export * from './weather';
