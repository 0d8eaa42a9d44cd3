export * from './DrawingSummary';
export * from './ShapeEditorLayout';
export * from './useShapeEditor';
export * from './useDraftForm';
