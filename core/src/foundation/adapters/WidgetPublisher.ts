export interface WidgetCard {
  title: string;
  caption: string;
  /** A widget shows the first card whose `dueMs` is in the future. */
  dueMs: number;
  path: string;
}

export interface WidgetTrip {
  name: string;
  startDate: string;
  endDate: string;
  dateRangeText: string;
  packedCount: number;
  itemCount: number;
  path: string;
  packingPath: string;
  cards: WidgetCard[];
}

/** Everything that widgets and voice shortcuts know. It is visible on a locked screen. */
export interface WidgetSummary {
  version: number;
  /** Widgets need Pro; voice shortcuts do not. */
  isLocked: boolean;
  /** A widget shows the first trip that has not ended. */
  trips: WidgetTrip[];
}

export interface Departure {
  title: string;
  caption: string;
  departureMs: number;
  path: string;
}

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
