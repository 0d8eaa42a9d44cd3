export * from './FieldPair';
export * from './NameField';
export * from './PropertyPickerModal';
export * from './SaveFooter';
export * from './useFormWriter';
