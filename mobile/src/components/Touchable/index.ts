export * from './PressShield';
export { acceptPress, showPressShield, type PressEvent } from './pressShieldStore';
export * from './Touchable';
