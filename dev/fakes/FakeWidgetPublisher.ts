import type {
  WidgetPublisher,
  WidgetSummary,
  Departure,
} from '@stopfolio/core/foundation/adapters/WidgetPublisher';

export class FakeWidgetPublisher implements WidgetPublisher {
  supportsLiveActivity = true;
  summary: WidgetSummary | null = null;
  departure: Departure | null = null;

  publishSummary = async (summary: WidgetSummary): Promise<void> => {
    this.summary = summary;
  };

  publishDeparture = async (departure: Departure | null): Promise<void> => {
    this.departure = departure;
  };

  async clearWidgets(): Promise<void> {
    this.summary = null;
    this.departure = null;
  }

  flushShortcutLinks(): void {}
}
