export * from './map-formats';
export type { PropertyMap } from './shapes';
export * from './sits-csv';
