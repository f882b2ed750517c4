import type { WidgetPublisher } from '@stopfolio/core/adapters/WidgetPublisher';
import type { Departure } from '@stopfolio/core/widgets/departures';
import type { WidgetSummary } from '@stopfolio/core/widgets/widgetSummary';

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
