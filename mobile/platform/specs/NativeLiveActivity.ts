import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Starts or updates the one activity from a serialized `Departure`. Null ends it. */
  setDeparture(departureJson: string | null): Promise<void>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('LiveActivity');
