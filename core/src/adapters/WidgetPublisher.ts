import type { Departure } from '../widgets/departures';
import type { WidgetSummary } from '../widgets/widgetSummary';

export interface WidgetPublisher {
  readonly supportsLiveActivity: boolean;
  publishSummary: (summary: WidgetSummary) => Promise<void>;
  /** Null ends the Live Activity. */
  publishDeparture: (departure: Departure | null) => Promise<void>;
  /** Deletes the summary and ends the Live Activity. */
  clearWidgets(): Promise<void>;
  /** Delivers the link of a voice shortcut that launched the app. Call it once navigation listens. */
  flushShortcutLinks(): void;
}
