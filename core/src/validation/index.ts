export * from './account';
export * from './stand';
export * from './text';
