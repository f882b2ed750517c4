export * from './DateField';
export * from './DateRangeField';
