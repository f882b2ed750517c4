import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  calculateCrc32(base64: string): Promise<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Checksum');
