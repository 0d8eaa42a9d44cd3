export * from './CellExplanationModal';
export * from './ScoreSummary';
