export * from './describe-feature';
export { getBadgeLocation } from './feature-geometry';
export * from './feature-kinds';
export * from './FeatureBadge';
export * from './FeatureLayer';
export * from './FeatureTags';
export * from './useCanEditFeature';
