export * from './conditions';
export * from './grid-builder';
export * from './layers';
export * from './signatures';
export * from './types';
