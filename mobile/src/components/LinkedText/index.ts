export * from './LinkedText';
