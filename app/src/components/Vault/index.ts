export * from './buck-labels';
export * from './BuckIdentityFields';
export * from './PickerNotice';
export * from './SaveEstimateModal';
export * from './useCurrentYear';
export * from './usePhotoPicker';
export * from './useTimeline';
export * from './YearModal';
