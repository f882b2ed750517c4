import type {
  LocalNotification,
  NotificationGroup,
  NotificationPermission,
  NotificationScheduler,
} from '@stopfolio/core/foundation/adapters/NotificationScheduler';
import { ListenerSet } from '@stopfolio/core/foundation/async/ListenerSet';
import {
  NOTIFICATION_GROUPS,
  planScheduleUpdate,
} from '@stopfolio/core/notifications/notificationSchedules';

const STORAGE_KEY_PREFIX = 'stopfolio.notifications.';
/** A long timeout would stand still while the computer sleeps. */
const POLL_INTERVAL_MS = 30_000;

interface StoredSchedule {
  schedule: LocalNotification[];
  deliveredUntilMs: number;
}

/** A browser has no alarms: a notification appears while the app is open, or when it next opens. */
export function createBrowserNotificationScheduler(): NotificationScheduler {
  const pressListeners = new ListenerSet<string>();
  const displayedNotifications = new Map<string, Notification>();

  function updateSchedule(group: NotificationGroup, notifications: LocalNotification[]): void {
    const { schedule: previousSchedule, deliveredUntilMs } = readSchedule(group);
    const timeMs = Date.now();
    const { schedule, immediate, removedIds } = planScheduleUpdate({
      group,
      notifications: readPermission() === 'granted' ? notifications : [],
      previousSchedule,
      deliveredUntilMs,
      timeMs,
    });
    writeSchedule(group, { schedule, deliveredUntilMs: timeMs });
    removedIds.forEach(id => displayedNotifications.get(`${group}:${id}`)?.close());
    for (const { id, title, body, path } of immediate) {
      const tag = `${group}:${id}`;
      const notification = new Notification(title, { body, tag, icon: '/icon-192.png' });
      notification.addEventListener('click', () => {
        window.focus();
        pressListeners.emitEvent(path);
      });
      displayedNotifications.set(tag, notification);
    }
  }

  setInterval(
    () => NOTIFICATION_GROUPS.forEach(group => updateSchedule(group, readSchedule(group).schedule)),
    POLL_INTERVAL_MS,
  );

  return {
    getPermission: async () => readPermission(),
    async requestPermission() {
      if (readPermission() === 'undetermined') {
        await Notification.requestPermission();
      }
      return readPermission();
    },
    replaceNotifications: async (group, notifications) => updateSchedule(group, notifications),
    cancelAllNotifications: async () =>
      NOTIFICATION_GROUPS.forEach(group => updateSchedule(group, [])),
    subscribeToPresses: pressListeners.addListener,
  };
}

function readPermission(): NotificationPermission {
  // Safari on iOS defines `Notification` only in an installed app.
  const permission = 'Notification' in window ? Notification.permission : 'denied';
  return permission === 'default' ? 'undetermined' : permission;
}

function readSchedule(group: NotificationGroup): StoredSchedule {
  const json = localStorage.getItem(STORAGE_KEY_PREFIX + group);
  return json ? JSON.parse(json) : { schedule: [], deliveredUntilMs: 0 };
}

function writeSchedule(group: NotificationGroup, storedSchedule: StoredSchedule): void {
  if (storedSchedule.schedule.length > 0) {
    localStorage.setItem(STORAGE_KEY_PREFIX + group, JSON.stringify(storedSchedule));
  } else {
    localStorage.removeItem(STORAGE_KEY_PREFIX + group);
  }
}
