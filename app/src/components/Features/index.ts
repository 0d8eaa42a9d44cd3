export * from './describe-feature';
export * from './feature-kinds';
export * from './FeatureBadge';
export * from './FeatureLayer';
