export * from './analyze-photo';
export * from './photo-source';
export type { ProgressListener } from './progress';
