export * from './PickerGrid';
