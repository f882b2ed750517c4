export * from './ChipField';
