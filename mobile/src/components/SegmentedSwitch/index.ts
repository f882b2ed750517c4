export * from './SegmentedSwitch';
