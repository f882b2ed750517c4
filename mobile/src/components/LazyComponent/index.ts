export * from './createLazyComponent';
