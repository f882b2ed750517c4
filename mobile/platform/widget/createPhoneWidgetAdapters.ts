// PENDING(native)
import type { WidgetAdapters } from '../../src/adapters/WidgetAdapters';

export function createPhoneWidgetAdapters(): WidgetAdapters {
  return {};
}
