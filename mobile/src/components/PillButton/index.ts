export * from './PillButton';
