import type { LocalNotification } from '@stopfolio/core/foundation/adapters/NotificationScheduler';
import type { WidgetPublisher } from '@stopfolio/core/foundation/adapters/WidgetPublisher';
import { planCountdownNotifications } from '@stopfolio/core/widgets/countdownNotifications';
import { findImminentDeparture, listDepartures } from '@stopfolio/core/widgets/departures';
import { readUpcomingTrips } from '@stopfolio/core/widgets/upcomingTrips';
import { buildWidgetSummary } from '@stopfolio/core/widgets/widgetSummary';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useCurrentTimeMs, useToday } from '../../hooks/useCurrentTime';
import { useSettings } from '../../hooks/useSettings';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';
import { useHasProAccess } from '../pro/useProAccess';
import { useEventCaption } from './useEventCaption';
import { usePublishedValue } from './usePublishedValue';

export function WidgetTask(): ReactNode {
  const { widgetPublisher } = useServices().adapters;
  return widgetPublisher && <PublishTask publisher={widgetPublisher} />;
}

function PublishTask({ publisher }: { publisher: WidgetPublisher }): null {
  const { t } = useTranslation('trips');
  const { clock, notificationScheduler } = useServices().adapters;
  const { showsCountdownNotification, showsLiveActivity } = useSettings();
  const today = useToday();
  const options = {
    nowMs: useCurrentTimeMs(),
    deviceTimeZone: clock.getTimeZone(),
    isLocked: !useHasProAccess(),
    formatDateRange: useFormatters().formatDateRange,
    formatCaption: useEventCaption(),
    formatDayCount: (count: number) => t('progress.countdown', { count }),
  };
  const trips = useStoreQuery({
    key: ['upcomingTrips', today, options.deviceTimeZone],
    recordTypes: ['trip', 'stop', 'card', 'packingItem'],
    read: store => readUpcomingTrips(store, today),
  });
  const departures = listDepartures(trips ?? [], options.nowMs, options.formatCaption);
  const departure =
    showsLiveActivity && !options.isLocked
      ? findImminentDeparture(departures, options.nowMs)
      : null;
  const notifications =
    trips && showsCountdownNotification
      ? planCountdownNotifications(trips, departures, options)
      : [];
  const replaceNotifications = useCallback(
    (schedule: LocalNotification[]) =>
      notificationScheduler.replaceNotifications('countdown', schedule),
    [notificationScheduler],
  );

  useEffect(() => publisher.flushShortcutLinks(), [publisher]);
  usePublishedValue(trips && buildWidgetSummary(trips, options), publisher.publishSummary);
  usePublishedValue(trips && departure, publisher.publishDeparture);
  usePublishedValue(trips && notifications, replaceNotifications);
  return null;
}
