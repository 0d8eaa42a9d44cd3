export * from './ShapeEditorLayout';
export * from './useShapeEditor';
export * from './useDraftForm';
