import type { WidgetPublisher } from '@stopfolio/core/foundation/adapters/WidgetPublisher';
import NativeLinkQueue from '../specs/NativeLinkQueue';
import NativeLiveActivity from '../specs/NativeLiveActivity';
import NativeTripWidgets from '../specs/NativeTripWidgets';

export function createPhoneWidgetPublisher(): WidgetPublisher {
  return {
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
  };
}
