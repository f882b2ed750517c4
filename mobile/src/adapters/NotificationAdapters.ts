import type { NotificationScheduler } from '@stopfolio/core/foundation/adapters/NotificationScheduler';

export interface NotificationAdapters {
  notificationScheduler: NotificationScheduler;
}
