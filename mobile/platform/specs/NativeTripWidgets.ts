import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores a serialized `WidgetSummary` and redraws the widgets. Null deletes it. */
  setSummary(summaryJson: string | null): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TripWidgets');
