export * from './default-interval';
export * from './history';
export * from './prediction';
