import type { LocalNotification } from '@stopfolio/core/foundation/adapters/NotificationScheduler';
import type { Departure, WidgetSummary } from '@stopfolio/core/foundation/adapters/WidgetPublisher';
import type { TaskScope } from '@stopfolio/core/foundation/async/TaskScope';
import { getToday } from '@stopfolio/core/foundation/time/calendarDates';
import { hasProAccess } from '@stopfolio/core/pro/proAccess';
import type { CardEvent } from '@stopfolio/core/timeline/cardEvents';
import { planCountdownNotifications } from '@stopfolio/core/widgets/countdownNotifications';
import { findImminentDeparture, listDepartures } from '@stopfolio/core/widgets/departures';
import { readUpcomingTrips, type UpcomingTrip } from '@stopfolio/core/widgets/upcomingTrips';
import { buildWidgetSummary } from '@stopfolio/core/widgets/widgetSummary';
import { i18n } from '../../i18n/i18n';
import { subscribeToActivation } from '../appState';
import { getMinuteStartMs } from '../clockMinutes';
import type { AppServices } from '../createServices';
import { formatWidgetCaption } from './formatWidgetCaption';
import { watchMinutes } from './watchMinutes';
import { watchStore } from './watchStore';

interface WidgetContent {
  summary: WidgetSummary;
  departure: Departure | null;
  notifications: LocalNotification[];
}

/** Feeds the widgets, the Live Activity and the countdown notifications. */
export function startWidgetTask(scope: TaskScope, services: AppServices): void {
  const { store, settings, pro } = services;
  const { clock, notificationScheduler, widgetPublisher } = services.adapters;
  if (!widgetPublisher) {
    return;
  }
  widgetPublisher.flushShortcutLinks();
  const publishSummary = createChangePublisher(scope, widgetPublisher.publishSummary);
  const publishDeparture = createChangePublisher(scope, widgetPublisher.publishDeparture);
  const publishNotifications = createChangePublisher(scope, (schedule: LocalNotification[]) =>
    notificationScheduler.replaceNotifications('countdown', schedule),
  );
  const subscribeToMinutes = watchMinutes(scope, clock);

  function publishDay(today: string, dayScope: TaskScope): void {
    const tripWatcher = watchStore(dayScope, store, {
      recordTypes: ['trip', 'stop', 'card', 'packingItem'],
      read: () => readUpcomingTrips(store, today),
    });
    function publishContent(): void {
      const trips = tripWatcher.getResult();
      if (trips) {
        const { summary, departure, notifications } = buildContent(trips, services);
        publishSummary(summary);
        publishDeparture(departure);
        publishNotifications(notifications);
      }
    }
    [
      tripWatcher.subscribeToResults,
      subscribeToMinutes,
      settings.subscribe,
      pro.entitlementStore.subscribeToChanges,
    ].forEach(subscribe => dayScope.subscribeTo<[]>(subscribe, publishContent));
  }

  scope.watchValues(
    [subscribeToMinutes],
    () => [getToday(clock), clock.getTimeZone()],
    ([today], dayScope) => publishDay(today, dayScope),
  );
}

function buildContent(
  trips: UpcomingTrip[],
  { adapters: { clock }, formatters, pro, settings }: AppServices,
): WidgetContent {
  const { showsCountdownNotification, showsLiveActivity } = settings.getState();
  const nowMs = getMinuteStartMs(clock);
  const options = {
    nowMs,
    deviceTimeZone: clock.getTimeZone(),
    isLocked: !hasProAccess(pro.entitlementStore.getEntitlement(), nowMs),
    formatDateRange: formatters.formatDateRange,
    formatCaption: (event: CardEvent) => formatWidgetCaption(event, formatters),
    formatDayCount: (count: number) => i18n.t('trips:progress.countdown', { count }),
  };
  const departures = listDepartures(trips, nowMs, options.formatCaption);
  return {
    summary: buildWidgetSummary(trips, options),
    departure:
      showsLiveActivity && !options.isLocked ? findImminentDeparture(departures, nowMs) : null,
    notifications: showsCountdownNotification
      ? planCountdownNotifications(trips, departures, options)
      : [],
  };
}

/**
 * Calls `publish` when the JSON of the value changes, and on each activation. That also retries
 * what the system refused, as it does a Live Activity in the background, so a refusal is no failure.
 */
function createChangePublisher<Value>(
  scope: TaskScope,
  publish: (value: Value) => Promise<void>,
): (value: Value) => void {
  let currentJson: string | undefined;
  function publishCurrentValue(): void {
    if (currentJson !== undefined) {
      void Promise.allSettled([publish(JSON.parse(currentJson))]);
    }
  }
  scope.subscribeTo(subscribeToActivation, publishCurrentValue);
  return value => {
    const json = JSON.stringify(value);
    if (json !== currentJson) {
      currentJson = json;
      publishCurrentValue();
    }
  };
}
