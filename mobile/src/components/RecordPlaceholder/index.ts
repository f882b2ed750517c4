export * from './RecordPlaceholder';
