import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createEventBuffer } from '@stopfolio/core/foundation/async/createEventBuffer';
import type {
  LocalNotification,
  NotificationGroup,
  NotificationPermission,
  NotificationScheduler,
} from '@stopfolio/core/foundation/adapters/NotificationScheduler';
import { planScheduleUpdate } from '@stopfolio/core/notifications/notificationSchedules';
import { Mutex } from 'async-mutex';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { i18n } from '../../src/i18n/i18n';

const HAS_ASKED_KEY = 'hasAsked';
/** Notifee rejects a trigger that has passed by the time it is validated. */
const MIN_TRIGGER_DELAY_MS = 5000;
const CHANNEL_OPTIONS = {
  documentExpiry: { importance: AndroidImportance.HIGH, sound: 'default' },
  cancellation: { importance: AndroidImportance.HIGH, sound: 'default' },
  // It often starts at night.
  countdown: { importance: AndroidImportance.DEFAULT, vibration: false },
};

export function createPhoneNotificationScheduler(): NotificationScheduler {
  const storage = createAsyncStorage('notifications');
  const mutex = new Mutex();

  async function getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android reports a permission that was never requested as denied.
    const canAsk =
      Platform.OS === 'android'
        ? !(await storage.getItem(HAS_ASKED_KEY))
        : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
    return canAsk ? 'undetermined' : 'denied';
  }

  async function updateSchedule(
    group: NotificationGroup,
    notifications: LocalNotification[],
  ): Promise<void> {
    const timeMs = Date.now() + MIN_TRIGGER_DELAY_MS;
    const { schedule, immediate, pending, removedIds } = planScheduleUpdate({
      group,
      notifications: (await getPermission()) === 'granted' ? notifications : [],
      previousSchedule: JSON.parse((await storage.getItem(group)) ?? '[]'),
      deliveredUntilMs: timeMs,
      timeMs,
    });
    for (const id of [...removedIds, ...immediate.map(notification => notification.id)]) {
      await notifee.cancelNotification(`${group}:${id}`);
    }
    if (schedule.length > 0) {
      const name = i18n.t(`documents:notifications.channels.${group}`);
      await notifee.createChannel({ id: group, name, ...CHANNEL_OPTIONS[group] });
    }
    for (const notification of immediate) {
      await notifee.displayNotification(convertNotification(group, notification));
    }
    await storage.setItem(group, JSON.stringify(schedule));
    for (const notification of pending) {
      await notifee.createTriggerNotification(convertNotification(group, notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.triggerAtMs,
        // The default type needs SCHEDULE_EXACT_ALARM, and is silently dropped without it.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    }
  }

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      await storage.setItem(HAS_ASKED_KEY, 'true');
      return getPermission();
    },
    replaceNotifications: (group, notifications) =>
      mutex.runExclusive(() => updateSchedule(group, notifications)),
    cancelAllNotifications: () =>
      mutex.runExclusive(async () => {
        await notifee.cancelAllNotifications();
        await storage.clear();
      }),
    subscribeToPresses: observePresses(),
  };
}

function observePresses(): NotificationScheduler['subscribeToPresses'] {
  const paths = createEventBuffer<string>();

  function reportPath(path: unknown): void {
    if (typeof path === 'string') {
      paths.emitEvent(path);
    }
  }
  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPath(detail.notification?.data?.path);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that started the app as an event.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(initial => reportPath(initial?.notification.data?.path));
  }
  return paths.setListener;
}

function convertNotification(
  group: NotificationGroup,
  notification: LocalNotification,
): Notification {
  const { id, title, body, path, triggerAtMs, expiresAtMs, countsDownToMs } = notification;
  // On Android, Notifee reads the title and the body as HTML.
  const encodeText = Platform.OS === 'android' ? escapeHtml : String;
  return {
    id: `${group}:${id}`,
    title: encodeText(title),
    body: encodeText(body),
    data: { path },
    ios: group === 'countdown' ? {} : { sound: 'default' },
    android: {
      channelId: group,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      visibility: AndroidVisibility.PUBLIC,
      onlyAlertOnce: true,
      ...(expiresAtMs && { timeoutAfter: expiresAtMs - Math.max(triggerAtMs, Date.now()) }),
      ...(countsDownToMs && {
        timestamp: countsDownToMs,
        showChronometer: true,
        chronometerDirection: 'down',
        autoCancel: false,
      }),
    },
  };
}
