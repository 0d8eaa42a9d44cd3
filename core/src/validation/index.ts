export * from './account';
export * from './code';
export * from './hunt';
export * from './number';
export * from './property';
export * from './stand';
export * from './text';
export * from './timestamp';
