export * from './EditorScreen';
