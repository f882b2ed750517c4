import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Emits, as `Linking` events, the links that arrived between launch and this call. */
  flushLinks(): void;
}

/** Null on Android, where a shortcut's link is always the launch intent. */
export default TurboModuleRegistry.get<Spec>('LinkQueue');
