export * from './MeasuredView';
