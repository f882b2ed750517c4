import type { NotificationScheduler } from '@stopfolio/core/adapters/NotificationScheduler';

export interface NotificationAdapters {
  notificationScheduler: NotificationScheduler;
}
