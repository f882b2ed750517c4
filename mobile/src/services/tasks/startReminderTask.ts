import { getReminderTimeMs, planReminders } from '@stopfolio/core/documents/planReminders';
import type { NotificationPermission } from '@stopfolio/core/foundation/adapters/NotificationScheduler';
import type { TaskScope } from '@stopfolio/core/foundation/async/TaskScope';
import { getTimePart } from '@stopfolio/core/foundation/time/localDateTimes';
import { planCancellationReminders } from '@stopfolio/core/notifications/planCancellationReminders';
import { QueryObserver } from '@tanstack/react-query';
import { i18n } from '../../i18n/i18n';
import { subscribeToActivation } from '../appState';
import type { AppServices } from '../createServices';
import { createNotificationPermissionQuery } from '../sharedQueries';
import { watchStore } from './watchStore';

/** Schedules the expiry and cancellation reminders after each change and each reading of the permission. */
export async function startReminderTask(scope: TaskScope, services: AppServices): Promise<void> {
  const { store, queryClient } = services;
  const permissionQuery = createNotificationPermissionQuery(services);
  await queryClient.fetchQuery(permissionQuery);
  const observer = new QueryObserver(queryClient, permissionQuery);
  const updateSchedule = (): Promise<void> =>
    scheduleReminders(services, observer.getCurrentResult().data);
  scope.watchValues(
    [listener => observer.subscribe(listener)],
    () => [observer.getCurrentResult().data, observer.getCurrentResult().dataUpdatedAt],
    ([permission], permissionScope) => {
      watchCancellationDeadlines(permissionScope, services, permission);
      return updateSchedule();
    },
  );
  scope.subscribeTo(subscribeToActivation, () => observer.refetch());
  scope.addCleanup(
    store.subscribeToChanges(
      change => change.recordTypes.has('document') && scope.runAction(updateSchedule),
    ),
  );
}

async function scheduleReminders(
  { store, formatters, adapters }: AppServices,
  permission: NotificationPermission | undefined,
): Promise<void> {
  // Planning waits for the permission, so that an overdue reminder is not spent unseen.
  const reminders = permission === 'granted' ? await planReminders(store) : [];
  await adapters.notificationScheduler.replaceNotifications(
    'documentExpiry',
    reminders.map(reminder => ({
      id: reminder.documentId,
      title: i18n.t(`documents:reminder.titles.${reminder.kind}`),
      body: i18n.t('documents:reminder.body', { date: formatters.formatDate(reminder.expiresOn) }),
      triggerAtMs: getReminderTimeMs(reminder, adapters.clock.getTimeZone()),
      path: `/documents/${reminder.documentId}`,
    })),
  );
}

function watchCancellationDeadlines(
  scope: TaskScope,
  { store, formatters, adapters }: AppServices,
  permission: NotificationPermission | undefined,
): void {
  const watcher = watchStore(scope, store, {
    recordTypes: ['trip', 'stop', 'card'],
    read: async () => (permission === 'granted' ? planCancellationReminders(store) : []),
  });
  scope.subscribeTo(watcher.subscribeToResults, () =>
    adapters.notificationScheduler.replaceNotifications(
      'cancellation',
      (watcher.getResult() ?? []).map(({ cardId, title, cancelBy, triggerAtMs }) => ({
        id: cardId,
        title: i18n.t('cards:cancellation.reminderTitle'),
        body: i18n.t(`cards:cancellation.${getTimePart(cancelBy) ? 'timedReminder' : 'reminder'}`, {
          title,
          date: formatters.formatDate(cancelBy, 'weekday'),
          time: formatters.formatDate(cancelBy, 'time'),
        }),
        triggerAtMs,
        path: `/cards/${cardId}`,
      })),
    ),
  );
}
