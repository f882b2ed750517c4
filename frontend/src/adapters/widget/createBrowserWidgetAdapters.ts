import type { WidgetAdapters } from '@stopfolio/mobile/src/adapters/WidgetAdapters';

export function createBrowserWidgetAdapters(): WidgetAdapters {
  return { widgetPublisher: null };
}
