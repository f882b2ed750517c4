import type { WidgetAdapters } from '../../src/adapters/WidgetAdapters';
import NativeLinkQueue from '../specs/NativeLinkQueue';
import NativeLiveActivity from '../specs/NativeLiveActivity';
import NativeTripWidgets from '../specs/NativeTripWidgets';

export function createPhoneWidgetAdapters(): WidgetAdapters {
  return {
    widgetPublisher: {
      supportsLiveActivity: Boolean(NativeLiveActivity),
      publishSummary: summary => NativeTripWidgets.setSummary(JSON.stringify(summary)),
      async publishDeparture(departure) {
        await NativeLiveActivity?.setDeparture(departure && JSON.stringify(departure));
      },
      async clearWidgets() {
        await Promise.all([
          NativeTripWidgets.setSummary(null),
          NativeLiveActivity?.setDeparture(null),
        ]);
      },
      flushShortcutLinks: () => NativeLinkQueue?.flushLinks(),
    },
  };
}
