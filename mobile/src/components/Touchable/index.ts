export * from './Touchable';
export * from './acceptPress';
