export * from './bearing';
export * from './coordinate-parser';
export * from './distance';
export * from './grid';
export * from './polygon';
export * from './scent-cone';
export * from './shape-validation';
export * from './vertex-insertion';
