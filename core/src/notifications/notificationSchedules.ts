import type {
  LocalNotification,
  NotificationGroup,
} from '../foundation/adapters/NotificationScheduler';

/** Together they stay under Android's limit of 50 pending notifications; iOS allows 64. */
const MAX_PENDING_COUNTS: Record<NotificationGroup, number> = {
  documentExpiry: 20,
  cancellation: 16,
  countdown: 12,
};

export const NOTIFICATION_GROUPS = Object.keys(MAX_PENDING_COUNTS) as NotificationGroup[];

export interface ScheduleUpdate {
  /** To be stored and passed to the next update. */
  schedule: LocalNotification[];
  /** Due, and not yet shown. */
  immediate: LocalNotification[];
  pending: LocalNotification[];
  removedIds: string[];
}

/** Entries of `previousSchedule` that were due by `deliveredUntilMs` count as shown. */
export function planScheduleUpdate(options: {
  group: NotificationGroup;
  notifications: LocalNotification[];
  previousSchedule: LocalNotification[];
  deliveredUntilMs: number;
  timeMs: number;
}): ScheduleUpdate {
  const { group, notifications, previousSchedule, deliveredUntilMs, timeMs } = options;
  const unexpired = notifications.filter(({ expiresAtMs = Infinity }) => expiresAtMs > timeMs);
  const due = unexpired.filter(({ triggerAtMs }) => triggerAtMs <= timeMs);
  const pending = unexpired
    .filter(({ triggerAtMs }) => triggerAtMs > timeMs)
    .sort((left, right) => left.triggerAtMs - right.triggerAtMs)
    .slice(0, MAX_PENDING_COUNTS[group]);
  const schedule = [...due, ...pending];
  const scheduledIds = new Set(schedule.map(({ id }) => id));
  const deliveredKeys = new Set(
    previousSchedule
      .filter(({ triggerAtMs }) => triggerAtMs <= deliveredUntilMs)
      .map(getContentKey),
  );
  return {
    schedule,
    pending,
    immediate: due.filter(notification => !deliveredKeys.has(getContentKey(notification))),
    removedIds: previousSchedule.map(({ id }) => id).filter(id => !scheduledIds.has(id)),
  };
}

function getContentKey({ id, title, body, countsDownToMs }: LocalNotification): string {
  return JSON.stringify([id, title, body, countsDownToMs]);
}
