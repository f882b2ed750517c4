export * from './FloatingAddButton';
