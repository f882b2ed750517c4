import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** True sets full brightness and disables the idle timer. False restores the user's settings. */
  setOverride(isEnabled: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ScreenBrightness');
