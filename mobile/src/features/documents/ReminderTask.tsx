import { useLinkTo } from '@react-navigation/native';
import { getReminderTimeMs, planReminders } from '@stopfolio/core/documents/planReminders';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/useServices';
import { useNotificationPermission } from '../notifications/useNotificationPermission';

/** Keeps the expiry reminders in step with the documents, and opens a pressed notification. */
export function ReminderTask(): ReactNode {
  const { t } = useTranslation('documents');
  const { store, formatters, adapters } = useServices();
  const { notificationScheduler, clock } = adapters;
  const { permission, checkedAtMs } = useNotificationPermission();
  const openPath = useLinkTo();

  useEffect(
    () => notificationScheduler.subscribeToPresses(openPath),
    [notificationScheduler, openPath],
  );

  useEffect(() => {
    async function scheduleReminders(): Promise<void> {
      // Planning waits for the permission, so that an overdue reminder is not spent unseen.
      const reminders = permission === 'granted' ? await planReminders(store) : [];
      await notificationScheduler.replaceNotifications(
        'documentExpiry',
        reminders.map(reminder => ({
          id: reminder.documentId,
          title: t(`reminder.titles.${reminder.kind}`),
          body: t('reminder.body', { date: formatters.formatDate(reminder.expiresOn) }),
          triggerAtMs: getReminderTimeMs(reminder, clock.getTimeZone()),
          path: `/documents/${reminder.documentId}`,
        })),
      );
    }
    // A failure is retried on the next change or foreground; the badges do not depend on it.
    const startScheduling = (): void => void scheduleReminders().catch(() => undefined);
    if (permission) {
      startScheduling();
      return store.subscribeToChanges(
        change => change.recordTypes.has('document') && startScheduling(),
      );
    }
  }, [permission, checkedAtMs, store, notificationScheduler, clock, formatters, t]);

  return null;
}
