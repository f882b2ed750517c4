export * from './Column';
