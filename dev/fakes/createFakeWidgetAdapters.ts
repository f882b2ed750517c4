import type { WidgetAdapters } from '@stopfolio/mobile/src/adapters/WidgetAdapters';
import { FakeWidgetPublisher } from './FakeWidgetPublisher';

export function createFakeWidgetAdapters(): WidgetAdapters {
  return { widgetPublisher: new FakeWidgetPublisher() };
}
