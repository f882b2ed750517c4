import type { WidgetPublisher } from '@stopfolio/core/foundation/adapters/WidgetPublisher';

export interface WidgetAdapters {
  /** Null in a browser, which has neither widgets nor a lock screen. */
  widgetPublisher: WidgetPublisher | null;
}
